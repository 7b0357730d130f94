import { useState } from "react"
import { useTranslation } from "react-i18next"

import type { DiagramCard } from "@/components/spreads/DiagramPosition"
import { PanelButton } from "@/components/spreads/PanelButton"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Sheet } from "@/components/ui/Sheet"
import type { CardTarget } from "@/lib/editor/pickerState"
import { getNewExtraOrder, getNewPositionOrder } from "@/lib/editor/positions"
import type { SpreadView } from "@/lib/editor/schema"
import { Layers2, LayoutGrid, Lightbulb, Plus, Sparkles } from "@/lib/theme/icons"
import { createExcerpt } from "@/lib/utils/text"

/** Keeps "Clarifier for …" within MAX_LABEL_LENGTH in every language. */
const MAX_CLARIFIED_NAME_LENGTH = 36
const EXTRA_CARD_KINDS = [
  { kind: "clarifier", icon: Lightbulb },
  { kind: "jumper", icon: Sparkles },
  { kind: "bottom", icon: Layers2 },
] as const

type ExtraCardButtonProps = {
  values: SpreadView
  selectedCard: DiagramCard
  onAdd: (target: CardTarget) => void
}

export function ExtraCardButton({ values, selectedCard, onAdd }: ExtraCardButtonProps) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const name = createExcerpt(selectedCard.position || selectedCard.name, MAX_CLARIFIED_NAME_LENGTH)

  function addCard(target: CardTarget) {
    setIsOpen(false)
    onAdd(target)
  }

  return (
    <>
      <PanelButton
        icon={Plus}
        label={t("editor.extraCards.title")}
        aria-label={t("editor.extraCards.add")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("editor.extraCards.add")}>
        <ListSection>
          {EXTRA_CARD_KINDS.map(({ kind, icon }) => {
            const label = t(`editor.extraCards.${kind}.label`, { name })
            return (
              <ListRow
                key={kind}
                icon={icon}
                label={label}
                description={t(`editor.extraCards.${kind}.description`)}
                onPress={() => addCard({ order: getNewExtraOrder(values), label })}
              />
            )
          })}
          <ListRow
            icon={LayoutGrid}
            label={t("editor.extraCards.position.label")}
            description={t("editor.extraCards.position.description")}
            onPress={() => addCard({ order: getNewPositionOrder(values) })}
          />
        </ListSection>
      </Sheet>
    </>
  )
}
