import { differenceBy } from "es-toolkit/array/differenceBy"

import type { Database } from "@/lib/database/createDatabase"
import { splitIntoBatches } from "@/lib/database/operations"
import { parseRecordRow, serializeMinorChangeTimes } from "@/lib/records/rows"
import { getOwnerId, isInOwnerScope, type OwnerScope } from "@/lib/records/scope"
import type { JournalRecord, LiveRecord } from "@/lib/records/types"
import type { PhotoFileStorage } from "@/lib/services"

export type ForeignIds = {
  /** The ids of other owners' records and tombstones. */
  hiddenIds: Set<string>
  /** The local id under which sync has stored a record whose own id is hidden. */
  aliasesById: Map<string, string>
}

export async function loadForeignIds(database: Database, scope: OwnerScope): Promise<ForeignIds> {
  const hiddenRows = await database
    .selectFrom("records")
    .where("ownerId", "!=", getOwnerId(scope))
    .select("id")
    .execute()
  const aliasRows = await database
    .selectFrom("recordIdAliases")
    .where("ownerId", "=", getOwnerId(scope))
    .select(["id", "aliasId"])
    .execute()
  return {
    hiddenIds: new Set(hiddenRows.map(row => row.id)),
    aliasesById: new Map(aliasRows.map(row => [row.id, row.aliasId])),
  }
}

/** What differs between a backup and the journal. A record that is equal in both is omitted. */
type JournalDifference = {
  backupRecords: LiveRecord[]
  /** Includes tombstones. */
  storedById: Map<string, JournalRecord>
}

export async function loadDifference(
  database: Database,
  backupRecords: LiveRecord[],
  scope: OwnerScope,
): Promise<JournalDifference> {
  const records = database.selectFrom("records").where(isInOwnerScope("records", scope))
  const storedRows = await records.select(["id", "mutationId", "minorChangeTimesJson"]).execute()
  const getStateKey = (value: (typeof storedRows)[number] | LiveRecord): string =>
    value.id +
    value.mutationId +
    ("content" in value ? serializeMinorChangeTimes(value) : value.minorChangeTimesJson)

  const storedById = new Map<string, JournalRecord>()
  const changedIds = differenceBy(storedRows, backupRecords, getStateKey).map(({ id }) => id)
  for (const batch of splitIntoBatches(changedIds)) {
    const rows = await records.selectAll().where("id", "in", batch).execute()
    for (const row of rows) storedById.set(row.id, parseRecordRow(row))
  }
  return { backupRecords: differenceBy(backupRecords, storedRows, getStateKey), storedById }
}

/** Those of `photoIds` that a stored record references and that have no file. */
export async function listAbsentPhotoIds(
  database: Database,
  photoFiles: PhotoFileStorage,
  photoIds: string[],
): Promise<string[]> {
  const photos = await database.selectFrom("photos").select("id").execute()
  const referencedIds = new Set(photos.map(photo => photo.id))
  const presentIds = new Set((await photoFiles.listFiles()).map(file => file.photoId))
  return photoIds.filter(id => referencedIds.has(id) && !presentIds.has(id))
}
