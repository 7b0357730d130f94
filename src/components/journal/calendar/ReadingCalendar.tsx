import { useState } from "react"

import { ErrorState } from "@/components/ui/ErrorState"
import { LazyScrollScreen } from "@/components/ui/LazyScrollScreen"
import { addMonths, getMonthOfDate } from "@/lib/journal/calendar/monthGrid"
import { useCalendarPage } from "@/lib/journal/calendar/queries"
import type { CalendarSelection } from "@/lib/journal/calendar/types"
import { useCurrentDate } from "@/lib/time/useCurrentDate"

import { MonthGrid } from "./MonthGrid"
import { MonthHeader } from "./MonthHeader"
import { SelectedDay } from "./SelectedDay"
import { SwipeStepper } from "./SwipeStepper"

export function ReadingCalendar() {
  const currentDate = useCurrentDate()
  const currentMonth = getMonthOfDate(currentDate)
  // While null, the selection follows `currentDate` past midnight.
  const [selection, setSelection] = useState<CalendarSelection | null>(null)
  const month = selection?.month ?? currentMonth
  const query = useCalendarPage(selection ?? { month, date: currentDate })
  const { data: page, isError, hasNextPage, fetchNextPage, refetch } = query

  function selectMonth(nextMonth: string) {
    setSelection(nextMonth === currentMonth ? null : { month: nextMonth })
  }

  function selectDate(date: string) {
    // The previous grid stays until `month` has loaded, and a press on it must not undo the step.
    if (getMonthOfDate(date) === month) setSelection({ month, date })
  }

  return (
    <LazyScrollScreen
      header={<MonthHeader month={month} onChange={selectMonth} />}
      className="gap-0 pt-0"
    >
      {isError && <ErrorState onRetry={refetch} />}
      {!isError && page && (
        <>
          <SwipeStepper onStep={step => selectMonth(addMonths(month, step))}>
            <MonthGrid
              selectedDate={page.selectedDate}
              currentDate={currentDate}
              summaries={page.summaries}
              onSelectDate={selectDate}
            />
          </SwipeStepper>
          <SelectedDay
            date={page.selectedDate}
            readings={page.readings}
            onShowMore={hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined}
            onSelectToday={() => setSelection(null)}
          />
        </>
      )}
    </LazyScrollScreen>
  )
}
