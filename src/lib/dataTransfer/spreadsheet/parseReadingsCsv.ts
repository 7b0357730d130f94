import { proposeColumnMapping } from "./columns/proposeColumnMapping"
import { readDateColumns } from "./dates/readDateColumns"
import { createRowExcerpt, createSkippedRow, RowError } from "./format/errors"
import type {
  DateQuestions,
  ColumnMapping,
  ParsedReading,
  ParseOptions,
  SkippedRow,
  Table,
  TableRow,
} from "./format/types"
import { createRowContext, type RowContext } from "./rows/context"
import { createFieldCellReader, getValue, type RowGroup } from "./rows/fieldCells"
import { groupRows } from "./rows/groupRows"
import { createReadingIdGenerator } from "./rows/ids"
import { readContent } from "./rows/readContent"
import { readTable } from "./table/readTable"

const NO_DATE = { dateCell: "", date: null, dateRemark: "" }

export type TableFormat = DateQuestions & {
  columnMapping: ColumnMapping
  /** A row that may continue the reading above it. Null if the file settles its row layout. */
  ambiguousRow: Omit<SkippedRow, "reason"> | null
  /** The first option that neither the file nor the caller settles. The readings are then provisional. */
  missingChoice: "dateOrder" | "firstYear" | "rowLayout" | null
}

type ParsedRows = { readings: ParsedReading[]; skippedRows: SkippedRow[] }
export type ParseResult = ParsedRows & TableFormat

type TableParser = {
  format: TableFormat
  context: RowContext
  rowGroups: RowGroup[]
  /** Takes `rowGroups` whole or in consecutive batches, each once: ids depend on earlier rows. */
  parseRowGroups: (rowGroups: RowGroup[]) => ParsedRows
}

/** Reads CSV or TSV text. Throws an `ImportError` for a file that is malformed or over a limit. */
export function parseReadingsCsv(text: string, options: ParseOptions = {}): ParseResult {
  const { format, rowGroups, parseRowGroups } = createTableParser(readTable(text), options)
  return { ...parseRowGroups(rowGroups), ...format }
}

/** Makes the decisions that hold for the whole file, so that its rows can be parsed in batches. */
export function createTableParser(table: Table, options: ParseOptions): TableParser {
  const { columnMapping = proposeColumnMapping(table), now = new Date() } = options
  const { rowDates, dateOrder, ...dateQuestions } = readDateColumns(
    table,
    columnMapping,
    options,
    now,
  )
  const readFieldCells = createFieldCellReader(columnMapping, table)
  const mappedRows = table.rows.map(({ rowNumber, cells }, index) => ({
    rowNumber,
    cells,
    fields: readFieldCells(cells),
    ...(rowDates[index] ?? NO_DATE),
  }))
  const { rowGroups, ambiguousRow: row } = groupRows(mappedRows, options.rowLayout)
  const ambiguousRow = row && { rowNumber: row.rowNumber, excerpt: createRowExcerpt(row.cells) }
  const generateIds = createReadingIdGenerator(columnMapping)
  const context = createRowContext(options, now, dateOrder)

  function findMissingChoice(): TableFormat["missingChoice"] {
    if (dateQuestions.ambiguousDate && !options.dateOrder) return "dateOrder"
    if (dateQuestions.yearlessDate && !options.firstYear) return "firstYear"
    return ambiguousRow && !options.rowLayout ? "rowLayout" : null
  }

  function parseRowGroups(batch: RowGroup[]): ParsedRows {
    const readings: ParsedReading[] = []
    const skippedRows: SkippedRow[] = []
    for (const rows of batch) {
      try {
        if (rows.some(row => hasExtraCells(row, table))) throw new RowError("extra_cells")
        const [{ rowNumber, date, fields }] = rows
        const hasTime = Boolean(date?.time ?? getValue(fields.time))
        readings.push(
          Object.assign(readContent(rows, context), generateIds(rows), { rowNumber, hasTime }),
        )
      } catch (error) {
        if (!(error instanceof RowError)) throw error
        for (const { rowNumber, cells } of rows) {
          skippedRows.push(createSkippedRow(rowNumber, error.reason, cells))
        }
      }
    }
    return { readings, skippedRows }
  }

  const format = {
    ...dateQuestions,
    columnMapping,
    ambiguousRow,
    missingChoice: findMissingChoice(),
  }
  return { format, context, rowGroups, parseRowGroups }
}

/** An unquoted separator in a cell moves every later cell into the wrong column. */
function hasExtraCells({ cells }: TableRow, { headers }: Table): boolean {
  return headers.length > 0 && cells.slice(headers.length).some(Boolean)
}
