import { sql, type RawBuilder } from "kysely"

import type { ReadingType } from "@/lib/records/schemas/reading"
import { isInOwnerScope, type OwnerScope } from "@/lib/records/scope"
import type { ReadingsQuery } from "@/lib/records/visibility"

import { buildMatchQuery } from "./search"

/** `deckId` is null for a free-text name and for the name of a deleted deck. */
export type DeckFilter = { deckId: string | null; name: string }

export type ReadingFilters = {
  searchText?: string
  deck?: DeckFilter | null
  type?: ReadingType | null
  /** "YYYY-MM-DD", in the time zone where the reading was recorded. */
  localDate?: string
}

export function applyReadingFilters(
  query: ReadingsQuery,
  filters: ReadingFilters,
  scope: OwnerScope,
): ReadingsQuery {
  const { searchText, deck, type, localDate } = filters
  if (type) query = query.where("readings.type", "=", type)
  if (localDate) query = query.where("readings.localDate", "=", localDate)
  if (deck) query = query.where(matchesDeck("readings", deck, scope))
  if (searchText?.trim()) query = query.where(matchesSearchText(searchText))
  return query
}

/** A row belongs to its deck while that exists in `scope`, and otherwise to its stored name. */
export function matchesDeck(
  table: "readings" | "drawnCards",
  { deckId, name }: DeckFilter,
  scope: OwnerScope,
): RawBuilder<boolean> {
  return sql`case
    when ${sql.table(table)}.deckId in (
      select id from records
      where recordType = 'deck' and deletedAt is null and ${isInOwnerScope("records", scope)}
    )
    then ${sql.table(table)}.deckId = ${deckId}
    else ${sql.table(table)}.deckNameText = ${name}
  end`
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
