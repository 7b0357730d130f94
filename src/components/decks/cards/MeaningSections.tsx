import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PlaceholderPanel } from "@/components/decks/PlaceholderPanel"
import { DetailSection } from "@/components/ui/DetailSection"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Surface } from "@/components/ui/Surface"
import { Tag } from "@/components/ui/Tag"
import { Text } from "@/components/ui/Text"
import { getCardKeywords } from "@/lib/cards/cardKeywords"
import { findCardMeaning } from "@/lib/cards/cardMeanings"
import type { CatalogCard } from "@/lib/cards/catalog/catalogCards"
import { useLanguage } from "@/lib/i18n/i18n"
import { pickCardReference, type CardReference } from "@/lib/records/cardIdentity"
import { Feather } from "@/lib/theme/icons"

/** In characters. A longer text is easier to read in the body font. */
const MAX_QUOTE_LENGTH = 320
const QUOTE_CLASSES = "text-[17px] leading-[26px]"

type OwnMeaningSectionProps = { card: CardReference; text: string }

export function OwnMeaningSection({ card, text }: OwnMeaningSectionProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const title = t("decks.meaning.own")
  const openEditor = () => navigation.navigate("MeaningEditor", pickCardReference(card))

  if (text === "") {
    return (
      <DetailSection title={title}>
        <PlaceholderPanel
          message={t("decks.meaning.prompt")}
          action={{ icon: Feather, label: t("decks.meaning.write"), onPress: openEditor }}
        />
      </DetailSection>
    )
  }

  return (
    <View className="-mt-1">
      <SectionHeader title={title} action={{ label: t("common.edit"), onPress: openEditor }} />
      <Surface>
        {text.length <= MAX_QUOTE_LENGTH ? (
          <Text selectable variant="quote" className={QUOTE_CLASSES}>
            {text}
          </Text>
        ) : (
          <Text selectable>{text}</Text>
        )}
      </Surface>
    </View>
  )
}

export function CatalogMeaningSection({ card: { key: cardKey, suit } }: { card: CatalogCard }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const keywords = getCardKeywords(cardKey, language)
  const upright = findCardMeaning({ cardKey, reversed: false }, language)

  return (
    <DetailSection title={t("decks.meaning.traditional")}>
      <Surface className="gap-3">
        <View className="gap-2">
          <Text selectable>{upright?.meaning}</Text>
          <KeywordTags keywords={keywords.upright} tone="accent" />
        </View>
        {suit !== "lenormand" && (
          <View className="gap-2 border-t border-border pt-3">
            <Text selectable variant="bodySmall" tone="muted">
              <Text variant="labelStrong">{t("reading.reversed")} · </Text>
              {findCardMeaning({ cardKey, reversed: true }, language)?.meaning}
            </Text>
            <KeywordTags keywords={keywords.reversed} tone="muted" />
          </View>
        )}
        <View className="border-t border-border pt-3">
          <Text selectable variant="quote" tone="accent" className={QUOTE_CLASSES}>
            {upright?.question}
          </Text>
        </View>
      </Surface>
    </DetailSection>
  )
}

function KeywordTags({ keywords, tone }: { keywords: string[]; tone: "accent" | "muted" }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {keywords.map(keyword => (
        <Tag key={keyword} label={keyword} tone={tone} />
      ))}
    </View>
  )
}
