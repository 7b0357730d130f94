import { union } from "es-toolkit/array/union"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { v5 as createNameUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"
import { buildBackdatedChange, buildUnsyncedFields } from "@/lib/records/localWrite"
import { isEqualExceptMinorFields, mergeMinorFields } from "@/lib/records/minorFields"
import { preserveNoteDate } from "@/lib/records/outcomeNotes"
import { mapRecordIds } from "@/lib/records/recordTypes"
import { getOwnerId, type WriteScope } from "@/lib/records/scope"
import type { JournalRecord, LiveRecord, RecordVersion } from "@/lib/records/types"
import { buildConflictCopy, createNextVersion } from "@/lib/records/version"

import { findDuplicates, type Duplicate } from "./duplicates"
import type { BackupRecord } from "./schema"
import { loadDifference, loadForeignIds, type ForeignIds } from "./storage"

/** What a restore writes for one record of the backup. */
type RestoreChange = { kind: "new" | "updated" | "different"; records: JournalRecord[] }

export type ChangeCounts = Record<RestoreChange["kind"], number>

/** In the backup's order. A record that the journal has, or has replaced, gives no change. */
export async function planRestore(
  database: Database,
  allBackupRecords: BackupRecord[],
  scope: WriteScope,
): Promise<RestoreChange[]> {
  const foreignIds = await loadForeignIds(database, scope)
  const ownRecords = convertToOwnRecords(allBackupRecords, foreignIds, getOwnerId(scope))
  const backupIds = new Set(ownRecords.map(record => record.id))
  const { backupRecords, storedById } = await loadDifference(database, ownRecords, scope)
  const duplicates = findDuplicates(
    backupRecords.filter(record => !isLive(storedById.get(record.id))),
    [...storedById.values()].filter(isLive).filter(record => !backupIds.has(record.id)),
  )

  // Keeps the backup's `mutationId` unless a tombstone must be replaced, so that the server treats
  // a version that it already has as a replay.
  function buildAddition(record: LiveRecord): LiveRecord {
    const tombstone = storedById.get(record.id)
    if (!tombstone) return record
    return { ...preserveNoteDate(record, scope.now), ...createNextVersion(tombstone, scope.now) }
  }

  /** Empty if the backup or the journal has the copy. */
  function planConflictCopy(record: LiveRecord): LiveRecord[] {
    const copy = buildConflictCopy(record)
    if (foreignIds.hiddenIds.has(copy.id)) copy.id = createNameUuid(copy.ownerId, copy.id)
    return backupIds.has(copy.id) || isLive(storedById.get(copy.id)) ? [] : [buildAddition(copy)]
  }

  function planMerge(record: LiveRecord, stored: LiveRecord): RestoreChange | null {
    const isVersionKnown =
      record.mutationId === stored.mutationId ||
      isAncestor(record, stored) ||
      isEqual(record.content, stored.content)
    if (!isVersionKnown && isAncestor(stored, record)) {
      const descendant = mergeMinorFields(buildDescendant(record, stored), stored)
      return { kind: "updated", records: [descendant] }
    }
    const needsCopy = !isVersionKnown && !isEqualExceptMinorFields(record.content, stored.content)
    const copies = needsCopy ? planConflictCopy(record) : []
    const merged = mergeMinorFields(stored, record)
    const updates = merged === stored ? [] : [{ ...merged, ...buildUnsyncedFields(stored.ownerId) }]
    if (copies.length > 0) return { kind: "different", records: [...updates, ...copies] }
    return updates.length > 0 ? { kind: "updated", records: updates } : null
  }

  function planRecord(record: LiveRecord): RestoreChange | null {
    const stored = storedById.get(record.id)
    const duplicate = duplicates.get(record.id)
    if (duplicate) return planDuplicate(buildAddition(record), duplicate, scope.now)
    if (!isLive(stored)) return { kind: "new", records: [buildAddition(record)] }
    return planMerge(record, stored)
  }

  return backupRecords.flatMap(record => planRecord(record) ?? [])
}

export function countChanges(changes: RestoreChange[]): ChangeCounts {
  const counts = { new: 0, updated: 0, different: 0 }
  for (const { kind } of changes) counts[kind] += 1
  return counts
}

function isLive(record: JournalRecord | undefined): record is LiveRecord & { deletedAt: null } {
  return record?.deletedAt === null
}

/** Sync clears the ancestor lists, so an earlier version that has no ancestors counts as one too. */
function isAncestor(version: RecordVersion, other: RecordVersion): boolean {
  return (
    other.ancestorMutationIds.includes(version.mutationId) ||
    (version.ancestorMutationIds.length === 0 && version.updatedAt < other.updatedAt)
  )
}

/** Lists `stored` as an ancestor, so that the server makes no conflict copy of it. */
function buildDescendant(record: LiveRecord, stored: LiveRecord): LiveRecord {
  const storedIds = [...stored.ancestorMutationIds, stored.mutationId]
  return { ...record, ancestorMutationIds: union(storedIds, record.ancestorMutationIds) }
}

/**
 * The backup's id remains, because later backups and the old phone's account use it. References to
 * a replaced deck resolve by its name.
 */
function planDuplicate(
  record: LiveRecord,
  { stored, mergedContent }: Duplicate,
  now: Date,
): RestoreChange {
  if (!mergedContent) {
    return {
      kind: "different",
      records: [record, { ...buildBackdatedChange(stored), conflictSourceId: record.id }],
    }
  }
  const mergedRecord = isEqual(mergedContent, record.content)
    ? record
    : {
        ...preserveNoteDate({ ...record, content: mergedContent } as LiveRecord, now),
        ...createNextVersion(record, now),
      }
  // A null `content` keeps the tombstone out of Recently deleted. It also makes the server erase the
  // photos, possibly before `mergedRecord` references them, so a record with photos keeps its content.
  const content = stored.content.photos.length > 0 ? stored.content : null
  const tombstone = { ...buildBackdatedChange(stored), deletedAt: now.toISOString(), content }
  return { kind: "updated", records: [mergedRecord, tombstone] as JournalRecord[] }
}

function convertToOwnRecords(
  records: BackupRecord[],
  foreignIds: ForeignIds,
  ownerId: string,
): LiveRecord[] {
  const replacementIds = assignReplacementIds(records, foreignIds, ownerId)
  return records
    .map(record => ({ ...record, deletedAt: null, ...buildUnsyncedFields(ownerId) }))
    .map(record => mapRecordIds(record, id => replacementIds.get(id) ?? id) as LiveRecord)
}

/** Replaces each id that another owner uses. The same backup always gets the same replacements. */
function assignReplacementIds(
  records: BackupRecord[],
  { hiddenIds, aliasesById }: ForeignIds,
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
