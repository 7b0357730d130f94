import type { Database } from "@/lib/database/createDatabase"
import {
  insertRows,
  runInTransaction,
  selectJsonValues,
  splitIntoBatches,
} from "@/lib/database/operations"

import { runWithIdentityUpdate } from "./collectionChange"
import { type StoredRecord, deleteDerivedRows, insertDerivedRows } from "./derivedStorage"
import { parseRecordRow, selectLiveRecords, serializeRecord, type RecordRow } from "./rows"
import type { OwnerScope } from "./scope"
import type { JournalRecord } from "./types"

export async function findLiveRecord<Result extends JournalRecord>(
  database: Database,
  { recordType, id }: Pick<Result, "recordType" | "id">,
  scope: OwnerScope,
): Promise<Result | null> {
  const row = await selectLiveRecords(database, recordType, scope)
    .where("id", "=", id)
    .executeTakeFirst()
  return row ? parseRecordRow<Result>(row) : null
}

/** Finds a record of any owner, tombstones included. */
export async function findRecord(database: Database, id: string): Promise<JournalRecord | null> {
  const row = await database
    .selectFrom("records")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst()
  return row ? parseRecordRow(row) : null
}

/** The unparsed rows of `ids`, by id. They may be tombstones, and of any owner. */
export async function findRecordRows(
  database: Database,
  ids: string[],
): Promise<Map<string, RecordRow>> {
  const query = database.selectFrom("records").selectAll().where("id", "in", selectJsonValues(ids))
  return new Map((await query.execute()).map(row => [row.id, row]))
}

/** Inserts or replaces `records`, whose ids must be distinct, and rebuilds their derived rows. */
export async function putRecords(database: Database, records: JournalRecord[]): Promise<void> {
  await runInTransaction(database, async transaction => {
    for (const batch of splitIntoBatches(records)) await putBatch(transaction, batch)
  })
}

/** Removes records from this device only: it leaves no tombstone to sync. */
export async function removeRecords(database: Database, ids: string[]): Promise<void> {
  await runInTransaction(database, async transaction => {
    await clearDerivedRows(transaction, ids)
    await transaction.deleteFrom("records").where("id", "in", selectJsonValues(ids)).execute()
  })
}

async function putBatch(database: Database, records: JournalRecord[]): Promise<void> {
  const storedRecords = await runWithIdentityUpdate(database, records, () =>
    replaceRows(database, records),
  )
  await insertDerivedRows(database, storedRecords)
}

async function replaceRows(database: Database, records: JournalRecord[]): Promise<StoredRecord[]> {
  const nextRowId = await getNextRowId(database)
  const previousRowIds = await clearDerivedRows(
    database,
    records.map(record => record.id),
  )
  // A record keeps its rowId, which orders readings that have the same occurredAt.
  const storedRecords = records.map((record, index) => ({
    record,
    rowId: previousRowIds.get(record.id) ?? nextRowId + index,
  }))
  const rows = storedRecords.map(({ record, rowId }) => serializeRecord(record, rowId))
  await insertRows(database, "records", rows, ["rowId", "id"])
  return storedRecords
}

/** Deletes the derived rows of the stored records among `ids`, and returns their rowIds by id. */
async function clearDerivedRows(database: Database, ids: string[]): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom("records")
    .select(["id", "rowId"])
    .where("id", "in", selectJsonValues(ids))
    .execute()
  const rowIds = new Map(rows.map(row => [row.id, row.rowId]))
  if (rowIds.size > 0) await deleteDerivedRows(database, [...rowIds.values()])
  return rowIds
}

async function getNextRowId(database: Database): Promise<number> {
  const { maxRowId } = await database
    .selectFrom("records")
    .select(({ fn }) => fn.max<number | null>("rowId").as("maxRowId"))
    .executeTakeFirstOrThrow()
  return (maxRowId ?? 0) + 1
}
