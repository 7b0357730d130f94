import { proposeColumnMapping } from "./columns/proposeColumnMapping"
import { createRowExcerpt, RowError } from "./format/errors"
import type { ParseOptions, ParseResult, Table } from "./format/types"
import { createRowContext, type RowContext } from "./rows/context"
import { getValue, mapRows, type RowGroup } from "./rows/fieldCells"
import { groupRows } from "./rows/groupRows"
import { createReadingIdGenerator } from "./rows/ids"
import { readContent } from "./rows/readContent"
import { readDateColumns } from "./rows/readDateColumns"

/** Enough rows to distinguish the daily logs of two years. */
const FILE_ID_ROW_COUNT = 3

type TableParser = {
  result: ParseResult
  context: RowContext
  rowGroups: RowGroup[]
  /** Adds `rows` to `result`. Takes each of `rowGroups` in order: ids depend on earlier rows. */
  parseRowGroup: (rows: RowGroup) => void
}

/** Makes the decisions that hold for the whole file, so that its rows can be parsed one by one. */
export function createTableParser(table: Table, options: ParseOptions): TableParser {
  const { columnMapping = proposeColumnMapping(table), now = new Date() } = options
  const columnCount = table.headers.length || Infinity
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
      // An unquoted separator in a cell moves every later cell into the wrong column.
      if (rows.some(row => row.cells.slice(columnCount).some(Boolean)))
        throw new RowError("extra_cells")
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
