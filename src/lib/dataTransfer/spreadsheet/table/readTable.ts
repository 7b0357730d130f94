import { compact } from "es-toolkit/array/compact"
import { maxBy } from "es-toolkit/array/maxBy"
import { takeWhile } from "es-toolkit/array/takeWhile"
import Papa from "papaparse"

import type { InputFile } from "@/lib/services"
import { removeUnstorableCharacters } from "@/lib/utils/text"

import { parseDateCell } from "../dates/parseDateCell"
import { ImportError } from "../format/errors"
import { findHeaderField } from "../format/headerFields"
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type Table,
  type TableRow,
} from "../format/types"

/** A column of checkboxes fills every unused row of a sheet with FALSE. */
const BLANK_CELL = /^(?:false|falsch|falso|faux|)$/i
/** In order of preference. */
const DELIMITERS = [",", ";", "\t", "|"]
const DELIMITER_SAMPLE_LENGTH = 50_000

const MAX_LEADING_ROW_COUNT = 100
/** A title or a remark fills one cell. A header or a reading fills more. */
const MIN_CELL_COUNT = 2

export function readTable(fileText: string): Table {
  const text = removeUnstorableCharacters(fileText).replace(/\r\n?/g, "\n")
  const allRows = readRows(text, detectDelimiter(text))
  const headerIndex = findHeaderIndex(allRows.slice(0, MAX_LEADING_ROW_COUNT).map(row => row.cells))
  const rows = allRows.slice(headerIndex + 1)
  if (rows.length > MAX_ROW_COUNT) throw new ImportError("too_many_rows")
  return { headers: allRows[headerIndex]?.cells ?? [], rows }
}

/** Papa Parse takes the delimiter with the most even cell counts, so it must not see a title. */
function detectDelimiter(text: string): string {
  const lines = text.slice(0, DELIMITER_SAMPLE_LENGTH).split("\n")
  const headerIndex = lines
    .slice(0, MAX_LEADING_ROW_COUNT)
    .findIndex(line => isKnownHeaderRow(line.split(/[,;\t|]/)))
  const sample = lines.slice(Math.max(headerIndex, 0)).join("\n")
  const config = { delimitersToGuess: DELIMITERS, skipEmptyLines: "greedy", preview: 1 } as const
  const { delimiter } = Papa.parse(sample, config).meta
  // In a file typed by hand, a space after each delimiter would hide an opening quote.
  const hasHiddenQuote = !sample.includes(`${delimiter}"`) && sample.includes(`${delimiter} "`)
  const isSpaced = hasHiddenQuote && sample.split("\n", 1)[0]?.includes(`${delimiter} `)
  return isSpaced ? `${delimiter} ` : delimiter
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

/** The most header-like row above the first reading, or -1 if there is none. */
function findHeaderIndex(allRows: string[][]): number {
  const rows = allRows.filter(cells => compact(cells).length >= MIN_CELL_COUNT)
  // A dated row above a recognizable header is a remark, such as "Exported on, 3 May 2024".
  const knownHeaderIndex = rows.findIndex(isKnownHeaderRow)
  const topRows = takeWhile(
    rows,
    (cells, index) => index <= knownHeaderIndex || !cells.some(parseDateCell),
  )
  const header = maxBy(topRows, row => compact(row).length + row.filter(findHeaderField).length)
  return header ? allRows.indexOf(header) : -1
}

function isKnownHeaderRow(cells: string[]): boolean {
  const fields = compact(cells.map(findHeaderField))
  const hasDateHeader = fields.includes("date") || fields.includes("day")
  return hasDateHeader && fields.length >= MIN_CELL_COUNT && !cells.some(parseDateCell)
}

export async function readSpreadsheetText(file: InputFile): Promise<string> {
  if (file.byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) throw new ImportError("file_too_large")

  const bytes = await file.readBytes(0, file.byteCount)
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    throw new ImportError("invalid_encoding")
  }
}
