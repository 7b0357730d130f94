import { v4 as createUuid } from "uuid"

import { listLatestQuotaEvents, type QuotaEvent } from "@/lib/billing/storage"
import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import type { JournalStorage } from "@/lib/photos/photoCleanup"
import { removeProfile, runWithProfileLock } from "@/lib/profile/storage"
import { createRecordMetadata } from "@/lib/records/localWrite"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { JournalRecord } from "@/lib/records/types"
import type { Services } from "@/lib/services"

import { deleteOwnerRows, deleteResidualData } from "./erasure"

type EraseServices = JournalStorage & Pick<Services, "keyValueStorage" | "documents">

/** Removes every owner's records, drafts and photos from this device. It queues no deletion. */
export async function eraseJournal(services: EraseServices, now: Date): Promise<void> {
  for (const accountId of await deleteAllRows(services.database, now)) {
    await runWithProfileLock(() => removeProfile(services.keyValueStorage, accountId))
  }
  const photoIds = (await services.photoFiles.listFiles()).map(file => file.photoId)
  await deleteResidualData(services, photoIds)
}

/** The accounts that have a record or a draft on this device. */
export async function listAccountIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom("records")
    .select("ownerId")
    .union(database.selectFrom("drafts").select("ownerId"))
    .execute()
  return rows.map(row => row.ownerId).filter(ownerId => ownerId !== GUEST_OWNER_ID)
}

/** Keeps the guest's quota events. Returns the ids of the accounts that had rows. */
function deleteAllRows(database: Database, now: Date): Promise<string[]> {
  return runInTransaction(database, async transaction => {
    const accountIds = await listAccountIds(transaction)
    const quotaEvents = await listLatestQuotaEvents(transaction, { userId: GUEST_OWNER_ID })
    const tombstones = quotaEvents.map(event => createQuotaTombstone(event, now))

    for (const ownerId of [GUEST_OWNER_ID, ...accountIds]) {
      await deleteOwnerRows(transaction, ownerId)
    }
    await putRecords(transaction, tombstones)
    return accountIds
  })
}

/**
 * The id is new because a reading restored from a backup can share its id with an account's
 * reading, which a tombstone with that id would delete after sign-in.
 */
function createQuotaTombstone({ eventId, createdAt }: QuotaEvent, now: Date): JournalRecord {
  return {
    ...createRecordMetadata(createUuid(), GUEST_OWNER_ID, createdAt),
    mutationId: eventId,
    recordType: "reading",
    deletedAt: now.toISOString(),
    content: null,
  }
}
