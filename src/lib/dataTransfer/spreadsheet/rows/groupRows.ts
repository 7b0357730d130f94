import type { ColumnField } from "../format/types"
import { countCards, getValue } from "./fieldCells"
import { hasMergedCells, isContinuationRow } from "./mergedCells"
import type { MappedRow, RowGroup } from "./types"

const SHARED_FIELDS: ColumnField[] = ["time", "question", "spread"]

/** In a log with one row for each card, puts the consecutive rows of a reading into one group. */
export function groupRows(rows: MappedRow[]): RowGroup[] {
  const isMerged = hasMergedCells(rows)
  const groups: RowGroup[] = []
  for (const row of rows) {
    const group = groups.at(-1)
    if (group && continuesGroup(row, group, isMerged)) group.push(row)
    else groups.push([group && isMerged ? inheritDate(row, group[0]) : row])
  }
  return groups
}

function continuesGroup(row: MappedRow, group: RowGroup, isMerged: boolean): boolean {
  const [firstRow] = group
  const position = getPosition(row)
  const firstPosition = getPosition(firstRow)
  // The same spread may be laid twice on one day.
  if (position !== "" && position === firstPosition) return false
  if (isMerged && isContinuationRow(row)) return true

  const hasPositions = position !== "" && firstPosition !== ""
  const hasMergedDate = isMerged && row.dateCell === ""
  if (!hasPositions && !hasMergedDate) return false
  return [firstRow, row].every(({ fields }) => countCards(fields) <= 1) && sharesValues(row, group)
}

/** A shared value is either in every row or, as with merged cells, in the first row only. */
function sharesValues(row: MappedRow, [firstRow, secondRow]: RowGroup): boolean {
  const expectedValues = listSharedValues(secondRow ?? firstRow)
  return listSharedValues(row).every(
    (value, index) => value === expectedValues[index] || (value === "" && !secondRow),
  )
}

function listSharedValues({ dateCell, fields }: MappedRow): string[] {
  return [dateCell, ...SHARED_FIELDS.map(field => getValue(fields[field]))]
}

/** Several position columns belong to several cards, so they do not label the row. */
function getPosition({ fields: { position } }: MappedRow): string {
  return position?.length === 1 ? getValue(position) : ""
}

/** One merged date cell may span several readings. */
function inheritDate(row: MappedRow, { dateCell, date }: MappedRow): MappedRow {
  return row.dateCell === "" && countCards(row.fields) > 0 ? { ...row, dateCell, date } : row
}
