import { parseDateCell } from "./parseDateCell"
import type { AmbiguousDate, DateCandidates, DateOrder } from "../format/types"

/** The example if none of the file's dates fits every order, as with "25/2" and "2/26". */
const EXAMPLE_DATE = "03/04/25"

/** The orders that the whole file may be in, most likely first. None if the order does not matter. */
export function listDateOrders(allDates: DateCandidates[], now: Date): DateOrder[] {
  const dates = allDates.filter(date => new Set(Object.values(date)).size > 1)
  const dateOrders = listDayAndMonthOrders(dates)
  // Read as years, the days 28 to 31 of a longer log lie in the future.
  const countPastDates = (...orders: DateOrder[]): number =>
    dates.filter(date => orders.some(order => (date[order]?.year ?? Infinity) <= now.getFullYear()))
      .length
  const canStartWithYear =
    countPastDates("yearFirst") >= (countPastDates("dayFirst", "monthFirst") || 1)
  return canStartWithYear ? [...dateOrders, "yearFirst"] : dateOrders
}

/** The first of `cells` that each of `dateOrders` reads as a different day. */
export function findAmbiguousDate(cells: string[], dateOrders: DateOrder[]): AmbiguousDate | null {
  for (const text of [...cells, EXAMPLE_DATE]) {
    const options = dateOrders.flatMap(dateOrder => {
      const date = parseDateCell(text)?.[dateOrder]
      return date ? { dateOrder, date } : []
    })
    const days = new Set(options.map(({ date }) => JSON.stringify(date)))
    if (days.size === dateOrders.length) return { text, options }
  }
  return null
}

/** A date such as "14/4" settles the order, unless another date contradicts it. */
function listDayAndMonthOrders(dates: DateCandidates[]): DateOrder[] {
  const needsDayFirst = dates.some(date => date.dayFirst && !date.monthFirst)
  const needsMonthFirst = dates.some(date => date.monthFirst && !date.dayFirst)
  if (needsDayFirst !== needsMonthFirst) return needsDayFirst ? ["dayFirst"] : ["monthFirst"]
  const isAmbiguous = dates.some(date => date.dayFirst?.day !== date.monthFirst?.day)
  if (isAmbiguous) return ["dayFirst", "monthFirst"]
  return dates.some(date => date.dayFirst) ? ["dayFirst"] : []
}
