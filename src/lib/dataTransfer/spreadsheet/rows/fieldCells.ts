import { splitCardEntries } from "@/lib/cards/splitCardEntries"

import { describeColumns, type ColumnDescriptor } from "../columns/describeColumns"
import { parseDateCell } from "../dates/parseDateCell"
import { parseTimeCell } from "../dates/splitTime"
import { cleanCell, unescapeFormula } from "../format/cellText"
import type { ColumnField, ColumnMapping, Table } from "../format/types"

export type FieldCell = { value: string; column: ColumnDescriptor }

/** One row's cells by field, from left to right, empty cells included. */
export type FieldCells = Partial<Record<ColumnField, FieldCell[]>>

export function createFieldCellReader(
  columnMapping: ColumnMapping,
  table: Table,
): (cells: string[]) => FieldCells {
  const isOwnFormat = columnMapping.some(({ field }) => field === "roundTripFields")
  const columns = describeColumns(columnMapping, table)

  return cells => {
    const fieldCells: FieldCells = {}
    for (const column of columns) {
      const cell = cells[column.index] || column.defaultValue
      const value = isOwnFormat ? unescapeFormula(cell) : cleanCell(cell, column.field)
      const fieldCell = isRemark(value, column.field)
        ? createNote(value, column)
        : { value, column }
      const { field } = fieldCell.column
      fieldCells[field] ??= []
      fieldCells[field].push(fieldCell)
    }
    return fieldCells
  }
}

export function getValue(cells: FieldCell[] = []): string {
  return cells[0]?.value ?? ""
}

export function countCards({ cards = [], rank = [] }: FieldCells): number {
  return [...cards, ...rank].flatMap(({ value }) => splitCardEntries(value)).length
}

/** One line for each cell that has text, after its label. */
export function joinValues(cells: FieldCell[] = []): string {
  return cells
    .filter(({ value }) => value !== "")
    .map(({ column, value }) => (column.label ? `${column.label}: ${value}` : value))
    .join("\n")
}

/** True for text such as "evening" or "tbd" in place of an optional time or date. */
function isRemark(value: string, field: ColumnField): boolean {
  if (value === "") return false
  if (field === "time") return parseTimeCell(value) === null
  return field === "followUpDate" && parseDateCell(value) === null
}

function createNote(value: string, column: ColumnDescriptor): FieldCell {
  return { value, column: { ...column, field: "notes", label: column.header } }
}
