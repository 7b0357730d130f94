import { isOrientationMark } from "@/lib/cards/orientation"

import { isSingleColumnField } from "./assignColumnField"
import {
  hasCatalogCards,
  hasDates,
  hasProse,
  hasTimes,
  isMajority,
  sampleColumn,
} from "./columnContent"
import {
  findHeaderField,
  isDescriptiveHeader,
  isPositionHeader,
  isTitleHeader,
} from "./headerFields"
import { reconcileSuitColumns } from "./reconcileSuitColumns"
import type { ColumnField, ColumnMapping } from "../schema"
import type { Table } from "../table/readTable"

/** These pair up by their order, so an empty one still counts. */
const PAIRED_FIELDS: (ColumnField | null)[] = ["cards", "position", "reversed"]

/** Maps each column by its header and its content. What is not recognized goes into the notes. */
export function proposeColumnMapping(table: Table): ColumnMapping {
  const isOwnFormat = table.headers.some(header => findHeaderField(header) === "exactValues")
  const columnCount =
    table.headers.length ||
    table.rows.reduce((count, { cells }) => Math.max(count, cells.length), 0)
  const columns = Array.from({ length: columnCount }).flatMap((_item, index) => {
    const header = table.headers[index] ?? ""
    const values = sampleColumn(table, index)
    const [sampleValue = ""] = values
    const headerField = findHeaderField(header)
    if (sampleValue === "" && !PAIRED_FIELDS.includes(headerField)) return []
    const ownField = isOwnFormat ? headerField : null
    return [{ index, header, sampleValue, field: ownField ?? proposeField(header, values) }]
  })
  return reconcileSuitColumns(removeRepeatedFields(columns), table)
}

function proposeField(header: string, values: string[]): ColumnField {
  if (isMajority(values, isOrientationMark)) return "reversed"

  const headerField = findHeaderField(header)
  switch (headerField) {
    case null:
      return inferField(header, values)
    case "time":
      if (hasDates(values)) return "date"
      return hasTimes(values) ? "time" : "notes"
    case "cards":
      return hasProse(values) && !hasCatalogCards(values) ? "notes" : "cards"
    case "followUpDate":
      return hasDates(values) ? "followUpDate" : "notes"
    // "Outcome" is also the last position of many spreads, and a "Spread" column may list its cards.
    case "outcome":
    case "spread":
      return hasCatalogCards(values) ? "cards" : headerField
    default:
      return headerField
  }
}

function inferField(header: string, values: string[]): ColumnField {
  if (isDescriptiveHeader(header)) return "notes"
  if (hasDates(values)) return "date"
  if (hasCatalogCards(values) || (isPositionHeader(header) && !hasProse(values))) return "cards"
  if (isTitleHeader(header)) return "question"
  if (header !== "") return "notes"
  if (hasTimes(values)) return "time"
  return values.every(value => /^\d+$/.test(value)) ? "ignored" : "notes"
}

/** Of several candidates for a field such as the date, the first that is named so keeps it. */
function removeRepeatedFields(columns: ColumnMapping): ColumnMapping {
  return columns.map(column => {
    if (!isSingleColumnField(column.field)) return column
    const candidates = columns.filter(({ field }) => field === column.field)
    const bestColumn =
      candidates.find(({ header }) => findHeaderField(header) === column.field) ?? candidates[0]
    return column === bestColumn ? column : { ...column, field: "notes" }
  })
}
