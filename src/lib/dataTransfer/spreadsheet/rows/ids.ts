import { uniqBy } from "es-toolkit/array/uniqBy"
import { memoize } from "es-toolkit/function/memoize"
import { parse as parseUuid, v5 as createNameUuid } from "uuid"

import type { DatedRow, RowGroup } from "./fieldCells"
import { parseDateCell } from "../dates/parseDateCell"
import { hasTrait } from "../format/headerFields"
import type { ColumnMapping, ParsedReading, TableRow } from "../format/types"

// Changing this would make every row of an already imported file look new.
const NAMESPACE = parseUuid("1b017830-5ae7-4cc1-b796-6decc7bcbd7b")

type ReadingIds = Pick<ParsedReading, "id" | "alternativeIds" | "laterRowIds">

/** A card's id only has to be unique within its reading. */
export const getCardId = memoize((order: number) => createNameUuid(`card:${order}`, NAMESPACE))

/**
 * Derives a row's id from its cells and its date, which they may give only in part. Identical rows
 * of one file are separate readings, so each repetition gets the next id. In a file without years,
 * `leadingRows` replace the chosen year, so that ids do not change with that choice.
 */
export function createReadingIdGenerator(
  columns: ColumnMapping,
  leadingRows: TableRow[] | null,
): (rows: RowGroup) => ReadingIds {
  const encoder = new TextEncoder()
  const lastIds = new Map<string, string>()
  const dateColumns = columns.filter(({ sampleValue }) => parseDateCell(sampleValue))
  const volatileColumns = columns.filter(({ header }) => hasTrait(header, "volatile"))
  const listCells = ({ cells }: TableRow): string[] =>
    cells.filter((cell, index) => cell && !volatileColumns.some(column => column.index === index))
  const fileId = leadingRows && generateId(JSON.stringify(leadingRows.map(listCells)))

  function generateId(rowText: string): string {
    // uuid's own conversion of a string to bytes takes longer than the hash.
    const bytes = encoder.encode(rowText)
    const firstId = createNameUuid(bytes, NAMESPACE)
    const lastId = lastIds.get(firstId)
    const id = lastId ? createNameUuid(bytes, lastId) : firstId
    lastIds.set(firstId, id)
    return id
  }

  /** The id of `cells` under the date of `row`, then under each other date that `row` can have. */
  function generateIds(row: DatedRow, cells = listCells(row)): string[] {
    const year = fileId ?? row.date?.year
    const otherDates = dateColumns.flatMap(({ index }) => {
      const cell = row.cells[index] ?? ""
      if (cell === row.dateCell && cell.includes(String(year))) return []
      return Object.values(parseDateCell(cell) ?? {}).map(date => [date?.year ?? year, cell])
    })
    const dates = [[year, row.dateCell], ...otherDates]
    return uniqBy(dates, String).map(date => generateId(JSON.stringify([...date, cells])))
  }

  return rows => {
    const [id = "", ...alternativeIds] = generateIds(rows[0])
    // Imports of schema version 1 derived the id from the cells of all rows.
    if (rows.length > 1) alternativeIds.push(...generateIds(rows[0], rows.flatMap(listCells)))
    return { id, alternativeIds, laterRowIds: rows.slice(1).flatMap(row => generateIds(row)) }
  }
}
