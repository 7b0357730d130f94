const YIELD_INTERVAL_MS = 50

/** `progress` runs from 0 to 1. The call rejects once the task has been cancelled. */
export type ProgressReporter = (progress: number) => Promise<void>

/** Hermes has no workers, so the reporter also yields to rendering and input. */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): ProgressReporter {
  let lastYieldTime = -Infinity
  return async progress => {
    signal.throwIfAborted()
    // Yielding takes up to one frame, which is longer than most steps, so it is throttled.
    if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return

    onProgress(progress)
    await new Promise(resolve => setTimeout(resolve))
    lastYieldTime = performance.now()
    signal.throwIfAborted()
  }
}

/** Maps a step's progress from 0 to 1 onto its task's progress from `start` to `end`. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return progress => reportProgress(start + progress * (end - start))
}

export const ignoreProgress: ProgressReporter = async () => {}
