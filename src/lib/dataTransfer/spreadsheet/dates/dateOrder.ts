import type { DateOrder } from "../format/types"
import { detectYearPosition } from "./detectYearPosition"
import { parseDateCell } from "./parseDateCell"
import type { AmbiguousDate, DateCandidates } from "./types"

/** Stands in where none of the file's dates fits every order, as with "25/2" and "2/26". */
const EXAMPLE_DATE = "03/04/25"

/** The orders that the whole file may be in, most likely first. None if the order does not matter. */
export function listDateOrders(allDates: DateCandidates[], now: Date): DateOrder[] {
  const dates = allDates.filter(dependsOnOrder)
  const yearPosition = detectYearPosition(dates, now)
  if (yearPosition === "first") return ["yearFirst"]

  const dateOrders = listDayAndMonthOrders(dates)
  return yearPosition === "last" ? dateOrders : [...dateOrders, "yearFirst"]
}

/** The first of `cells` that each of `dateOrders` reads as a different day. */
export function findAmbiguousDate(cells: string[], dateOrders: DateOrder[]): AmbiguousDate {
  function listOptions(text: string): AmbiguousDate["options"] {
    const candidates = parseDateCell(text)
    return dateOrders.flatMap(dateOrder => {
      const date = candidates?.[dateOrder]
      return date ? [{ dateOrder, date }] : []
    })
  }

  function isAmbiguous(text: string): boolean {
    const days = new Set(listOptions(text).map(({ date }) => JSON.stringify(date)))
    return days.size === dateOrders.length
  }

  const text = cells.find(isAmbiguous) ?? EXAMPLE_DATE
  return { text, options: listOptions(text) }
}

function dependsOnOrder({ dayFirst, monthFirst, yearFirst }: DateCandidates): boolean {
  return dayFirst !== monthFirst || dayFirst !== yearFirst
}

/** A date such as "14/4" settles the order, unless another date contradicts it. */
function listDayAndMonthOrders(dates: DateCandidates[]): DateOrder[] {
  const needsDayFirst = dates.some(date => date.dayFirst && !date.monthFirst)
  const needsMonthFirst = dates.some(date => date.monthFirst && !date.dayFirst)
  if (needsDayFirst !== needsMonthFirst) return needsDayFirst ? ["dayFirst"] : ["monthFirst"]
  if (dates.some(date => date.dayFirst?.day !== date.monthFirst?.day)) {
    return ["dayFirst", "monthFirst"]
  }
  return dates.some(date => date.dayFirst) ? ["dayFirst"] : []
}
