import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { parseRecordRow } from "@/lib/records/rows"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"

import { countLiveRecords, type RecordCounts } from "./recordCounts"
import { findSession } from "./storage"

/**
 * The guest's records, if a sign-in must ask before merging them. The device's first sign-in does
 * not ask. A later one does, because it may be another person's.
 */
export async function findUnconfirmedGuestRecords(
  database: Database,
): Promise<RecordCounts | null> {
  if (!(await findSession(database))) return null
  return countLiveRecords(database, "=", GUEST_OWNER_ID)
}

export async function mergeGuestRecords(transaction: Database, userId: string): Promise<void> {
  const rows = await transaction
    .selectFrom("records")
    .selectAll()
    .where("ownerId", "=", GUEST_OWNER_ID)
    .execute()
  const records = rows.map(row => ({ ...parseRecordRow(row), ...buildUnsyncedFields(userId) }))
  await putRecords(transaction, records)
  // A draft stays with the guest if the user already has one, or if it edits another account's record.
  await sql`
    update or ignore drafts set ownerId = ${userId}
    where ownerId = ${GUEST_OWNER_ID} and not exists (
      select 1 from records where records.id = drafts.recordId and records.ownerId != ${userId}
    )`.execute(transaction)
}
