import { buildFormValues, formatPositions, placeLine } from "@test/spreadValues"

import { removeCard, setPositionLabel, swapCards, updateCard } from "./placement"
import { getNewExtraOrder, getNewPositionOrder } from "./positions"

const THREE_CARDS = buildFormValues({ type: "three" })

describe("placeCards", () => {
  it("skips filled positions, wraps to the start and then adds extra cards", () => {
    const values = placeLine(placeLine(THREE_CARDS, 2, "Owl"), 1, "A B C")

    expect(formatPositions(values)).toEqual(["Past:B", "Present:A", "Future:Owl", "+:C"])
  })

  it("places a card by the label of its position", () => {
    expect(formatPositions(placeLine(THREE_CARDS, 0, "future:A B"))).toEqual([
      "Past:B",
      "Present:",
      "Future:A",
    ])
  })

  it("matches a label without its article", () => {
    const values = placeLine(buildFormValues({ type: "celtic_cross" }), 0, "root:A")

    expect(values.cards).toMatchObject([{ order: 2 }])
  })

  it("does not replace the card of a position that a label names", () => {
    const values = placeLine(placeLine(THREE_CARDS, 2, "Owl"), 0, "Future:A")

    expect(values.cards.map(card => card.name)).toEqual(["A", "Owl"])
  })

  it("keeps the note of a replaced card", () => {
    const values = updateCard(placeLine(THREE_CARDS, 0, "Owl"), 0, { note: "Wait" })

    expect(placeLine(values, 0, "Hare").cards).toMatchObject([{ name: "Hare", note: "Wait" }])
  })

  it.each([
    [2, "the_star", "single", [null]],
    [3, "the_star", "three", ["Past", "Present", "Future"]],
    [3, null, "three", [null, null, null]],
    [3, "lenormand_key", "three", [null, null, null]],
    [4, "the_star", "custom", [null, null, null, null]],
  ])(
    "fits a single card to a line of %i with the key %s as %s",
    (cardCount, cardKey, type, labels) => {
      const values = placeLine(buildFormValues(), 0, "A ".repeat(cardCount).trim(), { cardKey })

      expect(values).toMatchObject({ type, layout: labels.map(label => ({ label })) })
    },
  )

  it("keeps Yes / No for a line of three", () => {
    const values = placeLine(buildFormValues({ type: "yes_no" }), 0, "A B C")

    expect([values.type, ...formatPositions(values)]).toEqual(["yes_no", ":A", ":B", ":C"])
  })

  it("turns a single card into a custom spread when a position is added", () => {
    const values = placeLine(buildFormValues(), 0, "A")

    expect(placeLine(values, getNewPositionOrder(values), "B")).toMatchObject({
      type: "custom",
      layout: [{}, {}],
    })
  })

  it("leaves empty positions empty when it adds extra cards", () => {
    const values = placeLine(THREE_CARDS, getNewExtraOrder(THREE_CARDS), "Jumper:A Jumper:B")

    expect(formatPositions(values)).toEqual([
      "Past:",
      "Present:",
      "Future:",
      "+Jumper:A",
      "+Jumper:B",
    ])
  })
})

it("moves no other card when an unlabelled card is removed from a cross", () => {
  const values = setPositionLabel(
    placeLine(buildFormValues({ type: "celtic_cross" }), 0, "A B C"),
    1,
    "",
  )

  expect(removeCard(values, 1).cards.map(card => card.order)).toEqual([0, 2])
})

it("does not pass the label of a removed extra card to the next one", () => {
  const order = getNewExtraOrder(THREE_CARDS)

  const values = placeLine(removeCard(placeLine(THREE_CARDS, order, "Jumper:A"), order), order, "B")

  expect(formatPositions(values).at(-1)).toBe("+:B")
})

it("swaps two cards while their typed labels stay", () => {
  const values = swapCards(placeLine(THREE_CARDS, 0, "Keep:A Drop:B"), 0, 1)

  expect(formatPositions(values)).toEqual(["Keep:B", "Drop:A", "Future:"])
})

it("moves a note with its card", () => {
  const values = updateCard(placeLine(THREE_CARDS, 0, "Owl"), 0, { note: "Wait" })

  expect(swapCards(values, 0, 1).cards).toMatchObject([{ order: 1, note: "Wait" }])
})
