import type { Database } from "@/lib/database/createDatabase"
import { writeLocalChange } from "@/lib/records/localWrite"
import { parseRecordRow, selectLiveRecords } from "@/lib/records/rows"
import type { OwnerScope, WriteScope } from "@/lib/records/scope"
import type { LiveRecord } from "@/lib/records/types"
import { createNextVersion, isConflictCopy } from "@/lib/records/version"

/** The source of a conflict copy, or a conflict copy of any other record. */
export async function findConflictingRecord(
  database: Database,
  record: LiveRecord,
  scope: OwnerScope,
): Promise<LiveRecord | null> {
  const row = await selectLiveRecords(database, record.recordType, scope)
    .where("id", "!=", record.id)
    .where(({ eb }) =>
      isConflictCopy(record)
        ? eb("id", "=", record.conflictSourceId)
        : eb("conflictSourceId", "=", record.id),
    )
    .executeTakeFirst()
  return row ? parseRecordRow<LiveRecord>(row) : null
}

export async function keepConflictCopy(
  database: Database,
  copy: LiveRecord,
  scope: WriteScope,
): Promise<void> {
  const version = { ...createNextVersion(copy, scope.now), conflictSourceId: copy.id }
  await writeLocalChange(database, { ...copy, ...version }, scope)
}
