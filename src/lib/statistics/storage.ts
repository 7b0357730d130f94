import type { Database } from "@/lib/database/createDatabase"
import type { JournalScope } from "@/lib/journal/scope"
import { hasSecondDeckCard, matchesDeck, type DeckFilter } from "@/lib/readings/filters"
import {
  scanCountedCards,
  selectCountedReadings,
  type ReadingsQuery,
} from "@/lib/readings/visibility"

import { sumValues } from "./aggregation"
import { listSourceDecks, listTalliesByDeck, selectCardsOfReadings } from "./drawStorage"
import { resolveSourceDeck } from "./identity"
import { getRangeStart, type StatisticsRange } from "./ranges"
import type { DateCount, Statistics } from "./schema"
import { summarizeDraws } from "./summary"
import { buildTimeline } from "./timeline"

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
  const tallies = await listTalliesByDeck(cards, decks)
  const dateCounts = await countReadingsByLocalDate(readings, deck, scope)
  const deckKey =
    deck && resolveSourceDeck({ deckId: deck.deckId, deckNameText: deck.name }, decks).key

  return {
    ...summarizeDraws(deck ? tallies.filter(tally => tally.deck.key === deckKey) : tallies),
    readingCount: sumValues(dateCounts, day => day.readingCount),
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
