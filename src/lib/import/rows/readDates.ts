import { getRecordedTime, type RecordedInstant } from "@/lib/time/localTime"

import { getValue, type FieldCells } from "./fieldCells"
import { applyDateOrder } from "../dates/dateOrder"
import { parseDateCell, type DateCell } from "../dates/parseDateCell"
import { buildRecordedInstant, buildWallClockTime } from "../dates/recordedInstant"
import { parseTimeCell } from "../dates/splitTime"
import { RowError } from "../RowError"
import type { DateOrder } from "../schema"

/** `date` is the row's date cell, with the file's date order and any missing year applied. */
export function readInstant(
  row: FieldCells,
  date: DateCell | null,
  exactInstant: RecordedInstant | null,
  now: Date,
): RecordedInstant {
  if (!date) throw new RowError(getValue(row.date) === "" ? "missing_date" : "invalid_date")

  const timeCell = getValue(row.time)
  const time = timeCell === "" ? date.time : parseTimeCell(timeCell)
  if (timeCell !== "" && !time) throw new RowError("invalid_time")

  const dateTime = { ...date, time }
  const isUnedited =
    exactInstant && getRecordedTime(exactInstant).isSame(buildWallClockTime(dateTime), "minute")
  const { occurredAt, utcOffsetMinutes } = isUnedited
    ? exactInstant
    : buildRecordedInstant(dateTime, now)
  if (Date.parse(occurredAt) > now.getTime()) throw new RowError("future_date")
  return { occurredAt, utcOffsetMinutes }
}

export function readFollowUpDate(row: FieldCells, dateOrder: DateOrder): string | null {
  const cell = getValue(row.followUpDate)
  if (cell === "") return null

  const date = parseDateCell(cell)
  if (!date) throw new RowError("invalid_date")
  return buildWallClockTime(applyDateOrder(date, dateOrder))
    .toISOString()
    .slice(0, "YYYY-MM-DD".length)
}
