import type { DateCell } from "./parseDateCell"
import type { DateOrder } from "../schema"

const MONTH_COUNT = 12

/**
 * Decides one order for a whole file from the dates that only fit one, such as 14/4. It is
 * ambiguous if no date does and the order matters, or if the dates contradict each other.
 */
export function detectDateOrder(dates: DateCell[]): { dateOrder: DateOrder; isAmbiguous: boolean } {
  const numericDates = dates.filter(date => !date.isOrderKnown)
  const dayFirstCount = numericDates.filter(
    ({ day, month }) => day > MONTH_COUNT && month <= MONTH_COUNT,
  ).length
  const monthFirstCount = numericDates.filter(
    ({ day, month }) => month > MONTH_COUNT && day <= MONTH_COUNT,
  ).length

  const isContradictory = dayFirstCount > 0 && monthFirstCount > 0
  const isUndecided = dayFirstCount + monthFirstCount === 0 && dates.some(isAmbiguousDate)
  return {
    dateOrder: monthFirstCount > dayFirstCount ? "monthFirst" : "dayFirst",
    isAmbiguous: isContradictory || isUndecided,
  }
}

export function isAmbiguousDate({ isOrderKnown, day, month }: DateCell): boolean {
  return !isOrderKnown && day !== month && day <= MONTH_COUNT && month <= MONTH_COUNT
}

export function applyDateOrder(date: DateCell, dateOrder: DateOrder): DateCell {
  if (date.isOrderKnown || dateOrder === "dayFirst") return date
  return { ...date, month: date.day, day: date.month }
}
