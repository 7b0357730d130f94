import { getRecordedTime, type RecordedInstant } from "@/lib/time/localTime"

import { parseDateCell } from "../dates/parseDateCell"
import { buildRecordedInstant, buildWallClockTime } from "../dates/recordedInstant"
import { parseTimeCell } from "../dates/splitTime"
import { RowError } from "../format/errors"
import type { DateOrder } from "../format/types"
import { getValue } from "./fieldCells"
import type { MappedRow, RowGroup } from "./types"

export function readInstant(
  { fields, dateCell, date }: MappedRow,
  exactInstant: RecordedInstant | null,
  now: Date,
): RecordedInstant {
  if (!date) throw new RowError(dateCell === "" ? "missing_date" : "invalid_date")

  const timeCell = getValue(fields.time)
  const dateTime = timeCell === "" ? date : { ...date, time: parseTimeCell(timeCell) }
  const isUnedited =
    exactInstant && getRecordedTime(exactInstant).isSame(buildWallClockTime(dateTime), "minute")
  const { occurredAt, utcOffsetMinutes } = isUnedited
    ? exactInstant
    : buildRecordedInstant(dateTime, now)
  if (Date.parse(occurredAt) > now.getTime()) throw new RowError("future_date")
  return { occurredAt, utcOffsetMinutes }
}

export function readFollowUpDate(rows: RowGroup, dateOrder: DateOrder): string | null {
  const cell = rows.map(({ fields }) => getValue(fields.followUpDate)).find(Boolean)
  if (!cell) return null

  const date = parseDateCell(cell)?.[dateOrder]
  if (!date) throw new RowError("invalid_date")
  return buildWallClockTime(date).toISOString().slice(0, "YYYY-MM-DD".length)
}
