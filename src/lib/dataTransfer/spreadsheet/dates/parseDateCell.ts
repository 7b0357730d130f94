import { findMonthNumber, isIgnorableDateWord } from "./dateWords"
import { parseSerialDate } from "./parseSerialDate"
import { splitTime } from "./splitTime"
import type { DateCandidates, DateTime, TimeOfDay } from "./types"

const MAX_DATE_LENGTH = 100
/** As in POSIX, 69 is 1969 and 68 is 2068. */
const FIRST_SHORT_YEAR_OF_1900S = 69
/** Notion writes a date range as "start → end". */
const RANGE_END = / → .*/
const COMPACT_ISO_DATE = /^(\d{4})(\d\d)(\d\d)$/
const NUMERIC_DATE = /\d([./-])\d+\1\d/

/** Returns null if `cell` is not a date in any order. */
export function parseDateCell(cell: string): DateCandidates | null {
  if (cell.length > MAX_DATE_LENGTH) return null
  const serialDate = parseSerialDate(cell)
  if (serialDate) return createSingleCandidate(serialDate)

  const { dateText, time } = splitTime(cell.replace(RANGE_END, ""))
  const words = dateText.match(/\p{L}+/gu) ?? []
  if (!words.every(word => isIgnorableDateWord(word) || findMonthNumber(word))) return null

  // "mar." before a month or a numeric date is Tuesday in Spanish and French.
  const month = NUMERIC_DATE.test(dateText) ? null : words.map(findMonthNumber).findLast(Boolean)
  const numbers = dateText.replace(COMPACT_ISO_DATE, "$1-$2-$3").match(/\d+/g) ?? []
  return month ? parseNamedMonthDate(month, numbers, time) : parseNumericDate(numbers, time)
}

/** Accepts two or four digits. */
export function parseYear(text: string): number | null {
  if (/^\d{4}$/.test(text)) return Number(text)
  if (!/^\d\d$/.test(text)) return null
  return Number(text) + (Number(text) < FIRST_SHORT_YEAR_OF_1900S ? 2000 : 1900)
}

function parseNamedMonthDate(
  month: number,
  [first, second, extra]: string[],
  time: TimeOfDay | null,
): DateCandidates | null {
  if (!first || extra) return null
  const [day, year] = first.length === 4 ? [second, first] : [first, second]
  return createSingleCandidate(buildDateTime(year, month, Number(day), time))
}

function parseNumericDate(
  [first, second, third, extra]: string[],
  time: TimeOfDay | null,
): DateCandidates | null {
  if (!first || !second || extra) return null
  const yearFirst = buildDateTime(first, Number(second), Number(third), time)
  if (first.length === 4) return createSingleCandidate(yearFirst)

  const dayFirst = buildDateTime(third, Number(second), Number(first), time)
  const monthFirst = buildDateTime(third, Number(first), Number(second), time)
  return dayFirst || monthFirst || yearFirst ? { dayFirst, monthFirst, yearFirst } : null
}

function buildDateTime(
  yearText: string | undefined,
  month: number,
  day: number,
  time: TimeOfDay | null,
): DateTime | null {
  const year = yearText ? parseYear(yearText) : null
  if (yearText && year === null) return null
  return month >= 1 && month <= 12 && day >= 1 && day <= 31 ? { year, month, day, time } : null
}

function createSingleCandidate(date: DateTime | null): DateCandidates | null {
  return date && { dayFirst: date, monthFirst: date, yearFirst: date }
}
