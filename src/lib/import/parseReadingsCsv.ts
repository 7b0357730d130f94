import { DEFAULT_LANGUAGE, type Language } from "@/lib/i18n/languages"

import { proposeColumnMapping } from "./columns/proposeColumnMapping"
import { readDateColumn, type AmbiguousDate } from "./dates/readDateColumn"
import { createReadingIdGenerator } from "./ids"
import { RowError } from "./RowError"
import { createCachedCardParser } from "./rows/cardParser"
import { createDeckLookup } from "./rows/deckLookup"
import { createFieldCellReader } from "./rows/fieldCells"
import { readContent } from "./rows/readContent"
import type { ColumnMapping, DateOrder, ImportDeck, ParsedReading, SkippedRow } from "./schema"
import { createSkippedRow } from "./skippedRow"
import { readTable } from "./table/readTable"

export type ParseOptions = {
  /** Replaces the proposed mapping. */
  columnMapping?: ColumnMapping
  /** Replaces the detected order. */
  dateOrder?: DateOrder
  decks?: ImportDeck[]
  /** The deck of the rows that name none. */
  defaultDeckId?: string | null
  /** The language that shorthand expands to. */
  language?: Language
  now?: Date
}

export type ParseResult = {
  readings: ParsedReading[]
  skippedRows: SkippedRow[]
  columnMapping: ColumnMapping
  /** True if neither the file nor `dateOrder` settles the order. The dates are then provisional. */
  isDateOrderAmbiguous: boolean
  /** The date to ask about. Null if the file settles the order. */
  ambiguousDate: AmbiguousDate | null
}

/** Reads CSV or TSV text. Throws an `ImportError` for a file that is malformed or over a limit. */
export function parseReadingsCsv(text: string, options: ParseOptions = {}): ParseResult {
  const {
    decks = [],
    defaultDeckId = null,
    language = DEFAULT_LANGUAGE,
    now = new Date(),
  } = options
  const table = readTable(text)
  const columnMapping = options.columnMapping ?? proposeColumnMapping(table)
  const { dates, dateOrder, ...dateAmbiguity } = readDateColumn(
    table,
    columnMapping,
    options.dateOrder,
  )

  const readFieldCells = createFieldCellReader(columnMapping)
  const generateId = createReadingIdGenerator()
  const findDeck = createDeckLookup(decks, defaultDeckId)
  const context = { now, dateOrder, decks, findDeck, parseCard: createCachedCardParser(language) }

  const readings: ParsedReading[] = []
  const skippedRows: SkippedRow[] = []
  table.rows.forEach(({ rowNumber, cells }, index) => {
    try {
      if (hasExtraCells(cells, table.headers)) throw new RowError("extra_cells")
      const date = dates[index] ?? null
      const content = readContent(readFieldCells(cells), date, context)
      readings.push({ ...content, id: generateId(cells, date?.year ?? null), rowNumber })
    } catch (error) {
      if (!(error instanceof RowError)) throw error
      skippedRows.push(createSkippedRow(rowNumber, error.reason, cells))
    }
  })
  return { readings, skippedRows, columnMapping, ...dateAmbiguity }
}

/** An unquoted separator in a cell moves every later cell into the wrong column. */
function hasExtraCells(cells: string[], headers: string[]): boolean {
  return headers.length > 0 && cells.slice(headers.length).some(Boolean)
}
