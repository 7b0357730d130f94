import { listUnsyncedPhotos, setPhotoStates } from "@/lib/account/sync/photoStorage"
import { createArchive, createStorageDevice, restoreArchive } from "@test/backup"
import { editReading, insertReading } from "@test/database"
import { storePhoto } from "@test/photos"

import { deleteOrphanedPhotos } from "./photoCleanup"

const NEXT_WEEK = new Date("2027-01-15T09:00:00Z")

async function createArchiveWithPhoto() {
  const device = await createStorageDevice()
  const photo = await storePhoto(device.services)
  await insertReading(device.database, { photos: [photo] })
  return { photo, bytes: (await createArchive(device)).bytes }
}

it("keeps a restored photo", async () => {
  const { bytes } = await createArchiveWithPhoto()
  const { services, database } = await createStorageDevice()
  await restoreArchive({ services, database }, bytes)

  await deleteOrphanedPhotos({ ...services, database }, NEXT_WEEK)

  expect(await services.photoFiles.listFiles()).toHaveLength(1)
})

it("keeps the photo of a restore that starts while its orphaned file is being deleted", async () => {
  const { photo, bytes } = await createArchiveWithPhoto()
  const { services, database } = await createStorageDevice()
  const { deleteFile } = services.photoFiles
  await services.photoFiles.writeBytes(photo.id, Uint8Array.of(1))
  let restore: Promise<unknown> | undefined
  jest.spyOn(services.photoFiles, "deleteFile").mockImplementation(async photoId => {
    restore = restoreArchive({ services, database }, bytes)
    // The in-memory restore needs only microtasks, so it runs until it ends or is blocked.
    await new Promise(resolve => setTimeout(resolve))
    await deleteFile(photoId)
  })

  await deleteOrphanedPhotos({ ...services, database }, NEXT_WEEK)
  await restore

  expect(await services.photoFiles.listFiles()).toHaveLength(1)
})

it("syncs a deleted photo again when an editor saves a version that references it", async () => {
  const { services, database } = await createStorageDevice()
  const photo = await storePhoto(services)
  const openedVersion = await insertReading(database, { photos: [photo] }, { userId: "user" })
  await setPhotoStates(database, "user", [photo.id], { syncState: "synced" })
  await editReading(database, openedVersion, { photos: [] }, { userId: "user" })
  await deleteOrphanedPhotos({ ...services, database }, NEXT_WEEK)

  await editReading(database, openedVersion, { notes: "Edited" }, { userId: "user" })

  expect(await listUnsyncedPhotos(database, "user")).toMatchObject([{ id: photo.id }])
})
