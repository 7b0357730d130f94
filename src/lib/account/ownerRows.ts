import { keyBy } from "es-toolkit/array/keyBy"
import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import { rebuildDerivedRows } from "@/lib/records/derivedStorage"
import { detachDraft, moveDraft } from "@/lib/records/drafts/storage"
import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { mergeMinorFields } from "@/lib/records/minorFields"
import { parseRecordRow, selectLiveRecords } from "@/lib/records/rows"
import { putRecords, removeRecords } from "@/lib/records/storage"
import type { JournalRecord, RecordType } from "@/lib/records/types"

const OWNER_TABLES = [
  "drafts",
  "syncCheckpoints",
  "photoSyncStates",
  "recordIdAliases",
  "accountIdentities",
  "deletedOwners",
] as const

/** A record, or a draft whose record is deleted or has not been saved yet. */
export type OwnerRow = { id: string; kind: RecordType | "draft" | "tombstone" }

export async function listOwnerRows(database: Database, ownerId: string): Promise<OwnerRow[]> {
  const { rows } = await sql<OwnerRow>`
    select id, iif(deletedAt is null, recordType, 'tombstone') as kind
    from records where ownerId = ${ownerId}
    union all
    select recordId, 'draft' from drafts where ownerId = ${ownerId} and not exists (
      select 1 from records where id = recordId and ownerId = ${ownerId} and deletedAt is null
    )`.execute(database)
  return rows
}

/**
 * Moves the records and drafts of `rows`, or else all of them, and queues them for the target's
 * sync. A row of kind "draft" does not select the tombstone that has its id.
 */
export async function transferOwnerRows(
  transaction: Database,
  sourceOwnerId: string,
  targetOwnerId: string,
  rows?: { id: string; kind?: OwnerRow["kind"] }[],
): Promise<void> {
  const selectedRows = rows ?? (await listOwnerRows(transaction, sourceOwnerId))
  const ids = selectedRows.map(row => row.id)
  const recordIds = selectedRows.filter(row => row.kind !== "draft").map(row => row.id)
  await transferRecords(transaction, sourceOwnerId, targetOwnerId, recordIds)
  await transferDrafts(transaction, sourceOwnerId, targetOwnerId, ids)
  await transaction
    .deleteFrom("deletedAccountRecords")
    .where("recordId", "in", selectJsonValues(ids))
    .execute()
}

export async function deleteOwnerRows(transaction: Database, ownerId: string): Promise<void> {
  const records = transaction.selectFrom("records").where("ownerId", "=", ownerId)
  await transaction
    .deleteFrom("deletedAccountRecords")
    .where("recordId", "in", records.select("id"))
    .execute()
  const recordIds = (await records.select("id").execute()).map(row => row.id)
  await removeRecords(transaction, recordIds)
  for (const table of OWNER_TABLES) {
    await transaction.deleteFrom(table).where("ownerId", "=", ownerId).execute()
  }
}

async function transferRecords(
  transaction: Database,
  sourceOwnerId: string,
  targetOwnerId: string,
  ids: string[],
): Promise<void> {
  const records = transaction.selectFrom("records")
  const sourceRecords = records.where("ownerId", "=", sourceOwnerId)
  const selectedRecords = sourceRecords.where("id", "in", selectJsonValues(ids))

  // A backup restore can give both owners the same version under different ids.
  const targetVersions = records.select("mutationId").where("ownerId", "=", targetOwnerId)
  const duplicates = await selectedRecords
    .selectAll()
    .where("mutationId", "in", targetVersions)
    .execute()
  await transferMinorChanges(
    transaction,
    duplicates.flatMap(row => (row.minorChangeTimesJson ? parseRecordRow(row) : [])),
    targetOwnerId,
  )
  await removeRecords(
    transaction,
    duplicates.map(row => row.id),
  )

  const recordRows = await selectedRecords.selectAll().orderBy("rowId").execute()
  const localFields = buildUnsyncedFields(targetOwnerId)
  await putRecords(
    transaction,
    recordRows.map(row => ({ ...parseRecordRow(row), ...localFields })),
  )

  // A remaining record may reference a deck that has moved.
  const remainingRows = await sourceRecords.select("rowId").execute()
  await rebuildDerivedRows(
    transaction,
    remainingRows.map(row => row.rowId),
  )
}

/** Merges each of `sourceRecords` into the target owner's record with the same `mutationId`. */
async function transferMinorChanges(
  transaction: Database,
  sourceRecords: JournalRecord[],
  targetOwnerId: string,
): Promise<void> {
  const sourcesByMutationId = keyBy(sourceRecords, record => record.mutationId)
  const rows = await selectLiveRecords(transaction, "reading", { userId: targetOwnerId })
    .where("mutationId", "in", selectJsonValues(Object.keys(sourcesByMutationId)))
    .execute()
  const mergedRecords = rows.flatMap(row => {
    const target = parseRecordRow(row)
    const merged = mergeMinorFields(target, sourcesByMutationId[row.mutationId] ?? target)
    return merged === target ? [] : { ...merged, ...buildUnsyncedFields(targetOwnerId) }
  })
  await putRecords(transaction, mergedRecords)
}

async function transferDrafts(
  transaction: Database,
  sourceOwnerId: string,
  targetOwnerId: string,
  recordIds: string[],
): Promise<void> {
  const drafts = await transaction
    .selectFrom("drafts")
    .leftJoin("records", "records.id", "drafts.recordId")
    .select(["recordId", "records.ownerId as recordOwnerId"])
    .where("drafts.ownerId", "=", sourceOwnerId)
    .where("recordId", "in", selectJsonValues(recordIds))
    .execute()
  for (const { recordId, recordOwnerId } of drafts) {
    await moveDraft(transaction, { ownerId: sourceOwnerId, recordId }, targetOwnerId)
    // A save under the id of another owner's tombstone would be rejected.
    if (recordOwnerId !== null && recordOwnerId !== targetOwnerId) {
      await detachDraft(transaction, { ownerId: targetOwnerId, recordId })
    }
  }
}
