import { reloadAppAsync } from "expo"
import { getCalendars, type Calendar } from "expo-localization"

import { changeAppState } from "@test/appState"

import { reloadOnTimeZoneChange } from "./reloadOnTimeZoneChange"

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }))
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }))

function mockTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar])
}

beforeEach(() => {
  jest.clearAllMocks()
})

it.each([
  ["Asia/Tokyo", 1],
  ["Europe/London", 0],
])("after a start in London and a return in %s, reloads %i times", async (timeZone, expected) => {
  mockTimeZone("Europe/London")
  reloadOnTimeZoneChange()
  mockTimeZone(timeZone)

  await changeAppState("active")

  expect(reloadAppAsync).toHaveBeenCalledTimes(expected)
})
