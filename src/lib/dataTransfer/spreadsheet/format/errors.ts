import { createExcerpt, joinLabels } from "@/lib/utils/text"

import type { RowExcerpt, SkipReason, TableRow } from "./types"

type ImportErrorCode =
  | "file_too_large"
  | "too_many_rows"
  | "too_many_columns"
  | "invalid_encoding"
  | "invalid_quotes"
  | "no_rows"

/** The whole file is rejected. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`Spreadsheet rejected with code "${code}"${rowNumber ? ` at row ${rowNumber}` : ""}`)
  }
}

const MAX_EXCERPT_LENGTH = 120

/** One row is skipped, and the rest of the file is read. */
export class RowError extends Error {
  constructor(readonly reason: SkipReason) {
    super(`Row skipped with reason "${reason}"`)
  }
}

export function createRowExcerpt({ rowNumber, cells }: TableRow): RowExcerpt {
  return { rowNumber, excerpt: createExcerpt(joinLabels(cells), MAX_EXCERPT_LENGTH) }
}
