import type { SyncRecord } from "@/lib/api/types"
import type { Database } from "@/lib/database/createDatabase"
import type { JournalRecord } from "@/lib/records/types"

import { advanceCursor } from "./checkpointStorage"
import type { PushOutcome } from "./pushRequest"
import { storeReceivedRecords } from "./receivedRecords"
import { loadStoredVersions, markRecordFailed, markRecordsSynced } from "./recordStorage"

export async function storePushResults(
  transaction: Database,
  ownerId: string,
  pushedRecords: JournalRecord[],
  { results, cursorRange }: PushOutcome,
): Promise<void> {
  const storedVersions = await loadStoredVersions(transaction, pushedRecords)
  const acceptedIds: string[] = []
  const replacingRecords: SyncRecord[] = []

  for (const [index, { id, mutationId }] of pushedRecords.entries()) {
    const result = results[index]
    if (!result) throw new Error(`The push response has no result at index ${index}`)
    // A record that was edited during the request stays pending.
    if (storedVersions.get(id)?.mutationId !== mutationId) continue

    if (result.status === "rejected") {
      await markRecordFailed(transaction, id, result.errorCode)
    } else {
      acceptedIds.push(id)
      if (result.record.mutationId !== mutationId) replacingRecords.push(result.record)
    }
  }
  await markRecordsSynced(transaction, acceptedIds)
  await storeReceivedRecords(transaction, ownerId, replacingRecords)
  if (cursorRange) await advanceCursor(transaction, ownerId, cursorRange)
}
