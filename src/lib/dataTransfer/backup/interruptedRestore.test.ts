import {
  createArchive,
  createStorageDevice,
  restoreArchive,
  type StorageDevice,
} from "@test/backup"
import { insertReading } from "@test/database"
import { storePhoto } from "@test/photos"

let emptyDevice: StorageDevice
let bytes: Uint8Array

beforeEach(async () => {
  emptyDevice = await createStorageDevice()
  const device = await createStorageDevice()
  const photos = [await storePhoto(device.services), await storePhoto(device.services)]
  await insertReading(device.database, { photos })
  bytes = (await createArchive(device)).bytes
})

async function listStoredItems(): Promise<unknown[]> {
  const rows = await emptyDevice.database.selectFrom("records").select("id").execute()
  return [...rows, ...(await emptyDevice.services.photoFiles.listFiles())]
}

it("leaves nothing when cancelled at its last step", async () => {
  async function reportProgress(progress: number): Promise<void> {
    if (progress === 1) throw new Error("Cancelled")
  }

  await expect(restoreArchive(emptyDevice, bytes, { reportProgress })).rejects.toThrow("Cancelled")

  expect(await listStoredItems()).toEqual([])
})

it("leaves nothing when the second photo cannot be written", async () => {
  const { writeBytes } = emptyDevice.services.photoFiles
  jest
    .spyOn(emptyDevice.services.photoFiles, "writeBytes")
    .mockImplementationOnce(writeBytes)
    .mockRejectedValueOnce(new Error("No space left"))

  await expect(restoreArchive(emptyDevice, bytes)).rejects.toThrow("No space left")

  expect(await listStoredItems()).toEqual([])
})

it("leaves nothing when a row cannot be written", async () => {
  emptyDevice.services.sqlStorage.setFailingStatementPattern(/into "photos"/)

  await expect(restoreArchive(emptyDevice, bytes)).rejects.toThrow("disk is full")

  expect(await listStoredItems()).toEqual([])
})
