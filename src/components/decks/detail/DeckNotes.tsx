import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Linking, View } from "react-native"

import { PlaceholderPanel } from "@/components/decks/PlaceholderPanel"
import { PhotoGallery } from "@/components/photos/PhotoGallery"
import { DetailSection } from "@/components/ui/DetailSection"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { showToast } from "@/components/ui/showToast"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import type { Deck } from "@/lib/records/types"
import { Banknote, ExternalLink, Pencil } from "@/lib/theme/icons"

const HTTP_HOST = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#]+)/i

type DeckNotesProps = { record: Deck }

/** A deck's price, link, notes and photos. */
export function DeckNotes({ record }: DeckNotesProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { notes, photos, priceText, url } = record.content

  function openLink(address: string) {
    Linking.openURL(address).catch(() => showToast(t("decks.detail.linkFailed"), "error"))
  }

  return (
    <View className="gap-3.5">
      {Boolean(priceText || url) && (
        <ListSection>
          {priceText ? (
            <ListRow icon={Banknote} label={t("decks.price")} value={priceText} />
          ) : null}
          {url ? (
            <ListRow
              icon={ExternalLink}
              label={t("decks.detail.openLink")}
              description={HTTP_HOST.exec(url)?.[1]}
              onPress={() => openLink(url)}
            />
          ) : null}
        </ListSection>
      )}
      {notes ? (
        <Surface>
          <Text selectable>{notes}</Text>
        </Surface>
      ) : (
        <PlaceholderPanel
          message={t(`decks.detail.noNotes.${record.content.status}`)}
          action={{
            icon: Pencil,
            label: t("decks.detail.writeNotes"),
            onPress: () => navigation.navigate("DeckEditor", { deckId: record.id }),
          }}
        />
      )}
      {/* The heading already shows a single photo. */}
      {photos.length > 1 && (
        <DetailSection title={t("decks.editor.photos")}>
          <PhotoGallery photos={photos} />
        </DetailSection>
      )}
    </View>
  )
}
