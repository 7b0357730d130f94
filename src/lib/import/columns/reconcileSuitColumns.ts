import { matchMinorCard } from "@/lib/cards/matching/matchMinorCard"
import { splitNameWords } from "@/lib/cards/matching/nameWords"

import type { ColumnField, ColumnMapping } from "../schema"
import type { Table } from "../table/readTable"

const SAMPLE_ROW_COUNT = 50

/** Suit and rank columns name the card only together. Beside a complete name they repeat it. */
export function reconcileSuitColumns(columns: ColumnMapping, { rows }: Table): ColumnMapping {
  const suitColumn = columns.find(({ field }) => field === "suit")
  const cardsColumn = columns.find(({ field, sampleValue }) => field === "cards" && sampleValue)
  const hasRankColumn = columns.some(({ field }) => field === "rank")
  if (suitColumn && hasRankColumn && !cardsColumn) return columns

  if (suitColumn && cardsColumn && !hasRankColumn) {
    const hasBareRanks = rows
      .slice(0, SAMPLE_ROW_COUNT)
      .filter(({ cells }) => cells[suitColumn.index])
      .map(({ cells }) => `${cells[cardsColumn.index]} ${cells[suitColumn.index]}`)
      .some(name => matchMinorCard(splitNameWords(name), null))
    if (hasBareRanks) return replaceFields(columns, ["cards"], "rank")
  }
  return replaceFields(columns, ["suit", "rank"], "notes")
}

function replaceFields(
  columns: ColumnMapping,
  oldFields: ColumnField[],
  field: ColumnField,
): ColumnMapping {
  return columns.map(column => (oldFields.includes(column.field) ? { ...column, field } : column))
}
