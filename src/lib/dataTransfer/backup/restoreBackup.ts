import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction, splitIntoBatches } from "@/lib/database/operations"
import { deleteUnreferencedPhotos, type JournalStorage } from "@/lib/photos/photoCleanup"
import { listPhotoIds } from "@/lib/records/recordTypes"
import type { JournalScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import { countDormantReadings } from "@/lib/records/visibility"
import { createSpreadsFromReadings } from "@/lib/spreads/upgradeStorage"
import { scaleProgress, type ProgressReporter } from "@/lib/utils/progress"

import { countRecords, type ContentCounts } from "./contentCounts"
import { countChanges, planRestore, type ChangeCounts } from "./planRestore"
import { listAbsentPhotoIds } from "./storage"
import type { ValidatedBackup } from "./validateBackup"
import { unpackZipEntry } from "./zip/unpackZipEntry"

/** The `ContentCounts` are of what the restore added. */
export type RestoreSummary = ContentCounts & {
  changeCounts: ChangeCounts
  dormantCount: number
  /** The photos that neither the archive nor this device has a file for. */
  missingPhotoCount: number
}

/** Applies every change of `planRestore`, or none after a failure or a cancellation. */
export async function restoreBackup(
  { database, photoFiles }: JournalStorage,
  backup: ValidatedBackup,
  scope: JournalScope,
  reportProgress: ProgressReporter,
): Promise<RestoreSummary> {
  const reportRecordProgress = scaleProgress(reportProgress, 0, 0.4)
  const reportPhotoProgress = scaleProgress(reportProgress, 0.4, 1)
  const writtenPhotoIds: string[] = []
  try {
    // The commit comes last. If the process is killed earlier, maintenance removes the files.
    return await runInTransaction(database, async transaction => {
      const counts = await restoreRecords(transaction, backup, scope, reportRecordProgress)
      const absentIds = await listAbsentPhotoIds(
        transaction,
        photoFiles,
        listPhotoIds(backup.records),
      )
      for (const [index, photoId] of absentIds.entries()) {
        await reportPhotoProgress(index / absentIds.length)
        const entry = backup.photoEntriesById.get(photoId)
        if (!entry) continue
        // validateBackup has verified the CRC, and the file is the app's private copy.
        await photoFiles.writeBytes(photoId, await unpackZipEntry(backup.file, entry))
        writtenPhotoIds.push(photoId)
      }
      await reportProgress(1)

      const photoCount = writtenPhotoIds.length
      return { ...counts, photoCount, missingPhotoCount: absentIds.length - photoCount }
    })
  } catch (error) {
    await deleteUnreferencedPhotos({ database, photoFiles }, writtenPhotoIds)
    throw error
  }
}

async function restoreRecords(
  transaction: Database,
  { version, records }: ValidatedBackup,
  scope: JournalScope,
  reportProgress: ProgressReporter,
): Promise<Omit<RestoreSummary, "photoCount" | "missingPhotoCount">> {
  const changes = await planRestore(transaction, records, scope)
  const previousDormantCount = await countDormantReadings(transaction, scope)

  // Oldest first, because insertion order sorts the records that have the same time.
  const batches = splitIntoBatches(changes.flatMap(change => change.records).reverse())
  for (const [index, batch] of batches.entries()) {
    await reportProgress(index / batches.length)
    await putRecords(transaction, batch)
  }

  const dormantCount = (await countDormantReadings(transaction, scope)) - previousDormantCount
  const newRecords = changes.flatMap(change => (change.kind === "new" ? change.records : []))
  // Version 1 has no spread records: its app listed the names of custom readings instead.
  if (version === 1)
    await createSpreadsFromReadings(
      transaction,
      batches.flat().map(record => record.id),
    )
  return {
    ...countRecords(newRecords),
    changeCounts: countChanges(changes),
    dormantCount: Math.max(0, dormantCount),
  }
}
