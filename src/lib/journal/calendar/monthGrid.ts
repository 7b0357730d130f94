import dayjs from "dayjs"
import { range } from "es-toolkit/math/range"

const DAYS_PER_WEEK = 7

/** A month is "YYYY-MM" and a date is "YYYY-MM-DD". */
export function getMonthOfDate(date: string): string {
  return date.slice(0, "YYYY-MM".length)
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, "month").format("YYYY-MM")
}

export function buildMonthDate(month: string, day: number): string {
  return `${month}-${String(day).padStart(2, "0")}`
}

export function listMonthDates(month: string): string[] {
  const days = range(1, dayjs(month).daysInMonth() + 1)
  return days.map(day => buildMonthDate(month, day))
}

/** Weekdays are numbered from Sunday = 0. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (firstWeekday + index) % DAYS_PER_WEEK)
}

/** The number of columns before the first day of `month`. */
export function countLeadingColumns(month: string, firstWeekday: number): number {
  return listWeekdays(firstWeekday).indexOf(dayjs(month).day())
}
