import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"

import {
  isEqualExceptMinorFields,
  listChangedMinorFields,
  type MinorChangeTimes,
  type MinorFields,
} from "./minorFields"
import { RECORD_TYPES } from "./recordTypes"
import { getOwnerId, GUEST_OWNER_ID, type OwnerScope, type WriteScope } from "./scope"
import { findLiveRecord, findRecord, putRecords } from "./storage"
import type {
  ContentByType,
  LiveRecord,
  RecordEdit,
  RecordType,
  JournalRecord,
  Reading,
  RecordMetadata,
} from "./types"
import { deriveReferenceChangeId, createNextVersion, getNextTimestamp } from "./version"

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

/** Includes tombstones. Rejects if the record belongs to another owner. */
async function findOwnRecord(
  database: Database,
  id: string,
  scope: OwnerScope,
): Promise<JournalRecord | null> {
  const record = await findRecord(database, id)
  if (record && record.ownerId !== getOwnerId(scope)) {
    throw new Error(`Record ${id} is outside the owner scope`)
  }
  return record
}

/** `baseRecord` is the version that was on screen when the confirmation opened. */
export function deleteRecord(
  database: Database,
  baseRecord: JournalRecord,
  scope: WriteScope,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    await findOwnRecord(transaction, baseRecord.id, scope)
    const record = buildLocalChange({ ...baseRecord, ownerId: getOwnerId(scope) }, scope.now)
    await putRecords(transaction, [{ ...record, deletedAt: scope.now.toISOString() }])
  })
}

/**
 * Validates `edit.content`, and stores it as the version that follows `edit.baseVersion`. A change
 * to MINOR_FIELDS alone keeps the stored version.
 */
export async function saveRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  edit: RecordEdit<ContentByType[Type]>,
  scope: WriteScope,
): Promise<LiveRecord<Type>> {
  const { id, baseVersion } = edit
  const content = RECORD_TYPES[recordType].schema.parse(edit.content)
  return runInTransaction(database, async transaction => {
    const stored = await findOwnRecord(transaction, id, scope)
    const keepsVersion = stored !== null && isMinorChange(stored, { ...edit, content })
    const record = {
      ...(keepsVersion ? stored : createNextVersion(baseVersion, scope.now)),
      ...buildUnsyncedFields(getOwnerId(scope)),
      id,
      recordType,
      content,
      minorChangeTimes: stored ? updateMinorChangeTimes(stored, content, scope.now) : undefined,
    } as LiveRecord<Type>
    await putRecords(transaction, [record as JournalRecord])
    return record
  })
}

/** Applies `changes` to the stored version of `record`. Does nothing if that has been deleted. */
export function saveMinorChange(
  database: Database,
  record: Pick<Reading, "recordType" | "id">,
  changes: Partial<MinorFields>,
  scope: WriteScope,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const stored = await findLiveRecord<Reading>(transaction, record, scope)
    if (!stored) return
    const edit = { id: stored.id, baseVersion: stored, content: { ...stored.content, ...changes } }
    if (isMinorChange(stored, edit)) await saveRecord(transaction, "reading", edit, scope)
  })
}

function isMinorChange(stored: JournalRecord, edit: RecordEdit<LiveRecord["content"]>): boolean {
  return (
    stored.mutationId === edit.baseVersion?.mutationId &&
    stored.deletedAt === null &&
    stored.content !== null &&
    listChangedMinorFields(stored.content, edit.content).length > 0 &&
    isEqualExceptMinorFields(stored.content, edit.content)
  )
}

function updateMinorChangeTimes(
  stored: JournalRecord,
  content: LiveRecord["content"],
  now: Date,
): MinorChangeTimes | undefined {
  let times = stored.minorChangeTimes
  for (const field of listChangedMinorFields(stored.content ?? content, content)) {
    const previousTime = times?.[field]
    const time = previousTime ? getNextTimestamp(previousTime, now) : now.toISOString()
    times = { ...times, [field]: time }
  }
  return times
}

/** `record` as its next version, not deleted and queued for sync. */
export function buildLocalChange<Changed extends JournalRecord>(
  record: Changed,
  now: Date,
): Changed {
  return { ...record, ...createNextVersion(record, now), ...buildUnsyncedFields(record.ownerId) }
}

/**
 * The next version for a change that writes no text, such as a restore. Its `updatedAt` is 1 ms
 * after that of `record`, so that a concurrent edit keeps the record's id.
 */
export function buildBackdatedChange<Changed extends JournalRecord>(record: Changed): Changed {
  return buildLocalChange(record, new Date(record.updatedAt))
}

/**
 * The next version for a change of deck and card references alone. A concurrent edit or deletion
 * replaces it without a conflict copy.
 */
export function buildReferenceChange<Changed extends JournalRecord>(record: Changed): Changed {
  return { ...buildBackdatedChange(record), mutationId: deriveReferenceChangeId(record.mutationId) }
}
