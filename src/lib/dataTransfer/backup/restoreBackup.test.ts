import { deleteRecord } from "@/lib/records/localWrite"
import { findRecord, putRecords } from "@/lib/records/storage"
import {
  createArchive,
  createStorageDevice,
  editJournalText,
  restoreArchive,
  type StorageDevice,
} from "@test/backup"
import { editReading, insertDeck, insertReading } from "@test/database"
import { buildPhoto, GUEST_SCOPE, subtractDaysFromNow } from "@test/factories"
import { storePhoto } from "@test/photos"

const USER_ID = "7d0c2f5e-3b1a-4c8e-9f6d-2a4b6c8d0e1f"
const SIGNED_IN = { scope: { ...GUEST_SCOPE, userId: USER_ID } }
const NO_ADDITIONS = { readingCount: 0, deckCount: 0, photoCount: 0 }

let device: StorageDevice
let emptyDevice: StorageDevice

beforeEach(async () => {
  device = await createStorageDevice()
  emptyDevice = await createStorageDevice()
})

describe("an absent record", () => {
  it("keeps its version and is queued for the signed-in account", async () => {
    const firstVersion = await insertReading(device.database)
    const reading = await editReading(device.database, firstVersion, { notes: "Edited" })

    await restoreArchive(emptyDevice, (await createArchive(device)).bytes, SIGNED_IN)

    expect(await findRecord(emptyDevice.database, reading.id)).toMatchObject({
      mutationId: reading.mutationId,
      ancestorMutationIds: [firstVersion.mutationId],
      updatedAt: "2027-01-08T09:00:00.001Z",
      ownerId: USER_ID,
      syncState: "pending",
    })
  })

  it("is added only once", async () => {
    await insertReading(device.database, { photos: [await storePhoto(device.services)] })
    const { bytes } = await createArchive(device)
    await restoreArchive(emptyDevice, bytes)

    expect(await restoreArchive(emptyDevice, bytes)).toMatchObject(NO_ADDITIONS)
  })

  it("is added beyond the free tier's limits, and counted if it is dormant", async () => {
    for (let index = 0; index < 6; index++) await insertDeck(device.database)
    for (let index = 0; index < 6; index++) await insertReading(device.database)
    await insertReading(device.database, { occurredAt: subtractDaysFromNow(31) })

    const summary = await restoreArchive(emptyDevice, (await createArchive(device)).bytes)

    expect(summary).toMatchObject({ readingCount: 7, deckCount: 6, dormantCount: 1 })
  })

  it("keeps its instants if another tool rewrote them with a UTC offset", async () => {
    const { id } = await insertReading(device.database)
    const bytes = editJournalText((await createArchive(device)).bytes, text =>
      text.replaceAll("2027-01-08T09:00:00.000Z", "2027-01-07T23:30:00-09:30"),
    )

    await restoreArchive(emptyDevice, bytes)

    expect(await findRecord(emptyDevice.database, id)).toMatchObject({
      createdAt: "2027-01-08T09:00:00.000Z",
      updatedAt: "2027-01-08T09:00:00.000Z",
      content: { occurredAt: "2027-01-08T09:00:00.000Z", utcOffsetMinutes: 0 },
    })
  })

  it("loses markup that the editor cannot write", async () => {
    const { id } = await insertReading(device.database, { interpretation: "<p>Rest</p>" })
    const { bytes } = await createArchive(device)
    const addMarkup = (text: string) => text.replace("<p>", "<p onclick=run()><img src=x>")

    await restoreArchive(emptyDevice, editJournalText(bytes, addMarkup))

    const record = await findRecord(emptyDevice.database, id)
    expect(record?.content).toMatchObject({ interpretation: "<p>Rest</p>" })
  })
})

describe("a deleted record", () => {
  it("is restored as its owner's local write over the tombstone", async () => {
    const reading = await insertReading(device.database, { notes: "Keep" }, { userId: USER_ID })
    const { bytes } = await createArchive(device, SIGNED_IN)
    await deleteRecord(device.database, reading, SIGNED_IN.scope)
    const tombstone = (await findRecord(device.database, reading.id))!
    await putRecords(device.database, [{ ...tombstone, syncState: "synced", content: null }])

    await restoreArchive(device, bytes, SIGNED_IN)

    expect(await findRecord(device.database, reading.id)).toMatchObject({
      deletedAt: null,
      ancestorMutationIds: [reading.mutationId, tombstone.mutationId],
      updatedAt: "2027-01-08T09:00:00.002Z",
      ownerId: USER_ID,
      syncState: "pending",
      content: { notes: "Keep" },
    })
  })
})

describe("a photo", () => {
  it("is restored for a live record that has lost its file", async () => {
    const photo = await storePhoto(device.services, Uint8Array.of(1, 2))
    await insertReading(device.database, { photos: [photo] })
    const { bytes } = await createArchive(device)
    await device.services.photoFiles.deleteFile(photo.id)

    await restoreArchive(device, bytes)

    expect(await device.services.photoFiles.readBytes(photo.id)).toEqual(Uint8Array.of(1, 2))
  })

  it("does not replace a file", async () => {
    const photo = await storePhoto(device.services)
    await insertReading(device.database, { photos: [photo] })
    await emptyDevice.services.photoFiles.writeBytes(photo.id, Uint8Array.of(9))

    await restoreArchive(emptyDevice, (await createArchive(device)).bytes)

    expect(await emptyDevice.services.photoFiles.readBytes(photo.id)).toEqual(Uint8Array.of(9))
  })

  it("is counted as missing when the archive has no file for it", async () => {
    await insertReading(device.database, { photos: [buildPhoto()] })

    const summary = await restoreArchive(emptyDevice, (await createArchive(device)).bytes)

    expect(summary).toMatchObject({ readingCount: 1, photoCount: 0, missingPhotoCount: 1 })
  })
})
