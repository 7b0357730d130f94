import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage, type PageRequest, type ReadingPage } from "@/lib/readings/paging"
import type { JournalScope } from "@/lib/records/scope"
import { selectVisibleReadings } from "@/lib/records/visibility"

import { applyReadingFilters, type ReadingFilters } from "./filters"

export function listReadings(
  database: Database,
  request: ReadingFilters & PageRequest,
  scope: JournalScope,
): Promise<ReadingPage> {
  const query = applyReadingFilters(selectVisibleReadings(database, scope), request)
  return loadReadingPage(query, request)
}
