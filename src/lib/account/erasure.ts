import type { Database } from "@/lib/database/createDatabase"
import { compactDatabase, runInTransaction } from "@/lib/database/operations"
import { deleteUnreferencedPhotos, type JournalStorage } from "@/lib/photos/photoCleanup"
import { removeProfile, runWithProfileLock } from "@/lib/profile/storage"
import { parseDraftPhotoIds } from "@/lib/records/drafts/storage"
import { removeRecords } from "@/lib/records/storage"
import type { Services } from "@/lib/services"

import type { Device } from "./device"

const SYNC_TABLES = ["syncCheckpoints", "photoSyncStates", "recordIdAliases"] as const

/** Removes an account's data from this device. `beforeErase` runs in the same transaction. */
export async function eraseOwnerData(
  device: Pick<Device, "database" | "photoFiles" | "keyValueStorage" | "documents">,
  ownerId: string,
  beforeErase?: (transaction: Database) => Promise<void>,
): Promise<void> {
  const photoIds = await runInTransaction(device.database, async transaction => {
    await beforeErase?.(transaction)
    return deleteOwnerRows(transaction, ownerId)
  })
  await runWithProfileLock(() => removeProfile(device.keyValueStorage, ownerId))
  await deleteResidualData(device, photoIds)
}

/** Returns the ids of the photos that the deleted rows referenced. */
export async function deleteOwnerRows(transaction: Database, ownerId: string): Promise<string[]> {
  const records = transaction.selectFrom("records").where("ownerId", "=", ownerId)
  const photos = await transaction
    .selectFrom("photos")
    .select("id")
    .where("recordRowId", "in", records.select("rowId"))
    .execute()
  // While signed out, a draft of one of these records belongs to the guest.
  const drafts = await transaction
    .deleteFrom("drafts")
    .where(({ eb }) => eb("ownerId", "=", ownerId).or("recordId", "in", records.select("id")))
    .returning("photoIdsJson")
    .execute()
  const recordIds = (await records.select("id").execute()).map(row => row.id)
  await removeRecords(transaction, recordIds)
  for (const table of SYNC_TABLES) {
    await transaction.deleteFrom(table).where("ownerId", "=", ownerId).execute()
  }
  return [...photos.map(photo => photo.id), ...drafts.flatMap(parseDraftPhotoIds)]
}

/** Deletes what remains of erased rows: the files of `photoIds`, exports and indexed text. */
export async function deleteResidualData(
  services: JournalStorage & Pick<Services, "documents">,
  photoIds: string[],
): Promise<void> {
  await deleteUnreferencedPhotos(services, photoIds)
  await services.documents.deleteTemporaryFiles()
  await compactDatabase(services.database)
}
