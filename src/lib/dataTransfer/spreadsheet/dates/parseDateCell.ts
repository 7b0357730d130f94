import { splitTime } from "./splitTime"
import type { DateCandidates, DateTime } from "../format/types"

const MAX_DATE_LENGTH = 100
/** As in POSIX, 69 is 1969 and 68 is 2068. */
const FIRST_SHORT_YEAR_OF_1900S = 69
/** Notion writes a date range as "start → end". */
const RANGE_END = / → .*/
const LAST_WORD = /(?:^|[\s(])[^\s(]*$/
const COMPACT_ISO_DATE = /^(\d{4})(\d\d)(\d\d)$/
const NUMERIC_DATE = /\d([./-])\d+\1\d/

/** Spreadsheets count days from 30 December 1899. This range is the years 1954 to 2064. */
const SERIAL_DATE = /^[2-5]\d{4}(?:[.,]\d+)?$/
const UNIX_EPOCH_SERIAL = 25_569
const SECONDS_PER_DAY = 86_400

const MONTH_NAMES = [
  "january januar janner enero janvier",
  "february februar febrero fevrier",
  "march marz maerz mrz marzo mars",
  "april abril avril",
  "may mai mayo",
  "june juni junio juin",
  "july juli julio juillet",
  "august agosto aout",
  "september septiembre setiembre septembre",
  "october oktober octubre octobre",
  "november noviembre novembre",
  "december dezember diciembre decembre",
].map(names => ` ${names}`)

const WEEKDAY_NAMES = [
  "monday tuesday wednesday thursday friday saturday sunday",
  "montag dienstag mittwoch donnerstag freitag samstag sonnabend sonntag",
  "lunes martes miercoles jueves viernes sabado domingo",
  "lundi mardi mercredi jeudi vendredi samedi dimanche",
].flatMap(names => names.split(" "))

/** Ordinal endings, articles and prepositions: "the 3rd of May at", "le 1er mai à". */
const STOP_WORDS = new Set(
  "st nd rd th er o the of at on den der am um de del el a la las le".split(" "),
)

const MIN_MONTH_LENGTH = 3
const MIN_WEEKDAY_LENGTH = 2

/** `text` is the start of a cell that is a date, and `remark` is the rest. */
type DateWithRemark = { text: string; candidates: DateCandidates; remark: string }

/** Returns null if `cell` is not a date in any order. */
export function parseDateCell(cell: string): DateCandidates | null {
  if (cell.length > MAX_DATE_LENGTH) return null
  const { dateText, time } = splitTime(convertSerialDate(cell).replace(RANGE_END, ""))
  const words = dateText.match(/\p{L}+/gu) ?? []
  const months = words.map(findMonthNumber)
  if (!words.every((word, index) => months[index] || isIgnorableDateWord(word))) return null

  function buildDate(yearText: string | undefined, month = 0, day = 0): DateTime | null {
    const year = yearText ? parseYear(yearText) : null
    if (yearText && year === null) return null
    return month >= 1 && month <= 12 && day >= 1 && day <= 31 ? { year, month, day, time } : null
  }

  // "mar." before a month or a numeric date is Tuesday in Spanish and French.
  const month = NUMERIC_DATE.test(dateText) ? null : months.findLast(Boolean)
  const parts = dateText.replace(COMPACT_ISO_DATE, "$1-$2-$3").match(/\d+/g) ?? []
  if (parts.length > (month ? 2 : 3)) return null
  const [first, second, third] = parts.map(Number)
  const yearFirst = month ? buildDate(parts[0], month, second) : buildDate(parts[0], second, third)
  const startsWithYear = parts[0]?.length === 4
  const date = startsWithYear ? yearFirst : buildDate(parts[1], month ?? 0, first)
  if (startsWithYear || month) return date && { dayFirst: date, monthFirst: date, yearFirst: date }

  const dayFirst = buildDate(parts[2], second, first)
  const monthFirst = buildDate(parts[2], first, second)
  return dayFirst || monthFirst || yearFirst ? { dayFirst, monthFirst, yearFirst } : null
}

/** Splits "31/12/2026 (party)" after the longest start that is a date. Null if there is none. */
export function splitDateRemark(cell: string): DateWithRemark | null {
  for (let text = cell.slice(0, MAX_DATE_LENGTH); text; text = text.replace(LAST_WORD, "")) {
    const candidates = parseDateCell(text)
    // Without a time, a final "AM" or "at" starts the remark.
    const lastWord = text.slice(text.search(LAST_WORD)).trim().toLowerCase()
    if (!candidates || (STOP_WORDS.has(lastWord) && !splitTime(text).time)) continue
    const remark = cell.slice(text.length).replace(/^[\s,;:–-]*(?:\((.*)\)$)?/, "$1")
    // A bare number is more likely a mistyped part of the date.
    return /^\d+$/.test(remark) ? null : { text, candidates, remark }
  }
  return null
}

/** Accepts two or four digits. */
export function parseYear(text: string): number | null {
  if (/^\d{4}$/.test(text)) return Number(text)
  if (!/^\d\d$/.test(text)) return null
  return Number(text) + (Number(text) < FIRST_SHORT_YEAR_OF_1900S ? 2000 : 1900)
}

/** Converts a serial date to ISO 8601 without an offset. Any other `cell` is returned unchanged. */
function convertSerialDate(cell: string): string {
  if (!SERIAL_DATE.test(cell)) return cell
  const serial = Number(cell.replace(",", "."))
  const date = new Date(Math.round((serial - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY) * 1000)
  return date.toISOString().replace(Number.isInteger(serial) ? /T.*/ : "Z", "")
}

/** Returns 1 to 12 for a folded month name or its abbreviation. */
function findMonthNumber(word: string): number | null {
  if (word.length < MIN_MONTH_LENGTH) return null
  const [names, otherNames] = MONTH_NAMES.filter(monthNames => monthNames.includes(` ${word}`))
  // "jui" begins both juin and juillet.
  return names && !otherNames ? MONTH_NAMES.indexOf(names) + 1 : null
}

function isIgnorableDateWord(word: string): boolean {
  if (STOP_WORDS.has(word)) return true
  return word.length >= MIN_WEEKDAY_LENGTH && WEEKDAY_NAMES.some(name => name.startsWith(word))
}

/** The English name of the one-based `monthNumber`. */
export function findMonthName(monthNumber: number): string | null {
  return MONTH_NAMES[monthNumber - 1]?.split(" ")[1] ?? null
}
