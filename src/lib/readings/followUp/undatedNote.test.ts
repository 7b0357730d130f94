import type { Database } from "@/lib/database/createDatabase"
import { undoImport } from "@/lib/dataTransfer/spreadsheet/storage"
import { deleteRecords, restoreRecords } from "@/lib/journal/recentlyDeleted/storage"
import { chooseVersion } from "@/lib/records/conflicts/storage"
import { putRecords, removeRecords } from "@/lib/records/storage"
import type { Reading } from "@/lib/records/types"
import { buildConflictCopy } from "@/lib/records/version"
import {
  createArchive,
  createStorageDevice,
  restoreArchive,
  type StorageDevice,
} from "@test/backup"
import { editReading, insertReading } from "@test/database"
import { PREMIUM_SCOPE } from "@test/factories"
import { importText } from "@test/spreadsheet"

import { findFollowUpPrompt } from "./storage"

const EARLY_SCOPE = { ...PREMIUM_SCOPE, now: new Date("2027-01-02T12:00Z") }
const DUE_SCOPE = { ...PREMIUM_SCOPE, now: new Date("2027-01-08T12:00Z") }
const CSV_TEXT = "Date,Cards,Look back,What happened,Tags\n2027-01-01,The Star,2027-01-08,Applied,"

let device: StorageDevice
let database: Database

beforeEach(async () => {
  device = await createStorageDevice()
  database = device.database
})

function insertEarlyNote(outcome = "Applied"): Promise<Reading> {
  return insertReading(database, { followUpDate: "2027-01-08", outcome }, EARLY_SCOPE)
}

async function isFollowUpDue(): Promise<boolean> {
  return (await findFollowUpPrompt(database, DUE_SCOPE))?.kind === "due"
}

it.each<[string, (reading: Reading) => Promise<unknown>]>([
  [
    "an edit of another field",
    reading => editReading(database, reading, { tags: ["work"] }, DUE_SCOPE),
  ],
  [
    "an undone deletion",
    async reading =>
      restoreRecords(database, await deleteRecords(database, [reading], DUE_SCOPE), DUE_SCOPE),
  ],
  [
    "choosing a conflict copy",
    async reading => {
      const copy = buildConflictCopy(reading)
      await putRecords(database, [copy])
      await chooseVersion(database, { chosen: copy, other: reading }, DUE_SCOPE)
    },
  ],
  [
    "a backup's restore over a tombstone",
    async reading => {
      const { bytes } = await createArchive(device)
      await deleteRecords(database, [reading], DUE_SCOPE)
      await restoreArchive(device, bytes, { scope: DUE_SCOPE })
    },
  ],
  [
    "a backup's merge with a duplicate",
    async reading => {
      const { bytes } = await createArchive(device)
      await removeRecords(database, [reading.id])
      await insertReading(database, { notes: "Later" })
      await restoreArchive(device, bytes, { scope: DUE_SCOPE })
    },
  ],
])("keeps the follow-up due after %s on its day", async (_label, applyChange) => {
  await applyChange(await insertEarlyNote())

  expect(await isFollowUpDue()).toBe(true)
})

it.each([false, true])(
  "keeps the follow-up due after an import's update (undone: %s)",
  async isUndone => {
    await importText(database, CSV_TEXT, { scope: EARLY_SCOPE })

    const versions = await importText(database, `${CSV_TEXT}work`, { scope: DUE_SCOPE })
    if (isUndone) await undoImport(database, versions, DUE_SCOPE)

    expect(await isFollowUpDue()).toBe(true)
  },
)

it("does not treat the added date heading as a difference from an imported file", async () => {
  await importText(database, CSV_TEXT, { scope: EARLY_SCOPE })
  await importText(database, `${CSV_TEXT}work`, { scope: DUE_SCOPE })

  const options = { scope: DUE_SCOPE, isReplacing: true }
  expect(await importText(database, `${CSV_TEXT}work`, options)).toEqual([])
})

it.each([
  ["2027-01-07T12:00Z", "Applied"],
  ["2027-01-08T12:00Z", "2027-01-02\nApplied"],
])("after an edit at %s, the outcome is %j", async (time, expectedOutcome) => {
  const reading = await insertEarlyNote()

  const { content } = await editReading(
    database,
    reading,
    { notes: "Later" },
    { now: new Date(time) },
  )

  expect(content.outcome).toBe(expectedOutcome)
})

it("ends the follow-up when the outcome itself is edited on its day", async () => {
  await editReading(
    database,
    await insertEarlyNote(),
    { outcome: "Applied, and signed" },
    DUE_SCOPE,
  )

  expect(await isFollowUpDue()).toBe(false)
})

it("saves an edit of a reading whose outcome is too long for a date heading", async () => {
  const reading = await insertEarlyNote("a".repeat(4_990))

  const { content } = await editReading(database, reading, { notes: "Later" }, DUE_SCOPE)

  expect(content.outcome).toHaveLength(4_990)
})
