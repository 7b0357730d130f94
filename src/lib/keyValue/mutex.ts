type RunExclusively = <Result>(runTask: () => Promise<Result>) => Promise<Result>

/** Key-value storage has no transactions, so a read followed by a write needs a mutex. */
export function createMutex(): RunExclusively {
  let lastTask: Promise<unknown> = Promise.resolve()

  return runTask => {
    const task = lastTask.then(runTask, runTask)
    lastTask = task
    return task
  }
}
