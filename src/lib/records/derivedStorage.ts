import type { Database } from "@/lib/database/createDatabase"
import { insertRows } from "@/lib/database/operations"

import {
  buildDrawnCardRows,
  buildReadingRow,
  buildSearchRow,
  type StoredReading,
} from "./derivedRows"
import type { JournalRecord } from "./types"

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
