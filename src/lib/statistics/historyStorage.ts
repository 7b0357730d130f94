import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { JournalScope } from "@/lib/journal/scope"
import { loadReadingPage, type PageRequest, type ReadingPage } from "@/lib/readings/paging"
import { selectCountedCards, selectCountedReadings } from "@/lib/readings/visibility"
import { normalizeName } from "@/lib/text/normalize"

import { sumValues } from "./aggregation"
import {
  listSourceDecks,
  listTallies,
  matchesCard,
  matchesDeckReference,
  selectCardsOfReadings,
} from "./drawStorage"
import { identifyCard } from "./identity"
import {
  MAX_LISTED_CARD_COUNT,
  type CardHistory,
  type CardReference,
  type IdentifiedCard,
  type SourceDeck,
} from "./schema"
import { countDraws, mergeTallies } from "./tallies"
import { buildTimeline } from "./timeline"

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
  const coOccurringCards = mergeTallies(await listTallies(cards, decks))
    .filter(tally => tally.identity !== card.identity)
    .slice(0, MAX_LISTED_CARD_COUNT)

  return {
    deck: card.deck,
    drawCount: countDraws(days),
    reversedCount: sumValues(days, day => day.reversedCount),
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
  const conditions = (await listTallies(candidates, decks))
    .filter(tally => tally.identity === card.identity)
    .map(matchesDeckReference)
  const { and, or } = expressionBuilder()
  return { card, decks, isDraw: and([matchesCard(card), or(conditions)]) }
}
