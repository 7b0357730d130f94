import type { CardSlot, ReadingForm, SlotCard } from "./schema"
import { createEmptySlot } from "./slotLayout"

/** A null `position` keeps the slot's label. */
export type CardAssignment = { card: SlotCard; position: string | null }

export function setSlots(form: ReadingForm, slots: CardSlot[]): void {
  form.setValue("slots", slots, { shouldValidate: form.getFieldState("slots").invalid })
}

export function updateSlot(
  slots: CardSlot[],
  slotIndex: number,
  changes: Partial<CardSlot>,
): CardSlot[] {
  return slots.map((slot, index) => (index === slotIndex ? { ...slot, ...changes } : slot))
}

/** The empty slots after `slotIndex`, followed by those before it. */
export function listEmptyIndexes(slots: CardSlot[], slotIndex: number): number[] {
  const emptyIndexes = slots.flatMap((slot, index) => (slot.card ? [] : [index]))
  return [
    ...emptyIndexes.filter(index => index > slotIndex),
    ...emptyIndexes.filter(index => index < slotIndex),
  ]
}

/** Where `cardCount` cards go: to `slotIndex`, then to the empty slots, then to new slots. */
export function listTargetIndexes(
  slots: CardSlot[],
  slotIndex: number,
  cardCount: number,
): number[] {
  const firstNewIndex = Math.max(slots.length, slotIndex + 1)
  const newIndexes = Array.from({ length: cardCount }, (_value, offset) => firstNewIndex + offset)
  return [slotIndex, ...listEmptyIndexes(slots, slotIndex), ...newIndexes].slice(0, cardCount)
}

export function assignCards(
  slots: CardSlot[],
  slotIndex: number,
  assignments: CardAssignment[],
): CardSlot[] {
  const targetIndexes = listTargetIndexes(slots, slotIndex, assignments.length)
  const newSlots = targetIndexes.filter(index => index >= slots.length).map(() => createEmptySlot())
  return [...slots, ...newSlots].map((slot, index) => {
    const assignment = assignments[targetIndexes.indexOf(index)]
    return assignment
      ? { ...slot, position: assignment.position ?? slot.position, card: assignment.card }
      : slot
  })
}

/** The labels stay where they are, because they belong to the spread. */
export function swapCards(slots: CardSlot[], firstIndex: number, secondIndex: number): CardSlot[] {
  const nextSlots = updateSlot(slots, firstIndex, { card: slots[secondIndex]?.card ?? null })
  return updateSlot(nextSlots, secondIndex, { card: slots[firstIndex]?.card ?? null })
}

/** A labelled slot, or the only one, stays open for another card. */
export function removeCard(slots: CardSlot[], slotIndex: number): CardSlot[] {
  if (slots.length === 1 || slots[slotIndex]?.position)
    return updateSlot(slots, slotIndex, { card: null })
  return slots.filter((_slot, index) => index !== slotIndex)
}
