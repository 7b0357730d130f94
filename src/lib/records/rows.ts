import type { Insertable, Selectable, SelectQueryBuilder } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { RecordsTable, Tables } from "@/lib/database/types"

import { applyRecordDefaults } from "./recordTypes"
import { isInOwnerScope, type OwnerScope } from "./scope"
import type { JournalRecord, RecordType } from "./types"
import { truncateAncestors } from "./version"

export type RecordRow = Selectable<RecordsTable>

/** The caller's query determines `Result`. Content is validated when written, not when read. */
export function parseRecordRow<Result extends JournalRecord = JournalRecord>(
  row: RecordRow,
): Result {
  const record = {
    id: row.id,
    recordType: row.recordType,
    ownerId: row.ownerId,
    createdAt: new Date(row.createdAt).toISOString(),
    updatedAt: new Date(row.updatedAt).toISOString(),
    deletedAt: row.deletedAt === null ? null : new Date(row.deletedAt).toISOString(),
    mutationId: row.mutationId,
    ancestorMutationIds: truncateAncestors(JSON.parse(row.ancestorMutationIdsJson)),
    conflictSourceId: row.conflictSourceId,
    minorChangeTimes: row.minorChangeTimesJson ? JSON.parse(row.minorChangeTimesJson) : undefined,
    syncState: row.syncState,
    syncErrorCode: row.syncErrorCode,
    content:
      row.contentJson === null
        ? null
        : applyRecordDefaults(row.recordType, JSON.parse(row.contentJson)),
  }
  return record as Result
}

export function serializeRecord(record: JournalRecord, rowId: number): Insertable<RecordsTable> {
  return {
    rowId,
    id: record.id,
    recordType: record.recordType,
    ownerId: record.ownerId,
    createdAt: Date.parse(record.createdAt),
    updatedAt: Date.parse(record.updatedAt),
    deletedAt: record.deletedAt === null ? null : Date.parse(record.deletedAt),
    mutationId: record.mutationId,
    ancestorMutationIdsJson: JSON.stringify(record.ancestorMutationIds),
    conflictSourceId: record.conflictSourceId,
    minorChangeTimesJson: serializeMinorChangeTimes(record),
    syncState: record.syncState,
    syncErrorCode: record.syncErrorCode,
    contentJson: record.content === null ? null : JSON.stringify(record.content),
  }
}

export function serializeMinorChangeTimes({ minorChangeTimes }: JournalRecord): string | null {
  return minorChangeTimes ? JSON.stringify(minorChangeTimes) : null
}

export function selectLiveRecords(
  database: Database,
  recordType: RecordType,
  scope: OwnerScope,
): SelectQueryBuilder<Tables, "records", RecordRow> {
  return database
    .selectFrom("records")
    .selectAll()
    .where("recordType", "=", recordType)
    .where("deletedAt", "is", null)
    .where(isInOwnerScope("records", scope))
}
