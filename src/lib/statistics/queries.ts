import { useIsFocused } from "@react-navigation/native"
import { partialMatchKey, type UseQueryResult } from "@tanstack/react-query"

import { useReadingPages, type ReadingPagesQuery } from "@/lib/readings/queries"
import type { CardReference } from "@/lib/records/cardIdentity"
import { useJournalAccess, useJournalQuery } from "@/lib/records/queries"

import { listCardReadings, loadCardHistory } from "./historyStorage"
import { loadDrawOrdinals } from "./ordinalStorage"
import { loadStatistics, type StatisticsFilters } from "./storage"
import type { CardHistory, DrawOrdinal, Statistics } from "./types"

/** When `filters` change, the previous result of the same user and tier stays until it is replaced. */
export function useStatistics(filters: StatisticsFilters): UseQueryResult<Statistics> {
  const isFocused = useIsFocused()
  const scopeKey = useJournalAccess().buildQueryKey([])
  return useJournalQuery(
    ["statistics", filters],
    (database, scope) => loadStatistics(database, filters, scope),
    {
      // The tab stays mounted, and would otherwise scan the journal after every write elsewhere.
      enabled: isFocused,
      placeholderData: (statistics, query) =>
        query && partialMatchKey(query.queryKey, scopeKey) ? statistics : undefined,
    },
  )
}

export function useCardHistory(card: CardReference): UseQueryResult<CardHistory> {
  return useJournalQuery(["cardHistory", card], (database, scope) =>
    loadCardHistory(database, card, scope),
  )
}

export function useCardReadings(card: CardReference): ReadingPagesQuery {
  return useReadingPages(["cardReadings", card], (database, request, scope) =>
    listCardReadings(database, { ...request, card }, scope),
  )
}

/** Empty until the ordinals have loaded. */
export function useDrawOrdinals(readingId: string): Record<string, DrawOrdinal> {
  const { data } = useJournalQuery(["drawOrdinals", readingId], (database, scope) =>
    loadDrawOrdinals(database, readingId, scope),
  )
  return data ?? {}
}
