import { useIsFocused } from "@react-navigation/native"
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query"

import { useReadingPages, type ReadingPagesQuery } from "@/lib/readings/queries"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import { useCollection } from "@/lib/records/context"
import { useJournalAccess, useJournalQuery } from "@/lib/records/queries"

import { listCardReadings, listCoOccurringCards, loadCardHistory } from "./historyStorage"
import { loadDrawOrdinals } from "./ordinalStorage"
import { loadDrawTotals, loadTimeline } from "./storage"
import { summarizeDraws } from "./summary"
import type {
  Timeline,
  CardDrawCounts,
  CardHistory,
  StatisticsFilters,
  DrawOrdinal,
  Statistics,
} from "./types"

export function useStatistics(filters: StatisticsFilters): UseQueryResult<Statistics> {
  const collection = useCollection()
  const { keepPreviousResult } = useJournalAccess()
  return useJournalQuery(
    ["drawTotals", filters],
    (database, scope) => loadDrawTotals(database, filters, scope),
    { placeholderData: keepPreviousResult, select: totals => summarizeDraws(totals, collection) },
  )
}

export function useTimeline(filters: StatisticsFilters): UseQueryResult<Timeline> {
  const { keepPreviousResult } = useJournalAccess()
  return useJournalQuery(
    ["timeline", filters],
    (database, scope) => loadTimeline(database, filters, scope),
    { placeholderData: keepPreviousResult },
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
