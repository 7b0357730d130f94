import dayjs, { type Dayjs } from "dayjs"
import utc from "dayjs/plugin/utc"

import { MINUTE_MS } from "./durations"

dayjs.extend(utc)

export type RecordedInstant = { occurredAt: string; utcOffsetMinutes: number }

/**
 * The wall-clock time in the time zone where a reading was recorded. The result is in UTC mode,
 * so the device's time zone cannot shift it: format it, but do not compare it with an instant.
 */
export function getRecordedTime(instant: RecordedInstant): Dayjs {
  return dayjs.utc(getWallClockTimestamp(instant))
}

/** Pairs `date` with the device's UTC offset at that instant. */
export function createRecordedInstant(date: Date): RecordedInstant {
  // Subtraction yields 0 in UTC, where negation would yield -0.
  return { occurredAt: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() }
}

/** A `Date` is formatted in the device's time zone. */
export function formatIsoDate(time: Dayjs | Date): string {
  const day = dayjs(time)
  return joinDateParts(day.year(), day.month(), day.date())
}

/** The "YYYY-MM-DD" of `getRecordedTime`. */
export function formatRecordedDate(instant: RecordedInstant): string {
  const date = new Date(getWallClockTimestamp(instant))
  return joinDateParts(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate())
}

function getWallClockTimestamp({ occurredAt, utcOffsetMinutes }: RecordedInstant): number {
  return Date.parse(occurredAt) + utcOffsetMinutes * MINUTE_MS
}

/** Runs for every row, calendar cell and stored reading. `format` and `toISOString` are slower. */
function joinDateParts(year: number, monthIndex: number, day: number): string {
  return `${padNumber(year, 4)}-${padNumber(monthIndex + 1, 2)}-${padNumber(day, 2)}`
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, "0")
}
