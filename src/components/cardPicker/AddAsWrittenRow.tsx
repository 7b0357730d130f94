import { useTranslation } from "react-i18next"

import { EmptyCardSlot } from "@/components/cards/EmptyCardSlot"
import { Text } from "@/components/ui/Text"
import { formatCardLabel } from "@/lib/cardPicker/labels"
import type { CardChoice } from "@/lib/cards/parseCardEntry"

import { CardChoiceRow, ROW_FACE_WIDTH } from "./CardChoiceRow"

type AddAsWrittenRowProps = {
  card: CardChoice
  /** True when the name could also be read as several cards. */
  hasSeparator: boolean
  onSelect: (card: CardChoice) => void
}

export function AddAsWrittenRow({ card, hasSeparator, onSelect }: AddAsWrittenRowProps) {
  const { t } = useTranslation()
  const label = t(`cardPicker.${hasSeparator ? "addAsOneCard" : "addAsWritten"}`, {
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
