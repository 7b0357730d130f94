import { sumBy } from "es-toolkit/math/sumBy"
import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage, type PageRequest, type ReadingPage } from "@/lib/readings/paging"
import type { JournalScope } from "@/lib/records/scope"
import { selectCountedCards, selectCountedReadings } from "@/lib/records/visibility"
import { normalizeName } from "@/lib/utils/text"

import { countDraws, mergeDrawCounts } from "./drawCounts"
import {
  listSourceDecks,
  listDrawCounts,
  matchesCard,
  matchesDeckReference,
  selectCardsOfReadings,
} from "./drawStorage"
import { identifyCard } from "./identity"
import { buildTimeline } from "./timeline"
import {
  MAX_LISTED_CARD_COUNT,
  type CardHistory,
  type CardReference,
  type IdentifiedCard,
  type SourceDeck,
} from "./types"

const MIN_TIMELINE_DAY_COUNT = 5

/** `isDraw` matches exactly the `drawnCards` rows of `card`. */
type CardSelection = { card: IdentifiedCard; isDraw: Expression<SqlBool>; decks: SourceDeck[] }

export async function loadCardHistory(
  database: Database,
  reference: CardReference,
  scope: JournalScope,
): Promise<CardHistory> {
  const { card, isDraw, decks } = await loadCardSelection(database, reference, scope)
  const draws = selectCountedCards(database, scope).where(isDraw)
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
  const coOccurringCards = mergeDrawCounts(await listDrawCounts(cards, decks))
    .filter(counts => counts.identity !== card.identity)
    .slice(0, MAX_LISTED_CARD_COUNT)

  return {
    deck: card.deck,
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
  const { isDraw } = await loadCardSelection(database, request.card, scope)
  const rowIds = database.selectFrom("drawnCards").select("recordRowId").where(isDraw)
  // The unary plus makes SQLite walk the time index and stop at a full page.
  const query = selectCountedReadings(database, scope).where(
    sql<number>`+readings.recordRowId`,
    "in",
    rowIds,
  )
  return loadReadingPage(query, request)
}

async function loadCardSelection(
  database: Database,
  reference: CardReference,
  scope: JournalScope,
): Promise<CardSelection> {
  const decks = await listSourceDecks(database, scope)
  const card = identifyCard({ ...reference, normalizedName: normalizeName(reference.name) }, decks)
  if (card.cardKey !== null) return { card, decks, isDraw: matchesCard(card) }

  // A deck has several references once it has been renamed, or used as a second deck.
  const candidates = selectCountedCards(database, scope).where(matchesCard(card))
  const conditions = (await listDrawCounts(candidates, decks))
    .filter(counts => counts.identity === card.identity)
    .map(matchesDeckReference)
  const { and, or } = expressionBuilder()
  return { card, decks, isDraw: and([matchesCard(card), or(conditions)]) }
}
