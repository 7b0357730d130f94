import { sql, type Selectable } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { RecordsTable } from "@/lib/database/schema"
import type { SyncState } from "@/lib/records/metadata"
import { parseRecordRow } from "@/lib/records/rows"
import type { JournalRecord } from "@/lib/records/schema"

const MAX_BATCH_RECORD_COUNT = 500
// Small enough to be sent within the request timeout on a slow connection.
const TARGET_BATCH_BYTE_COUNT = 256 * 1024
const METADATA_BYTE_COUNT = 260

type StoredVersion = Pick<Selectable<RecordsTable>, "mutationId" | "syncState">

/** The next records to push. The batch ends with the record that reaches the target size. */
export async function loadPendingBatch(
  database: Database,
  ownerId: string,
): Promise<JournalRecord[]> {
  const byteCount = sql`${METADATA_BYTE_COUNT} + octet_length(ancestorMutationIdsJson)
    + coalesce(octet_length(contentJson), 0)`
  const { rows } = await sql<Selectable<RecordsTable>>`
    with candidates as (
      select rowId, ${byteCount} as byteCount from records
      where syncState = 'pending' and ownerId = ${ownerId}
      order by rowId limit ${sql.lit(MAX_BATCH_RECORD_COUNT)}
    ), offsets as (
      select rowId, sum(byteCount) over (order by rowId) - byteCount as byteOffset from candidates
    )
    select records.* from offsets join records using (rowId)
    where byteOffset < ${TARGET_BATCH_BYTE_COUNT}`.execute(database)
  return rows.map(row => parseRecordRow(row))
}

export async function countRecordsInState(
  database: Database,
  ownerId: string,
  syncState: SyncState,
): Promise<number> {
  const { recordCount } = await database
    .selectFrom("records")
    .select(({ fn }) => fn.countAll<number>().as("recordCount"))
    .where("syncState", "=", syncState)
    .where("ownerId", "=", ownerId)
    .executeTakeFirstOrThrow()
  return recordCount
}

/** The stored versions of `records`, by record id. */
export async function loadStoredVersions(
  database: Database,
  records: { id: string }[],
): Promise<Map<string, StoredVersion>> {
  const ids = records.map(record => record.id)
  const rows = await database
    .selectFrom("records")
    .select(["id", "mutationId", "syncState"])
    .where("id", "in", ids)
    .execute()
  return new Map(rows.map(row => [row.id, row]))
}

export async function markRecordsSynced(database: Database, ids: string[]): Promise<void> {
  await database
    .updateTable("records")
    .set({ syncState: "synced", syncErrorCode: null, ancestorMutationIdsJson: "[]" })
    .where("id", "in", ids)
    .execute()
}

export async function markRecordFailed(
  database: Database,
  id: string,
  syncErrorCode: string,
): Promise<void> {
  await database
    .updateTable("records")
    .set({ syncState: "failed", syncErrorCode })
    .where("id", "=", id)
    .execute()
}

/** Queues the owner's records that are in `syncState` for another push. */
export async function markRecordsPending(
  database: Database,
  filter: { ownerId: string; syncState: SyncState },
): Promise<void> {
  await database
    .updateTable("records")
    .set({ syncState: "pending", syncErrorCode: null })
    .where(({ and }) => and(filter))
    .execute()
}
