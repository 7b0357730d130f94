import { createCollection } from "@/lib/records/collection"
import { buildCard, buildReadingContent, NOW } from "@test/factories"
import { parseReadingsCsv } from "@test/spreadsheet"

import { formatReadingsCsvHeader, formatReadingsCsvRows } from "../readingsCsv"

const content = buildReadingContent({
  occurredAt: "2026-05-14T12:00:00.000Z",
  interpretation: "<p><b>Rest</b></p>",
  cards: [buildCard({ note: "Hope" })],
  tags: ["home"],
})
const CSV =
  formatReadingsCsvHeader("en") + formatReadingsCsvRows([{ content }], createCollection(), "en")

it.each([
  ['"The Star"', '"moon rx"', { cards: [{ name: "The Moon", reversed: true }] }],
  ['"The Star: Hope"', '"The Star: Calm"', { cards: [{ note: "Calm" }] }],
  ['"home"', '"work, love"', { tags: ["work", "love"] }],
  ['"Rest"', '"Go out"', { interpretation: "<p>Go out</p>" }],
  ['"Single card"', '"Yes or no"', { type: "yes_no" }],
  ['"2026-05-14"', '"2025-05-14"', { occurredAt: expect.stringMatching(/^2025-05/) }],
])("prefers a cell edited from %s to %s over the exact values", (cell, editedCell, expected) => {
  expect(parseReadingsCsv(CSV.replace(cell, editedCell), { now: NOW }).readings).toMatchObject([
    expected,
  ])
})

it("reads the readable cells if the exact values are damaged", () => {
  expect(parseReadingsCsv(CSV.replace("{", ""), { now: NOW }).readings).toMatchObject([
    { cards: [{ cardKey: "the_star" }], interpretation: "<p>Rest</p>" },
  ])
})
