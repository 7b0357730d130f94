import type { ParseOptions } from "../createTableParser"
import { formatCardsCell } from "../format/roundTripFields"
import type { ImportDeck } from "../format/types"
import { parseReadingsCsv, type ParseResult } from "../parseReadingsCsv"

const DECKS: ImportDeck[] = [
  {
    id: "3f0f6a52-6f0e-4a53-9d0c-0b8f1c2d3e4f",
    content: { name: "Blaue Eule", cardSystem: "lenormand" },
  },
]

function parseRow(headers: string, cells: string, options?: ParseOptions): ParseResult {
  return parseReadingsCsv(`Date,${headers}\n2024-05-14,${cells}`, options)
}

it.each([
  ["Cards", '"Past: sun\nFuture: 2oC rx"', "Past: The Sun\nFuture: Two of Cups (reversed)"],
  ["Card 1,Card 2,Card 3", "sun,,Otter", "The Sun\nOtter"],
  ["Cards", '"sun & moon, and star"', "The Sun\nThe Moon\nThe Star"],
  ["Cards", "1. sun 2. moon", "The Sun\nThe Moon"],
  ["Cards", "sun → moon", "The Sun\nThe Moon"],
  ["Cards", "2oC 3oC sun", "Two of Cups\nThree of Cups\nThe Sun"],
  ["Cards", '"sun, R, moon"', "The Sun (reversed)\nThe Moon"],
  ["Cards", "Stay - sun; Go - moon", "Stay: The Sun\nGo: The Moon"],
  ["Cards", "The Sun: joy", "The Sun (joy)"],
  ["Cards", "Bear - Strength", "Bear - Strength"],
  ["Cards", "Moon Priestess", "Moon Priestess"],
  ["Cards", "Sun and Shadow", "Sun and Shadow"],
  ["Cards", "The Sun (https://example.com/The-Sun-01?v=2)", "The Sun"],
  ["Card 10,Card 2", "moon,sun", "The Sun\nThe Moon"],
  ["Mind,Body", "sun,moon", "Mind: The Sun\nBody: The Moon"],
  ["Card,Reversed?", "sun,TRUE", "The Sun (reversed)"],
  ["Card,Orientation", "sun,Upright", "The Sun"],
  ["Card,U/R", "sun,R", "The Sun (reversed)"],
  ["Card,Upright?", "sun,no", "The Sun (reversed)"],
  ["Card,Upright?", "sun,yes", "The Sun"],
  ["Cards,Reversals", "sun rx + moon,1", "The Sun (reversed)\nThe Moon"],
  ["Card,Rx,Card,Rx", "sun,,moon,x", "The Sun\nThe Moon (reversed)"],
  ["Card 1,Card 2,Reversed 1,Reversed 2", "sun,moon,yes,", "The Sun (reversed)\nThe Moon"],
  ["Position,Card,Position,Card", "Stay,sun,Go,moon", "Stay: The Sun\nGo: The Moon"],
  ["Cards,Positions", "sun + moon,Stay/Go", "Stay: The Sun\nGo: The Moon"],
  ["Cards,Reversed", 'sun + moon,"no, yes"', "The Sun\nThe Moon (reversed)"],
  ["Cards,Reversed", "sun + moon,The Sun", "The Sun (reversed)\nThe Moon"],
  ["Suit,Rank,Reversed", "Major,19,1", "The Sun (reversed)"],
  ["Suit,Rank", "cups,12.0", "Knight of Cups"],
  ["Suit,Rank", "Major Arcana,The Moon", "The Moon"],
  ["Card,Suit", "3,Swords", "Three of Swords"],
  ["Card,Suit", "Queen,Swords", "Queen of Swords"],
])("reads the columns %j with the cells %j", (headers, cells, expected) => {
  expect(parseRow(headers, cells).readings.map(({ cards }) => formatCardsCell(cards))).toEqual([
    expected,
  ])
})

it("skips a row whose single reversal flag could mean any of its cards", () => {
  expect(parseRow("Cards,Reversed", "sun + moon,yes").skippedRows).toMatchObject([
    { reason: "invalid_reversal" },
  ])
})

it.each([
  ["checked", true],
  ["no", false],
])("reads an empty Upright cell below %j as reversed: %s", (cell, expected) => {
  const { readings } = parseRow("Card,Upright", `sun,${cell}\n2024-05-15,moon,`)

  expect(readings[1]?.cards).toMatchObject([{ reversed: expected }])
})

it("reverses no card for an Upright column that is rarely filled in", () => {
  const { readings } = parseRow("Card,Upright", `sun,yes${"\n2024-05-15,moon,".repeat(9)}`)

  expect(readings[1]?.cards).toMatchObject([{ reversed: false }])
})

it("leaves the card of an oracle column as free text", () => {
  expect(parseRow("Tarot card,Oracle card", "Strength,Strength").readings).toMatchObject([
    { cards: [{ cardKey: "strength" }, { cardKey: null }] },
  ])
})

it("leaves an ambiguous card as free text", () => {
  expect(parseRow("Card", "XI").readings).toMatchObject([
    { cards: [{ name: "XI", cardKey: null }] },
  ])
})

it("links a deck by name and resolves the cards by its system", () => {
  expect(parseRow("Deck,Card", "blaue EULE,Moon", { decks: DECKS }).readings).toMatchObject([
    { deckId: DECKS[0]?.id, deckNameText: "Blaue Eule", cards: [{ cardKey: "lenormand_moon" }] },
  ])
})

it("uses the default deck for a row that names none", () => {
  const { readings } = parseRow("Card", "Moon", { decks: DECKS, defaultDeckId: DECKS[0]?.id })

  expect(readings).toMatchObject([
    { deckNameText: "Blaue Eule", cards: [{ cardKey: "lenormand_moon" }] },
  ])
})

it.each([
  ["Tide Oracle", null],
  ["Pocket Lenormand", "lenormand_moon"],
  ["Lantern", "the_moon"],
])("takes the system of the unknown deck %s from its name", (deckName, cardKey) => {
  expect(parseRow("Deck,Card", `${deckName},Moon`).readings).toMatchObject([
    { deckId: null, deckNameText: deckName, cards: [{ cardKey }] },
  ])
})
