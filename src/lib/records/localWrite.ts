import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"

import { RECORD_TYPES } from "./recordTypes"
import { getOwnerId, GUEST_OWNER_ID, type OwnerScope, type WriteScope } from "./scope"
import { findLiveRecord, findRecord, putRecords } from "./storage"
import type {
  ContentByType,
  LiveRecord,
  RecordEdit,
  RecordType,
  JournalRecord,
  RecordBody,
  RecordMetadata,
  RecordVersion,
} from "./types"
import { createNextVersion } from "./version"

type RecordChange = { id: string } & RecordVersion & RecordBody
type LocalFields = Pick<RecordMetadata, "ownerId" | "syncState" | "syncErrorCode">

/** An account's change is queued for sync even after its session has expired. */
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

/** Stores a change made on this device. Rejects if the record belongs to another owner. */
function writeLocalChange<Change extends RecordChange>(
  database: Database,
  change: Change,
  scope: OwnerScope,
): Promise<Change & LocalFields> {
  return runInTransaction(database, async transaction => {
    const storedRecord = await findRecord(transaction, change.id)
    const record = { ...change, ...buildUnsyncedFields(getOwnerId(scope)) }
    if (storedRecord && storedRecord.ownerId !== record.ownerId) {
      throw new Error(`Record ${change.id} is outside the owner scope`)
    }
    await putRecords(transaction, [record])
    return record
  })
}

/** `baseRecord` is the version that was on screen when the confirmation opened. */
export async function deleteRecord(
  database: Database,
  baseRecord: JournalRecord,
  scope: WriteScope,
): Promise<void> {
  const version = createNextVersion(baseRecord, scope.now)
  const tombstone = { ...baseRecord, ...version, deletedAt: scope.now.toISOString() }
  await writeLocalChange(database, tombstone, scope)
}

/** Validates `edit.content`, and stores it as the version that follows `edit.baseVersion`. */
export async function saveRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  edit: RecordEdit<ContentByType[Type]>,
  scope: WriteScope,
): Promise<LiveRecord<Type>> {
  const content = RECORD_TYPES[recordType].schema.parse(edit.content)
  const version = createNextVersion(edit.baseVersion, scope.now)
  const change = { ...version, id: edit.id, recordType, content } as RecordChange
  return (await writeLocalChange(database, change, scope)) as LiveRecord<Type>
}

/**
 * Applies `changes` that write no text, such as `followUpDate` or `isFavorite`, to the stored
 * version of `record`. They never displace a concurrent edit: see `buildMinorChange`.
 */
export function saveMinorChange<Type extends RecordType>(
  database: Database,
  record: { recordType: Type; id: string },
  changes: Partial<ContentByType[Type]>,
  scope: OwnerScope,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const stored = await findLiveRecord<LiveRecord>(transaction, record, scope)
    if (!stored) return
    const content = RECORD_TYPES[record.recordType].schema.parse({ ...stored.content, ...changes })
    await putRecords(transaction, [buildMinorChange({ ...stored, content } as LiveRecord)])
  })
}

/** `record` as its next version, not deleted and queued for sync. */
export function buildLocalChange<Changed extends JournalRecord>(
  record: Changed,
  now: Date,
): Changed {
  return { ...record, ...createNextVersion(record, now), ...buildUnsyncedFields(record.ownerId) }
}

/**
 * The next version for a change that writes no text, such as postponing or starring. Its `updatedAt`
 * is 1 ms after that of `record`, so that a concurrent edit keeps the record's id.
 */
export function buildMinorChange<Changed extends JournalRecord>(record: Changed): Changed {
  return buildLocalChange(record, new Date(record.updatedAt))
}
