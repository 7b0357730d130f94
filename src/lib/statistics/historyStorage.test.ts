import type { Database } from "@/lib/database/createDatabase"
import { createTestDatabase, insertDeck, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE, PREMIUM_SCOPE } from "@test/factories"
import { buildCatalogCard, insertConflictCopy, insertPastReadings } from "@test/statistics"

import { listCardReadings, loadCardHistory } from "./historyStorage"

const STAR = { name: "The Star", cardKey: "the_star", deckId: null, deckNameText: null }

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

it("has the card's counts and its first and last dates", async () => {
  await insertPastReadings(database, [1, 40])
  await insertPastReadings(database, [5], { cards: [buildCard({ reversed: true })] })
  await insertReading(database, { cards: [buildCatalogCard("the_moon")] })

  expect(await loadCardHistory(database, STAR, PREMIUM_SCOPE)).toMatchObject({
    drawCount: 3,
    reversedCount: 1,
    firstDate: "2026-11-29",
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

  const { timeline } = await loadCardHistory(database, STAR, scope)

  expect(timeline?.buckets.map(bucket => bucket.readingCount)).toEqual(expectedCounts)
})

it("separates a free-text name from the catalog key with the same spelling", async () => {
  const freeTextCard = buildCard({ name: "Strength", cardKey: null })
  await insertReading(database, {
    cards: [buildCard(), buildCatalogCard("strength"), freeTextCard],
  })

  expect((await loadCardHistory(database, STAR, PREMIUM_SCOPE)).coOccurringCards).toHaveLength(2)
})

it("ranks the other cards of its readings", async () => {
  const [sun, moon] = [buildCatalogCard("the_sun"), buildCatalogCard("the_moon")]
  await insertReading(database, { cards: [buildCard(), moon, sun] })
  await insertReading(database, { cards: [buildCard(), sun] })
  await insertPastReadings(database, [1, 2], { cards: [moon] })

  expect((await loadCardHistory(database, STAR, PREMIUM_SCOPE)).coOccurringCards).toMatchObject([
    { cardKey: "the_sun", drawCount: 2 },
    { cardKey: "the_moon", drawCount: 1 },
  ])
})

it("counts a free-text card in its own deck only, also as a second deck", async () => {
  const { id: deckId } = await insertDeck(database)
  const river = buildCard({ name: "River", cardKey: null })
  await insertReading(database, { deckId, cards: [river] })
  await insertReading(database, { deckNameText: "Other", cards: [{ ...river, deckId }] })
  await insertReading(database, { deckNameText: "Other", cards: [river] })
  const card = { ...river, deckId, deckNameText: null }

  expect((await loadCardHistory(database, card, PREMIUM_SCOPE)).drawCount).toBe(2)
})

it("omits dormant readings and conflict copies", async () => {
  const reading = await insertReading(database)
  await insertConflictCopy(database, reading)
  await insertPastReadings(database, [31], { cards: [buildCard(), buildCatalogCard("the_sun")] })

  const history = await loadCardHistory(database, STAR, GUEST_SCOPE)
  const page = await listCardReadings(database, { card: STAR }, GUEST_SCOPE)

  expect(history).toMatchObject({ drawCount: 1, firstDate: "2027-01-08", coOccurringCards: [] })
  expect(page.readings).toEqual([reading])
})
