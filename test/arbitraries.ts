import * as fc from "fast-check"

import { CATALOG_CARDS } from "@/lib/cards/catalog/catalogCards"
import { READING_TYPES, readingContentSchema } from "@/lib/records/schemas/reading"
import { escapeHtml } from "@/lib/utils/richText"

import { buildCard, buildReadingContent, NOW } from "./factories"

const SPECIAL_FRAGMENTS = [
  ..."=+-@'\",;:/|\t\n <&",
  "rx",
  "(reversed)",
  "Tower",
  "3/4",
  "n/a",
  "Three cards",
  "é",
  "🌙",
]

export const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS), fc.string({ maxLength: 6 })), {
    maxLength: 5,
  })
  .map(fragments => fragments.join("").trim())
  .filter(text => text !== "")

const cardArbitrary = fc.record({
  name: textArbitrary,
  position: fc.option(textArbitrary),
  reversed: fc.boolean(),
  cardKey: fc.option(fc.constantFrom(...CATALOG_CARDS.map(card => card.key))),
})

export const readingContentArbitrary = fc
  .record({
    occurredAt: fc
      .date({ min: new Date("1990-01-01"), max: NOW, noInvalidDate: true })
      .map(date => date.toISOString()),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    question: fc.option(textArbitrary),
    type: fc.constantFrom(...READING_TYPES),
    customTypeLabel: fc.option(textArbitrary),
    deckNameText: fc.option(textArbitrary),
    interpretation: fc.oneof(
      fc.constant(""),
      textArbitrary.map(text => `<p>${escapeHtml(text)}</p>`),
      textArbitrary.map(text => `<ul><li><b>${escapeHtml(text)}</b></li><li>Rest</li></ul>`),
    ),
    notes: fc.option(textArbitrary),
    followUpDate: fc.option(fc.constant("2027-03-04")),
    outcome: fc.option(textArbitrary),
    cards: fc
      .array(cardArbitrary, { minLength: 1 })
      .map(cards => cards.map((card, order) => buildCard({ ...card, order }))),
  })
  .map(content => readingContentSchema.parse(buildReadingContent(content)))
