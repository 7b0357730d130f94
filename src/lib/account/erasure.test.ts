import { findReadingQuota } from "@/lib/billing/storage"
import { listDrafts } from "@/lib/records/drafts/storage"
import { deleteRecord } from "@/lib/records/localWrite"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { findRecord, putRecords } from "@/lib/records/storage"
import { createStorageDevice } from "@test/backup"
import { insertDeck, insertDraft, insertReading } from "@test/database"
import { buildPhoto, GUEST_SCOPE, subtractDaysFromNow } from "@test/factories"
import { storePhoto } from "@test/photos"

import { eraseJournal } from "./erasure"

async function createStorage() {
  const { services, database } = await createStorageDevice()
  return { ...services, database }
}

it("leaves no content of a live, dormant or deleted record", async () => {
  const storage = await createStorage()
  const { database } = storage
  await insertDeck(database)
  await insertReading(database, { occurredAt: subtractDaysFromNow(90) })
  await deleteRecord(database, await insertReading(database), GUEST_SCOPE)

  await eraseJournal(storage, GUEST_OWNER_ID)

  const rows = await database.selectFrom("records").select("contentJson").distinct().execute()
  expect(rows).toEqual([{ contentJson: null }])
})

it.each([1, 2])("keeps the quota events after %i erasures", async erasureCount => {
  const storage = await createStorage()
  await insertReading(storage.database, {}, { now: new Date(subtractDaysFromNow(10)) })
  await insertReading(storage.database)

  for (let index = 0; index < erasureCount; index++) await eraseJournal(storage, GUEST_OWNER_ID)

  expect(await findReadingQuota(storage.database, GUEST_SCOPE)).toEqual({
    remainingCount: 3,
    renewsAt: new Date("2027-01-28T09:00:00Z"),
  })
})

it("counts a reading once when it is restored after an erasure", async () => {
  const storage = await createStorage()
  const reading = await insertReading(storage.database)
  await eraseJournal(storage, GUEST_OWNER_ID)

  await putRecords(storage.database, [reading])

  expect(await findReadingQuota(storage.database, GUEST_SCOPE)).toMatchObject({ remainingCount: 4 })
})

it.each([
  ["a guest's", null],
  ["an account's", "user"],
])("leaves no tombstone with the id of %s reading", async (_title, userId) => {
  const storage = await createStorage()
  const reading = await insertReading(storage.database, {}, { userId })

  await eraseJournal(storage, userId ?? GUEST_OWNER_ID)

  expect(await findRecord(storage.database, reading.id)).toBeNull()
})

it("clears an account's cursor, so that its next sign-in pulls every record", async () => {
  const storage = await createStorage()
  const { database } = storage
  await insertReading(database, {}, { userId: "user" })
  await database.insertInto("syncCheckpoints").values({ ownerId: "user", cursor: 7 }).execute()

  await eraseJournal(storage, "user")

  expect(await database.selectFrom("syncCheckpoints").selectAll().execute()).toEqual([])
})

it.each([GUEST_OWNER_ID, "user"])("deletes the draft of owner %s", async ownerId => {
  const storage = await createStorage()
  await insertDraft(storage.database, ownerId)

  await eraseJournal(storage, ownerId)

  expect(await storage.database.selectFrom("drafts").selectAll().execute()).toEqual([])
})

it("deletes every photo file, whatever its age", async () => {
  const storage = await createStorage()
  const photo = buildPhoto()
  await insertReading(storage.database, { photos: [photo] })
  await storage.photoFiles.writeBytes(photo.id, Uint8Array.of(1))
  await storage.photoFiles.writeBytes(buildPhoto().id, Uint8Array.of(2))

  await eraseJournal(storage, GUEST_OWNER_ID)

  expect(await storage.photoFiles.listFiles()).toEqual([])
})

it("keeps a signed-out account's reading, draft and photo", async () => {
  const storage = await createStorage()
  const { database } = storage
  const reading = await insertReading(
    database,
    { photos: [await storePhoto(storage)] },
    { userId: "user" },
  )
  await insertDraft(database, "user")

  await eraseJournal(storage, GUEST_OWNER_ID)

  expect(await findRecord(database, reading.id)).toEqual(reading)
  expect(await listDrafts(database, "user")).toHaveLength(1)
  expect(await storage.photoFiles.listFiles()).toHaveLength(1)
})

it("empties the error log", async () => {
  const storage = await createStorage()
  storage.logger.logError("query", new Error())

  await eraseJournal(storage, GUEST_OWNER_ID)

  expect(storage.logger.readLog()).toBe("")
})
