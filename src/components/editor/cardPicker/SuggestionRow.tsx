import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { Text } from "@/components/ui/Text"
import type { PickerCard } from "@/lib/editor/cardPicker/context"
import { formatCardLabel, formatDrawCount, formatKeywords } from "@/lib/editor/cardPicker/labels"
import { useLanguage } from "@/lib/i18n/i18n"
import { capitalizeText, joinLabels } from "@/lib/utils/text"

import { CardChoiceRow, ROW_FACE_WIDTH } from "./CardChoiceRow"

const KEYWORD_COUNT = 2

type SuggestionRowProps = {
  card: PickerCard
  isPlaced: boolean
  onSelect: (card: PickerCard) => void
}

export function SuggestionRow({ card, isPlaced, onSelect }: SuggestionRowProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const description = isPlaced
    ? t("cardPicker.alreadyPlaced")
    : joinLabels([
        formatKeywords(card, language, KEYWORD_COUNT),
        formatDrawCount(card.drawCount, t),
      ])

  return (
    <CardChoiceRow card={card} onSelect={onSelect}>
      <CardFace {...card} width={ROW_FACE_WIDTH} />
      <View className="flex-1">
        <Text variant="subheading">{formatCardLabel(card, t)}</Text>
        {description !== "" && (
          <Text
            variant="caption"
            tone={isPlaced ? "accent" : "muted"}
            numberOfLines={2}
            className="font-body"
          >
            {capitalizeText(description)}
          </Text>
        )}
      </View>
    </CardChoiceRow>
  )
}
