import type { Database } from "@/lib/database/createDatabase"
import {
  loadCountedPage,
  loadReadingPage,
  type PageRequest,
  type ReadingPage,
} from "@/lib/readings/paging"
import type { JournalScope } from "@/lib/records/scope"
import { selectVisibleReadings } from "@/lib/records/visibility"

import { applyReadingFilters, countActiveFilters, type ReadingFilters } from "./filters"
import { prepareSearch } from "./search/storage"
import type { SearchTerm } from "./search/terms"

export type JournalRequest = ReadingFilters & { searchText?: string }

export type JournalPage = ReadingPage & {
  searchTerms: SearchTerm[]
  /** The size of the whole result. Null on a later page, and without a search or a filter. */
  matchCount: number | null
}

export async function listReadings(
  database: Database,
  { searchText = "", cursor, pageSize, ...filters }: JournalRequest & PageRequest,
  scope: JournalScope,
): Promise<JournalPage> {
  const { terms: searchTerms, applySearch } = await prepareSearch(database, searchText, scope)
  const visibleReadings = selectVisibleReadings(database, scope)
  const query = applySearch(applyReadingFilters(visibleReadings, filters))
  const isFiltered = searchText.trim() !== "" || countActiveFilters(filters) > 0
  const page =
    isFiltered && !cursor
      ? await loadCountedPage(database, query, pageSize)
      : await loadReadingPage(query, { cursor, pageSize })
  return { matchCount: null, ...page, searchTerms }
}
