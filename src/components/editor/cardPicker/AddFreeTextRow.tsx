import { useTranslation } from "react-i18next"

import { EmptyCardSlot } from "@/components/cards/EmptyCardSlot"
import { Text } from "@/components/ui/Text"
import type { PickerCard } from "@/lib/editor/cardPicker/context"
import { formatCardLabel } from "@/lib/editor/cardPicker/labels"

import { CardChoiceRow, ROW_FACE_WIDTH } from "./CardChoiceRow"

type AddFreeTextRowProps = {
  card: PickerCard
  labelKey: "addFreeText" | "addAsOneCard" | "changeName"
  onSelect: (card: PickerCard) => void
}

export function AddFreeTextRow({ card, labelKey, onSelect }: AddFreeTextRowProps) {
  const { t } = useTranslation()
  const label = t(`cardPicker.${labelKey}`, {
    name: card.name,
  })

  return (
    <CardChoiceRow card={card} onSelect={onSelect}>
      <EmptyCardSlot width={ROW_FACE_WIDTH} />
      <Text variant="labelStrong" tone="accent" className="flex-1">
        {formatCardLabel({ ...card, name: label }, t)}
      </Text>
    </CardChoiceRow>
  )
}
