import { groupBy } from "es-toolkit/array/groupBy"

import type { Database } from "@/lib/database/createDatabase"
import { splitIntoBatches, insertRows, selectJsonValues } from "@/lib/database/operations"
import type { DerivedTables } from "@/lib/database/types"

import type { Collection } from "./collection"
import { loadCollection } from "./collectionStorage"
import type { DerivedRows } from "./derivedRows"
import { listPhotos, RECORD_TYPES } from "./recordTypes"
import { parseRecordRow } from "./rows"
import type { JournalRecord, LiveRecord, RecordType } from "./types"

export type StoredRecord = { record: JournalRecord; rowId: number }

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
  for (const [userId, ownRecords] of Object.entries(
    groupBy(records, ({ record }) => record.ownerId),
  )) {
    await insertOwnerRows(database, ownRecords, await loadCollection(database, { userId }))
  }
}

export async function rebuildDerivedRows(database: Database, rowIds: number[]): Promise<void> {
  for (const batch of splitIntoBatches(rowIds)) {
    const rows = await database
      .selectFrom("records")
      .selectAll()
      .where("rowId", "in", selectJsonValues(batch))
      .execute()
    const records = rows.map(row => ({ record: parseRecordRow(row), rowId: row.rowId }))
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
  const rowIdList = selectJsonValues(rowIds)
  for (const table of DERIVED_TABLES) {
    await database.deleteFrom(table).where("recordRowId", "in", rowIdList).execute()
  }
}

async function insertOwnerRows(
  database: Database,
  records: StoredRecord[],
  collection: Collection,
): Promise<void> {
  const rowsByRecord = records.map(({ record, rowId }) => {
    const rows = isLiveRecord(record) ? buildDerivedRows(record, rowId, collection) : {}
    // A tombstone keeps its photos until its content is purged.
    rows.photos = listPhotos(record).map(({ id }) => ({ recordRowId: rowId, id }))
    return rows
  })
  for (const table of DERIVED_TABLES) {
    const rows: DerivedTables[DerivedTable][] = []
    for (const recordRows of rowsByRecord) rows.push(...(recordRows[table] ?? []))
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

function isLiveRecord(record: JournalRecord): record is LiveRecord {
  return record.deletedAt === null && record.content !== null
}
