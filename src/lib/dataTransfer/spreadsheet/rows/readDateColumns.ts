import { getValue, type DatedRow, type MappedRow } from "./fieldCells"
import { findAmbiguousDate, listDateOrders } from "../dates/dateOrder"
import { fillMissingYears, isAfterToday } from "../dates/missingYears"
import { findMonthName, parseYear, splitDateRemark } from "../dates/parseDateCell"
import type { ColumnField, DateOrder, ImportChoices, ParseResult } from "../format/types"

type DateQuestions = Pick<ParseResult, "ambiguousDate" | "yearlessDate">
type DateColumns = DateQuestions & { rows: DatedRow[]; dateOrder: DateOrder }

/** Dates `rows` with one date order, and supplies the years that they omit. */
export function readDateColumns(rows: MappedRow[], choices: ImportChoices, now: Date): DateColumns {
  const dateCells = listDateCells(rows)
  const followUpCells = rows.flatMap(({ fields }) => getValue(fields.followUpDate) || [])
  const parsedCells = [...dateCells, ...followUpCells].map(splitDateRemark)
  const candidates = parsedCells.flatMap(cell => cell?.candidates ?? [])
  const dateOrders = listDateOrders(candidates, now)
  const dateOrder = choices.dateOrder ?? dateOrders[0] ?? "dayFirst"

  const years = fillDown(rows, "year").map(parseYear)
  const writtenDates = dateCells.map((_cell, index) => {
    const date = parsedCells[index]?.candidates[dateOrder]
    return date ? { ...date, year: date.year ?? years[index] ?? null } : null
  })
  const dates = fillMissingYears(writtenDates, now, choices.firstYear)
  const texts = parsedCells.flatMap(cell => cell?.text ?? [])
  const firstDate = writtenDates.find(Boolean)
  const isYearless = firstDate && !writtenDates.some(date => date?.year)
  const year = now.getFullYear()
  const maxYear = firstDate && isAfterToday({ ...firstDate, year }, now) ? year - 1 : year
  return {
    rows: rows.map((row, index) => ({
      dateCell: dateCells[index] ?? "",
      date: dates[index] ?? null,
      dateRemark: parsedCells[index]?.remark ?? "",
      ...row,
    })),
    dateOrder,
    ambiguousDate: dateOrders.length > 1 ? findAmbiguousDate(texts, dateOrders) : null,
    yearlessDate: isYearless ? { text: texts[0] ?? "", maxYear } : null,
  }
}

/** Each row's date as text: its date or else its creation time, or its day and month. */
function listDateCells(rows: MappedRow[]): string[] {
  const months = fillDown(rows, "month")
  return rows.map(({ fields: { date, day, notes } }, index) => {
    if (date) return getValue(date) || getValue(notes?.filter(cell => cell.column.isCreationTime))
    // With the month as a name, the text is independent of the date order.
    const month = findMonthName(Number(months[index])) ?? months[index]
    return getValue(day) && `${getValue(day)} ${month}`
  })
}

/** A month or a year is often written only in the row where it changes. */
function fillDown(rows: MappedRow[], field: ColumnField): string[] {
  let previousCell = ""
  return rows.map(({ fields }) => (previousCell = getValue(fields[field]) || previousCell))
}
