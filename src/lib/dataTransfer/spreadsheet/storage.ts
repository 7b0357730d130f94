import { partition } from "es-toolkit/array/partition"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction, splitIntoBatches } from "@/lib/database/operations"
import { buildLocalChange, buildUnsyncedFields } from "@/lib/records/localWrite"
import { preserveNoteDate } from "@/lib/records/outcomeNotes"
import { parseRecordRow } from "@/lib/records/rows"
import { getOwnerId, type WriteScope } from "@/lib/records/scope"
import { findRecordRows, putRecords } from "@/lib/records/storage"
import { createNextVersion, isImportVersion, markAsImport } from "@/lib/records/version"
import { getFreeWindowStart } from "@/lib/records/visibility"

import { matchRows, pickContent, type ReadingRecord, type RowMatch } from "./duplicates/matchRows"
import type { ImportedVersion, ImportRequest } from "./format/types"

type Write = Pick<ImportedVersion, "previousContent"> & { record: ReadingRecord }

/** Adds the new readings and updates the others: all of them, or none on a failure. */
export function importReadings(
  database: Database,
  request: ImportRequest,
  scope: WriteScope,
): Promise<ImportedVersion[]> {
  // A createdAt outside the free tier's window uses no quota.
  const maxCreatedAt = getFreeWindowStart(scope.now).toISOString()

  function listWrites(match: RowMatch): Write[] {
    const { changes, isDeleted } = match
    const record = match.record && preserveNoteDate(match.record, scope.now)
    if (isDeleted && !request.includesDeleted) return []
    if (!record?.content || !(changes || isDeleted))
      return [{ record: buildNewRecord(match, maxCreatedAt, scope), previousContent: null }]
    // A deleted reading keeps its content, which may have text and photos that the row lacks.
    if (!changes) return [{ record: buildSuccessor(record, scope.now), previousContent: null }]

    const isReplaced = request.replacedMutationIds?.has(record.mutationId)
    const [conflicts, fills] = partition(changes, change => change.isConflict)
    if (!isReplaced && fills.length === 0) return []
    const values = [...fills, ...(isReplaced ? conflicts : [])].map(change => change.values)
    const content = Object.assign({}, record.content, ...values)
    const deletions = (isReplaced ? match.supersededRecords : []).map(other => ({
      record: markAsImport(buildTombstone(other, scope.now)),
      previousContent: other.content,
    }))
    const successor = buildSuccessor({ ...record, content }, scope.now)
    return [{ record: successor, previousContent: record.content }, ...deletions]
  }

  return runInTransaction(database, async transaction => {
    const writes = (await matchRows(transaction, request, scope)).flatMap(listWrites)
    const batches = splitIntoBatches(writes.map(write => write.record))
    for (const [index, batch] of batches.entries()) {
      await putRecords(transaction, batch)
      request.onProgress?.((index + 1) / batches.length)
    }
    return writes.map(({ record: { id, mutationId }, ...write }) => ({ id, mutationId, ...write }))
  })
}

/** Deletes the added readings and reverts the updated ones, except those that were edited since. */
export function undoImport(
  database: Database,
  versions: ImportedVersion[],
  { now }: WriteScope,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    for (const batch of splitIntoBatches(versions)) {
      const ids = batch.map(({ id }) => id)
      const rows = await findRecordRows(transaction, ids)
      const revertedRecords = batch.flatMap(({ id, mutationId, previousContent }) => {
        const row = rows.get(id)
        if (row?.mutationId !== mutationId) return []
        const record = parseRecordRow<ReadingRecord>(row)
        if (previousContent) return buildSuccessor({ ...record, content: previousContent }, now)
        // Recently deleted omits an import version, so nothing can restore its content.
        return buildTombstone(isImportVersion(record) ? { ...record, content: null } : record, now)
      })
      await putRecords(transaction, revertedRecords)
    }
  })
}

function buildNewRecord(match: RowMatch, maxCreatedAt: string, scope: WriteScope): ReadingRecord {
  const content = pickContent(match.row)
  const createdAt = content.occurredAt < maxCreatedAt ? content.occurredAt : maxCreatedAt
  return {
    id: match.id,
    recordType: "reading",
    content,
    ...markAsImport(createNextVersion(match.record ?? null, scope.now)),
    ...buildUnsyncedFields(getOwnerId(scope)),
    createdAt: match.record?.createdAt ?? createdAt,
  }
}

/** The successor of an import version is one too. */
function buildSuccessor(record: ReadingRecord, now: Date): ReadingRecord {
  const successor = buildLocalChange(record, now)
  return isImportVersion(record) ? markAsImport(successor) : successor
}

function buildTombstone(record: ReadingRecord, now: Date): ReadingRecord {
  return { ...buildSuccessor(record, now), deletedAt: now.toISOString() }
}
