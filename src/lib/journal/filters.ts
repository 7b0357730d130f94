import { sql } from "kysely"

import { isReadingOfDeck } from "@/lib/records/drawnCardRows"
import type { ReadingType } from "@/lib/records/schemas/reading"
import type { ReadingsQuery } from "@/lib/records/visibility"
import type { MoonPhaseName } from "@/lib/time/moonPhase"
import { getLabelKey } from "@/lib/utils/text"

/** The `querent` filter that selects the user's own readings. */
export const OWN_READINGS = ""

/** The premium filters. A date is "YYYY-MM-DD", where the reading was recorded, and is inclusive. */
export type AdvancedFilters = {
  type?: ReadingType | null
  spreadName?: string | null
  tag?: string | null
  querent?: string | null
  moonPhase?: MoonPhaseName | null
  startDate?: string | null
  endDate?: string | null
}

export type ReadingFilters = AdvancedFilters & {
  deckKey?: string | null
  isFavorite?: boolean
}

export function countActiveFilters(filters: ReadingFilters): number {
  return Object.values(filters).filter(value => value || value === OWN_READINGS).length
}

export function applyReadingFilters(query: ReadingsQuery, filters: ReadingFilters): ReadingsQuery {
  const { type, spreadName, tag, querent, moonPhase, startDate, endDate } = filters
  if (type) query = query.where("readings.type", "=", type)
  if (spreadName) query = query.where("spreadKey", "=", getLabelKey(spreadName))
  if (querent) query = query.where("querentKey", "=", getLabelKey(querent))
  if (querent === OWN_READINGS) query = query.where("querentKey", "is", null)
  if (moonPhase) query = query.where("moonPhase", "=", moonPhase)
  if (startDate) query = query.where("localDate", ">=", startDate)
  if (endDate) query = query.where("localDate", "<=", endDate)
  if (filters.isFavorite) query = query.where("isFavorite", "=", 1)
  if (filters.deckKey) query = query.where(isReadingOfDeck(filters.deckKey))
  if (tag) {
    const rowIds = sql<number>`(select recordRowId from readingTags where tagKey = ${getLabelKey(tag)})`
    query = query.where("readings.recordRowId", "in", rowIds)
  }
  return query
}
