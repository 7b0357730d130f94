import dayjs, { type Dayjs } from "dayjs"
import utc from "dayjs/plugin/utc"

import { MINUTE_MS } from "./durations"

dayjs.extend(utc)

export type RecordedInstant = { occurredAt: string; utcOffsetMinutes: number }

/**
 * The wall-clock time in the time zone where a reading was recorded. The result is in UTC mode,
 * so the device's time zone cannot shift it: format it, but do not compare it with an instant.
 */
export function getRecordedTime({ occurredAt, utcOffsetMinutes }: RecordedInstant): Dayjs {
  return dayjs.utc(Date.parse(occurredAt) + utcOffsetMinutes * MINUTE_MS)
}

/** Pairs `date` with the device's UTC offset at that instant. */
export function createRecordedInstant(date: Date): RecordedInstant {
  // Subtraction yields 0 in UTC, where negation would yield -0.
  return { occurredAt: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() }
}

/** A `Date` is formatted in the device's time zone. */
export function formatIsoDate(time: Dayjs | Date): string {
  // Every row, calendar cell and stored reading calls this, and `format` parses its pattern twice.
  const day = dayjs(time)
  return `${padNumber(day.year(), 4)}-${padNumber(day.month() + 1, 2)}-${padNumber(day.date(), 2)}`
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, "0")
}
