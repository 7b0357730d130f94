import { formatIsoDate } from "./localTime"
import { findMoonEvent, getMoonPhase, getRecordedMoonPhase } from "./moonPhase"

describe("getMoonPhase", () => {
  it.each([
    ["2024-04-08T18:21Z", "new"],
    ["2024-04-12T12:00Z", "waxingCrescent"],
    ["2024-04-15T19:13Z", "firstQuarter"],
    ["2024-04-20T12:00Z", "waxingGibbous"],
    ["2024-09-18T02:34Z", "full"],
    ["2024-04-27T12:00Z", "waningGibbous"],
    ["2024-05-01T11:27Z", "lastQuarter"],
    ["2024-05-04T12:00Z", "waningCrescent"],
  ])("names the day of %s %s", (time, expectedName) => {
    expect(getMoonPhase(formatIsoDate(new Date(time)))).toBe(expectedName)
  })
})

describe("getRecordedMoonPhase", () => {
  it.each([
    [780, "full"],
    [-480, "waningGibbous"],
  ])("at the UTC offset %i, names one instant %s", (utcOffsetMinutes, expectedName) => {
    const occurredAt = "2027-01-23T08:00:00Z"

    expect(getRecordedMoonPhase({ occurredAt, utcOffsetMinutes })).toBe(expectedName)
  })
})

describe("findMoonEvent", () => {
  it.each([
    ["new", 13],
    ["full", 12],
  ])("finds a %s moon on %i days of 2024", (event, expectedCount) => {
    const days = Array.from({ length: 366 }, (_, index) => new Date(2024, 0, index + 1))

    expect(days.filter(day => findMoonEvent(formatIsoDate(day)) === event)).toHaveLength(
      expectedCount,
    )
  })
})
