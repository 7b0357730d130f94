import { useTranslation } from "react-i18next"

import { EmptyCardSlot } from "@/components/cards/EmptyCardSlot"
import { Text } from "@/components/ui/Text"
import type { CardChoice } from "@/lib/cards/parseCardEntry"
import { formatCardLabel } from "@/lib/editor/cardPicker/labels"

import { CardChoiceRow, ROW_FACE_WIDTH } from "./CardChoiceRow"

type AddFreeTextRowProps = {
  card: CardChoice
  /** True when the name could also be read as several cards. */
  hasSeparator: boolean
  onSelect: (card: CardChoice) => void
}

export function AddFreeTextRow({ card, hasSeparator, onSelect }: AddFreeTextRowProps) {
  const { t } = useTranslation()
  const label = t(`cardPicker.${hasSeparator ? "addAsOneCard" : "addFreeText"}`, {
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
