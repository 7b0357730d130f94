import { readingContentSchema } from "@/lib/records/schemas/reading"

import { describeColumns, type ColumnDescriptor } from "../columns/describeColumns"
import { parseDateCell } from "../dates/parseDateCell"
import { parseTimeCell } from "../dates/splitTime"
import {
  cleanCell,
  parseAnswer,
  parseBoolean,
  parseTags,
  unescapeFormula,
} from "../format/cellText"
import type { RowDate, ColumnField, ColumnMapping, Table, TableRow } from "../format/types"

export type FieldCell = { value: string; column: ColumnDescriptor }

/** One row's cells by field, from left to right, empty cells included. */
export type FieldCells = Partial<Record<ColumnField, FieldCell[]>>

export type MappedRow = TableRow & RowDate & { fields: FieldCells }

/** The rows of one reading: a single row, or one for each card. */
export type RowGroup = [MappedRow, ...MappedRow[]]

/** A value that its optional field cannot hold, such as the time "evening", goes into the notes. */
const VALIDATORS: Partial<Record<ColumnField, (value: string) => boolean>> = {
  time: value => parseTimeCell(value) !== null,
  followUpDate: value => parseDateCell(value) !== null,
  tags: value => readingContentSchema.shape.tags.safeParse(parseTags(value)).success,
  querent: value => readingContentSchema.shape.querent.safeParse(value).success,
  isFavorite: value => parseBoolean(value) !== null,
  answer: value => parseAnswer(value) !== null,
}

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
      const isValid = value === "" || (VALIDATORS[column.field]?.(value) ?? true)
      const field = isValid ? column.field : "notes"
      fieldCells[field] ??= []
      fieldCells[field].push({
        value,
        column: isValid ? column : { ...column, label: column.header },
      })
    }
    return fieldCells
  }
}

export function getValue(cells: FieldCell[] = []): string {
  return cells[0]?.value ?? ""
}

/** One line for each cell that has text, after its label. */
export function joinValues(cells: FieldCell[] = []): string {
  return joinLines(
    cells.map(({ column, value }) => (value && column.label ? `${column.label}: ${value}` : value)),
  )
}

export function joinLines(lines: (string | null | undefined)[]): string {
  return lines.filter(Boolean).join("\n")
}
