import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { isInOwnerScope, type JournalScope, type OwnerScope } from "@/lib/records/scope"

import { calculateReadingQuota, FREE_READING_LIMIT, type ReadingQuota } from "./quota"

export type QuotaEvent = { eventId: string; createdAt: Date }

/** Returns null on the premium tier, which has no quota. */
export async function findReadingQuota(
  database: Database,
  scope: JournalScope,
): Promise<ReadingQuota | null> {
  if (scope.isPremium) return null
  const events = await listLatestQuotaEvents(database, scope)
  const eventTimes = events.map(event => event.createdAt)
  return calculateReadingQuota(eventTimes, scope.now)
}

/**
 * Includes tombstones, so that a deleted reading still counts against the quota. If `scope.userId` is
 * null, every owner's events count, so that signing out returns none either.
 */
export async function listLatestQuotaEvents(
  database: Database,
  scope: OwnerScope,
): Promise<QuotaEvent[]> {
  // eraseJournal stores a reading's id as the mutationId of a new tombstone, so that the reading
  // counts once if a backup restores it.
  const eventId = sql<string>`iif(contentJson is null, mutationId, id)`.as("eventId")
  const rows = await database
    .selectFrom("records")
    .select([eventId, "createdAt"])
    .distinct()
    .where("recordType", "=", "reading")
    .where("conflictSourceId", "is", null)
    .$if(scope.userId !== null, query => query.where(isInOwnerScope("records", scope)))
    .orderBy("createdAt", "desc")
    .limit(FREE_READING_LIMIT)
    .execute()
  return rows.map(row => ({ ...row, createdAt: new Date(row.createdAt) }))
}
