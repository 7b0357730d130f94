import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { EmptyCardSlot } from "@/components/cards/EmptyCardSlot"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { Text } from "@/components/ui/Text"
import type { PickerCard } from "@/lib/editor/cardPicker/context"
import { formatCardLabel } from "@/lib/editor/cardPicker/labels"
import type { LineEntry } from "@/lib/editor/cardPicker/parseCardLine"
import { joinLabels } from "@/lib/utils/text"

import { ROW_FACE_WIDTH } from "./CardChoiceRow"

type LineEntryRowProps = {
  entry: LineEntry
  positionTitle: string
  choice: PickerCard | undefined
  onChoose: (card: PickerCard) => void
}

export function LineEntryRow({ entry, positionTitle, choice, onChoose }: LineEntryRowProps) {
  const { t } = useTranslation()
  const { exactCard, candidates, freeTextCard } = entry
  const card = choice ?? entry.defaultCard
  const hasOptions = !exactCard && candidates.length > 0
  const isFreeText = !exactCard && !hasOptions

  return (
    <View className="gap-1 py-1.5">
      <View accessible className="flex-row items-center gap-3.5">
        {card ? (
          <CardFace {...card} width={ROW_FACE_WIDTH} />
        ) : (
          <EmptyCardSlot width={ROW_FACE_WIDTH} hasIcon={false} />
        )}
        <View className="flex-1">
          <Text variant="subheading">{card ? formatCardLabel(card, t) : entry.text}</Text>
          <Text variant="caption" tone={card ? "muted" : "accent"} className="font-body">
            {joinLabels([
              positionTitle,
              entry.note,
              !card && t("cardPicker.ambiguous"),
              isFreeText && t("cardPicker.freeText"),
            ])}
          </Text>
        </View>
      </View>
      {hasOptions && (
        <ChipRow role="radiogroup" aria-label={entry.text}>
          {[...candidates, freeTextCard].map(option => (
            <Chip
              key={option.identity}
              role="radio"
              label={option === freeTextCard ? t("cardPicker.keepFreeText") : option.name}
              isSelected={option.identity === card?.identity}
              onPress={() => onChoose(option)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  )
}
