import { hasErrorCode } from "@/lib/api/ApiError"

import type { SyncContext } from "./schema"

const CONCURRENT_TRANSFER_COUNT = 3
// This many consecutive failures to reach the API indicate a lost connection, not a bad photo.
const MAX_CONSECUTIVE_NETWORK_ERROR_COUNT = 9

/** Runs `transferPhoto` for each of `photoIds`, a few at a time, and returns the errors. */
export async function runPhotoTransfers(
  context: SyncContext,
  phase: "photoUpload" | "photoDownload",
  photoIds: string[],
  transferPhoto: (context: SyncContext, photoId: string) => Promise<void>,
): Promise<unknown[]> {
  const queue = [...photoIds]
  const errors: unknown[] = []
  let completedCount = 0
  let networkErrorCount = 0

  async function runWorker(): Promise<void> {
    while (networkErrorCount < MAX_CONSECUTIVE_NETWORK_ERROR_COUNT) {
      const photoId = queue.shift()
      if (photoId === undefined || context.shouldDeferPhotos?.()) return
      context.onProgress?.({ phase, completedCount, totalCount: photoIds.length })
      try {
        await transferPhoto(context, photoId)
        completedCount += 1
        networkErrorCount = 0
      } catch (error) {
        errors.push(error)
        if (hasErrorCode(error, "session_ended")) return
        if (hasErrorCode(error, "network_error") || hasErrorCode(error, "unexpected_response")) {
          networkErrorCount += 1
        }
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_TRANSFER_COUNT }, runWorker))
  return errors
}
