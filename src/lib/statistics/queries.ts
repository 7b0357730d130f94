import { useIsFocused } from "@react-navigation/native"
import { keepPreviousData, partialMatchKey, type UseQueryResult } from "@tanstack/react-query"

import { useReadingPages, type ReadingPagesQuery } from "@/lib/readings/queries"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import { useCollection } from "@/lib/records/context"
import { useJournalAccess, useJournalQuery } from "@/lib/records/queries"

import { listCardReadings, listCoOccurringCards, loadCardHistory } from "./historyStorage"
import { loadDrawOrdinals } from "./ordinalStorage"
import { loadStatistics } from "./storage"
import type {
  CardDrawCounts,
  CardHistory,
  StatisticsFilters,
  DrawOrdinal,
  Statistics,
} from "./types"

/** When `filters` change, the previous result of the same user and tier stays until it is replaced. */
export function useStatistics(filters: StatisticsFilters): UseQueryResult<Statistics> {
  const scopeKey = useJournalAccess().buildQueryKey([])
  return useJournalQuery(
    ["statistics", filters],
    (database, scope) => loadStatistics(database, filters, scope),
    {
      placeholderData: (statistics, query) =>
        query && partialMatchKey(query.queryKey, scopeKey) ? statistics : undefined,
    },
  )
}

/** A rename changes `card.identity`, so the previous result stays until it is replaced. */
export function useCardHistory(card: IdentifiedCard): UseQueryResult<CardHistory> {
  return useJournalQuery(
    ["cardHistory", card.identity, card.deckKey],
    (database, scope) => loadCardHistory(database, card, scope),
    { placeholderData: keepPreviousData },
  )
}

export function useCoOccurringCards(
  identity: string,
  isEnabled: boolean,
): UseQueryResult<CardDrawCounts[]> {
  const collection = useCollection()
  return useJournalQuery(
    ["coOccurringCards", identity],
    (database, scope) => listCoOccurringCards(database, { identity, collection }, scope),
    { enabled: useIsFocused() && isEnabled },
  )
}

export function useCardReadings(identity: string): ReadingPagesQuery {
  return useReadingPages(["cardReadings", identity], (database, request, scope) =>
    listCardReadings(database, { ...request, identity }, scope),
  )
}

/** Empty until the ordinals have loaded. */
export function useDrawOrdinals(readingId: string): Record<string, DrawOrdinal> {
  const { data } = useJournalQuery(["drawOrdinals", readingId], (database, scope) =>
    loadDrawOrdinals(database, readingId, scope),
  )
  return data ?? {}
}
