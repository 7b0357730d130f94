import { v5 as createNameUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"
import { splitIntoBatches } from "@/lib/database/operations"
import { parseRecordRow } from "@/lib/records/rows"
import { getOwnerId, type OwnerScope } from "@/lib/records/scope"
import type { JournalRecord } from "@/lib/records/types"

import type { ParsedReading } from "../format/types"
import { buildFingerprint } from "./fingerprint"
import { countFingerprints } from "./fingerprintStorage"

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
export async function findImportTargets(
  database: Database,
  readings: ParsedReading[],
  scope: OwnerScope,
): Promise<ImportTarget[]> {
  const targets = await findTargets(database, readings, getOwnerId(scope))
  const liveIds = new Set(
    targets.filter(({ storedRecord }) => storedRecord?.deletedAt === null).map(({ id }) => id),
  )
  const unmatchedTargets = targets.filter(({ id }) => !liveIds.has(id))
  if (unmatchedTargets.length === 0) return []

  const unmatchedReadings = unmatchedTargets.map(({ reading }) => reading)
  const counts = await countFingerprints(database, unmatchedReadings, liveIds, scope)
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
  ownerId: string,
): Promise<ImportTarget[]> {
  const records = await findRecords(
    database,
    readings.map(({ id }) => id),
  )
  const targets = readings.map(reading => {
    const isHidden = (records.get(reading.id)?.ownerId ?? ownerId) !== ownerId
    return { reading, id: isHidden ? createNameUuid(ownerId, reading.id) : reading.id }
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
