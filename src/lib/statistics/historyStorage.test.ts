import type { Database } from "@/lib/database/createDatabase"
import { identifyCard } from "@/lib/records/cardIdentity"
import { loadCollection } from "@/lib/records/collectionStorage"
import { createTestDatabase, insertDeck, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE, PREMIUM_SCOPE } from "@test/factories"
import { buildCatalogCard, insertConflictCopy, insertPastReadings } from "@test/statistics"

import { listCardReadings, listCoOccurringCards, loadCardHistory } from "./historyStorage"

const STAR = { name: "The Star", cardKey: "the_star", deckId: null, deckNameText: null }

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function loadHistory(reference, scope) {
  const collection = await loadCollection(database, scope)
  return loadCardHistory(database, identifyCard(collection, reference), scope)
}

async function listCardsDrawnWithStar() {
  const collection = await loadCollection(database, PREMIUM_SCOPE)
  return listCoOccurringCards(database, { identity: "the_star", collection }, PREMIUM_SCOPE)
}

it("has the card's counts and its last date", async () => {
  await insertPastReadings(database, [1, 40])
  await insertPastReadings(database, [5], { cards: [buildCard({ reversed: true })] })
  await insertReading(database, { cards: [buildCatalogCard("the_moon")] })

  expect(await loadHistory(STAR, PREMIUM_SCOPE)).toMatchObject({
    drawCount: 3,
    reversedCount: 1,
    lastDate: "2027-01-07",
  })
})

it.each([
  [[0, 1, 2, 4, 4], undefined],
  [
    [0, 1, 2, 4, 5, 5],
    [2, 1, 0, 1, 1, 1],
  ],
])("for draws aged %j days, has the timeline %j", async (ages, expectedCounts) => {
  await insertPastReadings(database, ages)
  const scope = { ...PREMIUM_SCOPE, now: new Date("2027-01-08T12:00") }

  const { timeline } = await loadHistory(STAR, scope)

  expect(timeline?.buckets.map(bucket => bucket.readingCount)).toEqual(expectedCounts)
})

it("separates a free-text name from the catalog key with the same spelling", async () => {
  const freeTextCard = buildCard({ name: "Strength", cardKey: null })
  await insertPastReadings(database, [1, 2], {
    cards: [buildCard(), buildCatalogCard("strength"), freeTextCard],
  })

  expect(await listCardsDrawnWithStar()).toHaveLength(2)
})

it("ranks the cards that are in at least 2 of its readings", async () => {
  const [sun, moon] = [buildCatalogCard("the_sun"), buildCatalogCard("the_moon")]
  await insertPastReadings(database, [1, 2], { cards: [buildCard(), moon, sun] })
  await insertReading(database, { cards: [buildCard(), sun, buildCatalogCard("death")] })
  await insertPastReadings(database, [1, 2], { cards: [moon] })

  expect(await listCardsDrawnWithStar()).toMatchObject([
    { cardKey: "the_sun", drawCount: 3 },
    { cardKey: "the_moon", drawCount: 2 },
  ])
})

it("counts a free-text card in its own deck only, also as a second deck", async () => {
  const { id: deckId } = await insertDeck(database)
  const river = buildCard({ name: "River", cardKey: null })
  await insertReading(database, { deckId, cards: [river] })
  await insertReading(database, { deckNameText: "Other", cards: [{ ...river, deckId }] })
  await insertReading(database, { deckNameText: "Other", cards: [river] })
  const card = { ...river, deckId, deckNameText: null }

  expect((await loadHistory(card, PREMIUM_SCOPE)).drawCount).toBe(2)
})

it("omits dormant readings and conflict copies", async () => {
  const reading = await insertReading(database)
  await insertConflictCopy(database, reading)
  await insertPastReadings(database, [31], { cards: [buildCard(), buildCatalogCard("the_sun")] })

  const history = await loadHistory(STAR, GUEST_SCOPE)
  const page = await listCardReadings(database, { identity: "the_star" }, GUEST_SCOPE)

  expect(history).toMatchObject({ drawCount: 1, hasDormantReadings: true })
  expect(page.readings).toEqual([reading])
})

it("lists a reading for a querent, but counts it separately", async () => {
  await insertReading(database, { querent: "Mum" })

  const history = await loadHistory(STAR, GUEST_SCOPE)
  const page = await listCardReadings(database, { identity: "the_star" }, GUEST_SCOPE)

  expect(history).toMatchObject({ drawCount: 0, querentDrawCount: 1, lastDate: null })
  expect(page.readings).toHaveLength(1)
})

it("counts a catalog card's draws from other decks", async () => {
  await insertReading(database, { deckNameText: "Moss" })
  await insertReading(database, { deckNameText: "Fern" })

  const history = await loadHistory({ ...STAR, deckNameText: "Moss" }, GUEST_SCOPE)

  expect(history).toMatchObject({ drawCount: 2, otherDeckDrawCount: 1 })
})
