import { foldText } from "@/lib/utils/text"

import type { TimeOfDay } from "../format/types"

const MERIDIEM = "[ap]\\.? ?m\\b\\.?"
const HOUR = `(?:^|[\\s,]|(?<=\\d)t)(\\d{1,2})(?=:\\d\\d| ?h(?![a-z])|(?:\\.\\d\\d)? ?(?:${MERIDIEM}|uhr))`
const MINUTE_AND_SECOND = "(?:(?:[:.]| ?h ?)(\\d\\d))?(?::(\\d\\d)(?:[.,]\\d+)?)?"
/** In "12:30 am 3. Mai", "am" is German for "on". */
const SUFFIX = `(?: ?(?!am \\d{1,2}\\.)(?:(${MERIDIEM})|uhr|h))?`
const OFFSET = "(?: ?\\(?(z|utc|gmt)?(?:([+-])(\\d{1,2}):?(\\d\\d)?)?\\)?)?"
/** An abbreviation such as CST names several zones, so the time is taken as written. */
const ZONE_ABBREVIATION = "(?: \\(?(?:[a-z]{1,2}[sde]t|mes?z)\\)?)?"
const TIME = new RegExp(
  `${HOUR}${MINUTE_AND_SECOND}${SUFFIX}${OFFSET}${ZONE_ABBREVIATION}(?=$|[\\s,;])`,
)

/** Takes a valid time such as "20:15", "8 pm" or "20h15" out of `cell`, and folds the rest. */
export function splitTime(cell: string): { dateText: string; time: TimeOfDay | null } {
  const text = foldText(cell)
  const match = TIME.exec(text)
  const time = match && buildTime(match)
  return { dateText: time ? text.replace(TIME, "").trim() : text, time }
}

/** Parses a cell that holds only a time. There, "20.15" cannot be a date. */
export function parseTimeCell(cell: string): TimeOfDay | null {
  const { dateText, time } = splitTime(cell.replace(/^(\d{1,2})\.(\d\d)$/, "$1:$2"))
  return dateText === "" ? time : null
}

function buildTime(match: RegExpExecArray): TimeOfDay | null {
  const [hour = 0, minute = 0, second = 0] = match.slice(1, 4).map(digits => Number(digits ?? 0))
  if (hour > 23 || minute > 59 || second > 59) return null

  const [meridiem, utcMark, sign, offsetHours = 0, offsetMinutes = 0] = match.slice(4)
  const offset = Number(offsetHours) * 60 + Number(offsetMinutes)
  const signedOffset = sign === "-" ? 0 - offset : offset
  const utcOffsetMinutes = utcMark || sign ? signedOffset : null
  const dayHour = meridiem && hour <= 12 ? (hour % 12) + (meridiem.startsWith("p") ? 12 : 0) : hour
  return { hour: dayHour, minute, second, utcOffsetMinutes }
}
