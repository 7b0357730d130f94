import { useReadingPages, type ReadingPagesQuery } from "@/lib/readings/queries"
import { useJournalQuery } from "@/lib/records/queries"

import { loadCalendarPage, countReadingsByMonth } from "./storage"
import type { CalendarPage, CalendarSelection, ReadingCounts } from "./types"

export function useCalendarPage(selection: CalendarSelection): ReadingPagesQuery<CalendarPage> {
  return useReadingPages(["calendarPage", selection], (database, request, scope) =>
    loadCalendarPage(database, { ...selection, ...request }, scope),
  )
}

export function useReadingCountsByMonth(year: number): ReadingCounts {
  const { data } = useJournalQuery(["readingCountsByMonth", year], (database, scope) =>
    countReadingsByMonth(database, year, scope),
  )
  return data ?? {}
}
