import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { JournalScope } from "@/lib/records/scope"
import { type CardsQuery, getFreeWindowStart, selectCountedCards } from "@/lib/records/visibility"

import type { DrawOrdinal } from "./types"

/** The draws of a card up to and including one reading: in all, and within 30 days. */
type EarlierDrawCounts = { totalCount: number; windowCount: number }

/**
 * Keyed by the id of the drawn card, among the user's own readings. Empty for a dormant reading, a
 * conflict copy and a reading for a querent. Omits a card whose count would include a dormant draw.
 */
export async function loadDrawOrdinals(
  database: Database,
  readingId: string,
  scope: JournalScope,
): Promise<Record<string, DrawOrdinal>> {
  const visibleCards = selectOwnCards(database, scope)
  const draws = await visibleCards
    .innerJoin("records", "records.rowId", "readings.recordRowId")
    .select(["identity", "occurredAt", "readings.recordRowId"])
    .select(sql<string>`contentJson ->> format('$.cards[%d].id', cardIndex)`.as("id"))
    .where("records.id", "=", readingId)
    .execute()
  if (!draws[0]) return {}

  const { occurredAt, recordRowId } = draws[0]
  const identities = draws.map(draw => draw.identity)
  const windowStart = getFreeWindowStart(new Date(occurredAt)).getTime()

  async function countDraws(cards: CardsQuery): Promise<Map<string, EarlierDrawCounts>> {
    const rows = await cards
      .select([
        "identity",
        sql<number>`count(*)`.as("totalCount"),
        sql<number>`sum(occurredAt >= ${windowStart})`.as("windowCount"),
      ])
      .where("identity", "in", identities)
      .where(sql<boolean>`(occurredAt, readings.recordRowId) <= (${occurredAt}, ${recordRowId})`)
      .groupBy("identity")
      .execute()
    return new Map(rows.map(row => [row.identity, row]))
  }

  const visibleCounts = await countDraws(visibleCards)
  const completeCounts = scope.isPremium
    ? visibleCounts
    : await countDraws(selectOwnCards(database, { ...scope, isPremium: true }))
  // A tag on every card would distinguish none of them.
  const hasKnownCard = [...visibleCounts.values()].some(counts => counts.totalCount > 1)

  return Object.fromEntries(
    draws.flatMap(({ id, identity }) => {
      const { totalCount = 0, windowCount = 0 } = visibleCounts.get(identity) ?? {}
      if (windowCount !== completeCounts.get(identity)?.windowCount) return []
      const isFirstInJournal = scope.isPremium && hasKnownCard && totalCount === 1
      return [[id, { ordinal: windowCount, isFirstInJournal }]]
    }),
  )
}

function selectOwnCards(database: Database, scope: JournalScope): CardsQuery {
  return selectCountedCards(database, scope).where("querentKey", "is", null)
}
