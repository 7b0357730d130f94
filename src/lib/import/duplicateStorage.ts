import { v5 as createNameUuid } from "uuid"

import { splitIntoBatches } from "@/lib/database/batches"
import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage, type PageCursor } from "@/lib/readings/paging"
import { selectOwnedReadings } from "@/lib/readings/visibility"
import type { OwnerScope } from "@/lib/records/ownership"
import { parseRecordRow } from "@/lib/records/rows"
import type { JournalRecord } from "@/lib/records/schema"

import { buildFingerprint } from "./fingerprint"
import type { ParsedReading } from "./schema"

/** The same wall-clock time lies up to 28 hours apart in two time zones. */
const MAX_ZONE_DIFFERENCE_MS = 28 * 60 * 60 * 1000

/** `storedRecord` is the record that has `id`. For a new reading, that can only be a tombstone. */
export type ImportTarget = {
  reading: ParsedReading
  id: string
  storedRecord: JournalRecord | null
}

/**
 * Leaves out each reading that the journal already has: by id, which survives later edits, or by
 * content, which also covers readings that were never imported.
 */
export async function findNewReadings(
  database: Database,
  readings: ParsedReading[],
  scope: OwnerScope,
): Promise<ImportTarget[]> {
  const targets = await findTargets(database, readings, scope)
  const liveIds = new Set(
    targets.filter(({ storedRecord }) => storedRecord?.deletedAt === null).map(({ id }) => id),
  )
  const unmatchedTargets = targets.filter(({ id }) => !liveIds.has(id))
  if (unmatchedTargets.length === 0) return []

  const counts = await countFingerprints(database, readings, liveIds, scope)
  if (counts.size === 0) return unmatchedTargets
  return unmatchedTargets.filter(({ reading }) => {
    // Each stored reading accounts for one row.
    const fingerprint = buildFingerprint(reading)
    const count = counts.get(fingerprint) ?? 0
    if (count > 0) counts.set(fingerprint, count - 1)
    return count === 0
  })
}

/** An id that another owner on this device holds is replaced by one derived from it. */
async function findTargets(
  database: Database,
  readings: ParsedReading[],
  { userId }: OwnerScope,
): Promise<ImportTarget[]> {
  const records = await findRecords(
    database,
    readings.map(({ id }) => id),
  )
  const targets = readings.map(reading => {
    const ownerId = records.get(reading.id)?.ownerId
    const isHidden = userId !== null && ownerId !== undefined && ownerId !== userId
    return { reading, id: isHidden ? createNameUuid(userId, reading.id) : reading.id }
  })
  const derivedIds = targets.filter(({ reading, id }) => id !== reading.id).map(({ id }) => id)
  const derivedRecords = await findRecords(database, derivedIds)
  return targets.map(target => ({
    ...target,
    storedRecord: records.get(target.id) ?? derivedRecords.get(target.id) ?? null,
  }))
}

export async function findRecords(
  database: Database,
  ids: string[],
): Promise<Map<string, JournalRecord>> {
  const records = new Map<string, JournalRecord>()
  for (const batch of splitIntoBatches(ids)) {
    const rows = await database.selectFrom("records").selectAll().where("id", "in", batch).execute()
    for (const row of rows) records.set(row.id, parseRecordRow(row))
  }
  return records
}

/** Covers the stored readings in the period of `readings`, dormant ones included. */
async function countFingerprints(
  database: Database,
  readings: ParsedReading[],
  excludedIds: Set<string>,
  scope: OwnerScope,
): Promise<Map<string, number>> {
  const times = readings.map(({ occurredAt }) => Date.parse(occurredAt))
  const query = selectOwnedReadings(database, scope)
    .where(
      "readings.occurredAt",
      ">=",
      times.reduce((first, second) => Math.min(first, second)) - MAX_ZONE_DIFFERENCE_MS,
    )
    .where(
      "readings.occurredAt",
      "<=",
      times.reduce((first, second) => Math.max(first, second)) + MAX_ZONE_DIFFERENCE_MS,
    )

  const counts = new Map<string, number>()
  let cursor: PageCursor | null = null
  do {
    const page = await loadReadingPage(query, { cursor, pageSize: 500 })
    for (const { id, content } of page.readings) {
      if (excludedIds.has(id)) continue
      const fingerprint = buildFingerprint(content)
      counts.set(fingerprint, (counts.get(fingerprint) ?? 0) + 1)
    }
    cursor = page.nextCursor
  } while (cursor)
  return counts
}
