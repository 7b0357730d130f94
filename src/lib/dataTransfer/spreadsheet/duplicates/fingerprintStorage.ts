import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage, type PageCursor } from "@/lib/readings/paging"
import type { OwnerScope } from "@/lib/records/scope"
import { selectOwnedReadings } from "@/lib/records/visibility"
import { HOUR_MS } from "@/lib/time/durations"

import type { ParsedReading } from "../format/types"
import { buildFingerprint } from "./fingerprint"

/** The same wall-clock time lies up to 28 hours apart in two time zones. */
const MAX_ZONE_DIFFERENCE_MS = 28 * HOUR_MS
const PAGE_SIZE = 500

/** Covers the stored readings in the period of `readings`, dormant ones included. */
export async function countFingerprints(
  database: Database,
  readings: ParsedReading[],
  excludedIds: Set<string>,
  scope: OwnerScope,
): Promise<Map<string, number>> {
  const times = readings.map(({ occurredAt }) => Date.parse(occurredAt))
  const minTime = times.reduce((first, second) => Math.min(first, second))
  const maxTime = times.reduce((first, second) => Math.max(first, second))
  const query = selectOwnedReadings(database, scope)
    .where("readings.occurredAt", ">=", minTime - MAX_ZONE_DIFFERENCE_MS)
    .where("readings.occurredAt", "<=", maxTime + MAX_ZONE_DIFFERENCE_MS)

  const counts = new Map<string, number>()
  let cursor: PageCursor | null = null
  do {
    const page = await loadReadingPage(query, { cursor, pageSize: PAGE_SIZE })
    for (const { id, content } of page.readings) {
      if (excludedIds.has(id)) continue
      const fingerprint = buildFingerprint(content)
      counts.set(fingerprint, (counts.get(fingerprint) ?? 0) + 1)
    }
    cursor = page.nextCursor
  } while (cursor)
  return counts
}
