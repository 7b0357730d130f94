import type { Database } from "@/lib/database/createDatabase"
import { createTestDatabase, insertReading } from "@test/database"
import { GUEST_SCOPE, PREMIUM_SCOPE, subtractDaysFromNow } from "@test/factories"

import { listFollowUpReminders } from "./storage"

const FOLLOW_UP = { followUpDate: "2027-01-15" }

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

it("sets a follow-up at the reminder time on its date", async () => {
  const { id } = await insertReading(database, FOLLOW_UP)

  expect(await listFollowUpReminders(database, "21:30", GUEST_SCOPE)).toEqual([
    { readingId: id, timeMs: new Date(2027, 0, 15, 21, 30).getTime() },
  ])
})

it.each([
  ["whose time has passed today", { followUpDate: "2027-01-08" }],
  ["that has been answered", { ...FOLLOW_UP, outcome: "2027-01-15\nI stayed" }],
  ["of a reading that will be dormant", { ...FOLLOW_UP, occurredAt: subtractDaysFromNow(25) }],
])("omits a follow-up %s", async (_title, content) => {
  await insertReading(database, content)

  expect(await listFollowUpReminders(database, "00:30", GUEST_SCOPE)).toEqual([])
})

it("includes an old reading on the premium tier", async () => {
  await insertReading(database, { ...FOLLOW_UP, occurredAt: subtractDaysFromNow(100) })

  expect(await listFollowUpReminders(database, "08:00", PREMIUM_SCOPE)).toHaveLength(1)
})

it("omits another owner's reading", async () => {
  await insertReading(database, FOLLOW_UP, { userId: "other" })

  expect(await listFollowUpReminders(database, "08:00", GUEST_SCOPE)).toEqual([])
})

it("keeps the earliest 60", async () => {
  await insertReading(database, { followUpDate: "2027-01-16" })
  for (let index = 0; index < 60; index++) await insertReading(database, FOLLOW_UP)

  const reminders = await listFollowUpReminders(database, "08:00", GUEST_SCOPE)

  expect(reminders.map(({ timeMs }) => new Date(timeMs).getDate())).toEqual(Array(60).fill(15))
})
