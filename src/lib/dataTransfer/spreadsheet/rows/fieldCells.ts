import { uniqBy } from "es-toolkit/array/uniqBy"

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
import type { ColumnField, ColumnMapping, DateTime, Table, TableRow } from "../format/types"

export type FieldCell = { value: string; column: ColumnDescriptor }

/** One row's cells by field, from left to right, empty cells included. */
export type FieldCells = Partial<Record<ColumnField, FieldCell[]>>

export type MappedRow = TableRow & { fields: FieldCells }

/** `date` is `dateCell` with the file's date order and any missing year applied. */
export type DatedRow = MappedRow & { dateCell: string; date: DateTime | null; dateRemark: string }

/** The rows of one reading: a single row, or one for each card. */
export type RowGroup = [DatedRow, ...DatedRow[]]

/** A value that its optional field cannot hold, such as the time "evening", goes into the notes. */
const VALIDATORS: Partial<Record<ColumnField, (value: string) => boolean>> = {
  time: value => parseTimeCell(value) !== null,
  followUpDate: value => parseDateCell(value) !== null,
  tags: value => readingContentSchema.shape.tags.safeParse(parseTags(value)).success,
  querent: value => readingContentSchema.shape.querent.safeParse(value).success,
  isFavorite: value => parseBoolean(value) !== null,
  answer: value => parseAnswer(value) !== null,
}

export function mapRows(table: Table, columnMapping: ColumnMapping): MappedRow[] {
  const isOwnFormat = columnMapping.some(({ field }) => field === "roundTripFields")
  const columns = describeColumns(columnMapping, table)
  return table.rows.map(({ rowNumber, cells }) => {
    const fields: FieldCells = {}
    for (const column of columns) {
      const cell = cells[column.index] || column.defaultValue
      const value = isOwnFormat ? unescapeFormula(cell) : cleanCell(cell, column.field)
      const isValid = value === "" || (VALIDATORS[column.field]?.(value) ?? true)
      const field = isValid ? column.field : "notes"
      fields[field] ??= []
      fields[field].push(isValid ? { value, column } : labelWithHeader({ value, column }))
    }
    return { rowNumber, cells, fields }
  })
}

export function getValue(cells: FieldCell[] = []): string {
  return cells[0]?.value ?? ""
}

/** The cells of `field` in all `rows`, labelled by their header, without empty and repeated ones. */
export function listDistinctCells(rows: RowGroup, field: ColumnField): FieldCell[] {
  if (!rows.some(({ fields }) => fields[field])) return []
  const cells = rows.flatMap(({ fields }) => fields[field] ?? []).filter(cell => cell.value !== "")
  return uniqBy(cells, cell => cell.value).map(labelWithHeader)
}

function labelWithHeader({ value, column }: FieldCell): FieldCell {
  return { value, column: { ...column, label: column.header } }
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
