import type { Device } from "../device"
import type { Session } from "../schema"

export type SyncProgress = {
  phase: "push" | "pull" | "photoUpload" | "photoDownload"
  completedCount: number
  /** Null during a pull, whose size the server does not announce. */
  totalCount: number | null
}

export type SyncActivity = {
  /** Null between cycles. */
  progress: SyncProgress | null
  /** Why the latest cycle failed. It was "interrupted" if the server had passed a health check. */
  failure:
    | "offline"
    | "unreachable"
    | "interrupted"
    | "updateRequired"
    | "serverOutdated"
    | "storageFull"
    | "unexpectedError"
    | null
}

export type SyncObserver = {
  onProgress?: (progress: SyncProgress) => void
  /** Called after each write that a screen could show. */
  onDataChange?: () => void
  /** While this returns true, the cycle starts no further photo transfer. */
  shouldDeferPhotos?: () => boolean
}

/** The context of one cycle. Its `sendRequest` adds the session's credentials. */
export type SyncContext = Device & SyncObserver & { session: Session }
