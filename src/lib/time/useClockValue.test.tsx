import { act, renderHook } from "@testing-library/react-native"

import { ServicesContext } from "@/lib/services"
import { createTestServices } from "@test/createTestServices"

import { MINUTE_MS } from "./durations"
import { formatIsoDate } from "./localTime"
import { useClockValue } from "./useClockValue"

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T23:57") }))
afterEach(() => jest.useRealTimers())

it.each([
  [2, ["2027-01-08"]],
  [3, ["2027-01-08", "2027-01-09"]],
])("within %i minutes of 23:57, renders only with %j", async (minuteCount, expectedDates) => {
  const clock = { getNow: () => new Date(), subscribe: () => () => {} }
  const services = { ...createTestServices(), clock }
  const renderedDates: string[] = []
  await renderHook(() => renderedDates.push(useClockValue(formatIsoDate)), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  })

  await act(() => jest.advanceTimersByTime(minuteCount * MINUTE_MS))

  expect(renderedDates).toEqual(expectedDates)
})
