import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import { rebuildDerivedRows } from "@/lib/records/derivedStorage"
import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { parseRecordRow } from "@/lib/records/rows"
import { putRecords, removeRecords } from "@/lib/records/storage"
import type { RecordType } from "@/lib/records/types"

const OWNER_TABLES = [
  "drafts",
  "syncCheckpoints",
  "photoSyncStates",
  "recordIdAliases",
  "accountIdentities",
] as const

/** A record, or the draft of a record that has not been saved yet. */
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

/** Moves the records and drafts of `rows`, or else all of them, and queues them for the target's sync. */
export async function transferOwnerRows(
  transaction: Database,
  sourceOwnerId: string,
  targetOwnerId: string,
  rows?: Pick<OwnerRow, "id">[],
): Promise<void> {
  const selectedRows = rows ?? (await listOwnerRows(transaction, sourceOwnerId))
  const ids = selectJsonValues(selectedRows.map(row => row.id))
  const records = transaction.selectFrom("records")
  const sourceRecords = records.where("ownerId", "=", sourceOwnerId)
  const selectedRecords = sourceRecords.where("id", "in", ids)

  // A backup restore can give both owners the same version under different ids.
  const targetVersions = records.select("mutationId").where("ownerId", "=", targetOwnerId)
  const duplicates = await selectedRecords
    .select("id")
    .where("mutationId", "in", targetVersions)
    .execute()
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
  await sql`
    update or ignore drafts set ownerId = ${targetOwnerId}
    where ownerId = ${sourceOwnerId} and recordId in ${ids}`.execute(transaction)
  await transaction.deleteFrom("deletedAccountRecords").where("recordId", "in", ids).execute()

  // A remaining record may reference a deck that has moved.
  const remainingRows = await sourceRecords.select("rowId").execute()
  await rebuildDerivedRows(
    transaction,
    remainingRows.map(row => row.rowId),
  )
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
