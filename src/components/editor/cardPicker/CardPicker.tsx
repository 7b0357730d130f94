import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"

import { DiscardDialog } from "@/components/records/drafts/DiscardDialog"
import { SheetScreen } from "@/components/ui/SheetScreen"
import { fitLayout } from "@/lib/editor/fitLayout"
import { getSlotLabel } from "@/lib/editor/positions"
import type { ReadingForm } from "@/lib/editor/schema"
import {
  assignCards,
  listEmptyIndexes,
  listTargetIndexes,
  setSlots,
  type CardAssignment,
} from "@/lib/editor/slots"
import { useDiscardGuard } from "@/lib/records/drafts/useDiscardGuard"
import { playImpactHaptic } from "@/lib/theme/haptics"

import { CardOptions } from "./CardOptions"
import { CardSearch } from "./CardSearch"

type CardPickerProps = {
  form: ReadingForm
  initialIndex: number
  onClose: () => void
}

export function CardPicker({ form, initialIndex, onClose }: CardPickerProps) {
  const { t } = useTranslation()
  const [type, slots, readingDeck] = useWatch({
    control: form.control,
    name: ["type", "slots", "deck"],
  })
  const [slotIndex, setSlotIndex] = useState(initialIndex)
  const slot = slots[slotIndex]
  const [isSearching, setIsSearching] = useState(!slot?.card)
  const [input, setInput] = useState(() => form.getValues("cardLine")?.text ?? "")
  const total = Math.max(slots.length, slotIndex + 1)
  const title =
    isSearching && !slot?.position ? t("editor.slots.choose") : getSlotLabel(slot, slotIndex, t)

  function changeInput(text: string) {
    setInput(text)
    form.setValue("cardLine", text.trim() === "" ? null : { slotIndex, text })
  }

  const { discardGuard, leaveScreen } = useDiscardGuard(input.trim() !== "", () => changeInput(""))

  function listSlotLabels(cardCount: number) {
    const layout = fitLayout({ type, slots }, cardCount, t)
    return listTargetIndexes(layout.slots, slotIndex, cardCount).map(index =>
      getSlotLabel(layout.slots[index], index, t),
    )
  }

  function addCards(assignments: CardAssignment[]) {
    const layout = fitLayout({ type, slots }, assignments.length, t)
    const nextSlots = assignCards(layout.slots, slotIndex, assignments)
    const [nextIndex] = listEmptyIndexes(nextSlots, slotIndex)
    playImpactHaptic()
    changeInput("")
    form.setValue("type", layout.type)
    setSlots(form, nextSlots)
    if (nextIndex === undefined || slot?.card) return leaveScreen(onClose)
    setSlotIndex(nextIndex)
    AccessibilityInfo.announceForAccessibility(
      t("cardPicker.progress", { number: nextIndex + 1, total }),
    )
  }

  return (
    <SheetScreen
      title={title}
      caption={total > 1 ? t("cardPicker.progress", { number: slotIndex + 1, total }) : undefined}
      onClose={onClose}
    >
      {isSearching ? (
        <CardSearch
          readingDeck={readingDeck}
          slots={slots}
          slotIndex={slotIndex}
          listSlotLabels={listSlotLabels}
          input={input}
          onInputChange={changeInput}
          onAdd={addCards}
          onClose={onClose}
        />
      ) : (
        <CardOptions
          slots={slots}
          slotIndex={slotIndex}
          readingDeck={readingDeck}
          onChange={nextSlots => setSlots(form, nextSlots)}
          onIndexChange={setSlotIndex}
          onReplace={() => setIsSearching(true)}
          onClose={onClose}
        />
      )}
      <DiscardDialog {...discardGuard} />
    </SheetScreen>
  )
}
