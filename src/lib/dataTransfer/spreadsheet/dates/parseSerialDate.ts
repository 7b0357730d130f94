import type { DateTime } from "./types"

/** Spreadsheets count days from 30 December 1899. This range is the years 1954 to 2064. */
const SERIAL_DATE = /^[2-5]\d{4}(?:[.,]\d+)?$/
const UNIX_EPOCH_SERIAL = 25_569
const SECONDS_PER_DAY = 86_400

export function parseSerialDate(cell: string): DateTime | null {
  if (!SERIAL_DATE.test(cell)) return null

  const serial = Number(cell.replace(",", "."))
  const date = new Date(Math.round((serial - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY) * 1000)
  const time = {
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
    utcOffsetMinutes: null,
  }
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    time: Number.isInteger(serial) ? null : time,
  }
}
