import type { ColumnMapping, DateOrder, Table } from "../format/types"
import { listCells, listDateCells, listYearCells } from "./dateCells"
import { findAmbiguousDate, listDateOrders } from "./dateOrder"
import { fillMissingYears } from "./missingYears"
import { parseDateCell, parseYear } from "./parseDateCell"
import type { AmbiguousDate, DateTime } from "./types"

type DateColumns = {
  /** By row index. */
  dateCells: string[]
  /** By row index. Null where the cell is not a date. */
  dates: (DateTime | null)[]
  dateOrder: DateOrder
  /** Null if the file settles the order. */
  ambiguousDate: AmbiguousDate | null
}

export function readDateColumns(
  table: Table,
  columns: ColumnMapping,
  chosenOrder: DateOrder | undefined,
  now: Date,
): DateColumns {
  const dateCells = listDateCells(table, columns)
  const allCells = [...dateCells, ...listCells(table, columns, "followUpDate").filter(Boolean)]
  const candidates = allCells.map(parseDateCell)
  const dateOrders = listDateOrders(
    candidates.filter(date => date !== null),
    now,
  )
  const dateOrder = chosenOrder ?? dateOrders[0] ?? "dayFirst"

  const years = listYearCells(table, columns).map(parseYear)
  const dates = dateCells.map((_cell, index) => {
    const date = candidates[index]?.[dateOrder]
    return date ? { ...date, year: date.year ?? years[index] ?? null } : null
  })
  return {
    dateCells,
    dates: fillMissingYears(dates),
    dateOrder,
    ambiguousDate: dateOrders.length > 1 ? findAmbiguousDate(allCells, dateOrders) : null,
  }
}
