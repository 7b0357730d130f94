import { v4 as createUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"
import { createCollection, resolveReading } from "@/lib/records/collection"
import { loadCollectionRecords } from "@/lib/records/collectionStorage"
import { saveRecord } from "@/lib/records/localWrite"
import { parseRecordRow, selectLiveRecords } from "@/lib/records/rows"
import { findRecord } from "@/lib/records/storage"
import type { DeckCard, Reading } from "@/lib/records/types"
import { createFixedClock } from "@dev/fakes/createFixedClock"
import { createMemoryPhotoFileStorage } from "@dev/fakes/createMemoryPhotoFileStorage"
import {
  createTestDatabase,
  editDeck,
  insertDeck,
  insertDeckCard,
  insertReading,
} from "@test/database"
import { buildCard, buildPhoto, GUEST_SCOPE, NOW, subtractDaysFromNow } from "@test/factories"
import { storePhoto } from "@test/photos"

import { deleteRecords, eraseRecords, listDeletions, restoreRecords } from "./storage"

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

it.each([
  [0, [30]],
  [29.5, [1]],
  [30, []],
])("counts the remaining days %d days after a deletion", async (dayCount, expected) => {
  const scope = { ...GUEST_SCOPE, now: new Date(subtractDaysFromNow(dayCount)) }
  await deleteRecords(database, [await insertReading(database)], scope)

  const deletions = await listDeletions(database, GUEST_SCOPE)

  expect(deletions.map(deletion => deletion.remainingDayCount)).toEqual(expected)
})

it("omits another owner's deletion", async () => {
  const scope = { ...GUEST_SCOPE, userId: createUuid() }
  await deleteRecords(database, [await insertReading(database, {}, scope)], scope)

  expect(await listDeletions(database, GUEST_SCOPE)).toEqual([])
})

it("lists spreads of one name as one deletion", async () => {
  const layout = [{ label: null, x: 0, y: 0, scale: 1, isSideways: false }]
  const insertSpread = (name: string) =>
    saveRecord(
      database,
      "spread",
      { id: createUuid(), baseVersion: null, content: { name, layout, notes: null } },
      GUEST_SCOPE,
    )

  await deleteRecords(
    database,
    [await insertSpread("Seed"), await insertSpread("seed")],
    GUEST_SCOPE,
  )

  const deletions = await listDeletions(database, GUEST_SCOPE)
  expect(deletions.map(deletion => deletion.recordIds.length)).toEqual([2])
})

it("erases a photo unless a live record shares it", async () => {
  const storage = { database, photoFiles: createMemoryPhotoFileStorage(createFixedClock(NOW)) }
  const [sharedPhoto, ownPhoto] = [await storePhoto(storage), await storePhoto(storage)]
  await insertReading(database, { photos: [sharedPhoto] })
  const reading = await insertReading(database, { photos: [sharedPhoto, ownPhoto] })

  await eraseRecords(storage, await deleteRecords(database, [reading], GUEST_SCOPE), GUEST_SCOPE)

  expect(await storage.photoFiles.listFiles()).toMatchObject([{ photoId: sharedPhoto.id }])
})

describe("a deck with card entries", () => {
  const photo = buildPhoto()

  async function deleteRenamedDeck(): Promise<Reading> {
    const deck = await insertDeck(database, {
      name: "First name",
      kind: "oracle",
      cardSystem: "custom",
    })
    const reference = { deckId: deck.id, deckNameText: "First name" }
    await insertDeckCard(database, { ...reference, name: "The Star", photo })
    await insertDeckCard(database, { ...reference, name: "Heron", meaning: "Patience" })
    const { id } = await insertReading(database, {
      deckId: deck.id,
      cards: [buildCard({ cardKey: null })],
    })
    const changes = { name: "Last name", kind: "tarot", cardSystem: "rider_waite" } as const
    await deleteRecords(database, [await editDeck(database, deck, changes)], GUEST_SCOPE)
    return (await findRecord(database, id)) as Reading
  }

  async function listEntries() {
    const rows = await selectLiveRecords(database, "deckCard", GUEST_SCOPE)
      .orderBy("rowId")
      .execute()
    return rows.map(row => parseRecordRow<DeckCard>(row).content)
  }

  it("keeps only the drawn card's entry, with the deck's last name and card key", async () => {
    await deleteRenamedDeck()

    expect(await listEntries()).toMatchObject([{ deckNameText: "Last name", cardKey: "the_star" }])
  })

  it("still resolves the drawn card's photo", async () => {
    const reading = await deleteRenamedDeck()

    const collection = createCollection(await loadCollectionRecords(database, GUEST_SCOPE))
    expect(resolveReading(collection, reading.content).cards).toMatchObject([{ photoId: photo.id }])
  })

  it("is one deletion, which restores the other entries too", async () => {
    await deleteRenamedDeck()
    const deletions = await listDeletions(database, GUEST_SCOPE)

    await restoreRecords(database, deletions[0]!.recordIds, GUEST_SCOPE)

    expect(deletions).toMatchObject([{ record: { recordType: "deck" } }])
    expect(await listEntries()).toMatchObject([{ name: "The Star" }, { meaning: "Patience" }])
  })
})
