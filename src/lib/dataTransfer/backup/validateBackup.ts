import { sumBy } from "es-toolkit/math/sumBy"

import { listPhotoIds } from "@/lib/records/recordTypes"
import type { InputFile } from "@/lib/services"
import { scaleProgress, type ProgressReporter } from "@/lib/utils/progress"

import { BackupError } from "../BackupError"
import { createJsonLimitChecker } from "./jsonLimits"
import { parseJournal } from "./parseJournal"
import {
  getPhotoEntryName,
  JOURNAL_ENTRY_NAME,
  MAX_JOURNAL_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  type BackupJournal,
} from "./schema"
import { readZipDirectory, type ZipEntry } from "./zip/readZipDirectory"
import { readZipEntry } from "./zip/readZipEntry"

/** JPEG data hardly compresses, so real photos unpack to little more than the archive's size. */
const MAX_PHOTO_COMPRESSION_RATIO = 4

export type ValidatedBackup = BackupJournal & {
  file: InputFile
  /** The photos that a record references and the archive contains. */
  photoEntriesById: Map<string, ZipEntry>
}

/** Reads and checks everything that a restore would use. It writes nothing. */
export async function validateBackup(
  file: InputFile,
  reportProgress: ProgressReporter,
): Promise<ValidatedBackup> {
  const entries = await readZipDirectory(file)
  const journalEntry = findJournalEntry(entries)
  const bytes = await readZipEntry(
    file,
    journalEntry,
    scaleProgress(reportProgress, 0, 0.1),
    createJsonLimitChecker(),
  )
  const journal = await parseJournal(bytes, scaleProgress(reportProgress, 0.1, 0.4))

  const rootDirectory = journalEntry.name.slice(0, -JOURNAL_ENTRY_NAME.length)
  const photoEntriesById = findPhotoEntries(entries, rootDirectory, listPhotoIds(journal.records))
  await verifyPhotos(file, [...photoEntriesById.values()], scaleProgress(reportProgress, 0.4, 1))
  return { ...journal, file, photoEntriesById }
}

/** Reads only the archive's directory, so the backup may still be invalid. */
export async function isBackupFile(file: InputFile): Promise<boolean> {
  try {
    findJournalEntry(await readZipDirectory(file))
    return true
  } catch (error) {
    if (error instanceof BackupError) return false
    throw error
  }
}

/** Zipping an unpacked backup again puts its files in a directory. */
function findJournalEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, secondEntry] = entries.filter(
    ({ name }) => name.split("/").at(-1) === JOURNAL_ENTRY_NAME,
  )
  if (!entry) throw new BackupError("not_a_backup")
  if (secondEntry) throw new BackupError("multiple_backups")
  if (entry.byteCount > MAX_JOURNAL_BYTE_COUNT) throw new BackupError("size_limit_exceeded")
  return entry
}

/** A validated photo id selects an entry. An entry's name never selects a path. */
function findPhotoEntries(
  entries: ZipEntry[],
  rootDirectory: string,
  photoIds: string[],
): Map<string, ZipEntry> {
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]))
  const photoEntriesById = new Map<string, ZipEntry>()
  for (const photoId of photoIds) {
    const entry = entriesByName.get(rootDirectory + getPhotoEntryName(photoId))
    if (entry) photoEntriesById.set(photoId, entry)
  }
  return photoEntriesById
}

async function verifyPhotos(
  file: InputFile,
  entries: ZipEntry[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const totalByteCount = sumBy(entries, entry => entry.byteCount)
  const maxTotalByteCount = file.byteCount * MAX_PHOTO_COMPRESSION_RATIO + MAX_PHOTO_BYTE_COUNT
  const hasOversizedPhoto = entries.some(entry => entry.byteCount > MAX_PHOTO_BYTE_COUNT)
  if (hasOversizedPhoto || totalByteCount > maxTotalByteCount) {
    throw new BackupError("size_limit_exceeded")
  }

  for (const [index, entry] of entries.entries()) {
    await reportProgress(index / entries.length)
    await readZipEntry(file, entry)
  }
}
