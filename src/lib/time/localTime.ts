import dayjs, { type Dayjs } from "dayjs"
import utc from "dayjs/plugin/utc"

dayjs.extend(utc)

export type RecordedInstant = { occurredAt: string; utcOffsetMinutes: number }

/**
 * The wall-clock time in the time zone where a reading was recorded. The result is in UTC mode,
 * so the device's time zone cannot shift it: format it, but do not compare it with an instant.
 */
export function getRecordedTime({ occurredAt, utcOffsetMinutes }: RecordedInstant): Dayjs {
  return dayjs.utc(Date.parse(occurredAt)).add(utcOffsetMinutes, "minute")
}

/** Pairs `date` with the device's UTC offset at that instant. */
export function createRecordedInstant(date: Date): RecordedInstant {
  // Subtraction yields 0 in UTC, where negation would yield -0.
  return { occurredAt: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() }
}

/** A `Date` is formatted in the device's time zone. */
export function formatIsoDate(time: Dayjs | Date): string {
  return dayjs(time).format("YYYY-MM-DD")
}
