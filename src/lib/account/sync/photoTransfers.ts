import { hasErrorCode, isConnectionError } from "@/lib/api/ApiError"
import { checkHealth } from "@/lib/api/syncRoutes"
import { awaitAllSettled } from "@/lib/utils/concurrency"

import type { SyncContext } from "./types"

const MAX_WORKER_COUNT = 3
// This many failures in a row indicate a cause that affects every photo, such as a full disk.
const MAX_CONSECUTIVE_ERROR_COUNT = 9

/**
 * Runs `transferPhoto` for each of `photoIds`, a few at a time, and returns the errors. Rejects if
 * the server is unreachable or the session has ended.
 */
export async function runPhotoTransfers(
  context: Pick<SyncContext, "sendRequest" | "onProgress" | "shouldDeferPhotos">,
  phase: "photoUpload" | "photoDownload",
  photoIds: string[],
  transferPhoto: (photoId: string) => Promise<void>,
): Promise<unknown[]> {
  const queue = [...photoIds]
  const errors: unknown[] = []
  let workerCount = MAX_WORKER_COUNT
  let completedCount = 0
  let consecutiveErrorCount = 0

  /** Resolves to whether the transfer lost its connection. */
  async function attemptTransfer(photoId: string): Promise<boolean> {
    const isConcurrent = workerCount > 1
    context.onProgress?.({ phase, completedCount, totalCount: photoIds.length })
    try {
      await transferPhoto(photoId)
      completedCount += 1
      consecutiveErrorCount = 0
      return false
    } catch (error) {
      if (hasErrorCode(error, "session_ended")) throw error
      if (isConcurrent && isConnectionError(error)) queue.push(photoId)
      else errors.push(error)
      consecutiveErrorCount += 1
      return isConnectionError(error)
    }
  }

  async function runWorker(): Promise<void> {
    while (consecutiveErrorCount < MAX_CONSECUTIVE_ERROR_COUNT) {
      const photoId = queue.shift()
      if (photoId === undefined || context.shouldDeferPhotos?.()) break
      const hasLostConnection = await attemptTransfer(photoId)
      if (!hasLostConnection) continue
      // Transfers that share a slow connection all time out, so the other workers take over.
      if (workerCount > 1) break
      await checkHealth(context.sendRequest)
    }
    workerCount -= 1
  }

  await awaitAllSettled(Array.from({ length: MAX_WORKER_COUNT }, runWorker))
  return errors
}
