import { createCoalescingQueue } from "./concurrency"

it("runs only the newest of the tasks that waited for a slow one", async () => {
  const enqueueTask = createCoalescingQueue()
  const completedTasks: string[] = []
  const slowTask = Promise.withResolvers<void>()
  void enqueueTask(() => slowTask.promise.then(() => void completedTasks.push("first")))
  await Promise.resolve()

  void enqueueTask(async () => void completedTasks.push("second"))
  const completion = enqueueTask(async () => void completedTasks.push("third"))
  slowTask.resolve()
  await completion

  expect(completedTasks).toEqual(["first", "third"])
})
