import type { Database } from "@/lib/database/createDatabase"
import { deleteDeck } from "@/lib/decks/deletion"
import { listDeckFilters } from "@/lib/journal/deckFilters"
import { listReadings } from "@/lib/journal/storage"
import { createTestDatabase, editDeck, insertDeck, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE, NOW } from "@test/factories"

import { findRecord, putRecords, removeRecords } from "./storage"
import { buildConflictCopy } from "./version"

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function countReadingsByDeckName() {
  const counts = {}
  for (const { deckKey, deckNameText } of await listDeckFilters(database, GUEST_SCOPE)) {
    counts[deckNameText] = (await listReadings(database, { deckKey }, GUEST_SCOPE)).readings.length
  }
  return counts
}

it("ignores case, accents and spacing in a typed name", async () => {
  await insertReading(database, {
    deckNameText: "oracle  des fees",
    occurredAt: "2027-01-01T09:00:00Z",
  })
  await insertReading(database, { deckNameText: "Oracle des Fées" })

  expect(await countReadingsByDeckName()).toEqual({ "Oracle des Fées": 2 })
})

it("keeps the readings of a typed name through the deck's addition and rename", async () => {
  await insertReading(database, { deckNameText: "moss" })
  const deck = await insertDeck(database, { name: "Moss" })

  await editDeck(database, deck, { name: "Fern" })

  expect(await countReadingsByDeckName()).toEqual({ Fern: 1 })
})

it("rewrites no reading when a deck is added and renamed", async () => {
  const reading = await insertReading(database, { deckNameText: "Moss" })

  await editDeck(database, await insertDeck(database, { name: "Moss" }), { name: "Fern" })

  expect(await findRecord(database, reading.id)).toEqual(reading)
})

it("assigns a name to the deck that has it before the deck that had it", async () => {
  await insertReading(database, { deckNameText: "Moss" })
  await editDeck(database, await insertDeck(database, { name: "Moss" }), { name: "Fern" })

  await insertDeck(database, { name: "Moss" })

  expect(await countReadingsByDeckName()).toEqual({ Fern: 0, Moss: 1 })
})

it("links a reading by id when its deck is pulled later under another name", async () => {
  const deck = await insertDeck(database, { name: "Fern" })
  await removeRecords(database, [deck.id])
  await insertReading(database, { deckId: deck.id, deckNameText: "Moss" })

  await putRecords(database, [deck])

  expect(await countReadingsByDeckName()).toEqual({ Fern: 1 })
})

it("counts a reading for a card's typed second deck", async () => {
  const cards = [buildCard(), buildCard({ deckNameText: "Tide" })]

  await insertReading(database, { deckNameText: "Moss", cards })

  expect(await countReadingsByDeckName()).toEqual({ Moss: 1, Tide: 1 })
})

it("keeps the readings of a renamed deck together after its deletion", async () => {
  await insertReading(database, { deckNameText: "Moss" })
  const deck = await editDeck(database, await insertDeck(database, { name: "Moss" }), {
    name: "Fern",
  })
  await insertReading(database, { deckId: deck.id })

  await deleteDeck(database, deck, GUEST_SCOPE)

  expect(await countReadingsByDeckName()).toEqual({ Fern: 2 })
})

it("returns a reading to its restored second deck, whose name the first deck also has", async () => {
  const firstDeck = await insertDeck(database, { name: "Moss" })
  const secondDeck = await insertDeck(
    database,
    { name: "Moss" },
    { now: new Date(NOW.getTime() + 1) },
  )
  const cards = [buildCard({ deckId: secondDeck.id })]
  await insertReading(database, { deckId: firstDeck.id, cards })
  await deleteDeck(database, secondDeck, GUEST_SCOPE)

  await putRecords(database, [secondDeck])

  expect((await listReadings(database, { deckKey: secondDeck.id }, GUEST_SCOPE)).matchCount).toBe(1)
})

it("assigns a name to a deck before its conflict copy, in any pull order", async () => {
  await insertReading(database, { deckNameText: "Moss" })
  const deck = await insertDeck(database, { name: "Moss" })
  await removeRecords(database, [deck.id])

  await putRecords(database, [buildConflictCopy(deck), deck])

  expect((await listReadings(database, { deckKey: deck.id }, GUEST_SCOPE)).matchCount).toBe(1)
})
