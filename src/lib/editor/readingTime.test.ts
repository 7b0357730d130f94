import { convertToPickerDate, createInitialTime, getMaximumPickerDate } from "./readingTime"

const NOW = new Date(2027, 0, 8, 21, 15)
const KATHMANDU_TIME = { occurredAt: "2027-01-05T18:45:00.000Z", utcOffsetMinutes: 345 }

it.each([
  ["2026-07-03", new Date(2026, 6, 3, 21, 15)],
  ["2027-01-09", NOW],
  [undefined, NOW],
])("starts a reading for localDate %s at %s", (localDate, expectedDate) => {
  expect(createInitialTime(NOW, localDate).occurredAt).toBe(expectedDate.toISOString())
})

it("opens the picker on the recorded clock time", () => {
  expect(convertToPickerDate(KATHMANDU_TIME)).toEqual(new Date(2027, 0, 6, 0, 30))
})

it("limits the picker to the current clock time in the reading's zone", () => {
  expect(getMaximumPickerDate(KATHMANDU_TIME, new Date("2027-01-08T09:00:00Z"))).toEqual(
    new Date(2027, 0, 8, 14, 45),
  )
})
