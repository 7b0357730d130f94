import type { SyncRecord } from "@/lib/api/types"
import type { Database } from "@/lib/database/createDatabase"
import { putRecords } from "@/lib/records/storage"

import { applyIdAliases, createIdAliases } from "./idAliases"
import { markNewPhotosAbsent } from "./photoStorage"
import { convertFromSyncRecord } from "./recordConversion"
import { loadStoredVersions } from "./recordStorage"

/**
 * Stores the server's records, except the profile. A row that has an unsynced change is skipped: the result
 * of its push brings the server's version.
 */
export async function storeReceivedRecords(
  transaction: Database,
  ownerId: string,
  syncRecords: SyncRecord[],
): Promise<void> {
  const receivedRecords = syncRecords
    .filter(record => record.recordType !== "profile")
    .map(record => convertFromSyncRecord(record, ownerId))
  if (receivedRecords.length === 0) return

  await createIdAliases(transaction, ownerId, receivedRecords)
  const records = await applyIdAliases(transaction, ownerId, receivedRecords)
  const storedVersions = await loadStoredVersions(transaction, records)
  const changedRecords = records.filter(record => {
    const stored = storedVersions.get(record.id)
    return !stored || (stored.syncState === "synced" && stored.mutationId !== record.mutationId)
  })
  await markNewPhotosAbsent(transaction, ownerId, changedRecords)
  await putRecords(transaction, changedRecords)
}
