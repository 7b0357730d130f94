import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction, splitIntoBatches } from "@/lib/database/operations"
import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { getOwnerId, type WriteScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import { createNextVersion } from "@/lib/records/version"
import { getFreeWindowStart } from "@/lib/records/visibility"

import {
  findRecords,
  isImportVersion,
  markAsImport,
  matchRows,
  type ReadingRecord,
  type RowMatch,
} from "./duplicates/matchRows"
import type { ImportedVersion, ParsedReading } from "./format/types"

export type ImportRequest = {
  readings: ParsedReading[]
  /** The stored versions whose differing values the user chose to replace with the file's. */
  replacedMutationIds?: Set<string>
  /** Also imports the readings that the user has deleted. */
  includesDeleted?: boolean
  /** `progress` runs from 0 to 1. */
  onProgress?: (progress: number) => void
}

/** Adds the new readings and updates the others: all of them, or none on a failure. */
export function importReadings(
  database: Database,
  request: ImportRequest,
  scope: WriteScope,
): Promise<ImportedVersion[]> {
  // A createdAt outside the free tier's window uses no quota.
  const maxCreatedAt = getFreeWindowStart(scope.now).toISOString()
  return runInTransaction(database, async transaction => {
    const batches = splitIntoBatches(await matchRows(transaction, request.readings, scope))
    const versions: ImportedVersion[] = []
    for (const [index, batch] of batches.entries()) {
      const records = batch.flatMap(match => {
        const record = buildRecord(match, request, maxCreatedAt, scope)
        const previousContent = (match.merge && match.record?.content) ?? null
        if (record) versions.push({ id: record.id, mutationId: record.mutationId, previousContent })
        return record ?? []
      })
      await putRecords(transaction, records)
      request.onProgress?.((index + 1) / batches.length)
    }
    return versions
  })
}

/** Deletes the added readings and reverts the updated ones, except those that were edited since. */
export function undoImport(
  database: Database,
  versions: ImportedVersion[],
  scope: WriteScope,
): Promise<void> {
  const deletedAt = scope.now.toISOString()
  return runInTransaction(database, async transaction => {
    for (const batch of splitIntoBatches(versions)) {
      const records = await findRecords(
        transaction,
        batch.map(({ id }) => id),
      )
      const revertedRecords = batch.flatMap(({ id, mutationId, previousContent }) => {
        const record = records.get(id)
        if (record?.mutationId !== mutationId) return []
        const changes = previousContent ? { content: previousContent } : { deletedAt }
        return { ...buildSuccessor(record, scope.now), ...changes }
      })
      await putRecords(transaction, revertedRecords)
    }
  })
}

/** Returns null if `match` needs no write. */
function buildRecord(
  match: RowMatch,
  request: ImportRequest,
  maxCreatedAt: string,
  scope: WriteScope,
): ReadingRecord | null {
  const { record, merge } = match
  if (record && merge) {
    const isReplaced = request.replacedMutationIds?.has(record.mutationId)
    if (!merge.changes.some(change => isReplaced || !change.isConflict)) return null
    const content = isReplaced ? merge.replacedContent : merge.filledContent
    return buildSuccessor({ ...record, content }, scope.now)
  }
  if (match.isDeleted && !request.includesDeleted) return null

  const { id, alternativeIds, rowNumber, hasTime, ...content } = match.row
  const createdAt = content.occurredAt < maxCreatedAt ? content.occurredAt : maxCreatedAt
  return {
    id: match.id,
    recordType: "reading",
    // A recently deleted reading may have text and photos that the row lacks.
    content: (match.isDeleted && record?.content) || content,
    ...markAsImport(createNextVersion(record, scope.now)),
    ...buildUnsyncedFields(getOwnerId(scope)),
    createdAt: record?.createdAt ?? createdAt,
  }
}

function buildSuccessor(record: ReadingRecord, now: Date): ReadingRecord {
  const version = { ...createNextVersion(record, now), ...buildUnsyncedFields(record.ownerId) }
  return { ...record, ...(isImportVersion(record) ? markAsImport(version) : version) }
}
