import type { JournalRecord } from "@/lib/records/types"
import { awaitAllSettled } from "@/lib/utils/concurrency"

import { runInSessionTransaction } from "../storage"
import { loadPendingBatch } from "./pendingBatch"
import { sendPushRequest, type PushOutcome } from "./pushRequest"
import { storePushResults } from "./pushResults"
import { countRecordsInState } from "./recordStorage"
import type { SyncContext } from "./types"

type PushedBatch = { records: JournalRecord[]; outcome: PushOutcome }

export async function pushPendingRecords(context: SyncContext): Promise<void> {
  // A record that is edited during one pass is still pending for the next.
  while (true) {
    const pendingCount = await countRecordsInState(
      context.database,
      context.session.userId,
      "pending",
    )
    if (pendingCount === 0) return
    await runPushPass(context, pendingCount)
  }
}

/** While one batch is in flight, the previous one's results are stored and the next is loaded. */
async function runPushPass(context: SyncContext, pendingCount: number): Promise<void> {
  const { database, session } = context
  let batch = await loadPendingBatch(database, session.userId, 0)
  let pushedBatch: PushedBatch | null = null
  let completedCount = 0

  while (batch) {
    const totalCount = Math.max(pendingCount, completedCount + batch.records.length)
    context.onProgress?.({ phase: "push", completedCount, totalCount })
    completedCount += batch.records.length

    const request = sendPushRequest(context, batch.syncRecords)
    const nextBatch = loadPendingBatch(database, session.userId, batch.lastRowId)
    await awaitAllSettled([pushedBatch && storeBatch(context, pushedBatch), request, nextBatch])
    pushedBatch = { records: batch.records, outcome: await request }
    batch = await nextBatch
  }
  if (pushedBatch) await storeBatch(context, pushedBatch)
}

async function storeBatch(context: SyncContext, { records, outcome }: PushedBatch): Promise<void> {
  await runInSessionTransaction(context, transaction =>
    storePushResults(transaction, context.session.userId, records, outcome),
  )
  context.onDataChange?.()
}
