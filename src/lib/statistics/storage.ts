import { sumBy } from "es-toolkit/math/sumBy"

import type { Database } from "@/lib/database/createDatabase"
import { applyReadingFilters, OWN_READINGS } from "@/lib/journal/filters"
import { loadCollection } from "@/lib/records/collectionStorage"
import { isReadingOfDeck } from "@/lib/records/drawnCardRows"
import type { JournalScope } from "@/lib/records/scope"
import {
  type CardScanQuery,
  scanCountedCards,
  selectCountedReadings,
} from "@/lib/records/visibility"

import { listDrawCounts, selectCardsOfReadings } from "./drawStorage"
import { getRangeStart, type StatisticsRange } from "./ranges"
import { summarizeDraws } from "./summary"
import { buildTimeline } from "./timeline"
import type { Statistics } from "./types"

export type StatisticsFilters = {
  range: StatisticsRange
  deckKey: string | null
  /** Without it, only the user's own readings count. */
  querent?: string | null
  tag?: string | null
}

export async function loadStatistics(
  database: Database,
  { range, deckKey, querent, tag }: StatisticsFilters,
  scope: JournalScope,
): Promise<Statistics> {
  const rangeStart = getRangeStart(range, scope.now)
  const labelFilters = { querent: querent ?? OWN_READINGS, tag }
  let readings = applyReadingFilters(selectCountedReadings(database, scope), labelFilters)
  if (rangeStart) readings = readings.where("occurredAt", ">=", rangeStart.getTime())
  let cards =
    rangeStart || querent || tag
      ? selectCardsOfReadings(database, readings)
      : scanOwnCards(database, scope)

  if (deckKey) {
    readings = readings.where(isReadingOfDeck(deckKey))
    cards = cards.where("deckKey", "=", deckKey)
  }
  const collection = await loadCollection(database, scope)
  const drawCounts = await listDrawCounts(cards, ["identity", "deckKey"], collection)
  const dateCounts = await readings
    .select(({ fn }) => ["localDate", fn.countAll<number>().as("readingCount")])
    .groupBy("localDate")
    .execute()

  return {
    ...summarizeDraws(drawCounts),
    readingCount: sumBy(dateCounts, day => day.readingCount),
    timeline: buildTimeline(dateCounts, rangeStart, scope.now),
  }
}

function scanOwnCards(database: Database, scope: JournalScope): CardScanQuery {
  const querentRowIds = database
    .selectFrom("readings")
    .select("recordRowId")
    .where("querentKey", "is not", null)
  return scanCountedCards(database, scope).where("recordRowId", "not in", querentRowIds)
}
