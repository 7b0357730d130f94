import { sumBy } from "es-toolkit/math/sumBy"
import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage, type PageRequest, type ReadingPage } from "@/lib/readings/paging"
import type { CardReference } from "@/lib/records/cardIdentity"
import { resolveCard } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import type { JournalScope } from "@/lib/records/scope"
import { selectCountedCards, selectCountedReadings } from "@/lib/records/visibility"

import { countDraws, mergeDrawCounts } from "./drawCounts"
import { listDrawCounts, selectCardsOfReadings } from "./drawStorage"
import { buildTimeline } from "./timeline"
import { MAX_LISTED_CARD_COUNT, type CardHistory } from "./types"

const MIN_TIMELINE_DAY_COUNT = 5

export async function loadCardHistory(
  database: Database,
  reference: CardReference,
  scope: JournalScope,
): Promise<CardHistory> {
  const collection = await loadCollection(database, scope)
  const card = resolveCard(collection, reference)
  const draws = selectCountedCards(database, scope).where("identity", "=", card.identity)
  const days = await draws
    .select(({ fn }) => [
      "localDate",
      fn.count<number>("readings.recordRowId").distinct().as("readingCount"),
      fn.countAll<number>().as("drawCount"),
      fn.sum<number>("reversed").as("reversedCount"),
    ])
    .groupBy("localDate")
    .orderBy("localDate")
    .execute()

  const cards = selectCardsOfReadings(database, draws)
  const coOccurringCards = mergeDrawCounts(await listDrawCounts(cards, ["identity"], collection))
    .filter(counts => counts.identity !== card.identity)
    .slice(0, MAX_LISTED_CARD_COUNT)

  return {
    drawCount: countDraws(days),
    reversedCount: sumBy(days, day => day.reversedCount),
    firstDate: days.at(0)?.localDate ?? null,
    lastDate: days.at(-1)?.localDate ?? null,
    timeline: days.length >= MIN_TIMELINE_DAY_COUNT ? buildTimeline(days, null, scope.now) : null,
    coOccurringCards,
  }
}

export async function listCardReadings(
  database: Database,
  request: PageRequest & { card: CardReference },
  scope: JournalScope,
): Promise<ReadingPage> {
  const { identity } = resolveCard(await loadCollection(database, scope), request.card)
  const rowIds = database
    .selectFrom("drawnCards")
    .select("recordRowId")
    .where("identity", "=", identity)
  // The unary plus makes SQLite walk the time index and stop at a full page.
  const query = selectCountedReadings(database, scope).where(
    sql<number>`+readings.recordRowId`,
    "in",
    rowIds,
  )
  return loadReadingPage(query, request)
}
