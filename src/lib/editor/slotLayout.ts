import { v4 as createUuid } from "uuid"

import type { DrawnCard } from "@/lib/records/schemas/reading"

import type { CardSlot } from "./schema"

export function createEmptySlot(position = ""): CardSlot {
  return { id: createUuid(), position, card: null }
}

/** The slots of saved cards, with an empty slot for each of `positions` that was left open. */
export function buildSlots(cards: DrawnCard[], positions: string[]): CardSlot[] {
  const slots = cards.map(({ id, order, position, ...card }): CardSlot => ({
    id,
    position: position ?? "",
    card,
  }))
  positions.forEach((position, index) => {
    const isOpen = slots.length < positions.length && cards.every(card => card.order !== index)
    if (isOpen) slots.splice(index, 0, createEmptySlot(position))
  })
  return slots
}

/** Changes the layout. It keeps every card, and every label that the user wrote for one. */
export function applyPositions(
  slots: CardSlot[],
  previousPositions: string[],
  nextPositions: string[],
): CardSlot[] {
  const nextSlots = [...slots]
  for (let index = slots.length - 1; index >= 0; index--) {
    if (nextSlots.length > nextPositions.length && !slots[index]?.card) nextSlots.splice(index, 1)
  }
  while (nextSlots.length < nextPositions.length) nextSlots.push(createEmptySlot())

  return nextSlots.map((slot, index) => {
    const hasDefaultLabel = slot.position === "" || previousPositions.includes(slot.position)
    return hasDefaultLabel || !slot.card ? { ...slot, position: nextPositions[index] ?? "" } : slot
  })
}
