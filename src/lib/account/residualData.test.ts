import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

import type { Database } from "@/lib/database/createDatabase"
import { eraseRecords } from "@/lib/journal/recentlyDeleted/storage"
import { putDraft } from "@/lib/records/drafts/storage"
import { deleteRecord } from "@/lib/records/localWrite"
import type { Reading } from "@/lib/records/types"
import { openDatabase } from "@/lib/startup/openDatabase"
import { createTestServices, type TestServices } from "@test/createTestServices"
import { insertReading } from "@test/database"
import { GUEST_SCOPE } from "@test/factories"
import { openNodeSqliteConnection } from "@test/nodeSqliteConnection"

import { eraseJournal } from "./erasure"
import { purgeDeletedRecords } from "./maintenance"

const PRIVATE_WORD = "xylophone"

let directory: string
let device: TestServices & { database: Database }

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), "duskleaf-test-"))
  const database = await openDatabase(() => openNodeSqliteConnection(join(directory, "journal.db")))
  device = { ...createTestServices(), database }
})

afterEach(async () => {
  await device.database.destroy()
  rmSync(directory, { recursive: true })
})

function insertPrivateReading(userId: string | null): Promise<Reading> {
  // The text is long enough to occupy an overflow page.
  return insertReading(device.database, { notes: `${PRIVATE_WORD} `.repeat(490) }, { userId })
}

function listFilesWithPrivateWord(): string[] {
  return readdirSync(directory).filter(name =>
    readFileSync(join(directory, name)).includes(PRIVATE_WORD),
  )
}

describe.each([
  ["a guest's journal", null, () => eraseJournal(device, "guest")],
  ["an account's data", "user", () => eraseJournal(device, "user")],
])("erasing %s", (_title, userId, eraseData) => {
  it("leaves no text in the database files", async () => {
    await insertPrivateReading(userId)

    await eraseData()

    expect(listFilesWithPrivateWord()).toEqual([])
  })

  it("deletes the exported files", async () => {
    await device.documents.createPdf("journal.pdf", "", "a4")

    await eraseData()

    expect(device.documents.getWrittenFiles()).toEqual([])
  })
})

it("leaves no text of a purged reading in the database files", async () => {
  await insertReading(device.database)
  await deleteRecord(device.database, await insertPrivateReading(null), GUEST_SCOPE)

  await purgeDeletedRecords(device.database, new Date("2027-03-01"))

  expect(listFilesWithPrivateWord()).toEqual([])
})

it("leaves no text of an erased reading or of its draft in the database files", async () => {
  const reading = await insertPrivateReading(null)
  const draft = { id: reading.id, baseVersion: reading, values: reading.content }
  await putDraft(device.database, { ownerId: "guest", recordType: "reading" }, draft)
  await deleteRecord(device.database, reading, GUEST_SCOPE)

  await eraseRecords(device, [reading.id], GUEST_SCOPE)

  expect(listFilesWithPrivateWord()).toEqual([])
})
