import { sumBy } from "es-toolkit/math/sumBy"
import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { applyReadingFilters, OWN_READINGS } from "@/lib/journal/filters"
import { loadCollection } from "@/lib/records/collectionStorage"
import { isReadingOfDeck } from "@/lib/records/drawnCardRows"
import type { JournalScope } from "@/lib/records/scope"
import { scanCountedCards, selectCountedReadings } from "@/lib/records/visibility"

import { listDrawCounts, selectCardsOfReadings } from "./drawStorage"
import { getRangeStart } from "./ranges"
import { summarizeDraws } from "./summary"
import { buildTimeline } from "./timeline"
import type { Statistics, StatisticsFilters } from "./types"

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
      : scanCountedCards(database, scope, sql`querentKey is null`)

  if (deckKey) {
    readings = readings.where(isReadingOfDeck(deckKey))
    cards = cards.where("deckKey", "=", deckKey)
  }
  const collection = await loadCollection(database, scope)
  const drawCounts = await listDrawCounts(database, cards, ["identity", "deckKey"], collection)
  const dateCounts = await readings
    .select(({ fn }) => ["localDate", fn.countAll<number>().as("readingCount")])
    .groupBy("localDate")
    .orderBy("localDate")
    .execute()

  return {
    ...summarizeDraws(drawCounts),
    readingCount: sumBy(dateCounts, day => day.readingCount),
    timeline: buildTimeline(dateCounts, rangeStart, scope.now),
  }
}
