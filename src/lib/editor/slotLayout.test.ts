import { buildCard } from "@test/factories"

import type { CardSlot } from "./schema"
import { applyPositions, buildSlots } from "./slotLayout"

const THREE_POSITIONS = ["Past", "Present", "Future"]

function formatSlots(slots: CardSlot[]): string[] {
  return slots.map(({ position, card }) => `${position}:${card?.name ?? ""}`)
}

it("reopens the slots that a saved spread left empty", () => {
  const slots = buildSlots([buildCard({ order: 1, position: "Present" })], THREE_POSITIONS)

  expect(formatSlots(slots)).toEqual(["Past:", "Present:The Star", "Future:"])
})

it("keeps every card when the layout shrinks", () => {
  const cards = [
    buildCard({ position: "Past", name: "Owl" }),
    buildCard({ order: 2, position: "Future" }),
  ]

  const slots = applyPositions(buildSlots(cards, THREE_POSITIONS), THREE_POSITIONS, [""])

  expect(formatSlots(slots)).toEqual([":Owl", ":The Star"])
})

it("labels the existing cards when the layout grows", () => {
  const slots = applyPositions(buildSlots([buildCard()], [""]), [""], THREE_POSITIONS)

  expect(formatSlots(slots)).toEqual(["Past:The Star", "Present:", "Future:"])
})

it("keeps a label that the user wrote", () => {
  const slots = applyPositions(
    buildSlots([buildCard({ position: "Advice" })], [""]),
    [""],
    THREE_POSITIONS,
  )

  expect(formatSlots(slots)).toEqual(["Advice:The Star", "Present:", "Future:"])
})
