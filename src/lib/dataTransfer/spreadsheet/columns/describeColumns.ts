import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { inferCardSystem } from "@/lib/cards/inferCardSystem"

import { parseBoolean } from "../format/cellText"
import type { ColumnMapping, MappedColumn, Table } from "../format/types"
import { findCardColumn, sortCardColumns } from "./cardColumns"
import { findHeaderField, isTitleHeader } from "./headerFields"

/** About half of all cards are upright. Far fewer marks mean that the column was rarely filled in. */
const MIN_CHECKED_RATIO = 0.25

export type ColumnDescriptor = MappedColumn & {
  /** The header, where that says more than the field does: "Past", "Mood". */
  label: string | null
  /** The card column that a position or orientation column describes. Null means all of them. */
  cardColumnIndex: number | null
  /** Overrides the deck's system under a header such as "Oracle card". */
  cardSystem: CardSystem | null
  /** The value of an empty cell. */
  defaultValue: string
}

/** Derives once for each column what reading its cells requires. Card columns are in card order. */
export function describeColumns(columns: ColumnMapping, table: Table): ColumnDescriptor[] {
  return sortCardColumns(columns).map(column => ({
    ...column,
    label: getLabel(column, columns),
    cardColumnIndex: findCardColumn(column, columns)?.index ?? null,
    cardSystem: inferCardSystem(column.header),
    defaultValue: column.field === "upright" && isCheckboxColumn(column, table) ? "no" : "",
  }))
}

function getLabel({ header, field }: MappedColumn, columns: ColumnMapping): string | null {
  const label = header.replace(/\s+/g, " ").replace(/:$/, "") || null
  const isOnlyColumn = columns.filter(column => column.field === field).length === 1
  if (isOnlyColumn && field !== "notes") return null
  if (field === "interpretation") return label
  if (field === "cards" && isTitleHeader(header)) return null
  return findHeaderField(header) === field ? null : label
}

/** A checkbox is exported as a yes or as an empty cell. */
function isCheckboxColumn({ index }: MappedColumn, { rows }: Table): boolean {
  const values = rows.flatMap(({ cells }) => cells[index] || [])
  return values.length >= rows.length * MIN_CHECKED_RATIO && values.every(parseBoolean)
}
