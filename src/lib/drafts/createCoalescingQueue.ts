/** Must not reject. */
type Task = () => Promise<void>

/** Runs one task at a time. A waiting task is skipped once a newer one has been enqueued. */
export function createCoalescingQueue(): (task: Task) => Promise<void> {
  let waitingTask: Task | null = null
  let completion = Promise.resolve()

  async function runWaitingTask(): Promise<void> {
    const task = waitingTask
    waitingTask = null
    await task?.()
  }

  return task => {
    waitingTask = task
    completion = completion.then(runWaitingTask)
    return completion
  }
}
