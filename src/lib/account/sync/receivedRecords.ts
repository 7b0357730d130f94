import type { SyncRecord } from "@/lib/api/types"
import type { Database } from "@/lib/database/createDatabase"
import { findRecord, putRecords } from "@/lib/records/storage"
import type { JournalRecord } from "@/lib/records/types"
import { isDerivedId } from "@/lib/records/version"

import { applyIdAliases, createIdAliases } from "./idAliases"
import { markNewPhotosAbsent } from "./photoStorage"
import { convertFromSyncRecord } from "./recordConversion"
import { loadStoredVersions } from "./recordStorage"

/**
 * Stores the server's records, except the profile. A row that has an unsynced change is skipped:
 * the result of its push brings the server's version. Returns the previous version of each record
 * whose content was erased.
 */
export async function storeReceivedRecords(
  transaction: Database,
  ownerId: string,
  syncRecords: SyncRecord[],
): Promise<JournalRecord[]> {
  const receivedRecords = syncRecords
    .filter(record => record.recordType !== "profile")
    .map(record => convertFromSyncRecord(record, ownerId))
  if (receivedRecords.length === 0) return []

  await createIdAliases(transaction, ownerId, receivedRecords)
  const records = await applyIdAliases(transaction, ownerId, receivedRecords)
  const storedVersions = await loadStoredVersions(transaction, records)
  const changedRecords = records.filter(record => {
    const stored = storedVersions.get(record.id)
    return !stored || (stored.syncState === "synced" && mayDifferFromStored(record, stored))
  })
  const erasedRecords: JournalRecord[] = []
  for (const { id, content } of changedRecords) {
    const stored = content === null && storedVersions.has(id) && (await findRecord(transaction, id))
    if (stored && stored.content) erasedRecords.push(stored)
  }
  await markNewPhotosAbsent(transaction, ownerId, changedRecords)
  await putRecords(transaction, changedRecords)
  return erasedRecords
}

/** One `mutationId` can have two contents: after a minor change, and if the id is derived. */
export function mayDifferFromStored(
  received: { mutationId: string; minorChangeTimes?: object | null },
  stored: { mutationId: string },
): boolean {
  return (
    received.mutationId !== stored.mutationId ||
    Boolean(received.minorChangeTimes) ||
    isDerivedId(received.mutationId)
  )
}
