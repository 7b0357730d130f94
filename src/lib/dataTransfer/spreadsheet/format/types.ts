import type { Language } from "@/lib/i18n/languages"
import type { Collection } from "@/lib/records/collection"
import type { ReadingContent } from "@/lib/records/schemas/reading"

export const MAX_FILE_MEGABYTES = 25
export const MAX_ROW_COUNT = 50_000
export const MAX_COLUMN_COUNT = 400

/** `isSingle` means that only one column can have the field. `cellType` selects its cleaning. */
export const FIELD_RULES = {
  date: { isSingle: true, cellType: "value" },
  time: { isSingle: true, cellType: "value" },
  question: { isSingle: true, cellType: "freeText" },
  cards: { isSingle: false, cellType: "value" },
  suit: { isSingle: false, cellType: "value" },
  rank: { isSingle: false, cellType: "numeric" },
  reversed: { isSingle: false, cellType: "numeric" },
  upright: { isSingle: false, cellType: "numeric" },
  position: { isSingle: false, cellType: "value" },
  cardNote: { isSingle: false, cellType: "freeText" },
  deck: { isSingle: true, cellType: "value" },
  spread: { isSingle: true, cellType: "value" },
  interpretation: { isSingle: false, cellType: "freeText" },
  notes: { isSingle: false, cellType: "freeText" },
  followUpDate: { isSingle: true, cellType: "value" },
  outcome: { isSingle: false, cellType: "freeText" },
  tags: { isSingle: false, cellType: "value" },
  querent: { isSingle: true, cellType: "value" },
  isFavorite: { isSingle: true, cellType: "value" },
  answer: { isSingle: true, cellType: "value" },
  day: { isSingle: true, cellType: "numeric" },
  month: { isSingle: true, cellType: "numeric" },
  year: { isSingle: true, cellType: "numeric" },
  roundTripFields: { isSingle: true, cellType: "value" },
  ignored: { isSingle: false, cellType: "value" },
} as const

export type ColumnField = keyof typeof FIELD_RULES
export const COLUMN_FIELDS = Object.keys(FIELD_RULES) as ColumnField[]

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
  /** Derived from the first row's cells and date, so the same row always has the same id. */
  id: string
  /** The ids that the reading has under another date column or date order. */
  alternativeIds: string[]
  /** The ids that the rows after the first have as separate readings. */
  laterRowIds: string[]
  /** That of the first row. */
  rowNumber: number
  hasTime: boolean
}

export type ImportRequest = {
  readings: ParsedReading[]
  /** The stored readings that the preview paired with skipped rows. They match no other row. */
  skippedIds?: Set<string>
  /** A row also matches a reading this many years later: see `findYearOffset`. */
  yearOffset?: number
  /** The stored versions whose differing values the user chose to replace with the file's. */
  replacedMutationIds?: Set<string>
  /** Also imports the readings that the user has deleted. */
  includesDeleted?: boolean
  /** `progress` runs from 0 to 1. */
  onProgress?: (progress: number) => void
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

export type RowExcerpt = { rowNumber: number; excerpt: string }

export type SkippedRow = RowExcerpt & { reason: SkipReason }

/** Cells are trimmed, and blank rows are left out. `headers` is empty for a file without any. */
export type Table = { headers: string[]; rows: TableRow[] }

/** `rowNumber` is one-based, as a spreadsheet shows it. */
export type TableRow = { rowNumber: number; cells: string[] }

export type TimeOfDay = {
  hour: number
  minute: number
  second: number
  /** Null where the text gives no offset. */
  utcOffsetMinutes: number | null
}

/** `month` is one-based. `year` is null where the text gives none. */
export type DateTime = { year: number | null; month: number; day: number; time: TimeOfDay | null }

/** What a cell means in each date order. Null for an order that cannot read it. */
export type DateCandidates = Record<DateOrder, DateTime | null>

/** A date that the file's possible orders read differently, such as "3/4/2022". */
export type AmbiguousDate = { text: string; options: { dateOrder: DateOrder; date: DateTime }[] }

export type ParseResult = {
  readings: ParsedReading[]
  skippedRows: SkippedRow[]
  columnMapping: ColumnMapping
  ambiguousDate: AmbiguousDate | null
  /** The first date of a file without years. */
  yearlessDate: { text: string; maxYear: number } | null
  /** A row that may continue the reading above it. Null if the file settles its row layout. */
  ambiguousRow: RowExcerpt | null
  /** The first option that neither the file nor the caller settles. The readings are then provisional. */
  missingChoice: "dateOrder" | "firstYear" | "rowLayout" | null
}
