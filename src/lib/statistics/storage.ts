import { sumBy } from "es-toolkit/math/sumBy"

import type { Database } from "@/lib/database/createDatabase"
import { loadCollection } from "@/lib/records/collectionStorage"
import { isReadingOfDeck } from "@/lib/records/drawnCardRows"
import type { JournalScope } from "@/lib/records/scope"
import { scanCountedCards, selectCountedReadings } from "@/lib/records/visibility"

import { listDrawCounts, selectCardsOfReadings } from "./drawStorage"
import { getRangeStart, type StatisticsRange } from "./ranges"
import { summarizeDraws } from "./summary"
import { buildTimeline } from "./timeline"
import type { Statistics } from "./types"

export type StatisticsFilters = { range: StatisticsRange; deckKey: string | null }

export async function loadStatistics(
  database: Database,
  { range, deckKey }: StatisticsFilters,
  scope: JournalScope,
): Promise<Statistics> {
  const rangeStart = getRangeStart(range, scope.now)
  let readings = selectCountedReadings(database, scope)
  let cards = scanCountedCards(database, scope)
  if (rangeStart) {
    readings = readings.where("occurredAt", ">=", rangeStart.getTime())
    cards = selectCardsOfReadings(database, readings)
  }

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
