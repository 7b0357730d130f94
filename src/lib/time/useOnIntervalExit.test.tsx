import { renderHook } from "@testing-library/react-native"

import { ServicesContext } from "@/lib/services"
import { createAdjustableClock } from "@dev/fakes/createAdjustableClock"
import { createTestServices } from "@test/createTestServices"

import { DAY_MS } from "./durations"
import { useOnIntervalExit } from "./useOnIntervalExit"

const THIRTY_DAYS_MS = 30 * DAY_MS

async function renderInterval(durationMs: number) {
  const clock = createAdjustableClock({ getNow: () => new Date(), subscribe: () => () => {} })
  const services = { ...createTestServices(), clock }
  const interval = { startTime: Date.now(), endTime: Date.now() + durationMs }
  const callback = jest.fn()
  const { unmount } = await renderHook(() => useOnIntervalExit(interval, callback), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  })
  return { clock, callback, unmount }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it.each([
  ["does not call back 1 ms before endTime", THIRTY_DAYS_MS - 1, 0],
  ["calls back at an endTime beyond the range of setTimeout", THIRTY_DAYS_MS, 1],
])("%s", async (_title, elapsedMs, expected) => {
  const { callback } = await renderInterval(THIRTY_DAYS_MS)

  jest.advanceTimersByTime(elapsedMs)

  expect(callback).toHaveBeenCalledTimes(expected)
})

it.each([
  ["to endTime", 1000],
  ["before startTime", -1],
])("calls back when the clock jumps %s", async (_title, offsetMs) => {
  const { clock, callback } = await renderInterval(1000)

  clock.advanceTime(offsetMs)

  expect(callback).toHaveBeenCalledTimes(1)
})

it("recomputes the delay after a jump within the interval", async () => {
  const { clock, callback } = await renderInterval(1000)

  clock.advanceTime(900)
  jest.advanceTimersByTime(100)

  expect(callback).toHaveBeenCalledTimes(1)
})

it("does not call back after unmounting", async () => {
  const { callback, unmount } = await renderInterval(1000)

  await unmount()
  jest.advanceTimersByTime(1000)

  expect(callback).not.toHaveBeenCalled()
})
