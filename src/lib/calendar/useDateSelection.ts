import { useState } from "react"

import { getMonthOfDate } from "./monthGrid"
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
  const [firstReadingDate = `${month}-01`] = Object.keys(useReadingCountsByDate(month)).sort()
  const defaultDate = month === getMonthOfDate(currentDate) ? currentDate : firstReadingDate

  return {
    selectedDate: selection?.date ?? defaultDate,
    selectDate: date => setSelection({ month: getMonthOfDate(date), date }),
    selectMonth: nextMonth => setSelection({ month: nextMonth }),
    resetSelection: () => setSelection(null),
  }
}
