import type { ColumnField, ColumnMapping, Table } from "../format/types"
import { sampleColumn } from "./columnContent"
import { findHeaderField } from "./headerFields"
import { proposeField } from "./proposeField"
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
