import { randomUUID } from "node:crypto"

import { listDeletions } from "@/lib/journal/recentlyDeleted/storage"
import { listReadings } from "@/lib/journal/storage"
import { listDecks } from "@/lib/records/collectionStorage"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { putRecords } from "@/lib/records/storage"
import type { Reading } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"
import { generateJournal } from "@dev/sample/generateJournal"
import {
  createArchive,
  createStorageDevice,
  readEntryText,
  restoreArchive,
  type StorageDevice,
} from "@test/backup"
import { editReading, insertDeck, insertDeckCard, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE, NOW, PREMIUM_SCOPE } from "@test/factories"
import { storePhoto } from "@test/photos"
import { parseReadingsCsv } from "@test/spreadsheet"

import { importReadings } from "../spreadsheet/storage"

const NO_CHANGES = { new: 0, updated: 0, different: 0 }

let source: StorageDevice
let target: StorageDevice

beforeEach(async () => {
  source = await createStorageDevice()
  target = await createStorageDevice()
})

async function restoreSource() {
  return restoreArchive(target, (await createArchive(source)).bytes)
}

async function listAllReadings({ database }: StorageDevice): Promise<Reading[]> {
  return (await listReadings(database, { pageSize: 1_000 }, PREMIUM_SCOPE)).readings
}

async function listTargetNotes(): Promise<string[]> {
  const readings = await listAllReadings(target)
  return readings
    .map(reading => `${reading.content.notes}${isConflictCopy(reading) ? " (copy)" : ""}`)
    .sort()
}

describe("a reading with one id", () => {
  let reading: Reading

  beforeEach(async () => {
    reading = await insertReading(source.database, { notes: "original" })
    await putRecords(target.database, [reading])
  })

  async function editNotes(
    { database }: StorageDevice,
    notes: string,
    isSynced = false,
  ): Promise<void> {
    const edited = await editReading(database, reading, { notes })
    if (isSynced) await putRecords(database, [{ ...edited, ancestorMutationIds: [] }])
  }

  it.each([false, true])("is replaced by a descendant (ancestors cleared: %s)", async isSynced => {
    await editNotes(source, "newer", isSynced)

    expect((await restoreSource()).changeCounts).toEqual({ ...NO_CHANGES, updated: 1 })
    expect(await listAllReadings(target)).toMatchObject([
      { ancestorMutationIds: [reading.mutationId], content: { notes: "newer" } },
    ])
  })

  it.each([false, true])("is unchanged by an ancestor (ancestors cleared: %s)", async isSynced => {
    await editNotes(target, "newer", isSynced)

    expect((await restoreSource()).changeCounts).toEqual(NO_CHANGES)
    expect(await listTargetNotes()).toEqual(["newer"])
  })

  it.each([
    [{ isFavorite: true }, { followUpDate: "2027-02-01" }],
    [{ isFavorite: true }, { notes: "newer" }],
    [{ notes: "newer" }, { isFavorite: true }],
  ])("merges the backup's change %j with the stored change %j", async (backupChange, change) => {
    await editReading(source.database, reading, backupChange)
    await editReading(target.database, reading, change)

    expect((await restoreSource()).changeCounts).toEqual({ ...NO_CHANGES, updated: 1 })
    expect((await restoreSource()).changeCounts).toEqual(NO_CHANGES)
    expect(await listAllReadings(target)).toMatchObject([
      { content: { ...backupChange, ...change } },
    ])
  })

  it("is replaced by a descendant that has 12,000 ancestors", async () => {
    const edited = await editReading(source.database, reading, { notes: "newer" })
    edited.ancestorMutationIds.push(...Array.from({ length: 11_999 }, () => randomUUID()))
    await putRecords(source.database, [edited])

    await restoreSource()

    expect(await listTargetNotes()).toEqual(["newer"])
  })

  it("gets the photo of a descendant", async () => {
    await editReading(source.database, reading, { photos: [await storePhoto(source.services)] })

    expect((await restoreSource()).photoCount).toBe(1)
  })

  it("gets a conflict copy of a concurrent version that is earlier", async () => {
    await editNotes(source, "backup")
    await editReading(target.database, reading, { notes: "phone" }, { now: new Date("2027-01-09") })

    await restoreSource()

    expect(await listTargetNotes()).toEqual(["backup (copy)", "phone"])
  })

  it("gets one conflict copy of a concurrent version", async () => {
    await editNotes(source, "backup")
    await editNotes(target, "phone")

    expect((await restoreSource()).changeCounts).toEqual({ ...NO_CHANGES, different: 1 })
    expect((await restoreSource()).changeCounts).toEqual(NO_CHANGES)
    expect(await listTargetNotes()).toEqual(["backup (copy)", "phone"])
  })
})

describe("a reading with another id", () => {
  it("gives the exact journal after an import of the backup's CSV", async () => {
    const { decks, readings } = generateJournal({
      seed: 7,
      readingCount: 51,
      deckCount: 3,
      now: NOW,
      ownerId: "guest",
    })
    await putRecords(source.database, [...decks, ...readings])
    const csvText = readEntryText((await createArchive(source)).bytes, "readings.csv")
    await importReadings(target.database, parseReadingsCsv(csvText, { now: NOW }), GUEST_SCOPE)

    expect((await restoreSource()).changeCounts).toEqual({ new: 3, updated: 51, different: 0 })
    expect(await listAllReadings(target)).toEqual(await listAllReadings(source))
    expect(await listDeletions(target.database, GUEST_SCOPE)).toEqual([])
  })

  it("merges what only one version has", async () => {
    await insertReading(source.database, { notes: "backup", tags: ["work"] })
    await insertReading(target.database, {
      outcome: "phone",
      tags: ["Work", "moon"],
      cards: [buildCard({ note: "Hope" })],
    })

    await restoreSource()

    expect(await listAllReadings(target)).toMatchObject([
      {
        content: {
          notes: "backup",
          outcome: "phone",
          tags: ["work", "moon"],
          cards: [{ note: "Hope" }],
        },
      },
    ])
  })

  it.each<[string, Partial<ReadingContent>, string[]]>([
    ["other notes", {}, ["backup", "phone (copy)"]],
    ["a reversed card", { cards: [buildCard({ reversed: true })] }, ["backup", "phone"]],
    ["another time", { occurredAt: "2027-01-08T08:59:00.000Z" }, ["backup", "phone"]],
  ])("keeps both if it has %s", async (_, content, expected) => {
    await insertReading(source.database, { notes: "backup" })
    await insertReading(target.database, { notes: "phone", ...content })

    await restoreSource()

    expect(await listTargetNotes()).toEqual(expected)
  })

  it("keeps the backup's UTC offset of 0", async () => {
    const time = { occurredAt: "2027-01-07T23:30:00.000Z", utcOffsetMinutes: 0 }
    await insertReading(source.database, time)
    await insertReading(target.database, {
      occurredAt: "2027-01-07T22:30:00.000Z",
      utcOffsetMinutes: 60,
    })

    await restoreSource()

    expect(await listAllReadings(target)).toMatchObject([{ content: time }])
  })

  it("keeps the backup's typed deck", async () => {
    await insertReading(source.database, { deckNameText: "Moss" })
    await insertReading(target.database, { deckId: (await insertDeck(target.database)).id })

    await restoreSource()

    expect(await listAllReadings(target)).toMatchObject([
      { content: { deckId: null, deckNameText: "Moss" } },
    ])
  })

  it("pairs equal draws by their text", async () => {
    for (const notes of ["first", "second"]) await insertReading(source.database, { notes })
    await insertReading(target.database, { notes: "first" })

    await restoreSource()

    expect(await listTargetNotes()).toEqual(["first", "second"])
  })
})

it("merges a deck of the same name, with the card entries of both", async () => {
  const deck = await insertDeck(source.database, {
    name: "Río Oracle",
    kind: "oracle",
    cardSystem: "custom",
  })
  await insertDeckCard(source.database, { deckId: deck.id, deckNameText: "Río Oracle" })
  const duplicate = await insertDeck(target.database, { name: "rio oracle", notes: "A gift" })
  await insertDeckCard(target.database, {
    name: "Heron",
    deckId: duplicate.id,
    deckNameText: "rio oracle",
  })

  await restoreSource()

  const entries = await target.database.selectFrom("deckCards").select("deckKey").execute()
  expect(await listDecks(target.database, GUEST_SCOPE)).toMatchObject([
    { id: deck.id, content: { name: "Río Oracle", kind: "oracle", notes: "A gift" } },
  ])
  expect(entries).toEqual([{ deckKey: deck.id }, { deckKey: deck.id }])
})
