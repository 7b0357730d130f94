import type { Language } from "@/lib/i18n/languages"
import type { Collection } from "@/lib/records/collection"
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
  "cardNote",
  "deck",
  "spread",
  "interpretation",
  "notes",
  "followUpDate",
  "outcome",
  "tags",
  "querent",
  "isFavorite",
  "answer",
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

export type RowLayout = "rowPerCard" | "rowPerReading"

export type ImportChoices = {
  /** Replaces the proposed mapping. */
  columnMapping?: ColumnMapping
  /** Replaces the detected order. */
  dateOrder?: DateOrder
  /** The year of the first date, if no date has one. */
  firstYear?: number
  rowLayout?: RowLayout
  /** The deck of the rows that name none. */
  defaultDeckId?: string | null
  includesDeleted?: boolean
}

/** `language` is the one that shorthand expands to. */
export type ParseOptions = ImportChoices & {
  collection?: Collection
  language?: Language
  now?: Date
}

export type ParsedReading = ReadingContent & {
  /** Derived from the cells and the date, so the same rows always have the same id. */
  id: string
  /** The ids that the rows have under another date column or date order. */
  alternativeIds: string[]
  /** That of the first row. */
  rowNumber: number
  hasTime: boolean
}

/** `previousContent` is null for a reading that the import added. */
export type ImportedVersion = {
  id: string
  mutationId: string
  previousContent: ReadingContent | null
}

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
  | "deleted"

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

/** `month` is one-based. `year` is null where the text gives none. */
type CalendarDate = { year: number | null; month: number; day: number }

export type TimeOfDay = {
  hour: number
  minute: number
  second: number
  /** Null where the text gives no offset. */
  utcOffsetMinutes: number | null
}

export type DateTime = CalendarDate & { time: TimeOfDay | null }

/** What a cell means in each date order. Null for an order that cannot read it. */
export type DateCandidates = Record<DateOrder, DateTime | null>

/** A date that the file's possible orders read differently, such as "3/4/2022". */
export type AmbiguousDate = {
  text: string
  options: { dateOrder: DateOrder; date: CalendarDate }[]
}

/** Each is null if the file settles it. `yearlessDate` is the first date of a file without years. */
export type DateQuestions = {
  ambiguousDate: AmbiguousDate | null
  yearlessDate: { text: string; maxYear: number } | null
}

/** `date` is `dateCell` with the file's date order and any missing year applied. */
export type RowDate = { dateCell: string; date: DateTime | null; dateRemark: string }

export function findColumn(columns: ColumnMapping, field: ColumnField): MappedColumn | undefined {
  return columns.find(column => column.field === field)
}
