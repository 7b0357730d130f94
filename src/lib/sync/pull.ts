import { pullRecords } from "@/lib/api/syncRoutes"
import { runInSessionTransaction } from "@/lib/auth/storage"

import { getCheckpoint, updateCheckpoint } from "./checkpointStorage"
import { storePulledProfile } from "./profileSync"
import { storeReceivedRecords } from "./receivedRecords"
import type { SyncContext } from "./schema"

/** Returns the keys of the photo files that the server lacks. */
export async function pullChangedRecords(context: SyncContext): Promise<string[]> {
  const { userId } = context.session
  let completedCount = 0

  while (true) {
    context.onProgress?.({ phase: "pull", completedCount, totalCount: null })
    const { cursor, epoch } = await getCheckpoint(context.database, userId)
    const page = await pullRecords(context.sendRequest, { since: cursor, epoch })
    await runInSessionTransaction(context, async transaction => {
      await storeReceivedRecords(transaction, userId, page.records)
      await storePulledProfile(context, page.records)
      await updateCheckpoint(transaction, userId, { cursor: page.cursor, epoch: page.epoch })
    })
    if (page.records.length > 0) context.onDataChange?.()
    if (!page.hasMore) return page.missingMediaKeys
    completedCount += page.records.length
  }
}
