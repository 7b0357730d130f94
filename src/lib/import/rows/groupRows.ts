import { splitCardEntries } from "@/lib/cards/splitCardEntries"

import { getValue } from "./fieldCells"
import type { MappedRow, RowGroup } from "./schema"
import type { ColumnField } from "../schema"

const SHARED_FIELDS: ColumnField[] = ["time", "question", "spread", "deck"]

/** In a log with one row for each card, puts the consecutive rows of a reading into one group. */
export function groupRows(rows: MappedRow[]): RowGroup[] {
  const groups: RowGroup[] = []
  for (const row of rows) {
    const group = groups.at(-1)
    if (group && continuesGroup(row, group)) group.push(row)
    else groups.push([row])
  }
  return groups
}

function continuesGroup(row: MappedRow, [firstRow, secondRow]: RowGroup): boolean {
  if (!isCardRow(firstRow) || !isCardRow(row)) return false
  // The same spread may be laid twice on one day.
  if (getValue(row.fields.position) === getValue(firstRow.fields.position)) return false

  // A shared value is either in every row or, as with merged cells, in the first row only.
  const expectedValues = listSharedValues(secondRow ?? firstRow)
  return listSharedValues(row).every(
    (value, index) => value === expectedValues[index] || (value === "" && !secondRow),
  )
}

/** True for a row with one position and no more than one card. */
function isCardRow({ fields: { position = [], cards = [] } }: MappedRow): boolean {
  if (position.length !== 1 || getValue(position) === "") return false
  return cards.flatMap(({ value }) => splitCardEntries(value)).length <= 1
}

function listSharedValues({ dateCell, fields }: MappedRow): string[] {
  return [dateCell, ...SHARED_FIELDS.map(field => getValue(fields[field]))]
}
