import type { Database } from "@/lib/database/createDatabase"
import { createTestDatabase, insertReading } from "@test/database"
import { GUEST_SCOPE, PREMIUM_SCOPE, subtractDaysFromNow } from "@test/factories"
import { insertConflictCopy, insertPastReadings } from "@test/statistics"

import { loadDrawOrdinals } from "./ordinalStorage"

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

it.each([
  { isPremium: true, ages: [1], ordinal: 1, isFirstInJournal: true },
  { isPremium: true, ages: [41], ordinal: 1, isFirstInJournal: false },
  { isPremium: true, ages: [1, 11, 40, 41], ordinal: 3, isFirstInJournal: false },
  { isPremium: false, ages: [1, 11, 40, 41], ordinal: 2, isFirstInJournal: false },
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
