import { cleanCell } from "../format/cellText"
import type { ColumnField, ColumnMapping, Table } from "../format/types"
import { findMonthName } from "./dateWords"

/** Each row's date as text, from the date column or else from the day and month columns. */
export function listDateCells(table: Table, columns: ColumnMapping): string[] {
  if (columns.some(({ field }) => field === "date")) return listCells(table, columns, "date")

  const months = fillDown(listCells(table, columns, "month"))
  return listCells(table, columns, "day").map((day, index) => {
    const month = months[index] ?? ""
    // With the month as a name, the text is independent of the date order.
    return day && `${day} ${findMonthName(Number(month)) ?? month}`
  })
}

export function listYearCells(table: Table, columns: ColumnMapping): string[] {
  return fillDown(listCells(table, columns, "year"))
}

/** One cell for each row, or none if no column has `field`. */
export function listCells({ rows }: Table, columns: ColumnMapping, field: ColumnField): string[] {
  const column = columns.find(candidate => candidate.field === field)
  return column ? rows.map(({ cells }) => cleanCell(cells[column.index] ?? "", field)) : []
}

/** A month or a year is often written only in the row where it changes. */
function fillDown(cells: string[]): string[] {
  let previousCell = ""
  return cells.map(cell => (previousCell = cell || previousCell))
}
