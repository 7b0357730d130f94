import dayjs from "dayjs"

import { formatIsoDate } from "@/lib/time/localTime"

const DAYS_PER_WEEK = 7

/** A month is "YYYY-MM" and a date is "YYYY-MM-DD". */
export function getMonthOfDate(date: string): string {
  return date.slice(0, "YYYY-MM".length)
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, "month").format("YYYY-MM")
}

function listMonthDates(month: string): string[] {
  const firstDay = dayjs(month)
  return Array.from({ length: firstDay.daysInMonth() }, (_, index) =>
    formatIsoDate(firstDay.add(index, "day")),
  )
}

/** Weekdays are numbered from Sunday = 0. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (firstWeekday + index) % DAYS_PER_WEEK)
}

/** One row of dates for each week. A cell outside `month` is null. */
export function buildMonthGrid(month: string, firstWeekday: number): (string | null)[][] {
  const dates = listMonthDates(month)
  const weekdays = listWeekdays(firstWeekday)
  const offset = weekdays.indexOf(dayjs(month).day())
  const rowCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK)
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    weekdays.map(
      (_, columnIndex) => dates[rowIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
    ),
  )
}
