import { ApiError, hasErrorCode } from "@/lib/api/ApiError"
import { checkHealth } from "@/lib/api/syncRoutes"
import { findErrorCategory } from "@/lib/logging/errorCategory"
import type { Connectivity } from "@/lib/services"
import { HOUR_MS } from "@/lib/time/durations"

import type { Device } from "../device"
import { runMaintenance } from "../maintenance"
import type { Session } from "../schema"
import { runSyncCycle } from "./cycle"
import { createSyncScheduler } from "./scheduler"
import type { SyncActivity, SyncProgress } from "./types"

// Limits how often screens query again during a large transfer.
const DATA_CHANGE_INTERVAL_MS = 1_000
// Maintenance lists every photo file, which is too costly for each cycle.
const MAINTENANCE_INTERVAL_MS = HOUR_MS
// Ends the spinner of a manual sync. On a slow connection the cycle can take minutes.
const MAX_REQUEST_WAIT_MS = 15_000

type SyncEngineOptions = {
  device: Device
  session: Session
  connectivity: Connectivity
  onActivityChange: (changes: Partial<SyncActivity>) => void
  onDataChange: () => void
}

type SyncEngine = {
  /** Resolves when a new cycle has exchanged its records or failed, or after 15 seconds. */
  requestSync(): Promise<void>
  setPaused(isPaused: boolean): void
  stop(): void
}

/** Schedules the cycles of one session and reports their activity. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { device, session, connectivity, onActivityChange, onDataChange } = options
  const scheduler = createSyncScheduler(runReportedCycle)
  const queuedResolvers: (() => void)[] = []
  let failure: SyncActivity["failure"] = null
  let hasDataChanged = false
  let maintainedAt = 0
  let isStopped = false
  let clearCycleTimers = (): void => {}

  function reportActivity(changes: Partial<SyncActivity>): void {
    if (!isStopped) onActivityChange(changes)
  }

  function flushDataChange(): void {
    if (hasDataChanged && !isStopped) onDataChange()
    hasDataChanged = false
  }

  async function runReportedCycle(): Promise<boolean> {
    const resolvers = queuedResolvers.splice(0)
    const resolveRequests = (): void => resolvers.splice(0).forEach(resolve => resolve())
    const interval = setInterval(flushDataChange, DATA_CHANGE_INTERVAL_MS)
    clearCycleTimers = () => {
      clearInterval(interval)
      resolveRequests()
    }
    failure = await attemptCycle(progress => {
      reportActivity({ progress })
      if (progress.phase === "photoUpload" || progress.phase === "photoDownload") resolveRequests()
    })
    clearInterval(interval)
    flushDataChange()
    reportActivity({ progress: null, failure })
    resolveRequests()
    return failure === null
  }

  async function attemptCycle(
    onProgress: (progress: SyncProgress) => void,
  ): Promise<SyncActivity["failure"]> {
    let isServerHealthy = false
    try {
      if (!(await connectivity.isOnline())) return "offline"
      // Retrying a transfer during an outage would raise its timeout, and delay the recovery.
      if (failure !== null) {
        await checkHealth(device.sendRequest)
        isServerHealthy = true
        if (failure === "offline" || failure === "unreachable") reportActivity({ failure: null })
      }
      await runSyncCycle(device, session, {
        onProgress,
        onDataChange: () => (hasDataChanged = true),
        shouldDeferPhotos: () => isStopped || scheduler.isCycleQueued(),
      })
      await runMaintenanceIfDue()
      return null
    } catch (error) {
      device.logger.logError("sync", error)
      if (hasErrorCode(error, "session_ended")) hasDataChanged = true
      if (findErrorCategory(error) === "storageFull") return "storageFull"
      if (!(error instanceof ApiError)) return "unexpectedError"
      if (error.code === "update_required") return "updateRequired"
      if (error.code === "server_outdated") return "serverOutdated"
      return isServerHealthy ? "interrupted" : "unreachable"
    }
  }

  async function runMaintenanceIfDue(): Promise<void> {
    const time = device.clock.getNow().getTime()
    if (time - maintainedAt < MAINTENANCE_INTERVAL_MS) return
    maintainedAt = time
    await runMaintenance(device)
  }

  function requestSync(): Promise<void> {
    return new Promise(resolve => {
      const timeout = setTimeout(resolve, MAX_REQUEST_WAIT_MS)
      queuedResolvers.push(() => {
        clearTimeout(timeout)
        resolve()
      })
      scheduler.requestCycle()
    })
  }

  return {
    requestSync,
    setPaused: scheduler.setPaused,
    stop() {
      isStopped = true
      scheduler.stop()
      clearCycleTimers()
      queuedResolvers.forEach(resolve => resolve())
    },
  }
}
