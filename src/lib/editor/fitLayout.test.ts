import { i18n } from "@/lib/i18n/i18n"
import { buildCard } from "@test/factories"

import { fitLayout } from "./fitLayout"
import { buildSlots, createEmptySlot } from "./slotLayout"

const EMPTY_LAYOUT = { type: "single" as const, slots: [createEmptySlot()] }

it.each([
  [1, "single"],
  [2, "single"],
  [3, "three"],
  [5, "custom"],
  [10, "celtic_cross"],
])("fits an empty single-card layout to %i cards as %s", (cardCount, expectedType) => {
  expect(fitLayout(EMPTY_LAYOUT, cardCount, i18n.t).type).toBe(expectedType)
})

it("keeps a type that the user chose", () => {
  expect(fitLayout({ ...EMPTY_LAYOUT, type: "yes_no" }, 3, i18n.t).type).toBe("yes_no")
})

it("keeps the type of a reading that already has a card", () => {
  const slots = buildSlots([buildCard()], [""])

  expect(fitLayout({ ...EMPTY_LAYOUT, slots }, 3, i18n.t).type).toBe("single")
})
