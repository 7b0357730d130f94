import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { JournalScope } from "@/lib/records/scope"
import { getFreeWindowStart, selectCountedCards } from "@/lib/records/visibility"

import { countDraws } from "./drawCounts"
import { listDraws, listSourceDecks, listDrawCounts, matchesCard, type Draw } from "./drawStorage"
import type { CardDrawCounts, DrawOrdinal } from "./types"

/** Keyed by the id of the drawn card. Empty for a dormant reading and for a conflict copy. */
export async function loadDrawOrdinals(
  database: Database,
  readingId: string,
  scope: JournalScope,
): Promise<Record<string, DrawOrdinal>> {
  const decks = await listSourceDecks(database, scope)
  const cards = selectCountedCards(database, scope)
  const rowId = database.selectFrom("records").select("rowId").where("records.id", "=", readingId)
  const draws = await listDraws(cards.where("readings.recordRowId", "=", rowId), decks)
  if (!draws[0]) return {}

  const { occurredAt, recordRowId } = draws[0]
  const windowStart = getFreeWindowStart(new Date(occurredAt)).getTime()
  const cardsInWindow = cards
    .where("occurredAt", ">=", windowStart)
    .where(sql<boolean>`(occurredAt, readings.recordRowId) <= (${occurredAt}, ${recordRowId})`)
  const windowDrawCounts = await listDrawCounts(cardsInWindow, decks)

  const firstDraws = draws.filter(draw => countCardDraws(draw, windowDrawCounts) === 1)
  const earlierCards = cards
    .where(({ or }) => or(firstDraws.map(matchesCard)))
    .where("occurredAt", "<", windowStart)
  const earlierDrawCounts = await listDrawCounts(earlierCards, decks)

  return Object.fromEntries(
    draws.map(draw => {
      const ordinal = countCardDraws(draw, windowDrawCounts)
      // The free tier cannot rule out an earlier draw in a dormant reading.
      const isFirstInJournal =
        scope.isPremium && ordinal === 1 && countCardDraws(draw, earlierDrawCounts) === 0
      return [draw.id, { ordinal, isFirstInJournal }]
    }),
  )
}

function countCardDraws({ identity }: Draw, drawCounts: CardDrawCounts[]): number {
  return countDraws(drawCounts.filter(counts => counts.identity === identity))
}
