import { chunk } from "es-toolkit/array/chunk"

import { pullRecords } from "@/lib/api/syncRoutes"
import type { ApiSchemas } from "@/lib/api/types"
import { compactDatabase } from "@/lib/database/operations"
import { deleteUnreferencedPhotos } from "@/lib/photos/photoCleanup"
import { listPhotoIds } from "@/lib/records/recordTypes"
import type { JournalRecord } from "@/lib/records/types"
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
  const erasedRecords: JournalRecord[] = []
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
    const write = storePage(context, page, erasedRecords).then(() => reportProgress(recordCount))
    await awaitAllSettled([write, nextPage])
    page = await nextPage
  }
  await storePage(context, page, erasedRecords)
  // Only after the last page, which may hold a conflict copy that shares the photos.
  if (erasedRecords.length > 0) {
    await deleteUnreferencedPhotos(context, listPhotoIds(erasedRecords))
    await compactDatabase(context.database)
  }
  return page.missingMediaKeys
}

function fetchPage(
  context: SyncContext,
  { cursor, epoch }: { cursor: number; epoch: string | null },
): Promise<Page> {
  return pullRecords(context.sendRequest, { since: cursor, epoch })
}

/** The cursor commits with the last record, so an interrupted page is pulled again. */
async function storePage(
  context: SyncContext,
  page: Page,
  erasedRecords: JournalRecord[],
): Promise<void> {
  const { userId } = context.session
  const { records, cursor, epoch } = page
  const batches = chunk(records, TRANSACTION_RECORD_COUNT)

  for (const batch of batches) {
    const checkpoint = batch === batches.at(-1) ? { epoch, cursor } : { epoch }
    await runInSessionTransaction(context, async transaction => {
      erasedRecords.push(...(await storeReceivedRecords(transaction, userId, batch)))
      await storeReceivedProfile(context, batch)
      await updateCheckpoint(transaction, userId, checkpoint)
    })
    context.onDataChange?.()
  }
}
