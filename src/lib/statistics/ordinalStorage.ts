import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { JournalScope } from "@/lib/records/scope"
import { type CardsQuery, getFreeWindowStart, selectCountedCards } from "@/lib/records/visibility"

import type { DrawOrdinal } from "./types"

/** Keyed by the id of the drawn card. Empty for a dormant reading and for a conflict copy. */
export async function loadDrawOrdinals(
  database: Database,
  readingId: string,
  scope: JournalScope,
): Promise<Record<string, DrawOrdinal>> {
  const cards = selectCountedCards(database, scope)
  const rowId = database.selectFrom("records").select("rowId").where("records.id", "=", readingId)
  const draws = await cards
    .select(["id", "identity", "occurredAt", "readings.recordRowId"])
    .where("readings.recordRowId", "=", rowId)
    .execute()
  if (!draws[0]) return {}

  const { occurredAt, recordRowId } = draws[0]
  const windowStart = getFreeWindowStart(new Date(occurredAt)).getTime()
  const cardsInWindow = cards
    .where("occurredAt", ">=", windowStart)
    .where(sql<boolean>`(occurredAt, readings.recordRowId) <= (${occurredAt}, ${recordRowId})`)
  const windowDrawCounts = await countDrawsByIdentity(cardsInWindow)

  const firstDraws = draws.filter(draw => windowDrawCounts.get(draw.identity) === 1)
  const earlierCards = cards
    .where(
      "identity",
      "in",
      firstDraws.map(draw => draw.identity),
    )
    .where("occurredAt", "<", windowStart)
  const earlierDrawCounts = await countDrawsByIdentity(earlierCards)

  return Object.fromEntries(
    draws.map(draw => {
      const ordinal = windowDrawCounts.get(draw.identity) ?? 0
      // The free tier cannot rule out an earlier draw in a dormant reading.
      const isFirstInJournal =
        scope.isPremium && ordinal === 1 && !earlierDrawCounts.has(draw.identity)
      return [draw.id, { ordinal, isFirstInJournal }]
    }),
  )
}

async function countDrawsByIdentity(query: CardsQuery): Promise<Map<string, number>> {
  const rows = await query
    .select(({ fn }) => ["identity", fn.countAll<number>().as("drawCount")])
    .groupBy("identity")
    .execute()
  return new Map(rows.map(row => [row.identity, row.drawCount]))
}
