import { DEFAULT_LANGUAGE, type Language } from "@/lib/i18n/languages"

import { proposeColumnMapping } from "./columns/proposeColumnMapping"
import { readDateColumns } from "./dates/readDateColumns"
import type { AmbiguousDate } from "./dates/types"
import { createSkippedRow, RowError } from "./format/errors"
import type {
  ColumnMapping,
  DateOrder,
  ImportDeck,
  ParsedReading,
  SkippedRow,
  Table,
  TableRow,
} from "./format/types"
import { createCardParsers } from "./rows/cardParser"
import { createDeckLookup } from "./rows/deckLookup"
import { createFieldCellReader } from "./rows/fieldCells"
import { groupRows } from "./rows/groupRows"
import { createReadingIdGenerator } from "./rows/ids"
import { readContent } from "./rows/readContent"
import type { RowGroup } from "./rows/types"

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

export type TableFormat = {
  columnMapping: ColumnMapping
  /** True if neither the file nor `dateOrder` settles the order. The dates are then provisional. */
  isDateOrderAmbiguous: boolean
  /** The date to ask about. Null if the file settles the order. */
  ambiguousDate: AmbiguousDate | null
}

export type ParsedRows = { readings: ParsedReading[]; skippedRows: SkippedRow[] }

type TableParser = {
  format: TableFormat
  rowGroups: RowGroup[]
  /** Takes `rowGroups` whole or in consecutive batches, each once: ids depend on earlier rows. */
  parseRowGroups: (rowGroups: RowGroup[]) => ParsedRows
}

/** Makes the decisions that hold for the whole file, so that its rows can be parsed in batches. */
export function createTableParser(table: Table, options: ParseOptions): TableParser {
  const {
    decks = [],
    defaultDeckId = null,
    language = DEFAULT_LANGUAGE,
    now = new Date(),
  } = options
  const columnMapping = options.columnMapping ?? proposeColumnMapping(table)
  const { dateCells, dates, dateOrder, ambiguousDate } = readDateColumns(
    table,
    columnMapping,
    options.dateOrder,
    now,
  )
  const isDateOrderAmbiguous = ambiguousDate !== null && !options.dateOrder

  const readFieldCells = createFieldCellReader(columnMapping, table)
  const mappedRows = table.rows.map(({ rowNumber, cells }, index) => ({
    rowNumber,
    cells,
    fields: readFieldCells(cells),
    dateCell: dateCells[index] ?? "",
    date: dates[index] ?? null,
  }))

  const generateId = createReadingIdGenerator()
  const findDeck = createDeckLookup(decks, defaultDeckId)
  const context = { now, dateOrder, decks, findDeck, getCardParser: createCardParsers(language) }

  function parseRowGroups(rowGroups: RowGroup[]): ParsedRows {
    const readings: ParsedReading[] = []
    const skippedRows: SkippedRow[] = []
    for (const rows of rowGroups) {
      try {
        if (rows.some(row => hasExtraCells(row, table))) throw new RowError("extra_cells")
        const content = readContent(rows, context)
        readings.push({ id: generateId(rows), rowNumber: rows[0].rowNumber, ...content })
      } catch (error) {
        if (!(error instanceof RowError)) throw error
        for (const { rowNumber, cells } of rows) {
          skippedRows.push(createSkippedRow(rowNumber, error.reason, cells))
        }
      }
    }
    return { readings, skippedRows }
  }

  return {
    format: { columnMapping, isDateOrderAmbiguous, ambiguousDate },
    rowGroups: groupRows(mappedRows),
    parseRowGroups,
  }
}

/** An unquoted separator in a cell moves every later cell into the wrong column. */
function hasExtraCells({ cells }: TableRow, { headers }: Table): boolean {
  return headers.length > 0 && cells.slice(headers.length).some(Boolean)
}
