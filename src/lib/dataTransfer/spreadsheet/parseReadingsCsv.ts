import { proposeColumnMapping } from "./columns/proposeColumnMapping"
import { createRowExcerpt, RowError } from "./format/errors"
import type { ParseOptions, ParseResult, Table, TableRow } from "./format/types"
import { createRowContext, type RowContext } from "./rows/context"
import { getValue, mapRows, type RowGroup } from "./rows/fieldCells"
import { groupRows } from "./rows/groupRows"
import { createReadingIdGenerator } from "./rows/ids"
import { readContent } from "./rows/readContent"
import { readDateColumns } from "./rows/readDateColumns"
import { readTable } from "./table/readTable"

/** Enough rows to distinguish the daily logs of two years. */
const FILE_ID_ROW_COUNT = 3

type TableParser = {
  result: ParseResult
  context: RowContext
  rowGroups: RowGroup[]
  /** Adds `rows` to `result`. Takes each of `rowGroups` in order: ids depend on earlier rows. */
  parseRowGroup: (rows: RowGroup) => void
}

/** Reads CSV or TSV text. Throws an `ImportError` for a file that is malformed or over a limit. */
export function parseReadingsCsv(text: string, options: ParseOptions = {}): ParseResult {
  const { result, rowGroups, parseRowGroup } = createTableParser(readTable(text), options)
  rowGroups.forEach(parseRowGroup)
  return result
}

/** Makes the decisions that hold for the whole file, so that its rows can be parsed one by one. */
export function createTableParser(table: Table, options: ParseOptions): TableParser {
  const { columnMapping = proposeColumnMapping(table), now = new Date() } = options
  const dateColumns = readDateColumns(mapRows(table, columnMapping), options, now)
  const { ambiguousDate, yearlessDate } = dateColumns
  const { rowGroups, ambiguousRow } = groupRows(dateColumns.rows, options.rowLayout)
  const leadingRows = yearlessDate && table.rows.slice(0, FILE_ID_ROW_COUNT)
  const generateIds = createReadingIdGenerator(columnMapping, leadingRows)
  const context = createRowContext(options, dateColumns.dateOrder)
  const result: ParseResult = {
    readings: [],
    skippedRows: [],
    columnMapping,
    ambiguousDate,
    yearlessDate,
    ambiguousRow: ambiguousRow && createRowExcerpt(ambiguousRow),
    missingChoice: findMissingChoice(),
  }

  function findMissingChoice(): ParseResult["missingChoice"] {
    if (ambiguousDate && !options.dateOrder) return "dateOrder"
    if (yearlessDate && !options.firstYear) return "firstYear"
    return ambiguousRow && !options.rowLayout ? "rowLayout" : null
  }

  function parseRowGroup(rows: RowGroup): void {
    try {
      if (rows.some(row => hasExtraCells(row, table))) throw new RowError("extra_cells")
      const [{ rowNumber, date, fields }] = rows
      const hasTime = Boolean(date?.time ?? getValue(fields.time))
      const content = readContent(rows, context)
      result.readings.push(Object.assign(content, generateIds(rows), { rowNumber, hasTime }))
    } catch (error) {
      if (!(error instanceof RowError)) throw error
      const { reason } = error
      for (const row of rows) result.skippedRows.push({ ...createRowExcerpt(row), reason })
    }
  }

  return { result, context, rowGroups, parseRowGroup }
}

/** An unquoted separator in a cell moves every later cell into the wrong column. */
function hasExtraCells({ cells }: TableRow, { headers }: Table): boolean {
  return headers.length > 0 && cells.slice(headers.length).some(Boolean)
}
