import Papa from "papaparse"

import { removeUnstorableCharacters } from "@/lib/utils/text"

import { ImportError } from "../format/errors"
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
  type Table,
  type TableRow,
} from "../format/types"
import { detectDelimiter } from "./detectDelimiter"
import { findTableStart, MAX_LEADING_ROW_COUNT } from "./findTableStart"

/** A column of checkboxes fills every unused row of a sheet with FALSE. */
const BLANK_CELL = /^(?:false|falsch|falso|faux|)$/i

export function readTable(fileText: string): Table {
  if (fileText.length > MAX_FILE_BYTE_COUNT) throw new ImportError("file_too_large")

  const text = removeUnstorableCharacters(fileText).replace(/\r\n?/g, "\n")
  const allRows = readRows(text, detectDelimiter(text))
  const { headers, firstRowIndex } = findTableStart(allRows.map(row => row.cells))
  const rows = allRows.slice(firstRowIndex)
  if (rows.length > MAX_ROW_COUNT) throw new ImportError("too_many_rows")
  return { headers, rows }
}

function readRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = []
  let rowNumber = 0
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step: ({ data, errors }) => {
      rowNumber += 1
      // After an unmatched quote, the rows that follow would be read as part of one cell.
      if (errors.length > 0) throw new ImportError("invalid_quotes", rowNumber)

      const cells = data.map(cell => cell.trim())
      if (cells.slice(MAX_COLUMN_COUNT).some(Boolean))
        throw new ImportError("too_many_columns", rowNumber)
      if (cells.every(cell => BLANK_CELL.test(cell))) return

      rows.push({ rowNumber, cells: cells.slice(0, MAX_COLUMN_COUNT) })
      if (rows.length > MAX_LEADING_ROW_COUNT + MAX_ROW_COUNT)
        throw new ImportError("too_many_rows")
    },
  })
  return rows
}
