import type { Selectable } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { RecordsTable } from "@/lib/database/types"
import type { SyncState } from "@/lib/records/types"

type StoredVersion = Pick<
  Selectable<RecordsTable>,
  "mutationId" | "minorChangeTimesJson" | "syncState"
>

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
    .select(["id", "mutationId", "minorChangeTimesJson", "syncState"])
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

/** Deletes the quota tombstones that an erasure left. A complete pull brings the originals. */
export async function deleteQuotaTombstones(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom("records")
    .where("syncState", "=", "local")
    .where("ownerId", "=", userId)
    .where("contentJson", "is", null)
    .execute()
}
