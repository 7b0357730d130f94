import { findReadingQuota } from "@/lib/billing/storage"
import type { Database } from "@/lib/database/createDatabase"
import { listReadings } from "@/lib/journal/storage"
import { findRecord } from "@/lib/records/storage"
import type { Reading } from "@/lib/records/types"
import { createTestDatabase, editReading, insertDeck, insertReading } from "@test/database"
import { GUEST_SCOPE, NOW, PREMIUM_SCOPE } from "@test/factories"

import type { ImportedVersion } from "./format/types"
import { parseReadingsCsv } from "./parseReadingsCsv"
import { buildImportPreview } from "./preview"
import { importReadings, undoImport } from "./storage"
import { readTable } from "./table/readTable"

const CSV_TEXT = "Date,Deck,Card\n2024-05-14T08:00Z,Tide,Sun\n2027-01-07T08:00Z,Tide,Moon"
const FIRST_USER_SCOPE = { ...PREMIUM_SCOPE, userId: "first-user" }
const SECOND_USER_SCOPE = { ...PREMIUM_SCOPE, userId: "second-user" }

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function importText(text: string, scope = PREMIUM_SCOPE): Promise<ImportedVersion[]> {
  const { allReadings } = await buildImportPreview(database, readTable(text), {}, scope)
  return importReadings(database, { readings: allReadings }, scope)
}

async function listJournal(scope = PREMIUM_SCOPE): Promise<Reading[]> {
  return (await listReadings(database, {}, scope)).readings
}

describe("importReadings", () => {
  it("sets createdAt to the earlier of occurredAt and 30 days ago", async () => {
    await importText(CSV_TEXT)

    expect((await listJournal()).map(({ createdAt }) => createdAt)).toEqual([
      "2026-12-09T09:00:00.000Z",
      "2024-05-14T08:00:00.000Z",
    ])
  })

  it("stores every row when no quota is left", async () => {
    for (let index = 0; index < 5; index++) await insertReading(database)

    await importText(CSV_TEXT, GUEST_SCOPE)

    expect(await listJournal()).toHaveLength(7)
  })

  it("uses no quota", async () => {
    await importText(CSV_TEXT, GUEST_SCOPE)

    expect(await findReadingQuota(database, GUEST_SCOPE)).toMatchObject({ remainingCount: 5 })
  })

  it("queues an account's readings for sync", async () => {
    await importText(CSV_TEXT, FIRST_USER_SCOPE)

    expect((await listJournal(FIRST_USER_SCOPE))[0]).toMatchObject({
      ownerId: "first-user",
      syncState: "pending",
    })
  })

  it("stores nothing if a later batch fails", async () => {
    const { readings } = parseReadingsCsv("2024-05-14,Sun\n".repeat(600))
    const onProgress = (progress: number) => {
      if (progress === 1) throw new Error("disk full")
    }

    await expect(importReadings(database, { readings, onProgress }, PREMIUM_SCOPE)).rejects.toThrow(
      "disk full",
    )
    expect(await listJournal()).toEqual([])
  })
})

describe("a repeated import", () => {
  it.each([
    ["the same file", CSV_TEXT],
    ["the file with other spellings", "Karte;Datum\nXIX;14.05.2024 8:00\nDer Mond;07.01.2027 8:00"],
  ])("adds nothing from %s", async (_description, text) => {
    await importText(CSV_TEXT)

    expect(await importText(text)).toEqual([])
  })

  it("adds nothing after a reading was edited", async () => {
    await importText(CSV_TEXT)
    await editReading(database, (await listJournal())[0]!, { notes: "Added later" })

    expect(await importText(CSV_TEXT)).toEqual([])
  })

  it("adds nothing after a new deck changed how the cards resolve", async () => {
    await importText(CSV_TEXT)
    await insertDeck(database, { name: "Tide", kind: "oracle", cardSystem: "custom" })

    expect(await importText(CSV_TEXT)).toEqual([])
  })

  it("adds only the rows that are new, even if they equal an earlier row", async () => {
    await importText(CSV_TEXT)

    expect(await importText(`${CSV_TEXT}\n2024-05-14T08:00Z,Tide,Sun`)).toHaveLength(1)
  })

  it("keeps the imports of two accounts on one device apart", async () => {
    await importText(CSV_TEXT, FIRST_USER_SCOPE)
    await importText(CSV_TEXT, SECOND_USER_SCOPE)
    await importText(CSV_TEXT, SECOND_USER_SCOPE)

    expect(await listJournal(FIRST_USER_SCOPE)).toHaveLength(2)
    expect(await listJournal(SECOND_USER_SCOPE)).toHaveLength(2)
  })

  it("imports for the guest what a signed-out account has already imported", async () => {
    await importText(CSV_TEXT, FIRST_USER_SCOPE)

    await importText(CSV_TEXT)

    expect(await listJournal()).toHaveLength(2)
  })
})

describe("undoImport", () => {
  it("deletes the imported readings and no others", async () => {
    const reading = await insertReading(database)

    await undoImport(database, await importText(CSV_TEXT), PREMIUM_SCOPE)

    expect(await listJournal()).toEqual([reading])
  })

  it("leaves a tombstone to sync", async () => {
    const [version] = await importText(CSV_TEXT, FIRST_USER_SCOPE)

    await undoImport(database, [version!], FIRST_USER_SCOPE)

    expect(await findRecord(database, version!.id)).toMatchObject({
      deletedAt: NOW.toISOString(),
      syncState: "pending",
      ancestorMutationIds: [version!.mutationId],
    })
  })

  it("keeps a reading that was edited since", async () => {
    const versions = await importText(CSV_TEXT)
    await editReading(database, (await listJournal())[0]!, { notes: "Added later" })

    await undoImport(database, versions, PREMIUM_SCOPE)

    expect(await listJournal()).toMatchObject([{ content: { notes: "Added later" } }])
  })

  it("lets the file be imported again, as a successor of each tombstone", async () => {
    await undoImport(database, await importText(CSV_TEXT), PREMIUM_SCOPE)

    await importText(CSV_TEXT)

    expect((await listJournal()).map(reading => reading.ancestorMutationIds.length)).toEqual([2, 2])
  })
})
