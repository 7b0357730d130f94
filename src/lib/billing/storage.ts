import type { Database } from "@/lib/database/createDatabase"
import type { JournalScope } from "@/lib/journal/scope"
import { isInOwnerScope, type OwnerScope } from "@/lib/records/ownership"

import { calculateReadingQuota, FREE_READING_LIMIT, type ReadingQuota } from "./quota"

/** Returns null on the premium tier, which has no quota. */
export async function findReadingQuota(
  database: Database,
  scope: JournalScope,
): Promise<ReadingQuota | null> {
  if (scope.isPremium) return null
  return calculateReadingQuota(await listLatestQuotaEvents(database, scope), scope.now)
}

export async function canCreateReading(database: Database, scope: JournalScope): Promise<boolean> {
  const quota = await findReadingQuota(database, scope)
  return quota === null || quota.remainingCount > 0
}

/** Tombstones are quota events, so that deleting a reading returns no quota. */
async function listLatestQuotaEvents(database: Database, scope: OwnerScope): Promise<Date[]> {
  const rows = await database
    .selectFrom("records")
    .select("createdAt")
    .where("recordType", "=", "reading")
    .where("conflictSourceId", "is", null)
    .where(isInOwnerScope("records", scope))
    .orderBy("createdAt", "desc")
    .limit(FREE_READING_LIMIT)
    .execute()
  return rows.map(row => new Date(row.createdAt))
}
