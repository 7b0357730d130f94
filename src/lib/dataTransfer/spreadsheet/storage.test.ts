import { findReadingQuota } from "@/lib/billing/storage"
import type { Database } from "@/lib/database/createDatabase"
import { listDeletions } from "@/lib/journal/recentlyDeleted/storage"
import { deleteRecord } from "@/lib/records/localWrite"
import { findRecord } from "@/lib/records/storage"
import { createArchive, createStorageDevice, restoreArchive } from "@test/backup"
import {
  createTestDatabase,
  editReading,
  insertDeck,
  insertDeckCard,
  insertReading,
} from "@test/database"
import { GUEST_SCOPE, NOW, PREMIUM_SCOPE } from "@test/factories"
import { importText, listContents, listJournal, parseReadingsCsv } from "@test/spreadsheet"

import { importReadings, undoImport } from "./storage"

const CSV_TEXT = "Date,Deck,Card\n2024-05-14T08:00Z,Tide,Sun\n2027-01-07T08:00Z,Tide,Moon"
const FIRST_USER_SCOPE = { ...PREMIUM_SCOPE, userId: "first-user" }

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

describe("importReadings", () => {
  it("sets createdAt to the earlier of occurredAt and 30 days ago", async () => {
    await importText(database, CSV_TEXT)

    expect((await listJournal(database)).map(({ createdAt }) => createdAt)).toEqual([
      "2026-12-09T09:00:00.000Z",
      "2024-05-14T08:00:00.000Z",
    ])
  })

  it("stores every row when no quota is left", async () => {
    for (let index = 0; index < 5; index++) await insertReading(database)

    await importText(database, CSV_TEXT, { scope: GUEST_SCOPE })

    expect(await listJournal(database)).toHaveLength(7)
  })

  it("uses no quota", async () => {
    await importText(database, CSV_TEXT, { scope: GUEST_SCOPE })

    expect(await findReadingQuota(database, GUEST_SCOPE)).toMatchObject({ remainingCount: 5 })
  })

  it("queues an account's readings for sync", async () => {
    await importText(database, CSV_TEXT, { scope: FIRST_USER_SCOPE })

    expect((await listJournal(database, FIRST_USER_SCOPE))[0]).toMatchObject({
      ownerId: "first-user",
      syncState: "pending",
    })
  })

  it("stores versions that a backup can restore", async () => {
    const source = await createStorageDevice()
    const target = await createStorageDevice()
    await importText(source.database, CSV_TEXT)

    await restoreArchive(target, (await createArchive(source)).bytes)

    expect(await listJournal(target.database)).toHaveLength(2)
  })

  it("stores nothing if a later batch fails", async () => {
    const { readings } = parseReadingsCsv("2024-05-14,Sun\n".repeat(600))
    const onProgress = (progress: number) => {
      if (progress === 1) throw new Error("disk full")
    }

    await expect(importReadings(database, { readings, onProgress }, PREMIUM_SCOPE)).rejects.toThrow(
      "disk full",
    )
    expect(await listJournal(database)).toEqual([])
  })
})

it("keeps a known oracle name with commas whole", async () => {
  const deck = await insertDeck(database, { name: "Tide", cardSystem: "custom" })
  await insertDeckCard(database, { deckId: deck.id, name: "Ebb, Flow", cardKey: null })

  await importText(database, 'Date,Deck,Cards\n2024-05-14,Tide,"ebb, flow, Otter"')

  expect(await listContents(database)).toMatchObject([
    { cards: [{ name: "Ebb, Flow" }, { name: "Otter" }] },
  ])
})

describe("undoImport", () => {
  it("deletes the imported readings and no others", async () => {
    const reading = await insertReading(database)

    await undoImport(database, await importText(database, CSV_TEXT), PREMIUM_SCOPE)

    expect(await listJournal(database)).toEqual([reading])
  })

  it("leaves an empty tombstone to sync", async () => {
    const [version] = await importText(database, CSV_TEXT, { scope: FIRST_USER_SCOPE })

    await undoImport(database, [version!], FIRST_USER_SCOPE)

    expect(await findRecord(database, version!.id)).toMatchObject({
      content: null,
      deletedAt: NOW.toISOString(),
      syncState: "pending",
      ancestorMutationIds: [version!.mutationId],
    })
  })

  it("keeps a reading that was edited since", async () => {
    const versions = await importText(database, CSV_TEXT)
    await editReading(database, (await listJournal(database))[0]!, { notes: "Added later" })

    await undoImport(database, versions, PREMIUM_SCOPE)

    expect(await listJournal(database)).toMatchObject([{ content: { notes: "Added later" } }])
  })

  it("lets the file be imported again, as a successor of each tombstone", async () => {
    await undoImport(database, await importText(database, CSV_TEXT), PREMIUM_SCOPE)

    await importText(database, CSV_TEXT)

    expect(
      (await listJournal(database)).map(reading => reading.ancestorMutationIds.length),
    ).toEqual([2, 2])
  })

  it("adds nothing to Recently deleted", async () => {
    await undoImport(database, await importText(database, CSV_TEXT), PREMIUM_SCOPE)

    expect(await listDeletions(database, PREMIUM_SCOPE)).toEqual([])
  })

  it("returns a restored reading to Recently deleted", async () => {
    const reading = await insertReading(database, { occurredAt: "2024-05-14T08:00:00.000Z" })
    await deleteRecord(database, reading, PREMIUM_SCOPE)
    const versions = await importText(database, "2024-05-14,The Star", { includesDeleted: true })

    await undoImport(database, versions, PREMIUM_SCOPE)

    expect(await listDeletions(database, PREMIUM_SCOPE)).toMatchObject([
      { recordIds: [reading.id] },
    ])
  })
})
