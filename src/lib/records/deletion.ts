import type { Database } from "@/lib/database/createDatabase"

import { writeLocalChange, type WriteScope } from "./localWrite"
import type { JournalRecord } from "./schema"
import { createNextVersion } from "./version"

/** `baseRecord` is the version that was on screen when the confirmation opened. */
export async function deleteRecord(
  database: Database,
  baseRecord: JournalRecord,
  scope: WriteScope,
): Promise<void> {
  const version = createNextVersion(baseRecord, scope.now)
  const tombstone = { ...baseRecord, ...version, deletedAt: scope.now.toISOString() }
  await writeLocalChange(database, tombstone, scope)
}
