import type { MinorSuit } from "@/lib/cards/catalog/cardKeys"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import type { CardReferenceRow } from "@/lib/records/drawnCardRows"

import type { StatisticsRange } from "./ranges"

/** With fewer readings in its range, the Statistics screen shows an empty state. */
export const MIN_READING_COUNT = 3
export const MAX_LISTED_CARD_COUNT = 10

type DrawCounts = {
  drawCount: number
  reversedCount: number
  /** In milliseconds since the Unix epoch. */
  lastDrawnAt: number
}

export type DrawCountsRow = CardReferenceRow & DrawCounts

/** The name and the deck are those of the latest draw. */
export type CardDrawCounts = IdentifiedCard & DrawCounts

/** The counts, including those of `card`, cover only the group in which the card was tested. */
export type Recurrence = {
  card: CardDrawCounts
  expectedCount: number
  adjustedPValue: number
}

/** `share` is the suit's fraction of the draws, and `deckShare` its fraction of a full deck. */
export type SuitShare = { suit: "major" | MinorSuit; share: number; deckShare: number }

export type DeckDrawCounts = { key: string; name: string; drawCount: number }

/** `localDate` is "YYYY-MM-DD". */
export type DateCount = { localDate: string; readingCount: number }

/** A bucket's `localDate` is its first day. */
export type Timeline = { unit: "day" | "week" | "month" | "year"; buckets: DateCount[] }

/** `rows` has one entry for each card of each deck. */
export type DrawTotals = { filters: StatisticsFilters; readingCount: number; rows: DrawCountsRow[] }

export type Statistics = {
  /** The filters that produced this result. They differ from the selected ones during a load. */
  filters: StatisticsFilters
  readingCount: number
  drawCount: number
  reversedCount: number
  mostDrawnCards: CardDrawCounts[]
  recurrences: Recurrence[]
  suitShares: SuitShare[]
  deckDrawCounts: DeckDrawCounts[]
}

/** `ordinal` counts the card's draws in the 30 days that end with a reading. */
export type DrawOrdinal = { ordinal: number; isFirstInJournal: boolean }

export type StatisticsFilters = {
  range: StatisticsRange
  deckKey?: string | null
  /** Without it, only the user's own readings count. */
  querent?: string | null
  tag?: string | null
}

/** Every figure but `querentDrawCount` covers the readings that the user made for themselves. */
export type CardHistory = {
  drawCount: number
  reversedCount: number
  /** The part of `drawCount` that is from other decks. 0 if the card was requested without a deck. */
  otherDeckDrawCount: number
  querentDrawCount: number
  /** "YYYY-MM-DD", or null if `drawCount` is 0. */
  lastDate: string | null
  /** Null if the card was drawn on too few days for a chart. */
  timeline: Timeline | null
  hasDormantReadings: boolean
}
