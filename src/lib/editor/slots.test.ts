import { buildCard } from "@test/factories"

import { buildSlots } from "./slotLayout"
import { listTargetIndexes, removeCard } from "./slots"

it("skips filled slots, wraps to the start and then appends", () => {
  const slots = buildSlots([buildCard({ order: 2 })], ["A", "B", "C", "D"])

  expect(listTargetIndexes(slots, 1, 5)).toEqual([1, 3, 0, 4, 5])
})

it("appends every card when the index is past the last slot", () => {
  expect(listTargetIndexes(buildSlots([buildCard()], [""]), 1, 2)).toEqual([1, 2])
})

it("drops an unlabelled slot with its card", () => {
  const slots = buildSlots([buildCard({ name: "Owl" }), buildCard({ order: 1 })], [""])

  expect(removeCard(slots, 0)).toMatchObject([{ card: { name: "The Star" } }])
})

it("keeps the only slot when its card is removed", () => {
  expect(removeCard(buildSlots([buildCard()], [""]), 0)).toMatchObject([{ card: null }])
})
