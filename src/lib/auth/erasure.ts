import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/transaction"
import { parseDraftPhotoIds } from "@/lib/maintenance/photoCleanup"
import { deleteResidualData } from "@/lib/maintenance/residualData"
import { removeProfile, runWithProfileLock } from "@/lib/profile/storage"
import { removeRecords } from "@/lib/records/storage"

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
