import { useJournalQuery } from "@/lib/records/queries"

import { countReadingsByMonth, loadDaySummaries } from "./storage"
import type { DaySummaries, ReadingCounts } from "./types"

export function useDaySummaries(month: string): DaySummaries {
  const { data } = useJournalQuery(["daySummaries", month], (database, scope) =>
    loadDaySummaries(database, month, scope),
  )
  return data ?? {}
}

export function useReadingCountsByMonth(year: number): ReadingCounts {
  const { data } = useJournalQuery(["readingCountsByMonth", year], (database, scope) =>
    countReadingsByMonth(database, year, scope),
  )
  return data ?? {}
}
