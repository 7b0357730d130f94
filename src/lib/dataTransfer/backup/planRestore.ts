import { v5 as createNameUuid } from "uuid"

import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { mapRecordIds } from "@/lib/records/recordTypes"
import { getOwnerId, type WriteScope } from "@/lib/records/scope"
import type { JournalRecord } from "@/lib/records/types"
import { createNextVersion } from "@/lib/records/version"

import type { BackupRecord } from "./schema"
import type { StoredIds } from "./storage"

/** The records that a restore writes: those that have no live counterpart in `scope`. */
export function planRestore(
  backupRecords: BackupRecord[],
  storedIds: StoredIds,
  scope: WriteScope,
): JournalRecord[] {
  const ownerId = getOwnerId(scope)
  const replacementIds = assignReplacementIds(backupRecords, storedIds, ownerId)

  return backupRecords
    .map(record => ({ ...record, deletedAt: null, ...buildUnsyncedFields(ownerId) }))
    .map(record => mapRecordIds(record, id => replacementIds.get(id) ?? id))
    .filter(record => !storedIds.liveIds.has(record.id))
    .map(record => {
      const tombstone = storedIds.tombstonesById.get(record.id)
      // Keeping the version lets the server recognise a record that it already has.
      if (!tombstone) return record
      return { ...record, ...createNextVersion(tombstone, scope.now) }
    })
}

/** Replaces each id that another owner uses. The same backup always gets the same replacements. */
function assignReplacementIds(
  records: BackupRecord[],
  { hiddenIds, aliasesById }: StoredIds,
  ownerId: string,
): Map<string, string> {
  const reservedIds = new Set([...hiddenIds, ...records.map(record => record.id)])
  const replacementIds = new Map<string, string>()
  for (const { id } of records.filter(record => hiddenIds.has(record.id))) {
    let replacementId = aliasesById.get(id) ?? id
    // A backup can contain both a record and its earlier replacement.
    while (reservedIds.has(replacementId)) replacementId = createNameUuid(ownerId, replacementId)
    reservedIds.add(replacementId)
    replacementIds.set(id, replacementId)
  }
  return replacementIds
}
