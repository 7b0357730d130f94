import type { Database } from "@/lib/database/createDatabase"
import { isConflictCopy } from "@/lib/records/conflictCopy"
import { writeLocalChange, type WriteScope } from "@/lib/records/localWrite"
import type { OwnerScope } from "@/lib/records/ownership"
import { parseRecordRow } from "@/lib/records/rows"
import { selectLiveRecords } from "@/lib/records/storage"
import { createNextVersion } from "@/lib/records/version"

import type { LiveRecord } from "./schema"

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
