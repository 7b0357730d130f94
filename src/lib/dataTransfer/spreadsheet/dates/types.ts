import type { DateOrder } from "../format/types"

/** `month` is one-based. `year` is null where the text gives none. */
type CalendarDate = { year: number | null; month: number; day: number }

export type TimeOfDay = {
  hour: number
  minute: number
  second: number
  /** Null where the text gives no offset. */
  utcOffsetMinutes: number | null
}

export type DateTime = CalendarDate & { time: TimeOfDay | null }

/** What a cell means in each date order. Null for an order that cannot read it. */
export type DateCandidates = Record<DateOrder, DateTime | null>

/** A date that the file's possible orders read differently, such as "3/4/2022". */
export type AmbiguousDate = {
  text: string
  options: { dateOrder: DateOrder; date: CalendarDate }[]
}
