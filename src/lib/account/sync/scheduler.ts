// docs/sync.md derives the time to recover from an outage from these values.
const POLL_INTERVAL_MS = 30_000
const INITIAL_BACKOFF_MS = 1_000
const MAX_BACKOFF_MS = 20_000

type SyncScheduler = {
  /** Starts a cycle, or queues one if a cycle is running. */
  requestCycle(): void
  isCycleQueued(): boolean
  /** While paused, no timer starts a cycle. Resuming starts one. */
  setPaused(isPaused: boolean): void
  stop(): void
}

/** Runs one cycle at a time. `runCycle` resolves to whether the cycle succeeded. */
export function createSyncScheduler(runCycle: () => Promise<boolean>): SyncScheduler {
  let timeout: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isRunning = false
  let isQueued = false
  let isPaused = false

  function requestCycle(): void {
    clearTimeout(timeout)
    isQueued = true
    if (!isRunning) void runQueuedCycles()
  }

  async function runQueuedCycles(): Promise<void> {
    let startTime = 0
    isRunning = true
    while (isQueued) {
      isQueued = false
      startTime = performance.now()
      const hasSucceeded = await runCycle().catch(() => false)
      failureCount = hasSucceeded ? 0 : failureCount + 1
    }
    isRunning = false
    // The interval includes the cycle, so that a request's timeout and the backoff do not add up.
    const delayMs = startTime + getCycleIntervalMs(failureCount) - performance.now()
    if (!isPaused) timeout = setTimeout(requestCycle, Math.max(0, delayMs))
  }

  function setPaused(shouldPause: boolean): void {
    isPaused = shouldPause
    if (isPaused) clearTimeout(timeout)
    else requestCycle()
  }

  function stop(): void {
    setPaused(true)
    isQueued = false
  }

  return { requestCycle, isCycleQueued: () => isQueued, setPaused, stop }
}

/** The jitter keeps devices from retrying together after an outage. */
function getCycleIntervalMs(failureCount: number): number {
  if (failureCount === 0) return POLL_INTERVAL_MS
  const maxIntervalMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1))
  return (maxIntervalMs * (1 + Math.random())) / 2
}
