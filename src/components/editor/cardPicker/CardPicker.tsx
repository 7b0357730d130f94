import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"

import { DiscardDialog } from "@/components/records/drafts/DiscardDialog"
import { SheetScreen } from "@/components/ui/SheetScreen"
import type { CardSelection } from "@/lib/editor/cardPicker/parseCardLine"
import { useCardPicker } from "@/lib/editor/cardPicker/useCardPicker"
import { useSpreadValues } from "@/lib/editor/context"
import type { CardTarget } from "@/lib/editor/pickerState"
import { FIRST_EXTRA_ORDER, getPositionLabel } from "@/lib/editor/positions"
import { useDiscardGuard } from "@/lib/records/drafts/useDiscardGuard"
import { playImpactHaptic } from "@/lib/theme/haptics"
import { useDoubleTapGuard } from "@/lib/utils/useDoubleTapGuard"

import { CardSearch } from "./CardSearch"

type CardPickerProps = { initialTarget: CardTarget; onClose: () => void }

export function CardPicker({ initialTarget, onClose }: CardPickerProps) {
  const { t } = useTranslation()
  const values = useSpreadValues()
  const isRepeatedTap = useDoubleTapGuard()
  const picker = useCardPicker(initialTarget)
  const { discardGuard, leaveScreen } = useDiscardGuard(picker.hasUnsavedInput, () =>
    picker.changeInput(""),
  )
  const { order, label, isCorrection } = picker.target
  const total = order < FIRST_EXTRA_ORDER ? Math.max(values.layout.length, order + 1) : 1
  const title = label ?? (getPositionLabel(values, order) || t("editor.slots.choose"))

  function addCards(selections: CardSelection[]) {
    if (isRepeatedTap(selections.map(({ card }) => card.name).join())) return
    const nextOrder = picker.addCards(selections)
    playImpactHaptic()
    if (nextOrder === null) return leaveScreen(onClose)
    AccessibilityInfo.announceForAccessibility(
      t("cardPicker.progress", { number: nextOrder + 1, total }),
    )
  }

  return (
    <SheetScreen
      title={isCorrection ? t("cardPicker.correct") : title}
      caption={total > 1 ? t("cardPicker.progress", { number: order + 1, total }) : undefined}
      onClose={onClose}
    >
      <CardSearch picker={picker} onAdd={addCards} onClose={onClose} />
      <DiscardDialog {...discardGuard} />
    </SheetScreen>
  )
}
