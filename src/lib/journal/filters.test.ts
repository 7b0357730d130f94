import { mergeGuestRecords } from "@/lib/account/guestMerge"
import type { Database } from "@/lib/database/createDatabase"
import { createTestDatabase, insertDeck, insertReading } from "@test/database"
import { buildCard, PREMIUM_SCOPE } from "@test/factories"

import { OWN_READINGS } from "./filters"
import { listReadings, type JournalRequest } from "./storage"

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function listQuestions(
  request: JournalRequest,
  scope = PREMIUM_SCOPE,
): Promise<(string | null)[]> {
  const { readings } = await listReadings(database, request, scope)
  return readings.map(reading => reading.content.question)
}

it.each<[JournalRequest, string[]]>([
  [{ type: "custom" }, ["Full"]],
  [{ spreadName: "horseshoe" }, ["Full"]],
  [{ tag: "reves" }, ["Full"]],
  [{ querent: "ZOE" }, ["Full"]],
  [{ querent: OWN_READINGS }, ["New"]],
  [{ moonPhase: "full" }, ["Full"]],
  [{ isFavorite: true }, ["New"]],
  [{ startDate: "2024-04-08" }, ["Full", "New"]],
  [{ startDate: "2024-04-09" }, ["Full"]],
  [{ endDate: "2024-04-08" }, ["New"]],
  [{ tag: "reves", isFavorite: true }, []],
  [{ tag: "reves", searchText: "star" }, ["Full"]],
])("filters by %j", async (request, expectedQuestions) => {
  await insertReading(database, {
    question: "New",
    occurredAt: "2024-04-08T12:00:00Z",
    isFavorite: true,
  })
  await insertReading(database, {
    question: "Full",
    occurredAt: "2024-10-17T12:00:00Z",
    type: "custom",
    customTypeLabel: "Horseshoe",
    tags: ["Rêves"],
    querent: "Zoë",
  })

  expect(await listQuestions(request)).toEqual(expectedQuestions)
})

it.each([
  [[0, 1], "single"],
  [[0, 0], "single"],
  [[0, 4], "custom"],
  [[0, 0, 0], "custom"],
  [[0, 1, 2, 3, 4, 5, 6], "custom"],
])("lists a stored single-card reading with the orders %j as %s", async (orders, expectedType) => {
  const cards = orders.map(order => buildCard({ order }))
  await insertReading(database, { question: "Stored", type: "single", cards })

  expect({
    single: await listQuestions({ type: "single" }),
    custom: await listQuestions({ type: "custom" }),
  }).toEqual({ single: [], custom: [], [expectedType]: ["Stored"] })
})

it("finds a reading by the second deck of one of its cards", async () => {
  const deck = await insertDeck(database)
  await insertReading(database, { question: "Other", deckNameText: "Borrowed" })
  const cards = [buildCard({ deckId: deck.id })]
  await insertReading(database, { question: "Mixed", deckNameText: "Borrowed", cards })

  expect(await listQuestions({ deckKey: deck.id })).toEqual(["Mixed"])
})

it("filters by a free-text deck name", async () => {
  await insertReading(database, { question: "Borrowed", deckNameText: "Mia's deck" })
  await insertReading(database, { question: "No deck" })

  expect(await listQuestions({ deckKey: "name:mia s deck" })).toEqual(["Borrowed"])
})

it("separates two decks that have the same name", async () => {
  const pocketDeck = await insertDeck(database, { name: "Twin" })
  const largeDeck = await insertDeck(database, { name: "Twin" })
  await insertReading(database, { question: "Pocket", deckId: pocketDeck.id })
  await insertReading(database, { question: "Large", deckId: largeDeck.id })

  expect(await listQuestions({ deckKey: pocketDeck.id })).toEqual(["Pocket"])
})

it("filters by the stored name of a deck that belongs to another owner", async () => {
  const deck = await insertDeck(database, { name: "Moss" }, { userId: "user-a" })
  await insertReading(database, { question: "Merged", deckId: deck.id, deckNameText: "Moss" })
  await mergeGuestRecords(database, "user-b")
  const scope = { ...PREMIUM_SCOPE, userId: "user-b" }

  expect(await listQuestions({ deckKey: "name:moss" }, scope)).toEqual(["Merged"])
})

it("keeps the readings of a month together after a flight across the date line", async () => {
  for (const [question, occurredAt, utcOffsetMinutes] of [
    ["30 November, Sydney", "2026-11-30T01:00:00Z", 660],
    ["1 December, Sydney", "2026-11-30T21:00:00Z", 660],
    ["30 November, Honolulu", "2026-12-01T08:00:00Z", -600],
  ] as const) {
    await insertReading(database, { question, occurredAt, utcOffsetMinutes })
  }

  expect(await listQuestions({})).toEqual([
    "1 December, Sydney",
    "30 November, Honolulu",
    "30 November, Sydney",
  ])
})
