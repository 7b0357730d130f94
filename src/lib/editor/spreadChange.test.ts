import dayjs from "dayjs"
import * as fc from "fast-check"
import { v4 as createUuid } from "uuid"

import { i18n } from "@/lib/i18n/i18n"
import { NO_DECK, type DeckReference } from "@/lib/records/deckIdentity"
import { READING_TYPES, readingContentSchema } from "@/lib/records/schemas/reading"
import { createPreset, listPresets } from "@/lib/spreads/presets"
import { NOW } from "@test/factories"
import { buildFormValues, formatPositions, placeLine } from "@test/spreadValues"

import { convertToContent, convertToFormValues } from "./formValues"
import { updateCard } from "./placement"
import { getNewExtraOrder, getNewPositionOrder, listEmptyOrders } from "./positions"
import type { ReadingFormValues } from "./schema"
import { applySpread, applyType, listCustomSpreads } from "./spreadChange"

const { t } = i18n
const NEW_MOON = createPreset("newMoon", dayjs(NOW), t)

it("keeps the name and labels of a custom spread when Custom is chosen", () => {
  expect(applyType(applySpread(buildFormValues(), NEW_MOON), "custom", t)).toMatchObject(NEW_MOON)
})

it("keeps typed labels from Three cards to Custom", () => {
  const values = placeLine(buildFormValues({ type: "three" }), 0, "Fear:A B Hope:C")

  expect(formatPositions(applyType(values, "custom", t))).toEqual(["Fear:A", ":B", "Hope:C"])
})

it("keeps the stored label of an empty position from Three cards to Custom", () => {
  const values = { ...buildFormValues({ type: "three" }), typedLabels: { 1: "Hope" } }

  const reopenedValues = convertToFormValues(convertToContent(values, t), t)

  expect(formatPositions(applyType(reopenedValues, "custom", t))).toEqual([":", "Hope:"])
})

it("returns cards 9 and 10 to their positions after Three cards", () => {
  const values = placeLine(buildFormValues({ type: "celtic_cross" }), 8, "A B")

  const nextValues = applyType(applyType(values, "three", t), "celtic_cross", t)

  expect(formatPositions(nextValues).slice(8)).toEqual(["Hopes and fears:A", "Where it leads:B"])
})

it("keeps an extra card out of a larger spread", () => {
  const single = placeLine(buildFormValues(), 0, "A")
  const values = placeLine(single, getNewExtraOrder(single), "Jumper:B")

  expect(formatPositions(applyType(values, "three", t))).toEqual([
    "Past:A",
    "Present:",
    "Future:",
    "+Jumper:B",
  ])
})

it("lists a named custom spread once, and no unnamed grid", () => {
  const values = { ...buildFormValues({ type: "custom" }), formerSpreads: [NEW_MOON, NEW_MOON] }

  expect(listCustomSpreads(values)).toEqual([NEW_MOON])
})

describe("any sequence of spread and deck changes", () => {
  type Change = (values: ReadingFormValues) => Partial<ReadingFormValues>

  const deckArbitrary = fc.constantFrom<DeckReference>(
    NO_DECK,
    { deckId: createUuid(), deckNameText: "Lantern Tarot", cardSystem: "rider_waite" },
    { deckId: createUuid(), deckNameText: "Tide Oracle", cardSystem: "custom" },
    { deckId: null, deckNameText: "Borrowed", cardSystem: "lenormand" },
  )
  const spreadChangeArbitrary = fc.constantFrom<Change>(
    ...READING_TYPES.map(
      (type): Change =>
        values =>
          applyType(values, type, t),
    ),
    ...listPresets(dayjs(NOW), t).map(
      (spread): Change =>
        values =>
          applySpread(values, spread),
    ),
  )
  const changeArbitrary = fc.oneof(
    spreadChangeArbitrary,
    deckArbitrary.map((deck): Change => () => ({ deck })),
    fc.constantFrom<Change>(
      values => JSON.parse(JSON.stringify(values)),
      values => convertToFormValues(readingContentSchema.parse(convertToContent(values, t)), t),
    ),
  )
  const drawArbitrary = fc.record({
    targetIndex: fc.nat(),
    hasLabel: fc.boolean(),
    deck: deckArbitrary,
  })

  it("keeps every card with its note, its typed label and its deck", async () => {
    const property = fc.property(
      spreadChangeArbitrary,
      fc.array(drawArbitrary, { minLength: 1, maxLength: 14 }),
      fc.array(changeArbitrary, { maxLength: 12 }),
      (firstChange, draws, changes) => {
        let values = { ...buildFormValues(), ...firstChange(buildFormValues()) }
        const expectedCards = draws.map(({ targetIndex, hasLabel, deck }, index) => {
          const [name, note, position] = [`Card${index}`, `Note${index}`, `Label${index}`]
          const orders = [
            getNewExtraOrder(values),
            getNewPositionOrder(values),
            ...listEmptyOrders(values),
          ]
          const order = orders[targetIndex % orders.length]!
          values = placeLine(values, order, hasLabel ? `${position}:${name}` : name, deck)
          values = { ...values, ...updateCard(values, order, { note }) }
          return { name, note, ...deck, ...(hasLabel && { position }) }
        })

        for (const applyChange of changes) values = { ...values, ...applyChange(values) }

        const { cards } = readingContentSchema.parse(convertToContent(values, t))
        expect(
          expectedCards.map(({ name }) => cards.find(card => card.name === name)),
        ).toMatchObject(expectedCards)
        expect(new Set(cards.map(card => card.order)).size).toBe(draws.length)
      },
    )

    await fc.assert(property, { seed: 15, numRuns: 500 })
  })
})
