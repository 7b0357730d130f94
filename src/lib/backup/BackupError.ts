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

/** The whole backup is refused. `recordNumber` starts at 1. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly recordNumber?: number,
  ) {
    super(`Backup refused with code "${code}"${recordNumber ? ` at record ${recordNumber}` : ""}`)
  }
}
