import dayjs from "dayjs"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction, splitIntoBatches } from "@/lib/database/operations"
import { parseDraftPhotoIds } from "@/lib/records/drafts/storage"
import type { PhotoFileStorage } from "@/lib/services"

// A file is written before the record or draft that references it.
const MIN_FILE_AGE_HOURS = 24

export type JournalStorage = { database: Database; photoFiles: PhotoFileStorage }

export async function deleteOrphanedPhotos(storage: JournalStorage, now: Date): Promise<void> {
  const cutoff = dayjs(now).subtract(MIN_FILE_AGE_HOURS, "hour").toDate()
  const files = await storage.photoFiles.listFiles()
  const photoIds = files.filter(file => file.modifiedAt < cutoff).map(file => file.photoId)
  await deleteUnreferencedPhotos(storage, photoIds)
}

/** Deletes the files among `photoIds` that no owner's record or draft references. */
export async function deleteUnreferencedPhotos(
  { database, photoFiles }: JournalStorage,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return
  // The transaction keeps a save, a pull or a restore from adding a reference during the deletion.
  await runInTransaction(database, async transaction => {
    const referencedIds = await listReferencedPhotoIds(transaction)
    const unreferencedIds = [...new Set(photoIds)].filter(id => !referencedIds.has(id))
    for (const batch of splitIntoBatches(unreferencedIds)) {
      for (const photoId of batch) await photoFiles.deleteFile(photoId)
      // Sync never downloads a photo that is marked as synced, even if an edit references it again.
      await transaction.deleteFrom("photoSyncStates").where("photoId", "in", batch).execute()
    }
  })
}

async function listReferencedPhotoIds(database: Database): Promise<Set<string>> {
  const photos = await database.selectFrom("photos").select("id").execute()
  const drafts = await database.selectFrom("drafts").select("photoIdsJson").execute()
  return new Set([...photos.map(photo => photo.id), ...drafts.flatMap(parseDraftPhotoIds)])
}
