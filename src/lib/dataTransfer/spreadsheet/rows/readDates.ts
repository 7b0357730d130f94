import dayjs from "dayjs"

import { MINUTE_MS } from "@/lib/time/durations"
import { getRecordedTime, type RecordedInstant, createRecordedInstant } from "@/lib/time/localTime"

import { getValue, type DatedRow } from "./fieldCells"
import { parseDateCell } from "../dates/parseDateCell"
import { parseTimeCell } from "../dates/splitTime"
import { RowError } from "../format/errors"
import type { DateOrder, DateTime } from "../format/types"

const MIN_YEAR = 1900
const MAX_YEAR = 9999
const NOON = { hour: 12, minute: 0, second: 0, utcOffsetMinutes: null }

export function readInstant(
  { fields, dateCell, date }: DatedRow,
  exactInstant: RecordedInstant | null,
  now: Date,
): RecordedInstant {
  if (!date) throw new RowError(dateCell === "" ? "missing_date" : "invalid_date")

  const timeCell = getValue(fields.time)
  const dateTime = timeCell === "" ? date : { ...date, time: parseTimeCell(timeCell) }
  const isUnedited =
    exactInstant && getRecordedTime(exactInstant).isSame(buildWallClockTime(dateTime), "minute")
  const instant = isUnedited ? exactInstant : buildRecordedInstant(dateTime, now)
  if (Date.parse(instant.occurredAt) > now.getTime()) throw new RowError("future_date")
  return instant
}

export function readFollowUpDate(cell: string, dateOrder: DateOrder): string {
  const date = parseDateCell(cell)?.[dateOrder]
  if (!date) throw new RowError("invalid_date")
  return buildWallClockTime(date).toISOString().slice(0, "YYYY-MM-DD".length)
}

/** The date and time as written, in the UTC fields of the result. Throws for a day that does not exist. */
function buildWallClockTime({ year, month, day, time }: DateTime): Date {
  if (year === null) throw new RowError("missing_year")

  const { hour, minute, second } = time ?? NOON
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second))
  const isExistingDay = date.getUTCMonth() === month - 1 && date.getUTCDate() === day
  if (!isExistingDay || year < MIN_YEAR || year > MAX_YEAR) throw new RowError("invalid_date")
  return date
}

/** A date without an offset is in the device's time zone, so it stays on the day that was written. */
function buildRecordedInstant(date: DateTime, now: Date): RecordedInstant {
  const wallClockTime = buildWallClockTime(date)
  const { utcOffsetMinutes } = date.time ?? NOON
  if (utcOffsetMinutes !== null) {
    const occurredAt = new Date(wallClockTime.getTime() - utcOffsetMinutes * MINUTE_MS)
    return { occurredAt: occurredAt.toISOString(), utcOffsetMinutes }
  }

  const localTime = dayjs(wallClockTime.toISOString().replace("Z", ""))
  // Clamps the default 12:00 to `now`.
  const isLaterToday = !date.time && localTime.isAfter(now) && localTime.isSame(now, "day")
  return createRecordedInstant(isLaterToday ? now : localTime.toDate())
}
