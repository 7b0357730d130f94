import { sumBy } from "es-toolkit/math/sumBy"

import type { Database } from "@/lib/database/createDatabase"
import { matchesDeck, type DeckFilter } from "@/lib/journal/filters"
import { hasSecondDeckCard } from "@/lib/records/deckIdentity"
import type { JournalScope } from "@/lib/records/scope"
import {
  scanCountedCards,
  selectCountedReadings,
  type ReadingsQuery,
} from "@/lib/records/visibility"

import { listSourceDecks, listDrawCountsByDeck, selectCardsOfReadings } from "./drawStorage"
import { resolveSourceDeck } from "./identity"
import { getRangeStart, type StatisticsRange } from "./ranges"
import { summarizeDraws } from "./summary"
import { buildTimeline } from "./timeline"
import type { DateCount, Statistics } from "./types"

export type StatisticsFilters = { range: StatisticsRange; deck: DeckFilter | null }

export async function loadStatistics(
  database: Database,
  { range, deck }: StatisticsFilters,
  scope: JournalScope,
): Promise<Statistics> {
  const rangeStart = getRangeStart(range, scope.now)
  let readings = selectCountedReadings(database, scope)
  let cards = scanCountedCards(database, scope)
  if (rangeStart) {
    readings = readings.where("occurredAt", ">=", rangeStart.getTime())
    cards = selectCardsOfReadings(database, readings)
  }

  const decks = await listSourceDecks(database, scope)
  const drawCounts = await listDrawCountsByDeck(cards, decks)
  const dateCounts = await countReadingsByLocalDate(readings, deck, scope)
  const deckKey =
    deck && resolveSourceDeck({ deckId: deck.deckId, deckNameText: deck.name }, decks).key

  return {
    ...summarizeDraws(deck ? drawCounts.filter(counts => counts.deck.key === deckKey) : drawCounts),
    readingCount: sumBy(dateCounts, day => day.readingCount),
    timeline: buildTimeline(dateCounts, rangeStart, scope.now),
  }
}

/** A reading also counts for `deck` if that is the second deck of one of its cards. */
function countReadingsByLocalDate(
  query: ReadingsQuery,
  deck: DeckFilter | null,
  scope: JournalScope,
): Promise<DateCount[]> {
  if (deck) {
    query = query.where(({ or }) =>
      or([
        matchesDeck("readings", deck, scope),
        hasSecondDeckCard(matchesDeck("drawnCards", deck, scope)),
      ]),
    )
  }
  return query
    .select(({ fn }) => ["localDate", fn.countAll<number>().as("readingCount")])
    .groupBy("localDate")
    .execute()
}
