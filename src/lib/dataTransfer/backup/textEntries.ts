import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import type { Language } from "@/lib/i18n/languages"
import { listPhotoIds, RECORD_TYPE_NAMES } from "@/lib/records/recordTypes"
import { parseRecordRow, selectLiveRecords } from "@/lib/records/rows"
import { profileContentSchema, type ProfileContent } from "@/lib/records/schemas/profile"
import type { WriteScope } from "@/lib/records/scope"
import type { LiveRecord } from "@/lib/records/types"
import { selectOwnedReadings } from "@/lib/records/visibility"
import { scaleProgress, type ProgressReporter } from "@/lib/utils/progress"

import { BackupError } from "../BackupError"
import { writeReadingsCsv } from "../spreadsheet/readingsCsv"
import { visitReadingPages } from "../visitReadingPages"
import { countRecords, type RecordCounts } from "./contentCounts"
import {
  type BackupRecord,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupRecordSchema,
  CSV_ENTRY_NAME,
  JOURNAL_ENTRY_NAME,
  MAX_JOURNAL_BYTE_COUNT,
} from "./schema"
import type { ZipWriter } from "./zip/zipWriter"

export type BackupSource = {
  database: Database
  scope: WriteScope
  profile: ProfileContent
  language: Language
}

type JournalSummary = RecordCounts & { photoIds: string[] }

export function writeTextEntries(
  zip: ZipWriter,
  source: BackupSource,
  reportProgress: ProgressReporter,
): Promise<JournalSummary> {
  // Without the transaction, a sync could move a reading between pages, to repeat or skip it.
  return runInTransaction(source.database, async database => {
    const snapshot = { ...source, database }
    const summary = await writeJournalEntry(zip, snapshot, scaleProgress(reportProgress, 0, 0.5))
    const csvEntry = zip.openTextEntry(CSV_ENTRY_NAME)
    await writeReadingsCsv(csvEntry.appendText, snapshot, scaleProgress(reportProgress, 0.5, 1))
    await csvEntry.close()
    return summary
  })
}

/** Writes one JSON document, with each record on its own line. */
async function writeJournalEntry(
  zip: ZipWriter,
  { database, scope, profile }: BackupSource,
  reportProgress: ProgressReporter,
): Promise<JournalSummary> {
  if (!profileContentSchema.safeParse(profile).success) throw new BackupError("invalid_journal")
  const entry = zip.openTextEntry(JOURNAL_ENTRY_NAME)
  const photoIds = new Set<string>()
  let recordCount = 0

  async function appendText(text: string): Promise<void> {
    await entry.appendText(text)
    if (entry.getByteCount() > MAX_JOURNAL_BYTE_COUNT) throw new BackupError("size_limit_exceeded")
  }

  async function appendRecords(records: LiveRecord[]): Promise<void> {
    if (records.length === 0) return
    const separator = recordCount === 0 ? "\n" : ",\n"
    await appendText(separator + records.map(serializeBackupRecord).join(",\n"))
    recordCount += records.length
    for (const photoId of listPhotoIds(records)) photoIds.add(photoId)
  }

  await appendText(`{
"format": "${BACKUP_FORMAT}",
"version": ${BACKUP_VERSION},
"createdAt": "${scope.now.toISOString()}",
"profile": ${JSON.stringify(profile)},
"records": [`)
  await visitReadingPages(
    selectOwnedReadings(database, scope),
    "desc",
    appendRecords,
    reportProgress,
  )
  const readingCount = recordCount
  const otherRecords = await listRecordsExceptReadings(database, scope)
  await appendRecords(otherRecords)
  await appendText("\n]\n}\n")
  await entry.close()

  return { ...countRecords(otherRecords), readingCount, photoIds: [...photoIds] }
}

async function listRecordsExceptReadings(
  database: Database,
  scope: WriteScope,
): Promise<LiveRecord[]> {
  const records: LiveRecord[][] = []
  for (const recordType of RECORD_TYPE_NAMES.filter(name => name !== "reading")) {
    const rows = await selectLiveRecords(database, recordType, scope).orderBy("createdAt").execute()
    records.push(rows.reverse().map(parseRecordRow<LiveRecord>))
  }
  return records.flat()
}

/** A pulled record was validated only by the server, so it may break the schema of a restore. */
function serializeBackupRecord(record: LiveRecord): string {
  const { ownerId, syncState, syncErrorCode, deletedAt, ...backupRecord } = record
  if (!backupRecordSchema.safeParse(backupRecord).success)
    throw new BackupError("invalid_record", { record })
  return JSON.stringify(backupRecord satisfies BackupRecord)
}
