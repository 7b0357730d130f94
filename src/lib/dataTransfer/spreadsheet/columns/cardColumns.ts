import type { ColumnField, ColumnMapping, MappedColumn } from "../format/types"

const MODIFIER_FIELDS: ColumnField[] = ["position", "reversed", "upright"]

/**
 * The card column that a position or orientation column describes, or null if it describes all of a
 * row's cards.
 */
export function findCardColumn(column: MappedColumn, columns: ColumnMapping): MappedColumn | null {
  if (!MODIFIER_FIELDS.includes(column.field)) return null
  const cardColumns = columns.filter(({ field }) => field === "cards" || field === "rank")
  const siblingColumns = columns.filter(({ field }) => field === column.field)

  // "Reversed 2" belongs to "Card 2", and "Past reversed" to "Past".
  const number = findHeaderNumber(column)
  const [namedColumn, otherNamedColumn] = cardColumns.filter(cardColumn =>
    number
      ? findHeaderNumber(cardColumn) === number
      : column.header.startsWith(`${cardColumn.header} `),
  )
  if (namedColumn && !otherNamedColumn) return namedColumn
  if (siblingColumns.length === 1) return null
  if (siblingColumns.length === cardColumns.length)
    return cardColumns[siblingColumns.indexOf(column)] ?? null
  return cardColumns.findLast(({ index }) => index < column.index) ?? null
}

/** Puts "Card 2" after "Card 1" wherever they stand, if every card column is numbered. */
export function sortCardColumns(columns: ColumnMapping): ColumnMapping {
  const cardColumns = columns.filter(({ field }) => field === "cards")
  if (!cardColumns.every(findHeaderNumber)) return columns
  cardColumns.sort(
    (first, second) => Number(findHeaderNumber(first)) - Number(findHeaderNumber(second)),
  )
  return [...cardColumns, ...columns.filter(({ field }) => field !== "cards")]
}

function findHeaderNumber({ header }: MappedColumn): string | undefined {
  return /\d+/.exec(header)?.[0]
}
