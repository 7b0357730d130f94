import { sumBy } from "es-toolkit/math/sumBy"

import { cleanCell } from "../format/cellText"
import { hasTrait } from "../format/headerFields"
import {
  findColumn,
  type ColumnMapping,
  type DateOrder,
  type MappedColumn,
  type ParseOptions,
  type Table,
  type DateQuestions,
  type RowDate,
  type AmbiguousDate,
  type DateCandidates,
  type DateTime,
} from "../format/types"
import { findMonthName, parseYear, splitDateRemark, parseDateCell } from "./parseDateCell"

/** `rowDates` is by row index. It is empty if no column holds the date. */
type DateColumns = DateQuestions & { rowDates: RowDate[]; dateOrder: DateOrder }

/** The example if none of the file's dates fits every order, as with "25/2" and "2/26". */
const EXAMPLE_DATE = "03/04/25"

type Dates = (DateTime | null)[]

export function readDateColumns(
  table: Table,
  columns: ColumnMapping,
  options: ParseOptions,
  now: Date,
): DateColumns {
  const dateCells = listDateCells(table, columns)
  const followUpCells = listCells(table, findColumn(columns, "followUpDate")).filter(Boolean)
  const parsedCells = [...dateCells, ...followUpCells].map(splitDateRemark)
  const dateOrders = listDateOrders(
    parsedCells.flatMap(cell => cell?.candidates ?? []),
    now,
  )
  const dateOrder = options.dateOrder ?? dateOrders[0] ?? "dayFirst"

  const years = fillDown(listCells(table, findColumn(columns, "year"))).map(parseYear)
  const writtenDates = dateCells.map((_cell, index) => {
    const date = parsedCells[index]?.candidates[dateOrder]
    return date ? { ...date, year: date.year ?? years[index] ?? null } : null
  })
  const dates = fillMissingYears(writtenDates, now, options.firstYear)
  const firstDate = writtenDates.find(Boolean)
  const texts = parsedCells.flatMap(cell => cell?.text ?? [])
  const year = now.getFullYear()
  return {
    rowDates: dateCells.map((dateCell, index) => ({
      dateCell,
      date: dates[index] ?? null,
      dateRemark: parsedCells[index]?.remark ?? "",
    })),
    dateOrder,
    ambiguousDate: dateOrders.length > 1 ? findAmbiguousDate(texts, dateOrders) : null,
    yearlessDate:
      firstDate && !writtenDates.some(date => date?.year)
        ? {
            text: texts[0] ?? "",
            maxYear: isAfterToday({ ...firstDate, year }, now) ? year - 1 : year,
          }
        : null,
  }
}

/** Each row's date as text: its date or else its creation time, or its day and month. */
function listDateCells(table: Table, columns: ColumnMapping): string[] {
  const dateColumn = findColumn(columns, "date")
  if (dateColumn) {
    const creationCells = listCells(
      table,
      columns.find(
        column => hasTrait(column.header, "creationTime") && splitDateRemark(column.sampleValue),
      ),
    )
    return listCells(table, dateColumn).map((cell, index) => cell || (creationCells[index] ?? ""))
  }

  const months = fillDown(listCells(table, findColumn(columns, "month")))
  return listCells(table, findColumn(columns, "day")).map((day, index) => {
    const month = months[index] ?? ""
    // With the month as a name, the text is independent of the date order.
    return day && `${day} ${findMonthName(Number(month)) ?? month}`
  })
}

function listCells({ rows }: Table, column: MappedColumn | undefined): string[] {
  return column ? rows.map(({ cells }) => cleanCell(cells[column.index] ?? "", column.field)) : []
}

/** A month or a year is often written only in the row where it changes. */
function fillDown(cells: string[]): string[] {
  let previousCell = ""
  return cells.map(cell => (previousCell = cell || previousCell))
}

/** The orders that the whole file may be in, most likely first. None if the order does not matter. */
function listDateOrders(allDates: DateCandidates[], now: Date): DateOrder[] {
  const dates = allDates.filter(dependsOnOrder)
  const dateOrders = listDayAndMonthOrders(dates)
  // Read as years, the days 28 to 31 of a longer log lie in the future.
  const countPastDates = (...orders: DateOrder[]): number =>
    dates.filter(date => orders.some(order => (date[order]?.year ?? Infinity) <= now.getFullYear()))
      .length
  const canStartWithYear =
    countPastDates("yearFirst") >= (countPastDates("dayFirst", "monthFirst") || 1)
  return canStartWithYear ? [...dateOrders, "yearFirst"] : dateOrders
}

/** The first of `cells` that each of `dateOrders` reads as a different day. */
function findAmbiguousDate(cells: string[], dateOrders: DateOrder[]): AmbiguousDate {
  function listOptions(text: string): AmbiguousDate["options"] {
    const candidates = parseDateCell(text)
    return dateOrders.flatMap(dateOrder => {
      const date = candidates?.[dateOrder]
      return date ? [{ dateOrder, date }] : []
    })
  }

  function isAmbiguous(text: string): boolean {
    const days = new Set(listOptions(text).map(({ date }) => JSON.stringify(date)))
    return days.size === dateOrders.length
  }

  const text = cells.find(isAmbiguous) ?? EXAMPLE_DATE
  return { text, options: listOptions(text) }
}

function dependsOnOrder({ dayFirst, monthFirst, yearFirst }: DateCandidates): boolean {
  return dayFirst !== monthFirst || dayFirst !== yearFirst
}

/** A date such as "14/4" settles the order, unless another date contradicts it. */
function listDayAndMonthOrders(dates: DateCandidates[]): DateOrder[] {
  const needsDayFirst = dates.some(date => date.dayFirst && !date.monthFirst)
  const needsMonthFirst = dates.some(date => date.monthFirst && !date.dayFirst)
  if (needsDayFirst !== needsMonthFirst) return needsDayFirst ? ["dayFirst"] : ["monthFirst"]
  if (dates.some(date => date.dayFirst?.day !== date.monthFirst?.day)) {
    return ["dayFirst", "monthFirst"]
  }
  return dates.some(date => date.dayFirst) ? ["dayFirst"] : []
}

/**
 * Gives each date without a year the year that continues the log from the nearest date above it
 * that has one, or else from the first that has one. `firstYear` is that of the first date.
 */
function fillMissingYears(dates: Dates, now: Date, firstYear?: number): Dates {
  const validDates = dates.filter(date => date !== null)
  if (validDates.every(date => date.year !== null)) return dates

  const dayTrend = sumBy([...validDates.entries()], ([index, { month, day }]) => {
    const previous = validDates[index - 1]
    return previous?.month === month ? Math.sign(day - previous.day) : 0
  })
  const ascendingDates = continueYears(dates, 1, firstYear)
  const isInFuture = !firstYear && ascendingDates.some(date => isAfterToday(date, now))
  const isDescending = dayTrend < 0 || (dayTrend === 0 && isInFuture)
  return isDescending ? continueYears(dates, -1, firstYear) : ascendingDates
}

function isAfterToday(date: DateTime | null, now: Date): boolean {
  return Boolean(date?.year && new Date(date.year, date.month - 1, date.day) > now)
}

/** A step of one month against `direction` is a row out of order, not a gap of eleven months. */
function continueYears(dates: Dates, direction: 1 | -1, firstYear?: number): Dates {
  let monthCount = (dates.find(Boolean)?.month ?? 1) - 1
  const yearOffsets = dates.map(date => {
    const step = date ? (direction * (date.month - 1 - monthCount)) % 12 : 0
    monthCount += direction * (((step + 13) % 12) - 1)
    return Math.floor(monthCount / 12)
  })
  const baseYears = dates.map((date, index) => date?.year && date.year - (yearOffsets[index] ?? 0))
  let baseYear = baseYears.find(Boolean) ?? firstYear
  return dates.map((date, index) => {
    baseYear = baseYears[index] ?? baseYear
    return date && baseYear ? { ...date, year: baseYear + (yearOffsets[index] ?? 0) } : date
  })
}
