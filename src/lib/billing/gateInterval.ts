import type { Database } from "@/lib/database/createDatabase"
import type { JournalScope } from "@/lib/records/scope"
import { getFreeWindowEnd, selectVisibleReadings } from "@/lib/records/visibility"
import type { TimeInterval } from "@/lib/time/useOnIntervalExit"

import { findReadingQuota } from "./storage"

/** The time from `scope.now` until a quota slot reopens or a reading becomes dormant. */
export async function findGateInterval(
  database: Database,
  scope: JournalScope,
): Promise<TimeInterval> {
  const quota = await findReadingQuota(database, scope)
  const renewalTime = quota?.renewsAt?.getTime() ?? Infinity
  const dormancyTime = scope.isPremium ? Infinity : await findNextDormancyTime(database, scope)
  return { startTime: scope.now.getTime(), endTime: Math.min(renewalTime, dormancyTime) }
}

async function findNextDormancyTime(database: Database, scope: JournalScope): Promise<number> {
  const oldestReading = await selectVisibleReadings(database, scope)
    .select("occurredAt")
    .orderBy("occurredAt")
    .limit(1)
    .executeTakeFirst()
  if (!oldestReading) return Infinity
  // A reading is still visible in the last millisecond of its window.
  return getFreeWindowEnd(new Date(oldestReading.occurredAt)).getTime() + 1
}
