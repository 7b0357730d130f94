import type { SyncSummary } from "./summary"
import type { SyncActivity, SyncProgress } from "./types"

/** The sync state that has the highest priority for display. */
export type SyncOverview =
  | { kind: "syncing"; progress: SyncProgress | null }
  | { kind: NonNullable<SyncActivity["failure"]> | "pending"; pendingCount: number }
  | { kind: "rejected"; failedCount: number }
  | { kind: "awaitingPhotos"; absentPhotoCount: number }
  | { kind: "synced"; completedAt: Date }

export function getSyncOverview(
  { pending, failed, absentPhotoCount, completedAt }: SyncSummary,
  { progress, failure }: SyncActivity,
): SyncOverview {
  const pendingCount = pending.recordCount + pending.photoCount
  const failedCount = failed.recordCount + failed.photoCount
  // A routine poll and a retry that has transferred nothing are not shown, to avoid flicker.
  const isTransferring =
    progress !== null && (progress.completedCount > 0 || (!failure && pendingCount > 0))

  if (isTransferring) return { kind: "syncing", progress }
  if (failure) return { kind: failure, pendingCount }
  if (failedCount > 0) return { kind: "rejected", failedCount }
  if (pendingCount > 0) return { kind: "pending", pendingCount }
  if (!completedAt) return { kind: "syncing", progress }
  if (absentPhotoCount > 0) return { kind: "awaitingPhotos", absentPhotoCount }
  return { kind: "synced", completedAt }
}
