import { groupBy } from "es-toolkit/array/groupBy"

import type { Database } from "@/lib/database/createDatabase"
import { splitIntoBatches, insertRows } from "@/lib/database/operations"
import type { DerivedTables } from "@/lib/database/types"

import type { Collection } from "./collection"
import { loadCollection } from "./collectionStorage"
import type { DerivedRows } from "./derivedRows"
import { listPhotoIds, RECORD_TYPES } from "./recordTypes"
import { parseRecordRow } from "./rows"
import type { JournalRecord, LiveRecord, RecordType } from "./types"

export type StoredRecord = JournalRecord & { rowId: number }

type DerivedTable = keyof DerivedTables

const DERIVED_TABLES: DerivedTable[] = [
  "readings",
  "readingTags",
  "readingTexts",
  "drawnCards",
  "deckCards",
  "deckReferences",
  "photos",
]

/** `records` must already be stored, because their owner's collection may include some of them. */
export async function insertDerivedRows(
  database: Database,
  records: StoredRecord[],
): Promise<void> {
  for (const [userId, ownRecords] of Object.entries(groupBy(records, record => record.ownerId))) {
    await insertOwnerRows(database, ownRecords, await loadCollection(database, { userId }))
  }
}

export async function rebuildDerivedRows(database: Database, rowIds: number[]): Promise<void> {
  for (const batch of splitIntoBatches(rowIds)) {
    const rows = await database
      .selectFrom("records")
      .selectAll()
      .where("rowId", "in", batch)
      .execute()
    const records = rows.map(row => ({ ...parseRecordRow(row), rowId: row.rowId }))
    await deleteDerivedRows(database, batch)
    await insertDerivedRows(database, records)
  }
}

export async function rebuildAllDerivedRows(database: Database): Promise<void> {
  const rows = await database.selectFrom("records").select("rowId").execute()
  const rowIds = rows.map(row => row.rowId)
  await rebuildDerivedRows(database, rowIds)
}

export async function deleteDerivedRows(database: Database, rowIds: number[]): Promise<void> {
  for (const table of DERIVED_TABLES) {
    await database.deleteFrom(table).where("recordRowId", "in", rowIds).execute()
  }
}

async function insertOwnerRows(
  database: Database,
  records: StoredRecord[],
  collection: Collection,
): Promise<void> {
  const rowsByRecord = records.map(record => ({
    ...(isLiveRecord(record) ? buildDerivedRows(record, record.rowId, collection) : {}),
    // A tombstone keeps its photos until its content is purged.
    photos: listPhotoIds([record]).map(id => ({ recordRowId: record.rowId, id })),
  }))
  for (const table of DERIVED_TABLES) {
    const rows = rowsByRecord.flatMap<DerivedTables[DerivedTable]>(rows => rows[table] ?? [])
    await insertRows(database, table, rows)
  }
}

function buildDerivedRows<Type extends RecordType>(
  record: LiveRecord<Type>,
  rowId: number,
  collection: Collection,
): DerivedRows {
  return RECORD_TYPES[record.recordType].buildDerivedRows(record, rowId, collection)
}

function isLiveRecord(record: StoredRecord): record is StoredRecord & LiveRecord {
  return record.deletedAt === null && record.content !== null
}
