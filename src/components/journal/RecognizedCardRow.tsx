import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useLanguage } from "@/lib/i18n/i18n"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import { attachPhotoId, getDisplayName } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { ChevronRight } from "@/lib/theme/icons"
import { joinLabels } from "@/lib/utils/text"

type RecognizedCardRowProps = { card: IdentifiedCard }

export function RecognizedCardRow({ card: identifiedCard }: RecognizedCardRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const name = getDisplayName(identifiedCard, useLanguage())
  const card = attachPhotoId(useCollection(), { ...identifiedCard, name })
  // One name can denote a tarot card, a Lenormand card and a card of an oracle deck.
  const origin =
    card.cardKey === null
      ? card.deckNameText
      : card.cardSystem === "lenormand" && t("cards.systems.lenormand")

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("CardHistory", card)}
      className="flex-row items-center gap-3.5 rounded-surface bg-surface-muted px-3.5 py-2.5 active:opacity-75"
    >
      <CardFace {...card} width={34} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {joinLabels([origin, t("journal.cardPage")])}
        </Text>
      </View>
      <Icon icon={ChevronRight} />
    </Pressable>
  )
}
