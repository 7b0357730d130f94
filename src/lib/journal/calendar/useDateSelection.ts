import { useState } from "react"

import { addMonths, getMonthOfDate } from "./monthGrid"
import { useDaySummaries } from "./queries"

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
  const firstReadingDate = Object.keys(useDaySummaries(month).data ?? {}).sort()[0] ?? `${month}-01`
  const defaultDate = month === getMonthOfDate(currentDate) ? currentDate : firstReadingDate
  // Prefetches the adjacent months, so that a step renders its final selection in one pass.
  useDaySummaries(addMonths(month, -1))
  useDaySummaries(addMonths(month, 1))

  return {
    selectedDate: selection?.date ?? defaultDate,
    selectDate: date => setSelection({ month: getMonthOfDate(date), date }),
    selectMonth: nextMonth => setSelection({ month: nextMonth }),
    resetSelection: () => setSelection(null),
  }
}
