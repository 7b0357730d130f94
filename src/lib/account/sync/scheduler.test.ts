import { createSyncScheduler } from "./scheduler"

beforeEach(() => jest.useFakeTimers({ now: 0 }))
afterEach(() => jest.useRealTimers().restoreAllMocks())

function startScheduler(results: boolean[], durationMs = 0) {
  const startSeconds: number[] = []
  const scheduler = createSyncScheduler(async () => {
    startSeconds.push(Date.now() / 1000)
    if (durationMs > 0) await new Promise(resolve => setTimeout(resolve, durationMs))
    return results.shift() ?? true
  })
  scheduler.requestCycle()
  return { scheduler, startSeconds }
}

it("runs a cycle every 30 seconds, counted from the start of the previous one", async () => {
  const { startSeconds } = startScheduler([], 5_000)

  await jest.advanceTimersByTimeAsync(60_000)

  expect(startSeconds).toEqual([0, 30, 60])
})

it.each([
  [1, [0, 1, 3, 7, 15, 31, 51, 71]],
  [0, [0, 0.5, 1.5, 3.5, 7.5, 15.5, 25.5, 35.5, 65.5]],
])(
  "backs off exponentially up to 20 seconds with a jitter of %i",
  async (jitter, expectedSeconds) => {
    jest.spyOn(Math, "random").mockReturnValue(jitter)
    const { startSeconds } = startScheduler(Array(7).fill(false))

    await jest.advanceTimersByTimeAsync(90_000)

    expect(startSeconds).toEqual(expectedSeconds)
  },
)

it("merges the requests made during a cycle into one following cycle", async () => {
  const { scheduler, startSeconds } = startScheduler([], 5_000)

  scheduler.requestCycle()
  scheduler.requestCycle()
  await jest.advanceTimersByTimeAsync(30_000)

  expect(startSeconds).toEqual([0, 5])
})

it("does not poll while paused, and runs at once on resuming", async () => {
  const { scheduler, startSeconds } = startScheduler([])

  scheduler.setPaused(true)
  await jest.advanceTimersByTimeAsync(200_000)
  scheduler.setPaused(false)

  expect(startSeconds).toEqual([0, 200])
})

it("drops a queued cycle when stopped", async () => {
  const { scheduler, startSeconds } = startScheduler([], 5_000)

  scheduler.requestCycle()
  scheduler.stop()
  await jest.advanceTimersByTimeAsync(200_000)

  expect(startSeconds).toEqual([0])
})
