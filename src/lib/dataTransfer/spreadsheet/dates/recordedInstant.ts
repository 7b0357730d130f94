import { MINUTE_MS } from "@/lib/time/durations"
import { createRecordedInstant, type RecordedInstant } from "@/lib/time/localTime"

import { RowError } from "../format/errors"
import type { DateTime } from "./types"

const MIN_YEAR = 1900
const MAX_YEAR = 9999
const NOON = { hour: 12, minute: 0, second: 0, utcOffsetMinutes: null }

/** The date and time as written, in the UTC fields of the result. Throws for a day that does not exist. */
export function buildWallClockTime({ year, month, day, time }: DateTime): Date {
  if (year === null) throw new RowError("missing_year")

  const { hour, minute, second } = time ?? NOON
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second))
  const isExistingDay = date.getUTCMonth() === month - 1 && date.getUTCDate() === day
  if (!isExistingDay || year < MIN_YEAR || year > MAX_YEAR) throw new RowError("invalid_date")
  return date
}

/** A date without an offset is in the device's time zone, so it stays on the day that was written. */
export function buildRecordedInstant(date: DateTime, now: Date): RecordedInstant {
  const wallClockTime = buildWallClockTime(date)
  const { hour, minute, second, utcOffsetMinutes } = date.time ?? NOON
  if (utcOffsetMinutes !== null) {
    const occurredAt = new Date(wallClockTime.getTime() - utcOffsetMinutes * MINUTE_MS)
    return { occurredAt: occurredAt.toISOString(), utcOffsetMinutes }
  }

  const localTime = new Date(
    wallClockTime.getUTCFullYear(),
    date.month - 1,
    date.day,
    hour,
    minute,
    second,
  )
  // Today's date is not in the future just because noon is.
  const isLaterToday =
    !date.time && localTime > now && localTime.toDateString() === now.toDateString()
  return createRecordedInstant(isLaterToday ? now : localTime)
}
