import dayjs from "dayjs"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/transaction"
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
  const referencedIds = await listReferencedPhotoIds(database)
  for (const photoId of new Set(photoIds)) {
    if (!referencedIds.has(photoId)) await photoFiles.deleteFile(photoId)
  }
}

function listReferencedPhotoIds(database: Database): Promise<Set<string>> {
  // One transaction, because a save moves a reference from a draft to a record.
  return runInTransaction(database, async transaction => {
    const photos = await transaction.selectFrom("photos").select("id").execute()
    const drafts = await transaction.selectFrom("drafts").select("photoIdsJson").execute()
    return new Set([...photos.map(photo => photo.id), ...drafts.flatMap(parseDraftPhotoIds)])
  })
}

export function parseDraftPhotoIds(draft: { photoIdsJson: string }): string[] {
  return JSON.parse(draft.photoIdsJson)
}
