import type { DateCell } from "./parseDateCell"

const JANUARY = 1
const DECEMBER = 12

/** A date without a year takes that of the row before it. The first rows take the first one given. */
export function fillMissingYears(dates: (DateCell | null)[]): (DateCell | null)[] {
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
  if (previousMonth === DECEMBER && month === JANUARY) return 1
  if (previousMonth === JANUARY && month === DECEMBER) return -1
  return 0
}
