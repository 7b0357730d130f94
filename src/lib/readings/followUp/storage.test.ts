import type { Database } from "@/lib/database/createDatabase"
import { createTestDatabase, editReading, insertReading } from "@test/database"
import { GUEST_SCOPE, PREMIUM_SCOPE } from "@test/factories"
import { insertConflictCopy, insertPastReadings } from "@test/statistics"

import { findReading } from "../storage"
import { findFollowUpPrompt, updateFollowUpDate } from "./storage"

const LOCAL_NOON = new Date("2027-01-08T12:00")

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

function findPrompt(scope = PREMIUM_SCOPE) {
  return findFollowUpPrompt(database, { ...scope, now: LOCAL_NOON })
}

it.each([
  ["2027-01-07", null, "due"],
  ["2027-01-08", null, "due"],
  ["2027-01-09", null, undefined],
  ["2027-01-08", "It went well", undefined],
  ["2027-01-08", "2027-01-03\nAn early note", "due"],
  ["2027-01-07", "2027-01-07\nIt went well", undefined],
])("for followUpDate %s and outcome %j, has the kind %s", async (followUpDate, outcome, kind) => {
  await insertReading(database, { followUpDate, outcome })

  expect((await findPrompt())?.kind).toBe(kind)
})

it("prefers the latest due follow-up to an older one and to an anniversary", async () => {
  await insertPastReadings(database, [365])
  await insertReading(database, { followUpDate: "2027-01-01" })
  const reading = await insertReading(database, { followUpDate: "2027-01-08" })

  expect(await findPrompt()).toEqual({ kind: "due", reading })
})

it("finds the nearest earlier year with a reading on this day", async () => {
  await insertPastReadings(database, [0, 364, 366, 730, 1096])

  expect(await findPrompt()).toMatchObject({ kind: "anniversary", yearCount: 2 })
})

it("has no prompt for a dormant reading", async () => {
  await insertPastReadings(database, [31, 365], { followUpDate: "2027-01-08" })

  expect(await findPrompt(GUEST_SCOPE)).toBeNull()
})

it("does not ask again for the conflict copy of an answered reading", async () => {
  const reading = await insertReading(database, { followUpDate: "2027-01-08" })
  await insertConflictCopy(database, reading)
  await editReading(database, reading, { outcome: "It went well" })

  expect(await findPrompt()).toBeNull()
})

it("keeps the latest content when it updates followUpDate", async () => {
  const reading = await insertReading(database, { followUpDate: "2027-01-08" })
  await editReading(database, reading, { notes: "Added later" })

  await updateFollowUpDate(database, { readingId: reading.id, followUpDate: null }, GUEST_SCOPE)

  expect(await findReading(database, reading.id, GUEST_SCOPE)).toMatchObject({
    content: { followUpDate: null, notes: "Added later" },
  })
})

it("prompts for an undated note of a reading that was last edited before followUpDate", async () => {
  const content = { followUpDate: "2027-01-08", outcome: "An early note" }
  await insertReading(database, content, { now: new Date("2027-01-02T12:00") })

  expect((await findPrompt())?.kind).toBe("due")
})

it("prompts on a new date without changing an undated outcome", async () => {
  const now = new Date("2027-01-02T12:00")
  const { id: readingId } = await insertReading(database, { outcome: "It went well" }, { now })

  await updateFollowUpDate(database, { readingId, followUpDate: "2027-01-08" }, GUEST_SCOPE)

  expect((await findPrompt())?.reading.content.outcome).toBe("It went well")
})
