import { splitCardEntries } from "@/lib/cards/splitCardEntries"

import { getValue, type DatedRow, type RowGroup } from "./fieldCells"
import { readSpread } from "./readSpread"
import type { ColumnField, RowLayout } from "../format/types"

const SHARED_FIELDS: ColumnField[] = ["time", "question", "spread"]
const CARD_COUNTS: Record<string, number> = { single: 1, three: 3, celtic_cross: 10 }

/** `ambiguousRow` is the first row whose group depends on `rowLayout`. */
type GroupedRows = { rowGroups: RowGroup[]; ambiguousRow: DatedRow | null }

/** Puts the consecutive rows of each reading into one group. */
export function groupRows(rows: DatedRow[], rowLayout?: RowLayout): GroupedRows {
  const rowGroups: RowGroup[] = []
  let ambiguousRow: DatedRow | null = null
  for (const row of rows) {
    const group = rowGroups.at(-1)
    const isContinuation = group ? continuesGroup(row, group) : false
    // One merged date cell may span several readings.
    const isUndated = group && !isContinuation && row.dateCell === "" && countCards(row) > 0
    if (isContinuation === null || isUndated) ambiguousRow ??= row

    const { dateCell, date } = isUndated && rowLayout === "rowPerCard" ? group[0] : row
    if (isContinuation ?? rowLayout === "rowPerCard") group?.push(row)
    else rowGroups.push([isUndated ? { ...row, dateCell, date } : row])
  }
  return { rowGroups, ambiguousRow }
}

/** Null if `row` can be the next card of `group` as well as a reading of its own. */
function continuesGroup(row: DatedRow, group: RowGroup): boolean | null {
  const [firstRow] = group
  if (!sharesValues(row, group) || getValue(row.fields.roundTripFields)) return false
  if (countCards(firstRow) > 1 || countCards(row) !== 1) return false

  const [position, firstPosition] = [row, firstRow].map(getPosition)
  // The same spread may be laid twice on one day.
  if (position && firstPosition) return position !== firstPosition

  const spreadName = getValue(firstRow.fields.spread)
  const cardCount = CARD_COUNTS[readSpread(spreadName, 0).type]
  if (cardCount && group.length < cardCount) return true
  // A repeated date alone is a second draw on that day.
  const hasSharedText =
    !cardCount && !firstPosition && (spreadName || getValue(firstRow.fields.question))
  return row.dateCell === "" || hasSharedText ? null : false
}

/** A shared value is either in every row or, as with merged cells, in the first row only. */
function sharesValues(row: DatedRow, [firstRow, secondRow]: RowGroup): boolean {
  const expectedValues = listSharedValues(secondRow ?? firstRow)
  return listSharedValues(row).every(
    (value, index) => value === expectedValues[index] || (value === "" && !secondRow),
  )
}

function listSharedValues({ dateCell, fields }: DatedRow): string[] {
  return [dateCell, ...SHARED_FIELDS.map(field => getValue(fields[field]))]
}

/** Several position columns belong to several cards, so they do not label the row. */
function getPosition({ fields: { position } }: DatedRow): string {
  return position?.length === 1 ? getValue(position) : ""
}

function countCards({ fields: { cards = [], rank = [] } }: DatedRow): number {
  return [...cards, ...rank].flatMap(({ value }) => splitCardEntries(value)).length
}
