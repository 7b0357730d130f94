import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/transaction"

import type { RecordMetadata, RecordVersion } from "./metadata"
import { getOwnerId, GUEST_OWNER_ID, type OwnerScope } from "./ownership"
import type { RecordBody } from "./schema"
import { findRecord, putRecords } from "./storage"
import { createNextVersion } from "./version"

export type WriteScope = OwnerScope & { now: Date }

type RecordChange = { id: string } & RecordVersion & RecordBody
type LocalFields = Pick<RecordMetadata, "ownerId" | "syncState" | "syncErrorCode">

/** An account's change is queued for sync even while the account is signed out. */
export function buildUnsyncedFields(ownerId: string): LocalFields {
  return {
    ownerId,
    syncState: ownerId === GUEST_OWNER_ID ? "local" : "pending",
    syncErrorCode: null,
  }
}

/** The metadata of a record's first version. */
export function createRecordMetadata(id: string, ownerId: string, createdAt: Date): RecordMetadata {
  return { id, ...createNextVersion(null, createdAt), ...buildUnsyncedFields(ownerId) }
}

/** Stores a change made on this device. An existing record keeps its owner. */
export function writeLocalChange<Change extends RecordChange>(
  database: Database,
  change: Change,
  scope: OwnerScope,
): Promise<Change & LocalFields> {
  return runInTransaction(database, async transaction => {
    const storedRecord = await findRecord(transaction, change.id)
    const record = { ...change, ...buildUnsyncedFields(storedRecord?.ownerId ?? getOwnerId(scope)) }
    await putRecords(transaction, [record])
    return record
  })
}
