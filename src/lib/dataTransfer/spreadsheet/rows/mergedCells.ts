import { countCards, getValue, joinValues } from "./fieldCells"
import type { MappedRow, RowGroup } from "./types"

/**
 * True if the file writes a date only in the first of a reading's rows. One undated row here and
 * there is no evidence: its date may have been forgotten.
 */
export function hasMergedCells(rows: MappedRow[]): boolean {
  const runs = splitAtDates(rows)
  const continuedRuns = runs.filter(([, nextRow]) => nextRow && countCards(nextRow.fields) > 0)
  const isUsuallyContinued = continuedRuns.length > Math.max(1, runs.length / 2)
  return isUsuallyContinued || continuedRuns.some(isSpread)
}

/** True for a row that has one card, and nothing that would start a reading. */
export function isContinuationRow({ dateCell, fields }: MappedRow): boolean {
  if (dateCell !== "" || [fields.time, fields.question, fields.spread].some(getValue)) return false
  return countCards(fields) === 1
}

/** Each run is a dated row and the undated rows below it. */
function splitAtDates(rows: MappedRow[]): RowGroup[] {
  const runs: RowGroup[] = []
  for (const row of rows) {
    if (row.dateCell !== "") runs.push([row])
    else runs.at(-1)?.push(row)
  }
  return runs
}

function isSpread([datedRow, ...undatedRows]: RowGroup): boolean {
  const question = getValue(datedRow.fields.question)
  const cardRows = undatedRows.filter(
    row =>
      isContinuationRow(row) || (question !== "" && getValue(row.fields.question) === question),
  )
  return countCards(datedRow.fields) <= 1 && cardRows.length > 1 && !hasRepeatedCard(cardRows)
}

/** No spread holds a card twice, but a long series of daily cards does. */
function hasRepeatedCard(rows: MappedRow[]): boolean {
  const cards = rows.map(({ fields }) =>
    [fields.deck, fields.cards, fields.suit, fields.rank].map(joinValues).join(),
  )
  return new Set(cards).size < cards.length
}
