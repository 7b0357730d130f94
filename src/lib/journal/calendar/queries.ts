import { useJournalQuery } from "@/lib/records/queries"

import { countReadingsByDate, countReadingsByMonth, type ReadingCounts } from "./storage"

export function useReadingCountsByDate(month: string): ReadingCounts {
  const { data } = useJournalQuery(["readingCountsByDate", month], (database, scope) =>
    countReadingsByDate(database, month, scope),
  )
  return data ?? {}
}

export function useReadingCountsByMonth(year: number): ReadingCounts {
  const { data } = useJournalQuery(["readingCountsByMonth", year], (database, scope) =>
    countReadingsByMonth(database, year, scope),
  )
  return data ?? {}
}
