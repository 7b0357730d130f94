import type { DateTime } from "./types"

/** From November to February, the month falls by 9. */
const MIN_MONTH_DIFFERENCE_AT_NEW_YEAR = 9

/** A date without a year takes that of the row before it. The first rows take the first one given. */
export function fillMissingYears(dates: (DateTime | null)[]): (DateTime | null)[] {
  let previousDate = dates.find(date => date && date.year !== null)
  return dates.map(date => {
    if (!date || !previousDate?.year) return date
    const year = date.year ?? previousDate.year + getYearChange(previousDate.month, date.month)
    previousDate = { ...date, year }
    return previousDate
  })
}

/** A log may run oldest first or newest first. */
function getYearChange(previousMonth: number, month: number): number {
  const difference = previousMonth - month
  return Math.abs(difference) >= MIN_MONTH_DIFFERENCE_AT_NEW_YEAR ? Math.sign(difference) : 0
}
