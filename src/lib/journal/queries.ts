import type { UseQueryResult } from "@tanstack/react-query"

import { useReadingPages, type ReadingPagesQuery } from "@/lib/readings/queries"
import { useJournalQuery } from "@/lib/records/queries"

import { listDeckFilters } from "./deckFilters"
import type { DeckFilter, ReadingFilters } from "./filters"
import { listReadings } from "./storage"

export function useFilteredReadings(filters: ReadingFilters): ReadingPagesQuery {
  return useReadingPages(["readings", filters], async (database, request, scope) => {
    const page = await listReadings(database, { ...filters, ...request }, scope)
    return { ...page, searchText: filters.searchText }
  })
}

export function useDeckFilters(): UseQueryResult<DeckFilter[]> {
  return useJournalQuery(["deckFilters"], listDeckFilters)
}
