import type { SyncRecord } from "@/lib/api/types"
import type { JournalRecord, Profile, RecordMetadata } from "@/lib/records/types"

/** Omits the local fields, because the server rejects a record that has an unknown field. */
export function convertToSyncRecord(record: JournalRecord | Profile): SyncRecord {
  const { ownerId, syncState, syncErrorCode, ...syncRecord } = record
  return syncRecord
}

export function convertFromSyncRecord(
  syncRecord: Exclude<SyncRecord, { recordType: "profile" }>,
  ownerId: string,
): JournalRecord {
  const record = { ...syncRecord, ...buildSyncedFields(ownerId) }
  if (record.recordType === "deck") return record
  if (!record.content) return { ...record, content: null }
  // The server returns each document as it was stored, so a card may lack `deckNameText`.
  const cards = record.content.cards.map(card => ({ deckNameText: null, ...card }))
  return { ...record, content: { ...record.content, cards } }
}

/** The fields that a record takes when it arrives from the server. */
export function buildSyncedFields(
  ownerId: string,
): Pick<RecordMetadata, "ownerId" | "syncState" | "syncErrorCode" | "ancestorMutationIds"> {
  return { ownerId, syncState: "synced", syncErrorCode: null, ancestorMutationIds: [] }
}
