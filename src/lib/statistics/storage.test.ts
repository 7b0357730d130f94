import { sumBy } from "es-toolkit/math/sumBy"

import type { Database } from "@/lib/database/createDatabase"
import { deleteDeck } from "@/lib/decks/deletion"
import { createTestDatabase, editDeck, insertDeck, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE, PREMIUM_SCOPE } from "@test/factories"
import {
  loadStatistics,
  buildCatalogCard,
  insertConflictCopy,
  insertPastReadings,
} from "@test/statistics"

import { loadTimeline } from "./storage"

const ORACLE = { name: "Oracle", kind: "oracle", cardSystem: "custom" } as const
const RIVER = buildCard({ name: "The River", cardKey: null })

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

function loadAllTime(deckKey: string | null = null, scope = PREMIUM_SCOPE) {
  return loadStatistics(database, { range: "allTime", deckKey }, scope)
}

it.each([
  ["thirtyDays", 2],
  ["threeMonths", 3],
  ["year", 4],
  ["allTime", 5],
] as const)("counts the readings and draws of the range %s", async (range, expectedCount) => {
  await insertPastReadings(database, [0, 30, 31, 100, 400])

  expect(await loadStatistics(database, { range, deckKey: null }, PREMIUM_SCOPE)).toMatchObject({
    readingCount: expectedCount,
    drawCount: expectedCount,
  })
})

it("is unaffected by dormant readings on the free tier", async () => {
  await insertPastReadings(database, [0, 1, 2])
  const statisticsBefore = await loadAllTime(null, GUEST_SCOPE)

  await insertPastReadings(database, [31, 32, 400])

  expect(await loadAllTime(null, GUEST_SCOPE)).toEqual(statisticsBefore)
})

it.each([
  ["premium", 3, PREMIUM_SCOPE],
  ["free", 2, GUEST_SCOPE],
])("on the %s tier, counts %i readings in a year's timeline", async (_, expectedCount, scope) => {
  await insertPastReadings(database, [0, 1, 31, 400])

  const { buckets } = await loadTimeline(database, { range: "year" }, scope)

  expect(sumBy(buckets, bucket => bucket.readingCount)).toBe(expectedCount)
})

it("omits conflict copies", async () => {
  await insertConflictCopy(database, await insertReading(database))

  expect(await loadAllTime()).toMatchObject({ readingCount: 1, drawCount: 1 })
})

it("counts a catalog card as one card across decks and languages", async () => {
  await insertReading(database, { deckId: (await insertDeck(database)).id })
  await insertReading(database, { cards: [buildCard({ name: "L’Étoile", reversed: true })] })

  expect((await loadAllTime()).mostDrawnCards).toMatchObject([
    { cardKey: "the_star", drawCount: 2, reversedCount: 1 },
  ])
})

it("identifies a free-text card by its deck and normalized name", async () => {
  const deck = await insertDeck(database, ORACLE)
  await insertPastReadings(database, [1], {
    deckId: deck.id,
    cards: [{ ...RIVER, name: "the  rivér" }],
  })
  await editDeck(database, deck, { name: "Renamed" })
  await insertReading(database, { deckId: deck.id, cards: [RIVER] })
  await insertReading(database, { deckNameText: "Borrowed", cards: [RIVER] })

  expect((await loadAllTime()).mostDrawnCards).toMatchObject([
    { name: "The River", deckNameText: "Renamed", drawCount: 2 },
    { name: "The River", deckNameText: "Borrowed", drawCount: 1 },
  ])
})

it("separates a free-text name from the catalog key with the same spelling", async () => {
  const cards = [buildCatalogCard("strength"), buildCard({ name: "Strength", cardKey: null })]
  await insertReading(database, { cards })

  expect((await loadAllTime()).mostDrawnCards).toHaveLength(2)
})

it("counts a card from a second deck, and its reading, for that deck", async () => {
  const oracle = await insertDeck(database, ORACLE)
  const cards = [buildCard(), { ...RIVER, deckId: oracle.id }]
  await insertReading(database, { deckId: (await insertDeck(database)).id, cards })
  await insertReading(database)

  expect(await loadAllTime(oracle.id)).toMatchObject({
    readingCount: 1,
    mostDrawnCards: [{ name: "The River" }],
    deckDrawCounts: [{ name: "Oracle", drawCount: 1 }],
  })
})

it("counts a card from a deleted second deck under that deck's name", async () => {
  const oracle = await insertDeck(database, ORACLE)
  await insertReading(database, { cards: [buildCard(), { ...RIVER, deckId: oracle.id }] })
  await deleteDeck(database, oracle, PREMIUM_SCOPE)

  expect(await loadAllTime("name:oracle")).toMatchObject({
    readingCount: 1,
    drawCount: 1,
  })
})

it("filters by the name of a deleted deck", async () => {
  const deck = await insertDeck(database)
  await insertPastReadings(database, [0, 1], { deckId: deck.id })
  await insertReading(database)
  await deleteDeck(database, deck, PREMIUM_SCOPE)

  expect(await loadAllTime("name:lantern tarot")).toMatchObject({
    readingCount: 2,
    drawCount: 2,
  })
})

it.each([
  [null, { recurrences: [] }],
  [40, { recurrences: [{ expectedCount: 0.1 }] }],
])("compares with chance only if the deck size is known: %s", async (cardCount, expected) => {
  const deck = await insertDeck(database, { ...ORACLE, cardCount })
  await insertPastReadings(database, [0, 1, 2, 3], { deckId: deck.id, cards: [RIVER] })

  expect(await loadAllTime()).toMatchObject(expected)
})

it.each([
  [{ range: "allTime" }, 3],
  [{ range: "year" }, 3],
  [{ range: "allTime", querent: "ines" }, 4],
  [{ range: "allTime", tag: "Work" }, 1],
] as const)("separates querents and tags for %j", async (filters, expectedCount) => {
  await insertPastReadings(database, [0, 1])
  await insertPastReadings(database, [0], { tags: ["work"] })
  await insertPastReadings(database, [0, 1, 2, 3], { querent: "Inès", tags: ["work"] })

  expect(
    await loadStatistics(database, { ...filters, deckKey: null }, PREMIUM_SCOPE),
  ).toMatchObject({
    readingCount: expectedCount,
    drawCount: expectedCount,
  })
})

it("omits majors-only decks and free-text cards from the suit shares", async () => {
  await insertReading(database, { cards: [buildCard(), buildCatalogCard("ace_of_cups"), RIVER] })
  await insertReading(database, { deckId: (await insertDeck(database, { cardCount: 22 })).id })

  expect((await loadAllTime()).suitShares.map(({ share }) => share)).toEqual([0.5, 0, 0.5, 0, 0])
})
