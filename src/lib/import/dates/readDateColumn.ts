import { applyDateOrder, detectDateOrder, isAmbiguousDate } from "./dateOrder"
import { fillMissingYears } from "./missingYears"
import { parseDateCell, type DateCell } from "./parseDateCell"
import type { ColumnField, ColumnMapping, DateOrder } from "../schema"
import type { Table } from "../table/readTable"

/** A date that reads differently in the two orders, such as "3/4/2022". */
export type AmbiguousDate = {
  text: string
  year: number | null
  firstNumber: number
  secondNumber: number
}

type DateColumn = {
  /** One for each row. Null where the cell is not a date. */
  dates: (DateCell | null)[]
  dateOrder: DateOrder
  isDateOrderAmbiguous: boolean
  ambiguousDate: AmbiguousDate | null
}

export function readDateColumn(
  table: Table,
  columns: ColumnMapping,
  chosenOrder: DateOrder | undefined,
): DateColumn {
  const cells = listCells(table, columns, "date")
  const dates = cells.map(parseDateCell)
  const followUpDates = listCells(table, columns, "followUpDate").filter(Boolean).map(parseDateCell)
  const detection = detectDateOrder([...dates, ...followUpDates].filter(date => date !== null))
  const dateOrder = chosenOrder ?? detection.dateOrder

  return {
    dates: fillMissingYears(dates.map(date => date && applyDateOrder(date, dateOrder))),
    dateOrder,
    isDateOrderAmbiguous: detection.isAmbiguous && !chosenOrder,
    ambiguousDate: detection.isAmbiguous ? findAmbiguousDate(cells, dates) : null,
  }
}

function listCells({ rows }: Table, columns: ColumnMapping, field: ColumnField): string[] {
  const column = columns.find(candidate => candidate.field === field)
  return column ? rows.map(({ cells }) => cells[column.index] ?? "") : []
}

/** A file whose dates only contradict each other has no example of its own. */
function findAmbiguousDate(cells: string[], dates: (DateCell | null)[]): AmbiguousDate {
  const index = dates.findIndex(date => date && isAmbiguousDate(date))
  const [text, date] = [cells[index], dates[index]]
  if (!text || !date) return { text: "3/4", year: null, firstNumber: 3, secondNumber: 4 }
  return { text, year: date.year, firstNumber: date.day, secondNumber: date.month }
}
