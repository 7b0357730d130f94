import type { RecordMetadata } from "./metadata"

/**
 * A copy that the user has kept has its own id as `conflictSourceId`. That makes it an ordinary
 * record, except that it is still no quota event.
 */
export function isConflictCopy(record: Pick<RecordMetadata, "id" | "conflictSourceId">): boolean {
  return record.conflictSourceId !== null && record.conflictSourceId !== record.id
}
