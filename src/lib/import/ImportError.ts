type ImportErrorCode =
  | "file_too_large"
  | "too_many_rows"
  | "too_many_columns"
  | "invalid_encoding"
  | "invalid_quotes"
  | "no_rows"

/** The whole file is refused. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`Spreadsheet refused with code "${code}"${rowNumber ? ` at row ${rowNumber}` : ""}`)
  }
}
