import { sql, type Selectable } from "kysely"

import type { SyncRecord } from "@/lib/api/types"
import type { Database } from "@/lib/database/createDatabase"
import type { RecordsTable } from "@/lib/database/types"
import { parseRecordRow } from "@/lib/records/rows"
import type { JournalRecord } from "@/lib/records/types"

import { applyIdAliases } from "./idAliases"
import { convertToSyncRecord } from "./recordConversion"

const MAX_BATCH_RECORD_COUNT = 500
// Small enough that a request lost on a slow connection is cheap to repeat.
const TARGET_BATCH_BYTE_COUNT = 256 * 1024
// The approximate JSON size of a record without its content and ancestors.
const METADATA_BYTE_COUNT = 260

type PendingBatch = {
  records: JournalRecord[]
  /** `records` in the request's format, under their server ids. */
  syncRecords: SyncRecord[]
  lastRowId: number
}

/** The batch ends with the record that reaches the target size. Null if no pending row follows. */
export async function loadPendingBatch(
  database: Database,
  ownerId: string,
  afterRowId: number,
): Promise<PendingBatch | null> {
  const byteCount = sql`${METADATA_BYTE_COUNT} + octet_length(ancestorMutationIdsJson)
    + coalesce(octet_length(contentJson), 0)`
  const { rows } = await sql<Selectable<RecordsTable>>`
    with candidates as (
      select rowId, ${byteCount} as byteCount from records
      where syncState = 'pending' and ownerId = ${ownerId} and rowId > ${afterRowId}
      order by rowId limit ${sql.lit(MAX_BATCH_RECORD_COUNT)}
    ), offsets as (
      select rowId, sum(byteCount) over (order by rowId) - byteCount as byteOffset from candidates
    )
    select records.* from offsets join records using (rowId)
    where byteOffset < ${TARGET_BATCH_BYTE_COUNT}`.execute(database)
  if (rows.length === 0) return null

  const records = rows.map(row => parseRecordRow(row))
  return {
    records,
    syncRecords: (await applyIdAliases(database, ownerId, records)).map(convertToSyncRecord),
    lastRowId: Math.max(...rows.map(row => row.rowId)),
  }
}
