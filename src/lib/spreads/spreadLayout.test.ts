import { buildCard } from "@test/factories"

import { getGridColumnCount, getSpreadLayout, numberCards } from "./spreadLayout"

it.each([
  ["single", 1, "row"],
  ["three", 3, "row"],
  ["three", 4, "grid"],
  ["custom", 10, "grid"],
  ["celtic_cross", 2, "celticCross"],
  ["celtic_cross", 11, "celticCross"],
] as const)("lays out a %s reading of %i cards as %s", (type, cardCount, expectedLayout) => {
  const cards = Array.from({ length: cardCount }, () => buildCard())

  expect(getSpreadLayout({ type, cards })).toBe(expectedLayout)
})

it.each([
  ["celtic_cross", [0, 1, 5], [1, 2, 6]],
  ["celtic_cross", [0, 0, 0], [1, 2, 3]],
  ["three", [0, 2], [1, 2]],
] as const)("numbers the cards of a %s with orders %j as %j", (type, orders, expectedNumbers) => {
  const cards = orders.map(order => buildCard({ order }))

  expect(numberCards({ type, cards }).map(card => card.number)).toEqual(expectedNumbers)
})

it.each([
  [4, 4],
  [6, 3],
  [7, 4],
  [9, 3],
  [12, 4],
  [100, 5],
])("arranges %i cards in %i columns", (cardCount, expectedColumnCount) => {
  expect(getGridColumnCount(cardCount)).toBe(expectedColumnCount)
})
