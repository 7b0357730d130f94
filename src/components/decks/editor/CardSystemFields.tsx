import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { KIND_CARD_SYSTEMS } from "@/lib/decks/deckKind"
import { setCardSystem, type DeckForm } from "@/lib/decks/useDeckForm"
import { DECK_KINDS, type DeckKind } from "@/lib/records/schemas/deck"

import { FieldGroup } from "./FieldGroup"

type CardSystemFieldsProps = { form: DeckForm }

export function CardSystemFields({ form }: CardSystemFieldsProps) {
  const { control } = form
  const { t } = useTranslation()
  const [selectedKind, selectedSystem] = useWatch({ control, name: ["kind", "cardSystem"] })

  const selectSystem = (cardSystem: CardSystem) => setCardSystem(form, cardSystem)

  function selectKind(kind: DeckKind) {
    selectSystem(kind === selectedKind ? selectedSystem : KIND_CARD_SYSTEMS[kind][0])
  }

  return (
    <FieldGroup label={t("decks.editor.kind")}>
      <SegmentedControl
        options={DECK_KINDS.map(kind => ({ value: kind, label: t(`decks.kinds.${kind}`) }))}
        value={selectedKind}
        onChange={selectKind}
      />
      <ChipRow role="radiogroup" aria-label={t("decks.editor.cardSystem")}>
        {KIND_CARD_SYSTEMS[selectedKind].map(cardSystem => (
          <Chip
            key={cardSystem}
            role="radio"
            label={t(`cards.systems.${cardSystem}`)}
            isSelected={cardSystem === selectedSystem}
            onPress={() => selectSystem(cardSystem)}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  )
}
