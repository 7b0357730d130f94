import { z } from "zod"

import type { ProgressReporter } from "@/lib/utils/progress"

import { BackupError } from "../BackupError"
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

  const { data: journal, error } = journalSchema.safeParse(json)
  if (error) throw new BackupError("invalid_journal", { fieldPath: getFieldPath(error) })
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
    const recordNumber = index + 1
    const { data: record, error } = backupRecordSchema.safeParse(value)
    if (error) {
      const code = error.issues[0]?.message === "duplicateId" ? "duplicate_id" : "invalid_record"
      throw new BackupError(code, { recordNumber, fieldPath: getFieldPath(error) })
    }
    if (recordsById.has(record.id)) {
      throw new BackupError("duplicate_id", { recordNumber, fieldPath: "id" })
    }
    recordsById.set(record.id, record)
  }
  return [...recordsById.values()]
}

function getFieldPath({ issues }: z.ZodError): string {
  return z.core.toDotPath(issues[0]?.path ?? [])
}
