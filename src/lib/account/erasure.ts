import { v4 as createUuid } from "uuid"

import { listLatestQuotaEvents, type QuotaEvent } from "@/lib/billing/storage"
import type { Database } from "@/lib/database/createDatabase"
import { compactDatabase, runInTransaction } from "@/lib/database/operations"
import { deleteUnreferencedPhotos } from "@/lib/photos/photoCleanup"
import { createRecordMetadata } from "@/lib/records/localWrite"
import { putRecords } from "@/lib/records/storage"
import type { JournalRecord } from "@/lib/records/types"

import type { Device } from "./device"
import { deleteOwnerRows } from "./ownerRows"

/**
 * Removes one owner's records, drafts and photos from this device, with the exported files, the
 * indexed text and the error log. It keeps the quota events and queues no deletion. `beforeErase`
 * runs in the same transaction.
 */
export async function eraseJournal(
  device: Pick<Device, "database" | "photoFiles" | "documents" | "logger">,
  ownerId: string,
  beforeErase?: (transaction: Database) => Promise<void>,
): Promise<void> {
  await runInTransaction(device.database, async transaction => {
    await beforeErase?.(transaction)
    const quotaEvents = await listLatestQuotaEvents(transaction, { userId: ownerId })
    await deleteOwnerRows(transaction, ownerId)
    await putRecords(
      transaction,
      quotaEvents.map(event => createQuotaTombstone(event, ownerId)),
    )
  })
  const photoIds = (await device.photoFiles.listFiles()).map(file => file.photoId)
  await deleteUnreferencedPhotos(device, photoIds)
  await device.documents.deleteTemporaryFiles()
  await compactDatabase(device.database)
  device.logger.clearLog()
}

/**
 * The id is new because a reading restored from a backup can share its id with an account's
 * reading, which a tombstone with that id would delete after sign-in.
 */
function createQuotaTombstone({ eventId, createdAt }: QuotaEvent, ownerId: string): JournalRecord {
  return {
    ...createRecordMetadata(createUuid(), ownerId, createdAt),
    mutationId: eventId,
    recordType: "reading",
    deletedAt: createdAt.toISOString(),
    syncState: "local",
    content: null,
  }
}
