import { v4 as createUuid, v5 as deriveUuid } from "uuid"

import type { RecordMetadata, RecordVersion } from "./types"

/** The limit of the server and of a backup. */
export const MAX_ANCESTOR_COUNT = 10_000

const REFERENCE_CHANGE_NAMESPACE = "8da4bc38-1e92-44f5-9b63-1811d4593b8e"

/** `baseVersion` is the version that the user saw when the edit began, or null for a new record. */
export function createNextVersion(baseVersion: RecordVersion | null, now: Date): RecordVersion {
  if (!baseVersion) {
    const createdAt = now.toISOString()
    return {
      createdAt,
      updatedAt: createdAt,
      deletedAt: null,
      mutationId: createUuid(),
      ancestorMutationIds: [],
      conflictSourceId: null,
    }
  }
  return {
    createdAt: baseVersion.createdAt,
    updatedAt: getNextTimestamp(baseVersion.updatedAt, now),
    deletedAt: null,
    mutationId: createUuid(),
    ancestorMutationIds: [...baseVersion.ancestorMutationIds, baseVersion.mutationId],
    conflictSourceId: baseVersion.conflictSourceId,
  }
}

/**
 * Keeps the oldest and the newest ids: the server has the version from before the device went
 * offline, or a recent one. An omitted id can cause a conflict copy, but no loss.
 */
export function truncateAncestors(mutationIds: string[]): string[] {
  if (mutationIds.length <= MAX_ANCESTOR_COUNT) return mutationIds
  const halfCount = MAX_ANCESTOR_COUNT / 2
  return [...mutationIds.slice(0, halfCount), ...mutationIds.slice(-halfCount)]
}

/**
 * The `mutationId` of a version that changes only the deck and card references of the version
 * `baseMutationId`. It is derived, so that a device can replace that version without having seen it.
 */
export function deriveReferenceChangeId(baseMutationId: string): string {
  return deriveUuid(baseMutationId, REFERENCE_CHANGE_NAMESPACE)
}

/** A derived UUID has version 5. Two devices can give one such id to different contents. */
export function isDerivedId(mutationId: string): boolean {
  return /^.{14}5/.test(mutationId)
}

/** Always later than `previousTimestamp`, which may come from a device whose clock is ahead. */
export function getNextTimestamp(previousTimestamp: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousTimestamp) + 1)).toISOString()
}

/** The id is derived as on the server, so that one version never gets two copies. */
export function buildConflictCopy<Source extends RecordVersion & { id: string }>(
  source: Source,
): Source {
  const id = deriveUuid(source.mutationId, source.id)
  return { ...source, id, conflictSourceId: source.id, ancestorMutationIds: [] }
}

/**
 * A copy that the user has kept has its own id as `conflictSourceId`. That makes it an ordinary
 * record, except that it is still no quota event.
 */
export function isConflictCopy(record: Pick<RecordMetadata, "id" | "conflictSourceId">): boolean {
  return record.conflictSourceId !== null && record.conflictSourceId !== record.id
}

/**
 * Sets the UUID version of `mutationId` to 8. It syncs with the record, so each device can
 * distinguish an import from an edit, and an undone import from a deletion.
 */
export function markAsImport<Version extends RecordVersion>(version: Version): Version {
  return { ...version, mutationId: version.mutationId.replace(/(?<=^.{14})4/, "8") }
}

/** False after a minor change, which is the user's edit although it keeps `mutationId`. */
export function isImportVersion({ mutationId, minorChangeTimes }: RecordMetadata): boolean {
  return /^.{14}8/.test(mutationId) && !minorChangeTimes
}
