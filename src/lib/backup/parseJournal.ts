import type { ProgressReporter } from "@/lib/export/progress"

import { BackupError } from "./BackupError"
import {
  BACKUP_VERSION,
  backupRecordSchema,
  formatSchema,
  journalSchema,
  type BackupJournal,
  type BackupRecord,
} from "./schema"

export async function parseJournal(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<BackupJournal> {
  const json = parseJson(bytes)
  const { data: format } = formatSchema.safeParse(json)
  if (!format) throw new BackupError("not_a_backup")
  if (format.version > BACKUP_VERSION) throw new BackupError("unsupported_version")

  const { data: journal } = journalSchema.safeParse(json)
  if (!journal) throw new BackupError("invalid_journal")
  return { ...journal, records: await parseRecords(journal.records, reportProgress) }
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes))
  } catch {
    throw new BackupError("invalid_journal")
  }
}

async function parseRecords(
  values: unknown[],
  reportProgress: ProgressReporter,
): Promise<BackupRecord[]> {
  const recordsById = new Map<string, BackupRecord>()
  for (const [index, value] of values.entries()) {
    await reportProgress(index / values.length)
    const { data: record } = backupRecordSchema.safeParse(value)
    if (!record) throw new BackupError("invalid_record", index + 1)

    const cards = record.recordType === "reading" ? record.content.cards : []
    if (recordsById.has(record.id) || [cards, record.content.photos].some(hasDuplicateId)) {
      throw new BackupError("duplicate_id", index + 1)
    }
    recordsById.set(record.id, record)
  }
  return [...recordsById.values()]
}

function hasDuplicateId(items: { id: string }[]): boolean {
  return new Set(items.map(item => item.id.toLowerCase())).size < items.length
}
