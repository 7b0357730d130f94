import type { ColumnField, ColumnMapping } from "../format/types"

const SINGLE_COLUMN_FIELDS: ColumnField[] = [
  "date",
  "day",
  "month",
  "year",
  "time",
  "question",
  "deck",
  "spread",
  "followUpDate",
  "roundTripFields",
]

export function isSingleColumnField(field: ColumnField): boolean {
  return SINGLE_COLUMN_FIELDS.includes(field)
}

/** If only one column can have `field`, the column that had it goes into the notes. */
export function assignColumnField(
  columns: ColumnMapping,
  columnIndex: number,
  field: ColumnField,
): ColumnMapping {
  return columns.map(column => {
    if (column.index === columnIndex) return { ...column, field }
    const isReplaced = column.field === field && isSingleColumnField(field)
    return isReplaced ? { ...column, field: "notes" } : column
  })
}
