import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"

import { DiscardDialog } from "@/components/records/drafts/DiscardDialog"
import { SheetScreen } from "@/components/ui/SheetScreen"
import { updateSpread, useReadingForm, useSpreadValues } from "@/lib/editor/context"
import type { CardTarget } from "@/lib/editor/pickerState"
import { listTargetOrders, placeCards, type CardAssignment } from "@/lib/editor/placement"
import {
  findCard,
  FIRST_EXTRA_ORDER,
  getPositionLabel,
  getPositionTitle,
  listEmptyOrders,
} from "@/lib/editor/positions"
import { useDiscardGuard } from "@/lib/records/drafts/useDiscardGuard"
import { playImpactHaptic } from "@/lib/theme/haptics"

import { CardSearch } from "./CardSearch"

type CardPickerProps = { initialTarget: CardTarget; onClose: () => void }

export function CardPicker({ initialTarget, onClose }: CardPickerProps) {
  const { t } = useTranslation()
  const form = useReadingForm()
  const values = useSpreadValues()
  const readingDeck = useWatch({ control: form.control, name: "deck" })
  const [target, setTarget] = useState(initialTarget)
  const [input, setInput] = useState(() => form.getValues("pickerState")?.text ?? "")
  const { order, label = null } = target
  const total = order < FIRST_EXTRA_ORDER ? Math.max(values.layout.length, order + 1) : 1

  function changeInput(text: string) {
    setInput(text)
    form.setValue("pickerState", text.trim() === "" ? null : { target, text })
  }

  const { discardGuard, leaveScreen } = useDiscardGuard(input.trim() !== "", () => changeInput(""))

  function listPositionTitles(assignments: CardAssignment[]) {
    const nextValues = placeCards(values, order, assignments, t)
    return listTargetOrders(values, order, assignments).map(
      targetOrder => label ?? getPositionTitle(nextValues, targetOrder, t),
    )
  }

  function addCards(assignments: CardAssignment[]) {
    const labelled = assignments.map(({ card, position }) => ({
      card,
      position: position ?? label,
    }))
    const nextValues = updateSpread(form, current => placeCards(current, order, labelled, t))
    const [nextOrder] = [order, ...listEmptyOrders(nextValues, order)].filter(
      other => !findCard(nextValues, other),
    )
    const wasEmptyPosition = order < values.layout.length && !findCard(values, order)
    playImpactHaptic()
    changeInput("")
    if (nextOrder === undefined || !wasEmptyPosition) return leaveScreen(onClose)
    setTarget({ order: nextOrder })
    AccessibilityInfo.announceForAccessibility(
      t("cardPicker.progress", { number: nextOrder + 1, total }),
    )
  }

  return (
    <SheetScreen
      title={label ?? (getPositionLabel(values, order) || t("editor.slots.choose"))}
      caption={total > 1 ? t("cardPicker.progress", { number: order + 1, total }) : undefined}
      onClose={onClose}
    >
      <CardSearch
        readingDeck={readingDeck}
        cards={values.cards}
        order={order}
        listPositionTitles={listPositionTitles}
        input={input}
        onInputChange={changeInput}
        onAdd={addCards}
        onClose={onClose}
      />
      <DiscardDialog {...discardGuard} />
    </SheetScreen>
  )
}
