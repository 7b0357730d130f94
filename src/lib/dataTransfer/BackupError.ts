import type { LiveRecord } from "@/lib/records/types"

export type BackupErrorCode =
  | "not_a_backup"
  | "multiple_backups"
  | "truncated_archive"
  | "corrupt_archive"
  | "encrypted_archive"
  | "unsupported_compression"
  | "unsupported_version"
  | "size_limit_exceeded"
  | "invalid_journal"
  | "invalid_record"
  | "duplicate_id"

/** A location in journal.json. */
type JournalLocation = {
  /** Starts at 1. */
  recordNumber?: number
  /** Relative to the record, if there is one: "content.cards[0].name". */
  fieldPath?: string
  /** The record that the writer could not include. */
  record?: LiveRecord
}

/** The whole backup is rejected. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly location?: JournalLocation,
  ) {
    super(
      `Backup rejected with code "${code}"${location?.fieldPath ? ` at ${location.fieldPath}` : ""}`,
    )
  }
}
