import { chunk } from "es-toolkit/array/chunk"

import { pullRecords } from "@/lib/api/syncRoutes"
import type { ApiSchemas } from "@/lib/api/types"
import { awaitAllSettled } from "@/lib/utils/concurrency"

import { runInSessionTransaction } from "../storage"
import { getCheckpoint, updateCheckpoint } from "./checkpointStorage"
import { storeReceivedProfile } from "./profileSync"
import { storeReceivedRecords } from "./receivedRecords"
import type { SyncContext } from "./types"

// A Save waits for the open transaction, so a full page is stored in several short ones.
const TRANSACTION_RECORD_COUNT = 100

type Page = ApiSchemas["PullResponse"]

/** Returns the keys of the photo files that the server lacks. */
export async function pullChangedRecords(context: SyncContext): Promise<string[]> {
  const checkpoint = await getCheckpoint(context.database, context.session.userId)
  let completedCount = 0

  function reportProgress(storedCount: number): void {
    completedCount += storedCount
    context.onProgress?.({ phase: "pull", completedCount, totalCount: null })
  }

  reportProgress(0)
  let page = await fetchPage(context, checkpoint)
  while (page.hasMore) {
    const nextPage = fetchPage(context, page)
    const recordCount = page.records.length
    const write = storePage(context, page).then(() => reportProgress(recordCount))
    await awaitAllSettled([write, nextPage])
    page = await nextPage
  }
  await storePage(context, page)
  return page.missingMediaKeys
}

function fetchPage(
  context: SyncContext,
  { cursor, epoch }: { cursor: number; epoch: string | null },
): Promise<Page> {
  return pullRecords(context.sendRequest, { since: cursor, epoch })
}

/** The cursor commits with the last record, so an interrupted page is pulled again. */
async function storePage(context: SyncContext, page: Page): Promise<void> {
  const { userId } = context.session
  const { records, cursor, epoch } = page
  const batches = chunk(records, TRANSACTION_RECORD_COUNT)

  for (const batch of batches) {
    const checkpoint = batch === batches.at(-1) ? { epoch, cursor } : { epoch }
    await runInSessionTransaction(context, async transaction => {
      await storeReceivedRecords(transaction, userId, batch)
      await storeReceivedProfile(context, batch)
      await updateCheckpoint(transaction, userId, checkpoint)
    })
    context.onDataChange?.()
  }
}
