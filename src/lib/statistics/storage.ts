import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { applyReadingFilters, OWN_READINGS } from "@/lib/journal/filters"
import type { JournalScope } from "@/lib/records/scope"
import {
  type CardScanQuery,
  type ReadingsQuery,
  scanCountedCards,
  selectCountedReadings,
} from "@/lib/records/visibility"

import { listDrawCounts, selectCardsOfReadings } from "./drawStorage"
import { getRangeStart } from "./ranges"
import { buildTimeline } from "./timeline"
import type { DrawTotals, Timeline, StatisticsFilters } from "./types"

export async function loadDrawTotals(
  database: Database,
  filters: StatisticsFilters,
  scope: JournalScope,
): Promise<DrawTotals> {
  const { readingCount } = await selectFilteredReadings(database, filters, scope)
    .select(({ fn }) => fn.countAll<number>().as("readingCount"))
    .executeTakeFirstOrThrow()
  const cards = selectFilteredCards(database, filters, scope)
  const rows = await listDrawCounts(database, cards, ["identity", "deckKey"])
  return { filters, readingCount, rows }
}

export async function loadTimeline(
  database: Database,
  filters: StatisticsFilters,
  scope: JournalScope,
): Promise<Timeline> {
  const dateCounts = await selectFilteredReadings(database, filters, scope)
    .select(({ fn }) => ["localDate", fn.countAll<number>().as("readingCount")])
    .groupBy("localDate")
    .orderBy("localDate")
    .execute()
  return buildTimeline(dateCounts, getRangeStart(filters.range, scope.now), scope.now)
}

function selectFilteredReadings(
  database: Database,
  { range, deckKey, querent, tag }: StatisticsFilters,
  scope: JournalScope,
): ReadingsQuery {
  const filters = { deckKey, querent: querent ?? OWN_READINGS, tag }
  const readings = applyReadingFilters(selectCountedReadings(database, scope), filters)
  const rangeStart = getRangeStart(range, scope.now)
  return rangeStart ? readings.where("occurredAt", ">=", rangeStart.getTime()) : readings
}

/** `deckKey` applies to each card, because a reading may also have cards of a second deck. */
function selectFilteredCards(
  database: Database,
  { deckKey, ...filters }: StatisticsFilters,
  scope: JournalScope,
): CardScanQuery {
  const isWholeJournal = filters.range === "allTime" && !filters.querent && !filters.tag
  const cards = isWholeJournal
    ? scanCountedCards(database, scope, sql`querentKey is null`)
    : selectCardsOfReadings(database, selectFilteredReadings(database, filters, scope))
  return deckKey ? cards.where("deckKey", "=", deckKey) : cards
}
