import { awaitAllSettled } from "@/lib/utils/concurrency"

/**
 * Starts `runTask` every `intervalMs`, one run at a time, until `operation` settles. Then waits for
 * the last run, and rejects if `operation` or that run did.
 */
export async function repeatWhilePending(
  operation: Promise<void>,
  intervalMs: number,
  runTask: () => Promise<unknown>,
): Promise<void> {
  let isSettled = false
  let lastRun: Promise<unknown> | null = null
  const settlement = Promise.allSettled([operation]).then(() => (isSettled = true))

  while (true) {
    let timeout: ReturnType<typeof setTimeout> | undefined
    const interval = new Promise(resolve => (timeout = setTimeout(resolve, intervalMs)))
    await Promise.race([settlement, Promise.allSettled([interval, lastRun])])
    clearTimeout(timeout)
    if (isSettled) return awaitAllSettled([operation, lastRun])
    lastRun = runTask()
  }
}
