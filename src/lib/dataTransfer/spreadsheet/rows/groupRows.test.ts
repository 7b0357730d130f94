import { parseReadingsCsv } from "@test/spreadsheet"

import { formatCardsCell } from "../format/roundTripFields"
import type { ParseResult } from "../format/types"

const FIRST_ROW = "2024-05-14,Move?,Stay,sun"

function parseRows(...rows: string[]): ParseResult {
  return parseReadingsCsv(["Date,Question,Position,Card,Notes", ...rows].join("\n"))
}

it.each([
  ["repeats the date and question", "2024-05-14,Move?,Go,moon rx"],
  ["repeats only the date", "2024-05-14,,Go,moon rx"],
  ["has merged cells", ",,Go,moon rx"],
])("adds the card of a row that %s to the reading", (_description, row) => {
  expect(parseRows(FIRST_ROW, row).readings.map(({ cards }) => formatCardsCell(cards))).toEqual([
    "Stay: The Sun\nGo: The Moon (reversed)",
  ])
})

it.each([
  ["another date", "2024-05-15,Move?,Go,moon"],
  ["another question", "2024-05-14,Travel?,Go,moon"],
  ["the first position again", "2024-05-14,Move?,Stay,moon"],
  ["no position", "2024-05-14,Move?,,moon"],
  ["several cards", "2024-05-14,Move?,Near/Far,moon + star"],
])("starts a new reading at a row with %s", (_description, row) => {
  expect(parseRows(FIRST_ROW, row).readings).toHaveLength(2)
})

it("takes a card number that restarts at 1 as the position", () => {
  const { readings } = parseReadingsCsv(
    "Date,Card #,Card\n2024-05-14,1,sun\n2024-05-14,2,moon\n2024-05-15,1,star",
  )

  expect(readings.map(({ cards }) => cards.length)).toEqual([2, 1])
})

it("keeps text that every row repeats once", () => {
  expect(parseRows(`${FIRST_ROW},Rain`, ",,Go,moon,Rain").readings[0]?.notes).toBe("Rain")
})

it("stores text that differs between rows as each card's note", () => {
  expect(parseRows(`${FIRST_ROW},Warm`, ",,Go,moon,Foggy").readings).toMatchObject([
    { notes: null, cards: [{ note: "Warm" }, { note: "Foggy" }] },
  ])
})

it.each([
  [
    "Tide Oracle",
    { cardKey: null, deckId: null, cardSystem: "custom", deckNameText: "Tide Oracle" },
  ],
  ["LANTERN", { cardKey: "the_moon", deckId: null, deckNameText: null }],
  ["", { cardKey: "the_moon", deckId: null, deckNameText: null }],
])("resolves the card of a later row by its deck %j", (deckName, expected) => {
  const { readings } = parseReadingsCsv(
    `Date,Deck,Position,Card\n2024-05-14,Lantern,Focus,sun\n,${deckName},Advice,Moon`,
  )

  expect(readings).toMatchObject([{ deckNameText: "Lantern", cards: [{ deckId: null }, expected] }])
})

it.each([
  ["Look back", "", "2024-06-01", { followUpDate: "2024-06-01" }],
  ["Querent", "", "Noor", { querent: "Noor" }],
  ["Favourite", "no", "yes", { isFavorite: true }],
  ["Tags", "home", "work", { tags: ["home", "work"] }],
  ["Answer", "yes", "no", { answer: "yes", notes: "Answer: no" }],
])("reads the %s cell of every row of the reading", (header, firstCell, secondCell, expected) => {
  const { readings } = parseReadingsCsv(
    `Date,Position,Card,${header}\n2024-05-14,Stay,sun,${firstCell}\n,Go,moon,${secondCell}`,
  )

  expect(readings).toMatchObject([expected])
})

it("lists every row of a skipped reading", () => {
  expect(parseRows("soon,Move?,Stay,sun", ",,Go,moon").skippedRows).toMatchObject([
    { rowNumber: 2, reason: "invalid_date" },
    { rowNumber: 3, reason: "invalid_date" },
  ])
})

describe("rows without positions", () => {
  const MERGED_CELLS = "Date,Question,Card\n2024-05-14,Move?,sun\n,,moon\n,Rest?,fool\n,,world"
  const REPEATED_DATES =
    "Date,Card,Question\n2024-05-14,sun,Move?\n2024-05-14,moon,Move?\n2024-05-15,fool,"

  function listCardCounts({ readings }: ParseResult): number[] {
    return readings.map(({ cards }) => cards.length)
  }

  it.each([MERGED_CELLS, REPEATED_DATES])("asks for the row layout of %j", text => {
    expect(parseReadingsCsv(text)).toMatchObject({
      missingChoice: "rowLayout",
      ambiguousRow: { rowNumber: 3 },
    })
  })

  it.each([
    ["rowPerCard", MERGED_CELLS, [2, 2]],
    ["rowPerReading", MERGED_CELLS, [1]],
    ["rowPerCard", REPEATED_DATES, [2, 1]],
    ["rowPerReading", REPEATED_DATES, [1, 1, 1]],
    ["rowPerCard", "Date,Question,Card\n2024-05-14,Move?,\n,,moon\n,,star", [2]],
    ["rowPerCard", "Date,Suit,Rank\n2024-05-14,Cups,2\n,Wands,3\n,Major,19", [3]],
    ["rowPerCard", "Date,Time,Card\n2024-05-14,8:00,sun\n,20:00,moon", [1, 1]],
  ] as const)("applies %s to %j", (rowLayout, text, expected) => {
    expect(listCardCounts(parseReadingsCsv(text, { rowLayout }))).toEqual(expected)
  })

  it.each([
    ["Drei Karten", [3, 3]],
    ["", [1, 1, 1, 1, 1, 1]],
    ["Daily draw", [1, 1, 1, 1, 1, 1]],
  ])("groups by the card count of the spread %j without asking", (spread, expected) => {
    const result = parseReadingsCsv(`Date,Spread,Card${`\n2024-05-14,${spread},sun`.repeat(6)}`)

    expect(result.missingChoice).toBeNull()
    expect(listCardCounts(result)).toEqual(expected)
  })
})
