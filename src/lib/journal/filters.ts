import { sql, type RawBuilder } from "kysely"

import { isReadingOfDeck } from "@/lib/records/drawnCardRows"
import type { ReadingType } from "@/lib/records/schemas/reading"
import type { ReadingsQuery } from "@/lib/records/visibility"

import { buildMatchQuery } from "./search"

export type ReadingFilters = {
  searchText?: string
  deckKey?: string | null
  type?: ReadingType | null
  /** "YYYY-MM-DD", in the time zone where the reading was recorded. */
  localDate?: string
}

export function applyReadingFilters(query: ReadingsQuery, filters: ReadingFilters): ReadingsQuery {
  const { searchText, deckKey, type, localDate } = filters
  if (type) query = query.where("readings.type", "=", type)
  if (localDate) query = query.where("readings.localDate", "=", localDate)
  if (deckKey) query = query.where(isReadingOfDeck(deckKey))
  if (searchText?.trim()) query = query.where(matchesSearchText(searchText))
  return query
}

function matchesSearchText(searchText: string): RawBuilder<boolean> {
  const matchQuery = buildMatchQuery(searchText)
  if (matchQuery === null) return sql`false`
  // The unary plus makes SQLite walk the time index and stop at a full page, instead of sorting
  // every match.
  return sql`+readings.recordRowId in (
    select rowid from readingSearch where readingSearch match ${matchQuery}
  )`
}
