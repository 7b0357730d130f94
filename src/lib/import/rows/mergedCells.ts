import { countCards, getValue } from "./fieldCells"
import type { MappedRow } from "./schema"

/**
 * True if the file writes a date only in the first of a reading's rows. One undated row here and
 * there is no evidence: its date may have been forgotten.
 */
export function hasMergedCells(rows: MappedRow[]): boolean {
  const isContinuation = rows.map(isContinuationRow)
  const continuedIndexes = rows.flatMap((row, index) =>
    isContinuation[index + 1] && row.dateCell !== "" && countCards(row.fields) <= 1 ? index : [],
  )
  if (continuedIndexes.some(index => isContinuation[index + 2])) return true

  const datedRowCount = rows.filter(({ dateCell }) => dateCell !== "").length
  return continuedIndexes.length > 1 && continuedIndexes.length > datedRowCount / 2
}

/** True for a row that has one card, and nothing that would start a reading. */
export function isContinuationRow({ dateCell, fields }: MappedRow): boolean {
  if (dateCell !== "" || [fields.time, fields.question, fields.spread].some(getValue)) return false
  return countCards(fields) === 1
}
