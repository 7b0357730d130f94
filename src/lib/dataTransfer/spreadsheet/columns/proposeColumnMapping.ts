import { isOrientationMark, parseOrientation } from "@/lib/cards/orientation"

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
import { findHeaderField, hasTrait } from "../format/headerFields"
import type { ColumnField, ColumnMapping, Table } from "../format/types"

/** These pair up by their order, so an empty one still counts. */
const PAIRED_FIELDS: (ColumnField | null)[] = ["cards", "position", "reversed", "upright"]
const DATE_PART_FIELDS: ColumnField[] = ["time", "day", "month", "year"]
/** Their headers also name the card that was drawn for a period or a position. */
const POSITION_FIELDS: ColumnField[] = ["month", "year", "outcome", "answer", "querent", "position"]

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

  const field = findHeaderField(header)
  if (!field) return inferField(header, values)
  if (DATE_PART_FIELDS.includes(field) && hasDates(values)) return "date"
  const isNameField = field === "cards" || field === "spread"
  if ((isNameField || POSITION_FIELDS.includes(field)) && hasCatalogCards(values)) return "cards"
  if (field === "time" && !hasTimes(values)) return "notes"
  if (field === "followUpDate" && !hasDates(values)) return "notes"
  return isNameField && hasProse(values) ? "notes" : field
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
