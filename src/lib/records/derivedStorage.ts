import type { InsertObject } from "kysely"

import { splitIntoBatches } from "@/lib/database/batches"
import type { Database } from "@/lib/database/createDatabase"
import type { Tables } from "@/lib/database/schema"

import {
  buildDrawnCardRows,
  buildReadingRow,
  buildSearchRow,
  type StoredReading,
} from "./derivedRows"
import type { JournalRecord } from "./schema"

export type StoredRecord = JournalRecord & { rowId: number }

export async function insertDerivedRows(
  database: Database,
  records: StoredRecord[],
): Promise<void> {
  const readings = records.filter(isLiveReading)
  const photoRows = records.flatMap(
    ({ rowId, content }) => content?.photos.map(({ id }) => ({ recordRowId: rowId, id })) ?? [],
  )
  await insertRows(database, "readings", readings.map(buildReadingRow))
  await insertRows(database, "drawnCards", readings.flatMap(buildDrawnCardRows))
  await insertRows(database, "readingSearch", readings.map(buildSearchRow))
  await insertRows(database, "photos", photoRows)
}

export async function deleteDerivedRows(database: Database, rowIds: number[]): Promise<void> {
  await database.deleteFrom("readings").where("recordRowId", "in", rowIds).execute()
  await database.deleteFrom("drawnCards").where("recordRowId", "in", rowIds).execute()
  await database.deleteFrom("readingSearch").where("rowid", "in", rowIds).execute()
  await database.deleteFrom("photos").where("recordRowId", "in", rowIds).execute()
}

function isLiveReading(record: StoredRecord): record is StoredReading {
  return record.recordType === "reading" && record.deletedAt === null && record.content !== null
}

async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: InsertObject<Tables, Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    // A failure rolls back the whole transaction, so OR FAIL spares SQLite a statement journal.
    await database.insertInto(table).orFail().values(batch).execute()
  }
}
