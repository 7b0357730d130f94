import type { Database } from "@/lib/database/createDatabase"
import { saveRecord } from "@/lib/records/localWrite"
import type { DrawnCard } from "@/lib/records/schemas/reading"
import {
  createTestDatabase,
  editDeck,
  insertDeck,
  insertDeckCard,
  insertReading,
} from "@test/database"
import { buildCard, GUEST_SCOPE } from "@test/factories"
import { buildCatalogCard } from "@test/statistics"

import { listReadings } from "../storage"
import { listRecognizedCards } from "./terms"

const ORACLE = { name: "Brook Oracle", kind: "oracle", cardSystem: "custom" } as const

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function countMatches(searchText: string): Promise<number | null> {
  return (await listReadings(database, { searchText }, GUEST_SCOPE)).matchCount
}

async function listCardLabels(searchText: string, scope = GUEST_SCOPE): Promise<string[]> {
  const { searchTerms } = await listReadings(database, { searchText }, scope)
  return listRecognizedCards(searchTerms).map(card => card.cardKey ?? card.name)
}

it.each<[string, DrawnCard]>([
  ["7oW", buildCatalogCard("seven_of_wands")],
  ["7 of wands", buildCatalogCard("seven_of_wands")],
  ["hermit", buildCatalogCard("the_hermit", { name: "Der Eremit" })],
  ["Turm", buildCatalogCard("the_tower")],
  ["six of pentacles", buildCatalogCard("six_of_pentacles", { name: "Six of Coins" })],
  ["prince of cups", buildCatalogCard("king_of_cups", { name: "Prinz der Kelche" })],
  ["devil reversed", buildCatalogCard("the_devil", { reversed: true })],
  ["7oWrx", buildCatalogCard("seven_of_wands", { reversed: true })],
  ["Fuchs", buildCatalogCard("lenormand_fox")],
])("finds a card by %j", async (searchText, card) => {
  await insertReading(database, { cards: [card] })

  expect(await countMatches(searchText)).toBe(1)
})

it.each([
  ["seven of wands", 0],
  ["The Sun", 0],
  ["sun", 1],
  ["two of wands reversed", 0],
  ["the high priestess", 1],
  ["2oW sunday", 1],
  ["2oW monday", 0],
  ["2oW 🌕", 0],
  ["2oW, 7 of swords", 1],
])("matches %j %i times in a reading with similar words", async (searchText, expectedCount) => {
  await insertReading(database, {
    question: "Is the Sunday class right?",
    notes: "I expected the High Priestess’s veil.",
    cards: [buildCatalogCard("seven_of_swords"), buildCatalogCard("two_of_wands")],
  })

  expect(await countMatches(searchText)).toBe(expectedCount)
})

it.each([
  ["QoS work", ["queen_of_swords"]],
  ["XVI", ["the_tower"]],
  ["hp", ["the_high_priestess"]],
  ["Schwertkönigin", ["queen_of_swords"]],
  ["moon", ["the_moon"]],
  ["love", []],
  ["hiero", []],
  ["hierophnt", []],
  ["que es", []],
  ["as above", []],
  ["should I go", []],
  ["16", []],
  ['"the moon"', []],
  ["#moon", []],
])("recognizes in %j the cards %j", async (searchText, expectedKeys) => {
  expect(await listCardLabels(searchText)).toEqual(expectedKeys)
})

it("recognizes a card of a typed oracle deck under its stored name", async () => {
  const cards = [buildCard({ name: "Ask, Believe", cardKey: null })]
  await insertReading(database, { deckNameText: "Borrowed", cardSystem: "custom", cards })

  expect(await listCardLabels("ask believe")).toEqual(["Ask, Believe"])
})

it("recognizes a deck's card that was never drawn", async () => {
  const deck = await insertDeck(database, ORACLE)
  await insertDeckCard(database, { deckId: deck.id, name: "Kingfisher" })

  expect(await listCardLabels("kingfisher")).toEqual(["Kingfisher"])
})

it("does not recognize another owner's card", async () => {
  const cards = [buildCard({ name: "Kingfisher", cardKey: null })]
  await insertReading(database, { cards }, { userId: "first-user" })

  expect(await listCardLabels("kingfisher", { ...GUEST_SCOPE, userId: "second-user" })).toEqual([])
})

it("finds a card by its deck's suit name", async () => {
  const suitNames = { wands: "Torches", cups: null, swords: null, pentacles: null }
  const deck = await insertDeck(database, { suitNames })
  await insertReading(database, { deckId: deck.id, cards: [buildCatalogCard("five_of_wands")] })

  expect(await countMatches("5 of torches")).toBe(1)
})

it.each([
  ["North Lamp", 1],
  ["lam", 1],
  ["the star", 1],
  ["beac", 0],
])("matches %j %i times after a card was renamed twice", async (searchText, expectedCount) => {
  const deck = await insertDeck(database, { name: "Moss" })
  await insertReading(database, { deckId: deck.id })
  const fields = { deckId: deck.id, cardKey: "the_star", formerNames: ["The Star"] }
  const entry = await insertDeckCard(database, { ...fields, name: "Beacon" })

  const content = { ...entry.content, name: "North Lamp" }
  await saveRecord(database, "deckCard", { id: entry.id, baseVersion: entry, content }, GUEST_SCOPE)

  expect(await countMatches(searchText)).toBe(expectedCount)
})

it.each([
  ["fern", 1],
  ["moss", 0],
])(
  "matches %j %i times after the deck Moss was renamed Fern",
  async (searchText, expectedCount) => {
    const deck = await insertDeck(database, { name: "Moss" })
    await insertReading(database, { deckId: deck.id })

    await editDeck(database, deck, { name: "Fern" })

    expect(await countMatches(searchText)).toBe(expectedCount)
  },
)
