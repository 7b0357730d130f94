import { sumBy } from "es-toolkit/math/sumBy"

import type { DateTime } from "../format/types"

type Dates = (DateTime | null)[]

/**
 * Gives each date without a year the year that continues the log from the nearest date above it
 * that has one, or else from the first that has one. `firstYear` is that of the first date.
 */
export function fillMissingYears(dates: Dates, now: Date, firstYear?: number): Dates {
  const validDates = dates.filter(date => date !== null)
  if (validDates.every(date => date.year !== null)) return dates

  const dayTrend = sumBy([...validDates.entries()], ([index, { month, day }]) => {
    const previous = validDates[index - 1]
    return previous?.month === month ? Math.sign(day - previous.day) : 0
  })
  const ascendingDates = continueYears(dates, 1, firstYear)
  const isInFuture = !firstYear && ascendingDates.some(date => isAfterToday(date, now))
  const isDescending = dayTrend < 0 || (dayTrend === 0 && isInFuture)
  return isDescending ? continueYears(dates, -1, firstYear) : ascendingDates
}

export function isAfterToday(date: DateTime | null, now: Date): boolean {
  return Boolean(date?.year && new Date(date.year, date.month - 1, date.day) > now)
}

/** A step of one month against `direction` is a row out of order, not a gap of eleven months. */
function continueYears(dates: Dates, direction: 1 | -1, firstYear?: number): Dates {
  let monthCount = (dates.find(Boolean)?.month ?? 1) - 1
  const yearOffsets = dates.map(date => {
    const step = date ? (direction * (date.month - 1 - monthCount)) % 12 : 0
    monthCount += direction * (((step + 13) % 12) - 1)
    return Math.floor(monthCount / 12)
  })
  const baseYears = dates.map((date, index) => date?.year && date.year - (yearOffsets[index] ?? 0))
  let baseYear = baseYears.find(Boolean) ?? firstYear
  return dates.map((date, index) => {
    baseYear = baseYears[index] ?? baseYear
    return date && baseYear ? { ...date, year: baseYear + (yearOffsets[index] ?? 0) } : date
  })
}
