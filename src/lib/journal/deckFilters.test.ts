import type { Database } from "@/lib/database/createDatabase"
import { deleteDeck } from "@/lib/decks/deletion"
import { createTestDatabase, editDeck, insertDeck, insertReading } from "@test/database"
import { GUEST_SCOPE, subtractDaysFromNow } from "@test/factories"

import { listDeckFilters } from "./deckFilters"

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function listFilterNames(scope = GUEST_SCOPE): Promise<string[]> {
  const filters = await listDeckFilters(database, scope)
  return filters.map(filter => filter.deckNameText)
}

it("lists decks before free-text names, each in alphabetical order", async () => {
  await insertDeck(database, { name: "Willow" })
  await insertDeck(database, { name: "Moss" })
  await insertReading(database, { deckNameText: "Borrowed" })

  expect(await listFilterNames()).toEqual(["Moss", "Willow", "Borrowed"])
})

it("lists a deleted deck by its name alone", async () => {
  const deck = await insertDeck(database, { name: "Moss" })
  await insertReading(database, { deckId: deck.id })

  await deleteDeck(database, deck, GUEST_SCOPE)

  expect(await listDeckFilters(database, GUEST_SCOPE)).toMatchObject([
    { deckNameText: "Moss", isInCollection: false },
  ])
})

it("omits the previous name of a renamed deck", async () => {
  const deck = await insertDeck(database, { name: "Moss" })
  await insertReading(database, { deckId: deck.id })

  await editDeck(database, deck, { name: "Fern" })

  expect(await listFilterNames()).toEqual(["Fern"])
})

it("lists a name once when a deck and a free-text name share it", async () => {
  await insertReading(database, { deckNameText: "Moss" })
  await insertDeck(database, { name: "Moss" })

  expect(await listFilterNames()).toEqual(["Moss"])
})

it("omits a wished deck that has no reading", async () => {
  await insertDeck(database, { status: "wished" })

  expect(await listFilterNames()).toEqual([])
})

it("omits a name that only dormant readings store", async () => {
  await insertReading(database, { deckNameText: "Moss", occurredAt: subtractDaysFromNow(31) })

  expect(await listFilterNames()).toEqual([])
})

it("omits another owner's names", async () => {
  await insertReading(database, { deckNameText: "Moss" }, { userId: "first-user" })

  expect(await listFilterNames({ ...GUEST_SCOPE, userId: "second-user" })).toEqual([])
})
