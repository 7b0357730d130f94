import { isOrientationMark, parseOrientation } from "@/lib/cards/orientation"

import { findHeaderField, hasTrait } from "../format/headerFields"
import type { ColumnField, ColumnMapping, Table } from "../format/types"
import {
  sampleColumn,
  hasCatalogCards,
  hasDates,
  hasProse,
  hasRestartingCount,
  hasTimes,
  isMajority,
} from "./columnContent"
import { reconcileColumns } from "./reconcileColumns"

/** These pair up by their order, so an empty one still counts. */
const PAIRED_FIELDS: (ColumnField | null)[] = ["cards", "position", "reversed", "upright"]

/** Maps each column by its header and its content. What is not recognized goes into the notes. */
export function proposeColumnMapping(table: Table): ColumnMapping {
  const isOwnFormat = table.headers.some(header => findHeaderField(header) === "roundTripFields")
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
  return reconcileColumns(columns, table)
}

/** The field that `header` names, unless the sampled `values` contradict it. */
function proposeField(header: string, values: string[]): ColumnField {
  if (hasOrientations(header, values)) return "reversed"
  if (hasTrait(header, "cardOrder") && hasRestartingCount(values)) return "position"

  const headerField = findHeaderField(header)
  switch (headerField) {
    case null:
      return inferField(header, values)
    case "time":
      if (hasDates(values)) return "date"
      return hasTimes(values) ? "time" : "notes"
    // "Month" and "Year" also head the card that was drawn for that period.
    case "day":
    case "month":
    case "year":
      if (hasDates(values)) return "date"
      return headerField !== "day" && hasCatalogCards(values) ? "cards" : headerField
    case "cards":
      return hasProse(values) && !hasCatalogCards(values) ? "notes" : "cards"
    case "followUpDate":
      return hasDates(values) ? "followUpDate" : "notes"
    // These also head the card that was drawn for a position.
    case "outcome":
    case "answer":
    case "querent":
    case "position":
      return hasCatalogCards(values) ? "cards" : headerField
    case "spread":
      if (hasCatalogCards(values)) return "cards"
      return hasProse(values) ? "notes" : "spread"
    default:
      return headerField
  }
}

function hasOrientations(header: string, values: string[]): boolean {
  if (header && !hasTrait(header, "orientation")) return isMajority(values, isOrientationMark)
  return isMajority(values, value => parseOrientation(value) !== null)
}

function inferField(header: string, values: string[]): ColumnField {
  if (hasTrait(header, "descriptive")) return "notes"
  if (hasDates(values)) return "date"
  if (hasCatalogCards(values) || (hasTrait(header, "position") && !hasProse(values))) return "cards"
  if (hasTrait(header, "title")) return "question"
  if (header !== "") return "notes"
  if (hasTimes(values)) return "time"
  return values.every(value => /^\d+$/.test(value)) ? "ignored" : "notes"
}
