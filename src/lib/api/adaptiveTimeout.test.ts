import { addAdaptiveTimeout } from "./adaptiveTimeout"
import { ApiError } from "./ApiError"
import { checkHealth, downloadMedia, pullRecords } from "./syncRoutes"
import type { HttpRequest, SendRequest } from "./types"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** Each request takes the next of `transferSeconds`, or fails when its timeout is shorter. */
function createSlowClient(transferSeconds: number[]) {
  const timeoutSeconds: number[] = []
  async function sendRequest({ timeout = 0 }: HttpRequest) {
    const transferMs = transferSeconds[timeoutSeconds.length] * 1000
    timeoutSeconds.push(timeout / 1000)
    jest.advanceTimersByTime(Math.min(timeout, transferMs))
    if (transferMs > timeout) throw new ApiError("network_error")
  }
  return { client: addAdaptiveTimeout(sendRequest as SendRequest), timeoutSeconds }
}

it.each([
  ["doubles the timeout until a slow page completes", [35, 35, 35, 35], [10, 20, 40, 70]],
  ["returns to 10 seconds after a fast request", [35, 1, 1], [10, 20, 10]],
  ["caps the timeout at 5 minutes", Array(7).fill(Infinity), [10, 20, 40, 80, 160, 300, 300]],
])("%s", async (_rule, transferSeconds, expectedSeconds) => {
  const { client, timeoutSeconds } = createSlowClient(transferSeconds)

  for (const since of transferSeconds.keys()) {
    await Promise.allSettled([pullRecords(client, { since })])
  }

  expect(timeoutSeconds).toEqual(expectedSeconds)
})

it("returns to 10 seconds 2 minutes after a slow request", async () => {
  const { client, timeoutSeconds } = createSlowClient([9, 1])
  await pullRecords(client, { since: 0 })

  jest.advanceTimersByTime(120_000)
  await pullRecords(client, { since: 0 })

  expect(timeoutSeconds).toEqual([10, 10])
})

it("raises the timeout of all photos, independently of the pulls between them", async () => {
  const { client, timeoutSeconds } = createSlowClient([100, 1, 100])

  await expect(downloadMedia(client, "first")).rejects.toThrow("network_error")
  await pullRecords(client, { since: 0 })
  await downloadMedia(client, "second")

  expect(timeoutSeconds).toEqual([60, 10, 120])
})

it("caps the timeout of a request that transfers no journal data at 20 seconds", async () => {
  const { client, timeoutSeconds } = createSlowClient([Infinity, Infinity, Infinity])

  for (let attempt = 0; attempt < 3; attempt++) await Promise.allSettled([checkHealth(client)])

  expect(timeoutSeconds).toEqual([10, 20, 20])
})
