import { limitAsync } from "es-toolkit/promise/limitAsync"

type RunExclusively = <Result>(runTask: () => Promise<Result>) => Promise<Result>

/** Must not reject. */
type Task = () => Promise<void>

/** Runs tasks one at a time, in order, for stores that have no transactions. */
export function createMutex(): RunExclusively {
  return limitAsync(<Result>(runTask: () => Promise<Result>) => runTask(), 1)
}

/** Runs one task at a time. A pending task is skipped once a newer one has been enqueued. */
export function createCoalescingQueue(): (task: Task) => Promise<void> {
  let pendingTask: Task | null = null
  let completion = Promise.resolve()

  async function runPendingTask(): Promise<void> {
    const task = pendingTask
    pendingTask = null
    await task?.()
  }

  return task => {
    pendingTask = task
    completion = completion.then(runPendingTask)
    return completion
  }
}

/** Rejects like `Promise.all`, but only after all `tasks` have settled. */
export async function awaitAllSettled(tasks: (Promise<unknown> | null)[]): Promise<void> {
  await Promise.allSettled(tasks)
  await Promise.all(tasks)
}
