import type { DocumentService, PhotoFileStorage } from "@/lib/services"
import { formatIsoDate } from "@/lib/time/localTime"
import { scaleProgress, type ProgressReporter } from "@/lib/utils/progress"

import { BackupError } from "../BackupError"
import type { ExportedFile } from "../exportedFile"
import type { ContentCounts } from "./contentCounts"
import { getPhotoEntryName, MAX_PHOTO_BYTE_COUNT } from "./schema"
import { writeTextEntries, type BackupSource } from "./textEntries"
import { createZipWriter, type ZipWriter } from "./zip/zipWriter"

export type BackupFile = ExportedFile & ContentCounts

type BackupServices = {
  documents: Pick<DocumentService, "createFile">
  photoFiles: PhotoFileStorage
}

/**
 * Holds one page of readings or one photo in memory at a time. It rejects, leaving no file, wherever
 * `validateBackup` would reject the result.
 */
export async function writeBackup(
  { documents, photoFiles }: BackupServices,
  source: BackupSource,
  reportProgress: ProgressReporter,
): Promise<BackupFile> {
  const name = `Duskleaf-backup-${formatIsoDate(source.scope.now)}.zip`
  const file = await documents.createFile(name)
  try {
    const zip = createZipWriter(file, source.scope.now)
    const reportTextProgress = scaleProgress(reportProgress, 0, 0.4)
    const { photoIds, ...recordCounts } = await writeTextEntries(zip, source, reportTextProgress)
    const reportPhotoProgress = scaleProgress(reportProgress, 0.4, 1)
    const photoCount = await writePhotoEntries(zip, photoFiles, photoIds, reportPhotoProgress)
    return {
      uri: await zip.close(),
      name,
      mimeType: "application/zip",
      ...recordCounts,
      photoCount,
      missingPhotoCount: photoIds.length - photoCount,
    }
  } catch (error) {
    await file.discard()
    throw error
  }
}

/** Returns the number of photos that have a file. */
async function writePhotoEntries(
  zip: ZipWriter,
  photoFiles: PhotoFileStorage,
  photoIds: string[],
  reportProgress: ProgressReporter,
): Promise<number> {
  let photoCount = 0
  for (const [index, photoId] of photoIds.entries()) {
    await reportProgress(index / photoIds.length)
    const bytes = await photoFiles.readBytes(photoId)
    if (!bytes) continue
    if (bytes.length > MAX_PHOTO_BYTE_COUNT) throw new BackupError("size_limit_exceeded")
    await zip.addStoredEntry(getPhotoEntryName(photoId), bytes)
    photoCount += 1
  }
  return photoCount
}
