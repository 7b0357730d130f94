import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"

import { DiscardDialog } from "@/components/drafts/DiscardDialog"
import { SheetScreen } from "@/components/ui/SheetScreen"
import { splitCardEntries } from "@/lib/cards/splitCardEntries"
import { useDiscardGuard } from "@/lib/drafts/useDiscardGuard"
import { getSlotLabel } from "@/lib/editor/positions"
import type { ReadingForm } from "@/lib/editor/schema"
import { assignCards, listEmptyIndexes, setSlots, type CardAssignment } from "@/lib/editor/slots"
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
  const [slots, readingDeck] = useWatch({ control: form.control, name: ["slots", "deck"] })
  const [slotIndex, setSlotIndex] = useState(initialIndex)
  const slot = slots[slotIndex]
  const [isSearching, setIsSearching] = useState(!slot?.card)
  const [input, setInput] = useState("")
  const { discardGuard, leaveScreen } = useDiscardGuard(splitCardEntries(input).length > 1)
  const total = Math.max(slots.length, slotIndex + 1)
  const title =
    isSearching && !slot?.position ? t("editor.slots.choose") : getSlotLabel(slot, slotIndex, t)

  function addCards(assignments: CardAssignment[]) {
    const nextSlots = assignCards(slots, slotIndex, assignments)
    const [nextIndex] = listEmptyIndexes(nextSlots, slotIndex)
    playImpactHaptic()
    setInput("")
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
          input={input}
          onInputChange={setInput}
          onAdd={addCards}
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
