import type { SyncRecord } from "@/lib/api/schema"
import { runInSessionTransaction } from "@/lib/auth/storage"
import type { Database } from "@/lib/database/createDatabase"
import type { JournalRecord } from "@/lib/records/schema"

import { applyIdAliases } from "./idAliases"
import { sendPushRequest, type PushResult } from "./pushRequest"
import { storeReceivedRecords } from "./receivedRecords"
import { convertToSyncRecord } from "./recordConversion"
import {
  countRecordsInState,
  loadPendingBatch,
  loadStoredVersions,
  markRecordFailed,
  markRecordsSynced,
} from "./recordStorage"
import type { SyncContext } from "./schema"

export async function pushPendingRecords(context: SyncContext): Promise<void> {
  const { database } = context
  const { userId } = context.session
  let completedCount = 0

  while (true) {
    const batch = await loadPendingBatch(database, userId)
    if (batch.length === 0) return
    const totalCount = completedCount + (await countRecordsInState(database, userId, "pending"))
    context.onProgress?.({ phase: "push", completedCount, totalCount })

    const records = await applyIdAliases(database, userId, batch)
    const results = await sendPushRequest(context, records.map(convertToSyncRecord))
    await runInSessionTransaction(context, transaction =>
      storePushResults(transaction, userId, batch, results),
    )
    context.onDataChange?.()
    completedCount += batch.length
  }
}

async function storePushResults(
  transaction: Database,
  ownerId: string,
  batch: JournalRecord[],
  results: PushResult[],
): Promise<void> {
  const storedVersions = await loadStoredVersions(transaction, batch)
  const acceptedIds: string[] = []
  const replacingRecords: SyncRecord[] = []

  for (const [index, { id, mutationId }] of batch.entries()) {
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
}
