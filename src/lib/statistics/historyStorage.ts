import { sumBy } from "es-toolkit/math/sumBy"
import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage, type PageRequest, type ReadingPage } from "@/lib/readings/paging"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import type { Collection } from "@/lib/records/collection"
import { isCardDrawn } from "@/lib/records/drawnCardRows"
import type { JournalScope } from "@/lib/records/scope"
import {
  selectCountedCards,
  selectCountedReadings,
  selectDormantReadings,
} from "@/lib/records/visibility"

import { identifyDrawCounts, countDraws, listMostDrawnCards } from "./drawCounts"
import { listDrawCounts, selectCardsOfReadings } from "./drawStorage"
import { buildTimeline } from "./timeline"
import { MAX_LISTED_CARD_COUNT, type CardDrawCounts, type CardHistory } from "./types"

const MIN_TIMELINE_DAY_COUNT = 5
/** One shared reading is no pattern. */
const MIN_CO_OCCURRENCE_COUNT = 2

export async function loadCardHistory(
  database: Database,
  card: IdentifiedCard,
  scope: JournalScope,
): Promise<CardHistory> {
  const draws = selectCountedCards(database, scope).where("identity", "=", card.identity)
  const ownDraws = draws.where("querentKey", "is", null)
  const days = await ownDraws
    .select(({ fn }) => [
      "localDate",
      fn.count<number>("readings.recordRowId").distinct().as("readingCount"),
      fn.countAll<number>().as("drawCount"),
      fn.sum<number>("reversed").as("reversedCount"),
      fn.countAll<number>().filterWhere("deckKey", "!=", card.deckKey).as("otherDeckCount"),
    ])
    .groupBy("localDate")
    .orderBy("localDate")
    .execute()
  const { querentDrawCount } = await draws
    .where("querentKey", "is not", null)
    .select(({ fn }) => fn.countAll<number>().as("querentDrawCount"))
    .executeTakeFirstOrThrow()

  return {
    drawCount: countDraws(days),
    reversedCount: sumBy(days, day => day.reversedCount),
    otherDeckDrawCount: card.deckNameText ? sumBy(days, day => day.otherDeckCount) : 0,
    querentDrawCount,
    lastDate: days.at(-1)?.localDate ?? null,
    timeline: days.length >= MIN_TIMELINE_DAY_COUNT ? buildTimeline(days, null, scope.now) : null,
    hasDormantReadings: await isCardDrawn(selectDormantReadings(database, scope), card.identity),
  }
}

/** Includes the readings for a querent, because the user wrote about the card in them too. */
export async function listCardReadings(
  database: Database,
  { identity, ...request }: PageRequest & { identity: string },
  scope: JournalScope,
): Promise<ReadingPage> {
  const rowIds = database
    .selectFrom("drawnCards")
    .select("recordRowId")
    .where("identity", "=", identity)
  // The unary plus makes SQLite scan the time index and stop at a full page.
  const query = selectCountedReadings(database, scope).where(
    sql<number>`+readings.recordRowId`,
    "in",
    rowIds,
  )
  return loadReadingPage(query, request)
}

/** The cards that share the most of the user's own readings with the card `identity`. */
export async function listCoOccurringCards(
  database: Database,
  { identity, collection }: { identity: string; collection: Collection },
  scope: JournalScope,
): Promise<CardDrawCounts[]> {
  const ownDraws = selectCountedCards(database, scope)
    .where("identity", "=", identity)
    .where("querentKey", "is", null)
  const mostDrawnCards = selectCardsOfReadings(database, ownDraws)
    .where("identity", "!=", identity)
    .having(({ fn }) => fn.countAll(), ">=", MIN_CO_OCCURRENCE_COUNT)
    .orderBy(({ fn }) => fn.countAll(), "desc")
    .limit(MAX_LISTED_CARD_COUNT)
  const rows = await listDrawCounts(database, mostDrawnCards, ["identity"])
  return listMostDrawnCards(identifyDrawCounts(rows, collection))
}
