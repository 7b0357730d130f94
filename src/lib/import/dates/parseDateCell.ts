import { findMonthNumber, isIgnorableDateWord } from "./dateWords"
import { splitTime, type TimeOfDay } from "./splitTime"

type DateNumbers = {
  year: number | null
  month: number
  day: number
  /** False for "3/4/2022". `day` is then the first number and `month` the second. */
  isOrderKnown: boolean
}

export type DateCell = DateNumbers & { time: TimeOfDay | null }

const MAX_DATE_LENGTH = 80
/** As in POSIX, 69 is 1969 and 68 is 2068. */
const FIRST_SHORT_YEAR_OF_1900S = 69
/** Spreadsheets count days from 30 December 1899. This range is the years 1954 to 2064. */
const SERIAL_DATE = /^[2-5]\d{4}(?:[.,]\d+)?$/
const UNIX_EPOCH_SERIAL = 25_569
const SECONDS_PER_DAY = 86_400

/** Reads the spelling only: whether the day exists depends on the file's date order. */
export function parseDateCell(cell: string): DateCell | null {
  if (cell.length > MAX_DATE_LENGTH) return null
  if (SERIAL_DATE.test(cell)) return parseSerialDate(Number(cell.replace(",", ".")))

  const { dateText, time } = splitTime(cell)
  const words = dateText.match(/\p{L}+/gu) ?? []
  if (!words.every(word => isIgnorableDateWord(word) || findMonthNumber(word))) return null

  // A weekday comes first, and "mar." is Tuesday in Spanish and French.
  const month = words.map(findMonthNumber).findLast(monthNumber => monthNumber !== null)
  const numbers = dateText.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3").match(/\d+/g) ?? []
  const date = month ? parseNamedMonthDate(month, numbers) : parseNumericDate(numbers)
  return date && date.day <= 31 && date.month <= 31 ? { ...date, time } : null
}

function parseNamedMonthDate(month: number, [first, second, extra]: string[]): DateNumbers | null {
  if (!first || extra) return null
  const [day, year] = first.length === 4 ? [second, first] : [first, second]
  return day ? { year: parseYear(year), month, day: Number(day), isOrderKnown: true } : null
}

function parseNumericDate([first, second, third, extra]: string[]): DateNumbers | null {
  if (!first || !second || extra) return null
  if (first.length === 4 && third) {
    return { year: Number(first), month: Number(second), day: Number(third), isOrderKnown: true }
  }
  return { year: parseYear(third), month: Number(second), day: Number(first), isOrderKnown: false }
}

function parseYear(digits: string | undefined): number | null {
  if (!digits) return null
  const year = Number(digits)
  if (digits.length !== 2) return year
  return year + (year < FIRST_SHORT_YEAR_OF_1900S ? 2000 : 1900)
}

function parseSerialDate(serial: number): DateCell {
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
    isOrderKnown: true,
    time: Number.isInteger(serial) ? null : time,
  }
}
