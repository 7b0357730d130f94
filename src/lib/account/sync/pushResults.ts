import type { SyncRecord } from "@/lib/api/types"
import type { Database } from "@/lib/database/createDatabase"
import { serializeMinorChangeTimes } from "@/lib/records/rows"
import type { JournalRecord } from "@/lib/records/types"

import { advanceCursor } from "./checkpointStorage"
import type { PushOutcome } from "./pushRequest"
import { mayDifferFromStored, storeReceivedRecords } from "./receivedRecords"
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

  for (const [index, record] of pushedRecords.entries()) {
    const { id, mutationId } = record
    const result = results[index]
    if (!result) throw new Error(`The push response has no result at index ${index}`)
    // A record that was edited during the request stays pending.
    const stored = storedVersions.get(id)
    if (stored?.mutationId !== mutationId) continue
    if (stored.minorChangeTimesJson !== serializeMinorChangeTimes(record)) continue

    if (result.status === "rejected") {
      await markRecordFailed(transaction, id, result.errorCode)
    } else {
      acceptedIds.push(id)
      if (mayDifferFromStored(result.record, stored)) replacingRecords.push(result.record)
    }
  }
  await markRecordsSynced(transaction, acceptedIds)
  await storeReceivedRecords(transaction, ownerId, replacingRecords)
  if (cursorRange) await advanceCursor(transaction, ownerId, cursorRange)
}
