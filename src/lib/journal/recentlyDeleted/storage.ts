import type { Database } from "@/lib/database/createDatabase"
import { compactDatabase, runInTransaction, selectJsonValues } from "@/lib/database/operations"
import { deleteDeck } from "@/lib/decks/deletion"
import { deleteUnreferencedPhotos, type JournalStorage } from "@/lib/photos/photoCleanup"
import { parseDraftPhotoIds } from "@/lib/records/drafts/storage"
import { buildLocalChange, buildBackdatedChange, deleteRecord } from "@/lib/records/localWrite"
import { preserveNoteDate } from "@/lib/records/outcomeNotes"
import { listPhotoIds } from "@/lib/records/recordTypes"
import { parseRecordRow } from "@/lib/records/rows"
import { isInOwnerScope, type JournalScope, type WriteScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { LiveRecord } from "@/lib/records/types"
import { isImportVersion } from "@/lib/records/version"

import { groupDeletedRecords, RETENTION_MS, type DeletedRecord, type Deletion } from "./deletions"

/** `records` are the versions that were on screen. Returns the ids that `restoreRecords` takes. */
export function deleteRecords(
  database: Database,
  records: LiveRecord[],
  scope: WriteScope,
): Promise<string[]> {
  return runInTransaction(database, async transaction => {
    const deletedIds: string[] = []
    for (const record of records) {
      if (record.recordType === "deck") {
        deletedIds.push(...(await deleteDeck(transaction, record, scope)))
      } else {
        await deleteRecord(transaction, preserveNoteDate(record, scope.now), scope)
        deletedIds.push(record.id)
      }
    }
    return deletedIds
  })
}

/** The latest deletion comes first. The tombstones of an undone import are omitted. */
export async function listDeletions(database: Database, scope: JournalScope): Promise<Deletion[]> {
  const records = await listDeletedRecords(database, scope)
  return groupDeletedRecords(
    records.filter(record => !isImportVersion(record)),
    scope,
  )
}

/** A restored reading keeps its `createdAt`, so it is no new quota event. */
export function restoreRecords(
  database: Database,
  ids: string[],
  scope: WriteScope,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const records = await listDeletedRecords(transaction, scope, ids)
    await putRecords(transaction, records.map(buildBackdatedChange))
  })
}

/** Replaces tombstones with versions that have no content. Sync erases the other copies. */
export async function eraseRecords(
  storage: JournalStorage,
  ids: string[],
  scope: WriteScope,
): Promise<void> {
  const photoIds = await runInTransaction(storage.database, async transaction => {
    const records = await listDeletedRecords(transaction, scope, ids)
    await putRecords(
      transaction,
      records.map(record => ({
        ...buildLocalChange(record, scope.now),
        deletedAt: record.deletedAt,
        content: null,
      })),
    )
    const drafts = await transaction
      .deleteFrom("drafts")
      .where("recordId", "in", selectJsonValues(records.map(record => record.id)))
      .returning("photoIdsJson")
      .execute()
    return [...listPhotoIds(records), ...drafts.flatMap(parseDraftPhotoIds)]
  })
  await deleteUnreferencedPhotos(storage, photoIds)
  await compactDatabase(storage.database)
}

async function listDeletedRecords(
  database: Database,
  scope: WriteScope,
  ids?: string[],
): Promise<DeletedRecord[]> {
  const query = database
    .selectFrom("records")
    .selectAll()
    .where("deletedAt", ">", scope.now.getTime() - RETENTION_MS)
    .where("contentJson", "is not", null)
    .where(isInOwnerScope("records", scope))
    .orderBy("deletedAt", "desc")
  const rows = await (ids ? query.where("id", "in", selectJsonValues(ids)) : query).execute()
  return rows.map(parseRecordRow<DeletedRecord>)
}
