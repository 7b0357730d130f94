import type { SyncRecord } from "@/lib/api/schema"
import type { Profile } from "@/lib/profile/schema"
import type { RecordMetadata } from "@/lib/records/metadata"
import type { JournalRecord } from "@/lib/records/schema"

/** Omits the local fields, because the server rejects a record that has an unknown field. */
export function convertToSyncRecord(record: JournalRecord | Profile): SyncRecord {
  const { ownerId, syncState, syncErrorCode, ...syncRecord } = record
  return syncRecord
}

/** The fields that a record takes when it arrives from the server. */
export function buildSyncedFields(
  ownerId: string,
): Pick<RecordMetadata, "ownerId" | "syncState" | "syncErrorCode" | "ancestorMutationIds"> {
  return { ownerId, syncState: "synced", syncErrorCode: null, ancestorMutationIds: [] }
}
