import { useState } from "react"

import { addMonths, getMonthOfDate } from "./monthGrid"
import { useReadingCountsByDate } from "./queries"

type DateSelection = {
  selectedDate: string
  selectDate: (date: string) => void
  /** Selects `currentDate` if it is in `month`, otherwise the first date that has a reading. */
  selectMonth: (month: string) => void
  resetSelection: () => void
}

export function useDateSelection(currentDate: string): DateSelection {
  // While null, the selection follows `currentDate` past midnight.
  const [selection, setSelection] = useState<{ month: string; date?: string } | null>(null)
  const month = selection?.month ?? getMonthOfDate(currentDate)
  const firstReadingDate = Object.keys(useReadingCountsByDate(month)).sort()[0] ?? `${month}-01`
  const defaultDate = month === getMonthOfDate(currentDate) ? currentDate : firstReadingDate
  // Loaded ahead, so that a step selects its default date at once instead of day 1 first.
  useReadingCountsByDate(addMonths(month, -1))
  useReadingCountsByDate(addMonths(month, 1))

  return {
    selectedDate: selection?.date ?? defaultDate,
    selectDate: date => setSelection({ month: getMonthOfDate(date), date }),
    selectMonth: nextMonth => setSelection({ month: nextMonth }),
    resetSelection: () => setSelection(null),
  }
}
