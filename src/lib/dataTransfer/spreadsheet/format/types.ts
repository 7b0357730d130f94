import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import type { ReadingContent } from "@/lib/records/schemas/reading"

export const MAX_FILE_MEGABYTES = 25
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024
export const MAX_ROW_COUNT = 50_000
export const MAX_COLUMN_COUNT = 400

export const COLUMN_FIELDS = [
  "date",
  "time",
  "question",
  "cards",
  "suit",
  "rank",
  "reversed",
  "upright",
  "position",
  "deck",
  "spread",
  "interpretation",
  "notes",
  "followUpDate",
  "outcome",
  "day",
  "month",
  "year",
  "roundTripFields",
  "ignored",
] as const

export type ColumnField = (typeof COLUMN_FIELDS)[number]

export type MappedColumn = {
  /** Zero-based. */
  index: number
  /** Empty for a column without one. */
  header: string
  sampleValue: string
  field: ColumnField
}

/** The columns in use, from left to right. */
export type ColumnMapping = MappedColumn[]

export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst"

export type ImportDeck = { id: string; content: { name: string; cardSystem: CardSystem } }

/** `id` is derived from the cells, so the same rows always have the same id. `rowNumber` is the first row's. */
export type ParsedReading = ReadingContent & { id: string; rowNumber: number }

export type ImportedVersion = { id: string; mutationId: string }

export type SkipReason =
  | "missing_date"
  | "invalid_date"
  | "missing_year"
  | "invalid_time"
  | "future_date"
  | "no_cards"
  | "invalid_reversal"
  | "too_many_cards"
  | "question_too_long"
  | "name_too_long"
  | "text_too_long"
  | "extra_cells"
  | "duplicate"

export type SkippedRow = {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number
  reason: SkipReason
  /** The start of the row's text. */
  excerpt: string
}

/** Cells are trimmed, and blank rows are left out. `headers` is empty for a file without any. */
export type Table = { headers: string[]; rows: TableRow[] }

export type TableRow = { rowNumber: number; cells: string[] }
