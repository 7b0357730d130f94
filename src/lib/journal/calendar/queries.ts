import type { UseQueryResult } from "@tanstack/react-query"

import { useReadingPages, type ReadingPagesQuery } from "@/lib/readings/queries"
import { useJournalQuery } from "@/lib/records/queries"

import { countReadingsByMonth, listDayReadings, loadDaySummaries } from "./storage"
import type { DaySummaries, ReadingCounts } from "./types"

export function useDaySummaries(month: string): UseQueryResult<DaySummaries> {
  return useJournalQuery(["daySummaries", month], (database, scope) =>
    loadDaySummaries(database, month, scope),
  )
}

export function useDayReadings(localDate: string): ReadingPagesQuery {
  return useReadingPages(["dayReadings", localDate], (database, request, scope) =>
    listDayReadings(database, { ...request, localDate }, scope),
  )
}

export function useReadingCountsByMonth(year: number): ReadingCounts {
  const { data } = useJournalQuery(["readingCountsByMonth", year], (database, scope) =>
    countReadingsByMonth(database, year, scope),
  )
  return data ?? {}
}
