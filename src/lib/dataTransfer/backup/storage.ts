import type { Database } from "@/lib/database/createDatabase"
import { parseRecordRow } from "@/lib/records/rows"
import { getOwnerId, isInOwnerScope, type OwnerScope } from "@/lib/records/scope"
import type { RecordMetadata } from "@/lib/records/types"
import type { PhotoFileStorage } from "@/lib/services"

/** The ids that are in use on this device, as one owner scope sees them. */
export type StoredIds = {
  liveIds: Set<string>
  tombstonesById: Map<string, RecordMetadata>
  /** The ids of other owners' records and tombstones. */
  hiddenIds: Set<string>
  /** The local id under which sync has stored a record whose own id is hidden. */
  aliasesById: Map<string, string>
}

export async function loadStoredIds(database: Database, scope: OwnerScope): Promise<StoredIds> {
  const records = database.selectFrom("records")
  const isVisible = isInOwnerScope("records", scope)
  const visibleRecords = records.where(isVisible)
  const liveRows = await visibleRecords.where("deletedAt", "is", null).select("id").execute()
  const deletedRows = await visibleRecords.where("deletedAt", "is not", null).selectAll().execute()
  const hiddenRows = await records
    .where(({ not }) => not(isVisible))
    .select("id")
    .execute()
  const aliasRows = await database
    .selectFrom("recordIdAliases")
    .where("ownerId", "=", getOwnerId(scope))
    .select(["id", "aliasId"])
    .execute()

  return {
    liveIds: new Set(liveRows.map(row => row.id)),
    tombstonesById: new Map(deletedRows.map(row => [row.id, parseRecordRow(row)])),
    hiddenIds: new Set(hiddenRows.map(row => row.id)),
    aliasesById: new Map(aliasRows.map(row => [row.id, row.aliasId])),
  }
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
