import type { Database } from "@/lib/database/createDatabase"
import { createTestDatabase, insertReading } from "@test/database"
import { GUEST_SCOPE, PREMIUM_SCOPE, subtractDaysFromNow } from "@test/factories"
import { buildCatalogCard, insertConflictCopy, insertPastReadings } from "@test/statistics"

import { loadDrawOrdinals } from "./ordinalStorage"

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

it.each([
  { isPremium: true, ages: [1], ordinal: 1, isFirstInJournal: false },
  { isPremium: true, ages: [41], ordinal: 1, isFirstInJournal: false },
  { isPremium: true, ages: [1, 11, 40, 41], ordinal: 3, isFirstInJournal: false },
  { isPremium: false, ages: [1, 11, 41], ordinal: 2, isFirstInJournal: false },
  { isPremium: false, ages: [], ordinal: 1, isFirstInJournal: false },
])(
  "gives a 10-day-old draw the ordinal $ordinal among draws aged $ages (premium: $isPremium)",
  async ({ isPremium, ages, ...expected }) => {
    const reading = await insertReading(database, { occurredAt: subtractDaysFromNow(10) })
    await insertPastReadings(database, ages)

    const ordinals = await loadDrawOrdinals(database, reading.id, { ...GUEST_SCOPE, isPremium })

    expect(Object.values(ordinals)).toEqual([expected])
  },
)

it("has no ordinals for a conflict copy", async () => {
  const copy = await insertConflictCopy(database, await insertReading(database))

  expect(await loadDrawOrdinals(database, copy.id, PREMIUM_SCOPE)).toEqual({})
})

it("has no ordinal on the free tier if a dormant draw is within the 30 days", async () => {
  const reading = await insertReading(database, { occurredAt: subtractDaysFromNow(10) })
  await insertPastReadings(database, [11, 35, 36])

  expect(await loadDrawOrdinals(database, reading.id, GUEST_SCOPE)).toEqual({})
})

it("marks a first draw beside a card that was drawn before", async () => {
  await insertPastReadings(database, [90])
  const [star, sun] = [buildCatalogCard("the_star"), buildCatalogCard("the_sun")]
  const reading = await insertReading(database, { cards: [star, sun] })

  expect(await loadDrawOrdinals(database, reading.id, PREMIUM_SCOPE)).toMatchObject({
    [star.id]: { isFirstInJournal: false },
    [sun.id]: { isFirstInJournal: true },
  })
})

it("does not count a reading for a querent", async () => {
  await insertPastReadings(database, [1])
  await insertPastReadings(database, [2, 3], { querent: "Ines" })
  const reading = await insertReading(database)

  const ordinals = await loadDrawOrdinals(database, reading.id, PREMIUM_SCOPE)

  expect(Object.values(ordinals)).toMatchObject([{ ordinal: 2 }])
})
