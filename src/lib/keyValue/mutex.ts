type RunExclusively = <Result>(runTask: () => Promise<Result>) => Promise<Result>

/** Runs tasks one at a time, in order, for stores that have no transactions. */
export function createMutex(): RunExclusively {
  let lastTask: Promise<unknown> = Promise.resolve()

  return runTask => {
    const task = lastTask.then(runTask, runTask)
    lastTask = task
    return task
  }
}
