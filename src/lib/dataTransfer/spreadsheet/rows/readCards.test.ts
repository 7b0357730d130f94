import { createCollection } from "@/lib/records/collection"
import { createTestDatabase, insertDeck } from "@test/database"
import { parseReadingsCsv } from "@test/spreadsheet"

import { formatCardsCell } from "../format/roundTripFields"
import type { ParseOptions, ParseResult } from "../format/types"

async function createLenormandCollection() {
  const deck = await insertDeck(await createTestDatabase(), {
    name: "Blaue Eule",
    formerNames: ["Owl"],
    cardSystem: "lenormand",
  })
  return { collection: createCollection({ decks: [deck] }), deckId: deck.id }
}

function parseRow(headers: string, cells: string, options?: ParseOptions): ParseResult {
  return parseReadingsCsv(`Date,${headers}\n2024-05-14,${cells}`, options)
}

it.each([
  ["Cards", '"Past: sun\nFuture: 2oC rx"', "Past: The Sun\nFuture: Two of Cups (reversed)"],
  ["Card 1,Card 2,Card 3", "sun,,Otter", "The Sun\nOtter"],
  ["Cards", '"3, 4 and 8 of Wands"', "Three of Wands\nFour of Wands\nEight of Wands"],
  ["Mind card,Body card", "sun,moon", "Mind: The Sun\nBody: The Moon"],
  ["Card 1 (Mind),Card 2 - Body", "Otter,Heron", "Mind: Otter\nBody: Heron"],
  ["Carte du passé,2. Karte: Rat", "sun,moon", "Passé: The Sun\nRat: The Moon"],
  ["First card,2nd card drawn", "sun,moon", "The Sun\nThe Moon"],
  ["Advice card,Outcome card", "Otter,Heron", "Advice: Otter\nOutcome: Heron"],
  ["Cards,Which were reversed?", "sun + moon,1", "The Sun (reversed)\nThe Moon"],
  ["Cards,Reversed", "sun + moon,Karte 2", "The Sun\nThe Moon (reversed)"],
  ["Cards,Reversed", "sun + moon,1st and 2nd", "The Sun (reversed)\nThe Moon (reversed)"],
  ["Mind,Body,Reversed", "sun,moon,body", "Mind: The Sun\nBody: The Moon (reversed)"],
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
  ["Past,Future,Suit", "2,Queen,Cups", "Past: Two of Cups\nFuture: Queen of Cups"],
  ["Suit,Past card,Future card", "Cups,The Tower,King", "Past: The Tower\nFuture: King of Cups"],
  ["Card,Suit,Oracle card", "3,Cups,Otter", "Three of Cups\nOtter"],
  ["Suit,Card 2,Card 1", "Cups,5,2", "Two of Cups\nFive of Cups"],
  ["Suit,Past rank,Future rank", "Cups,2,5", "Past: Two of Cups\nFuture: Five of Cups"],
  ["Rank 1,Suit 1,Rank 2,Suit 2", "2,Cups,5,Wands", "Two of Cups\nFive of Wands"],
])("reads the columns %j with the cells %j", (headers, cells, expected) => {
  expect(parseRow(headers, cells).readings.map(({ cards }) => formatCardsCell(cards))).toEqual([
    expected,
  ])
})

it.each([
  ["Reversed", "yes"],
  ["Reversed", "1"],
  ["Reversed", "3"],
  ["Reversals", "2"],
  ["Upright", "sun"],
])("skips a row of two cards whose %s cell is %j", (header, cell) => {
  expect(parseRow(`Cards,${header}`, `sun + moon,${cell}`).skippedRows).toMatchObject([
    { reason: "invalid_reversal" },
  ])
})

it.each([
  ["Cards", "sun rx - warm; moon: foggy"],
  ["Card 1,Meaning 1,Card 2,Meaning 2", "sun rx,warm,moon,foggy"],
  ["Mind,Body,Mind notes,Body notes", "sun rx,moon,warm,foggy"],
  ["Card,Meaning,Card,Meaning", "sun rx,warm,moon,foggy"],
])("reads each card's note from the columns %j", (headers, cells) => {
  expect(parseRow(headers, cells).readings).toMatchObject([
    {
      interpretation: "",
      notes: null,
      cards: [{ cardKey: "the_sun", reversed: true, note: "warm" }, { note: "foggy" }],
    },
  ])
})

it.each([
  ["has no card", ",foggy", "foggy"],
  ["is too long", `moon,${"a".repeat(1001)}`, "a".repeat(1001)],
])("moves a card note that %s to the interpretation", (_description, cells, expected) => {
  const { readings } = parseRow("Card 1,Card 2,Meaning 2", `sun,${cells}`)

  expect(readings[0]?.interpretation).toBe(`<p>${expected}</p>`)
})

it("reads the bottom of the deck as an extra card", () => {
  expect(parseRow("Bottom of the deck,Card", "fool,sun").readings).toMatchObject([
    {
      type: "single",
      deckNameText: null,
      cards: [{ name: "The Sun" }, { order: 1, position: "Bottom of the deck" }],
    },
  ])
})

it("gives the card of an oracle column a second deck in a tarot reading", () => {
  expect(parseRow("Deck,Card,Oracle card", "Thoth,Art,The Sun").readings).toMatchObject([
    {
      cardSystem: "thoth",
      cards: [{ deckNameText: null }, { deckNameText: "Oracle", cardSystem: "custom" }],
    },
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

it.each(["blaue EULE", "Owl"])("links the deck name %j and uses the deck's system", async name => {
  const { collection, deckId } = await createLenormandCollection()

  expect(parseRow("Deck,Card", `${name},Moon`, { collection }).readings).toMatchObject([
    { deckId, deckNameText: "Blaue Eule", cards: [{ cardKey: "lenormand_moon" }] },
  ])
})

it("uses the default deck for a row that names none", async () => {
  const { collection, deckId } = await createLenormandCollection()

  expect(parseRow("Card", "Moon", { collection, defaultDeckId: deckId }).readings).toMatchObject([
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
