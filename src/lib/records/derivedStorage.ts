import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { insertRows } from "@/lib/database/operations"
import type { DerivedTables } from "@/lib/database/types"

import type { DerivedRows } from "./derivedRows"
import { listPhotoIds, RECORD_TYPES } from "./recordTypes"
import type { JournalRecord, LiveRecord, RecordType } from "./types"

export type StoredRecord = JournalRecord & { rowId: number }

type DerivedTable = keyof DerivedTables

/** The column that holds the `rowId` of the record from which a row is derived. */
const ROW_ID_COLUMNS: { [Table in DerivedTable]: keyof DerivedTables[Table] } = {
  readings: "recordRowId",
  drawnCards: "recordRowId",
  photos: "recordRowId",
  readingSearch: "rowid",
}
const DERIVED_TABLES = Object.keys(ROW_ID_COLUMNS) as DerivedTable[]

export async function insertDerivedRows(
  database: Database,
  records: StoredRecord[],
): Promise<void> {
  const rowsByRecord = records.map(record => ({
    ...(isLiveRecord(record) ? buildDerivedRows(record, record.rowId) : {}),
    // A tombstone keeps its photos until its content is purged.
    photos: listPhotoIds([record]).map(id => ({ recordRowId: record.rowId, id })),
  }))
  for (const table of DERIVED_TABLES) {
    const rows = rowsByRecord.flatMap<DerivedTables[DerivedTable]>(rows => rows[table] ?? [])
    await insertRows(database, table, rows)
  }
}

export async function deleteDerivedRows(database: Database, rowIds: number[]): Promise<void> {
  for (const table of DERIVED_TABLES) {
    await database.deleteFrom(table).where(sql.ref(ROW_ID_COLUMNS[table]), "in", rowIds).execute()
  }
}

function buildDerivedRows<Type extends RecordType>(
  record: LiveRecord<Type>,
  rowId: number,
): DerivedRows {
  return RECORD_TYPES[record.recordType].buildDerivedRows(record, rowId)
}

function isLiveRecord(record: StoredRecord): record is StoredRecord & LiveRecord {
  return record.deletedAt === null && record.content !== null
}
