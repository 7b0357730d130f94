import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction, splitIntoBatches } from "@/lib/database/operations"
import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { getOwnerId, type WriteScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { JournalRecord, Reading } from "@/lib/records/types"
import { createNextVersion } from "@/lib/records/version"
import { getFreeWindowStart } from "@/lib/records/visibility"

import { findImportTargets, findRecords, type ImportTarget } from "./duplicates/targetStorage"
import type { ImportedVersion, ParsedReading } from "./format/types"

export type ImportRequest = {
  readings: ParsedReading[]
  /** `progress` runs from 0 to 1. */
  onProgress?: (progress: number) => void
}

/** Stores the readings that the journal does not have yet: all of them, or none on a failure. */
export function importReadings(
  database: Database,
  { readings, onProgress }: ImportRequest,
  scope: WriteScope,
): Promise<ImportedVersion[]> {
  return runInTransaction(database, async transaction => {
    const targets = await findImportTargets(transaction, readings, scope)
    const versions: ImportedVersion[] = []
    for (const batch of splitIntoBatches(targets)) {
      const records = batch.map(target => buildRecord(target, scope))
      await putRecords(transaction, records)
      versions.push(...records.map(({ id, mutationId }) => ({ id, mutationId })))
      onProgress?.(versions.length / targets.length)
    }
    return versions
  })
}

/** Deletes the imported readings, except those that have been edited since. */
export function undoImport(
  database: Database,
  versions: ImportedVersion[],
  scope: WriteScope,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    for (const batch of splitIntoBatches(versions)) {
      const records = await findRecords(
        transaction,
        batch.map(({ id }) => id),
      )
      const tombstones = batch.flatMap(({ id, mutationId }) => {
        const record = records.get(id)
        return record?.mutationId === mutationId ? [buildTombstone(record, scope.now)] : []
      })
      await putRecords(transaction, tombstones)
    }
  })
}

function buildRecord({ reading, id, storedRecord }: ImportTarget, scope: WriteScope): Reading {
  const { id: parsedId, rowNumber, ...content } = reading
  // A createdAt outside the free tier's window uses no quota.
  const createdAt = Math.min(
    Date.parse(content.occurredAt),
    getFreeWindowStart(scope.now).getTime(),
  )
  return {
    ...createNextVersion(storedRecord, scope.now),
    ...buildUnsyncedFields(storedRecord?.ownerId ?? getOwnerId(scope)),
    id,
    recordType: "reading",
    createdAt: new Date(createdAt).toISOString(),
    content,
  }
}

function buildTombstone(record: JournalRecord, now: Date): JournalRecord {
  return {
    ...record,
    ...createNextVersion(record, now),
    ...buildUnsyncedFields(record.ownerId),
    deletedAt: now.toISOString(),
  }
}
