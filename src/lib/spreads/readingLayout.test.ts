import { range } from "es-toolkit/math/range"

import { i18n } from "@/lib/i18n/i18n"
import type { ReadingType } from "@/lib/records/schemas/reading"
import { buildCard, buildReadingContent } from "@test/factories"

import { arrangeCards, extractSpread } from "./readingLayout"

function arrangeOrders(type: ReadingType, orders: number[]) {
  return arrangeCards(
    buildReadingContent({ type, cards: orders.map(order => buildCard({ order })) }),
    i18n.t,
  )
}

describe("a null layout", () => {
  it.each<[ReadingType, number[], number]>([
    ["single", [0, 1], 1],
    ["three", [0, 1, 2, 3], 3],
    ["celtic_cross", [4], 10],
    ["custom", [0, 6], 7],
    ["custom", [], 1],
  ])("of type %s with the orders %j has %i positions", (type, orders, expectedCount) => {
    expect(arrangeOrders(type, orders).layout).toHaveLength(expectedCount)
  })

  it.each([[[3, 3]], [[100, 4]]])("takes the list order instead of the orders %j", orders => {
    expect(arrangeOrders("custom", orders).cards).toMatchObject([{ order: 0 }, { order: 1 }])
  })

  it("has rows of nine for 36 cards", () => {
    expect(arrangeOrders("custom", range(36)).layout.filter(({ y }) => y === 0)).toHaveLength(9)
  })

  it("makes a custom spread of a single-card reading with seven cards", () => {
    expect(arrangeOrders("single", range(7)).type).toBe("custom")
  })
})

it("extracts a spread with its typed labels and empty positions, and without its clarifier", () => {
  const cards = [buildCard({ position: "Fear" }), buildCard({ order: 3, position: "Clarifier" })]

  const { layout } = extractSpread(buildReadingContent({ type: "three", cards }), i18n.t)

  expect(layout.map(position => position.label)).toEqual(["Fear", "Present", "Future"])
})
