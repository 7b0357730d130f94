import { union } from "es-toolkit/array/union"

import type { SyncRecord } from "@/lib/api/types"
import { applyRecordDefaults } from "@/lib/records/recordTypes"
import type { RecordVersion, JournalRecord, Profile, RecordMetadata } from "@/lib/records/types"
import { deriveReferenceChangeId, truncateAncestors } from "@/lib/records/version"

/** Omits the local fields, because the server rejects a record that has an unknown field. */
export function convertToSyncRecord(record: JournalRecord | Profile): SyncRecord {
  const { ownerId, syncState, syncErrorCode, ...syncRecord } = record
  return { ...syncRecord, ancestorMutationIds: listReplacedMutationIds(record) }
}

/** Adds the reference change that another device may have made to the last synced version. */
function listReplacedMutationIds({ mutationId, ancestorMutationIds }: RecordVersion): string[] {
  const [syncedId] = ancestorMutationIds
  if (!syncedId) return []

  const replacedIds = union(ancestorMutationIds, [deriveReferenceChangeId(syncedId)])
  return truncateAncestors(replacedIds.filter(id => id !== mutationId))
}

export function convertFromSyncRecord(
  syncRecord: Exclude<SyncRecord, { recordType: "profile" }>,
  ownerId: string,
): JournalRecord {
  // The server returns each document as it was stored, which may be in an earlier schema version.
  const content =
    syncRecord.content && applyRecordDefaults(syncRecord.recordType, syncRecord.content)
  return { ...syncRecord, ...buildSyncedFields(ownerId), content } as JournalRecord
}

/** The fields that a record takes when it arrives from the server. */
export function buildSyncedFields(
  ownerId: string,
): Pick<RecordMetadata, "ownerId" | "syncState" | "syncErrorCode" | "ancestorMutationIds"> {
  return { ownerId, syncState: "synced", syncErrorCode: null, ancestorMutationIds: [] }
}
