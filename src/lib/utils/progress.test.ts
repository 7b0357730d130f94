import { createProgressReporter, scaleProgress } from "./progress"

it("lets a pending timer cancel the task", async () => {
  const controller = new AbortController()
  const reportProgress = createProgressReporter(controller.signal, () => {})
  setTimeout(() => controller.abort(new Error("Cancelled")))

  await expect(reportProgress(0)).rejects.toThrow("Cancelled")
})

it("maps a step's progress into its part of the task", async () => {
  const reportProgress = jest.fn()

  await scaleProgress(reportProgress, 0.5, 1)(0.5)

  expect(reportProgress).toHaveBeenCalledWith(0.75)
})
