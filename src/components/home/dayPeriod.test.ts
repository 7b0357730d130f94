import { getDayPeriod } from "./dayPeriod"

it.each([
  ["03:59", "night"],
  ["04:00", "morning"],
  ["11:59", "morning"],
  ["12:00", "afternoon"],
  ["18:00", "evening"],
  ["21:00", "night"],
])("classifies the local time %s as %s", (time, expectedPeriod) => {
  expect(getDayPeriod(new Date(`2027-01-08T${time}`))).toBe(expectedPeriod)
})
