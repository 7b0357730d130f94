import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { splitIntoBatches } from "@/lib/database/operations"
import type { PhotoSyncStatesTable } from "@/lib/database/types"
import { listPhotoIds } from "@/lib/records/recordTypes"
import type { JournalRecord } from "@/lib/records/types"

export type PhotoState = Pick<PhotoSyncStatesTable, "syncState"> & { syncErrorCode?: string }

export type UnsyncedPhoto = {
  id: string
  syncState: "pending" | "absent" | "failed"
  /** 1 if the server has a record that references the photo. */
  hasSyncedRecord: number
}

/** The photos of the owner's live records that are not on both sides yet, newest first. */
export async function listUnsyncedPhotos(
  database: Database,
  ownerId: string,
): Promise<UnsyncedPhoto[]> {
  // The cross join makes SQLite start from the photos, and read only the records of unsynced ones.
  const { rows } = await sql<UnsyncedPhoto>`
    select photos.id, coalesce(states.syncState, 'pending') as syncState,
      max(records.syncState = 'synced') as hasSyncedRecord
    from photos
    left join photoSyncStates as states on states.ownerId = ${ownerId} and photoId = photos.id
    cross join records on records.rowId = photos.recordRowId
    left join readings on readings.recordRowId = records.rowId
    where states.syncState is not 'synced' and records.ownerId = ${ownerId} and deletedAt is null
    group by photos.id
    order by max(coalesce(readings.occurredAt, records.createdAt)) desc`.execute(database)
  return rows
}

/** The photos that await upload and that the owner's tombstones reference. */
export async function listPendingDeletedPhotoIds(
  database: Database,
  ownerId: string,
): Promise<string[]> {
  // The conditions on `records` let SQLite start from the partial index recordsAwaitingPurge.
  const { rows } = await sql<{ id: string }>`
    select distinct photos.id from records
    cross join photos on photos.recordRowId = records.rowId
    where deletedAt is not null and contentJson is not null and ownerId = ${ownerId}
      and not exists (select 1 from photoSyncStates where ownerId = ${ownerId} and photoId = photos.id)`.execute(
    database,
  )
  return rows.map(row => row.id)
}

export async function setPhotoStates(
  database: Database,
  ownerId: string,
  photoIds: string[],
  state: PhotoState,
): Promise<void> {
  const values = { syncErrorCode: null, ...state }
  for (const batch of splitIntoBatches(photoIds)) {
    await database
      .insertInto("photoSyncStates")
      .values(batch.map(photoId => ({ ownerId, photoId, ...values })))
      .onConflict(conflict => conflict.doUpdateSet(values))
      .execute()
  }
}

/** Queues those of `photoIds` that are marked as synced for another upload. */
export async function markPhotosPending(
  database: Database,
  ownerId: string,
  photoIds: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(photoIds)) {
    await database
      .deleteFrom("photoSyncStates")
      .where("ownerId", "=", ownerId)
      .where("photoId", "in", batch)
      .where("syncState", "=", "synced")
      .execute()
  }
}

/** Runs before `records` are stored. A photo is new if none of the owner's rows references it. */
export async function markNewPhotosAbsent(
  database: Database,
  ownerId: string,
  records: JournalRecord[],
): Promise<void> {
  const photoIds = listPhotoIds(records)
  const referencedPhotos = await database
    .selectFrom("photos")
    .innerJoin("records", "records.rowId", "photos.recordRowId")
    .select("photos.id")
    .where("photos.id", "in", photoIds)
    .where("records.ownerId", "=", ownerId)
    .execute()
  const referencedIds = new Set(referencedPhotos.map(photo => photo.id))
  const newIds = photoIds.filter(id => !referencedIds.has(id))
  await setPhotoStates(database, ownerId, newIds, { syncState: "absent" })
}
