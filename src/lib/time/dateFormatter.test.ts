import { i18n } from "@/lib/i18n/i18n"
import type { Language } from "@/lib/i18n/languages"

import { createDateFormatter } from "./dateFormatter"
import { getRecordedTime } from "./localTime"

function createFormatter(language: Language, overrides = {}) {
  return createDateFormatter({
    t: i18n.getFixedT(language),
    language,
    uses24HourClock: true,
    isMonthFirst: false,
    currentDate: "2027-01-08",
    ...overrides,
  })
}

it.each<[Language, string, string]>([
  ["en", "2027-01-08", "Today"],
  ["en", "2027-01-07", "Yesterday"],
  ["en", "2027-01-03", "Sun 3 Jan"],
  ["en", "2025-01-03", "3 Jan 2025"],
  ["de", "2027-01-03", "So., 3. Jan."],
  ["es", "2027-01-03", "dom. 3 ene"],
  ["fr", "2027-01-03", "dim. 3 janv."],
  ["fr", "2027-01-01", "ven. 1er janv."],
])("formats in %s the date %s as %s", (language, date, expected) => {
  expect(createFormatter(language).formatRelativeDate(date)).toBe(expected)
})

it("follows a region that writes the month first and uses a 12-hour clock", () => {
  const formatter = createFormatter("en", { isMonthFirst: true, uses24HourClock: false })

  expect(formatter.formatRelativeDateTime("2027-01-03T21:40")).toBe("Sun, Jan 3, 9:40 PM")
})

it.each([
  ["00:05", "12:05 a.\u00a0m."],
  ["12:00", "12:00 p.\u00a0m."],
])("formats %s on a Spanish 12-hour clock as %s", (time, expected) => {
  const formatter = createFormatter("es", { uses24HourClock: false })

  expect(formatter.formatTime(`2027-01-03T${time}`)).toBe(expected)
})

it.each([
  [780, "Sun 3 Jan, 00:30"],
  [-480, "Sat 2 Jan, 03:30"],
])("shows a reading with utcOffsetMinutes %d at %s", (utcOffsetMinutes, expected) => {
  const time = getRecordedTime({ occurredAt: "2027-01-02T11:30:00.000Z", utcOffsetMinutes })

  expect(createFormatter("en").formatRelativeDateTime(time)).toBe(expected)
})
