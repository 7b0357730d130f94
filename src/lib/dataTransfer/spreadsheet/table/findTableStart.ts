import { findHeaderField } from "../columns/headerFields"
import { parseDateCell } from "../dates/parseDateCell"

export const MAX_LEADING_ROW_COUNT = 100
/** A title or a remark fills one cell. A header or a reading fills more. */
const MIN_CELL_COUNT = 2

type TableStart = {
  /** Empty for a file without a header row. */
  headers: string[]
  firstRowIndex: number
}

/** Skips the title and the blank rows above the header. */
export function findTableStart(rows: string[][]): TableStart {
  const leadingRows = rows.slice(0, MAX_LEADING_ROW_COUNT)
  const headerIndex = findHeaderIndex(leadingRows)
  return { headers: rows[headerIndex] ?? [], firstRowIndex: headerIndex + 1 }
}

export function countKnownHeaders(cells: string[]): number {
  return cells.filter(cell => findHeaderField(cell) !== null).length
}

export function isDatedRow(cells: string[]): boolean {
  return hasSeveralCells(cells) && cells.some(cell => parseDateCell(cell) !== null)
}

/** The most header-like row above the first reading, or -1 if there is none. */
function findHeaderIndex(rows: string[][]): number {
  // A dated row above a recognizable header is a remark, such as "Exported on, 3 May 2024".
  const knownHeaderIndex = rows.findIndex(isKnownHeaderRow)
  const firstReadingIndex = rows.findIndex(
    (cells, index) => index > knownHeaderIndex && isDatedRow(cells),
  )
  const candidateRows = firstReadingIndex === -1 ? rows : rows.slice(0, firstReadingIndex)

  const scores = candidateRows.map(cells =>
    hasSeveralCells(cells) ? countCells(cells) + countKnownHeaders(cells) : 0,
  )
  const maxScore = Math.max(0, ...scores)
  return maxScore === 0 ? -1 : scores.indexOf(maxScore)
}

function isKnownHeaderRow(cells: string[]): boolean {
  const hasDateHeader = cells
    .map(findHeaderField)
    .some(field => field === "date" || field === "day")
  return hasDateHeader && countKnownHeaders(cells) >= MIN_CELL_COUNT && !isDatedRow(cells)
}

function hasSeveralCells(cells: string[]): boolean {
  return countCells(cells) >= MIN_CELL_COUNT
}

function countCells(cells: string[]): number {
  return cells.filter(cell => cell !== "").length
}
