import "./i18n"

import { renderHook } from "@testing-library/react-native"
import { useCalendars, Weekday, type Calendar } from "expo-localization"

import { ServicesContext } from "@/lib/services"
import { useCreateDateFormatter, useFirstWeekday } from "@/lib/time/useDateFormatter"
import { createTestServices } from "@test/createTestServices"

jest.mock("expo-localization", () => ({
  ...jest.requireActual<object>("expo-localization"),
  useCalendars: jest.fn(),
}))

function setDeviceCalendar(overrides: Partial<Calendar>): void {
  const calendar = { calendar: null, timeZone: null, uses24hourClock: null, firstWeekday: null }
  jest.mocked(useCalendars).mockReturnValue([{ ...calendar, ...overrides }])
}

it.each([
  [true, "21:40"],
  [false, "9:40 PM"],
])("formats a time with uses24hourClock %s as %s", async (uses24hourClock, expected) => {
  const services = createTestServices()
  setDeviceCalendar({ uses24hourClock })

  const { result } = await renderHook(useCreateDateFormatter, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  })

  expect(result.current.formatTime("2027-01-03T21:40")).toBe(expected)
})

it.each([
  [Weekday.SUNDAY, 0],
  [Weekday.SATURDAY, 6],
  [null, 1],
])("maps firstWeekday %s to the weekday index %i", async (firstWeekday, expected) => {
  setDeviceCalendar({ firstWeekday })

  const { result } = await renderHook(useFirstWeekday)

  expect(result.current).toBe(expected)
})
