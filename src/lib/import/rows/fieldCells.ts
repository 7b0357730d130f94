import { findCardColumn, sortCardColumns } from "../columns/cardColumns"
import { findHeaderField, isTitleHeader } from "../columns/headerFields"
import { unescapeFormula } from "../formulaEscaping"
import type { ColumnField, ColumnMapping, MappedColumn } from "../schema"

/** What people and programs write for "nothing", and spreadsheet errors. */
const PLACEHOLDER = /^(?:[-–—]+|#?n\/a|#[a-z/0]+[!?]|na|nan|null|none|\\n)$/i
/** A cell format can turn 9 into "9.00" or "9E+00". */
const FORMATTED_NUMBER = /^\d+(?:[.,]\d+)?(?:e\+?\d+)?$/i
/** Notion exports a linked page as its title, followed by its address in brackets. */
const NOTION_LINKS = / \((?:https:[^\s()]+|[^\s()]+\.(?:md|csv))\)/g
const NUMERIC_FIELDS: ColumnField[] = ["rank", "reversed"]
const FREE_TEXT_FIELDS: ColumnField[] = ["question", "interpretation", "notes", "outcome"]

export type FieldCell = {
  value: string
  /** The column's header, where that says more than the field does: "Past", "Mood". */
  label: string | null
  columnIndex: number
  /** The card column that a position or reversal cell describes. Null means all of them. */
  cardColumnIndex: number | null
}

/** One row's cells by field, from left to right, empty cells included. */
export type FieldCells = Partial<Record<ColumnField, FieldCell[]>>

export function createFieldCellReader(columns: ColumnMapping): (cells: string[]) => FieldCells {
  const isOwnFormat = columns.some(({ field }) => field === "exactValues")
  const labelledColumns = sortCardColumns(columns).map(column => ({
    ...column,
    label: getLabel(column, columns),
    cardColumnIndex: findCardColumn(column, columns)?.index ?? null,
  }))

  return cells => {
    const fieldCells: FieldCells = {}
    for (const { index, field, label, cardColumnIndex } of labelledColumns) {
      const cell = cells[index] ?? ""
      const value = isOwnFormat ? unescapeFormula(cell) : cleanCell(cell, field)
      fieldCells[field] ??= []
      fieldCells[field].push({ value, label, columnIndex: index, cardColumnIndex })
    }
    return fieldCells
  }
}

export function getValue(cells: FieldCell[] = []): string {
  return cells[0]?.value ?? ""
}

/** One line for each cell that has text, after its label. */
export function joinValues(cells: FieldCell[] = []): string {
  return cells
    .filter(({ value }) => value !== "")
    .map(({ label, value }) => (label ? `${label}: ${value}` : value))
    .join("\n")
}

function getLabel({ header, field }: MappedColumn, columns: ColumnMapping): string | null {
  const isOnlyColumn = columns.filter(column => column.field === field).length === 1
  if (header === "" || findHeaderField(header) === field) return null
  if (field === "cards" && isTitleHeader(header)) return null
  return isOnlyColumn && field !== "notes" ? null : header.replace(/\s+/g, " ").replace(/:$/, "")
}

function cleanCell(cell: string, field: ColumnField): string {
  if (FREE_TEXT_FIELDS.includes(field)) return cell
  if (PLACEHOLDER.test(cell)) return ""
  const isFormattedNumber = NUMERIC_FIELDS.includes(field) && FORMATTED_NUMBER.test(cell)
  return isFormattedNumber ? String(Number(cell.replace(",", "."))) : cell.replace(NOTION_LINKS, "")
}
