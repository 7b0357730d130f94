import { matchMinorCard } from "@/lib/cards/matching/matchMinorCard"
import { splitNameWords } from "@/lib/cards/matching/nameWords"

import { parseBoolean } from "../format/cellText"
import type { ColumnField, ColumnMapping, MappedColumn, Table } from "../format/types"
import { isSingleColumnField } from "./assignColumnField"
import { hasCatalogCards, hasYear, isMajority, sampleColumn } from "./columnContent"
import { findHeaderField, isTimestampHeader } from "./headerFields"

const SAMPLE_ROW_COUNT = 50
const MAX_CARD_HEADER_WORD_COUNT = 4

const RULES: ((columns: ColumnMapping, table: Table) => ColumnMapping)[] = [
  reconcileRepeatedFields,
  reconcileDateParts,
  reconcileCardColumns,
  reconcileSuitAndRank,
  reconcileOrientations,
]

/** Corrects the proposed fields that depend on the other columns. */
export function reconcileColumns(columns: ColumnMapping, table: Table): ColumnMapping {
  return RULES.reduce((result, applyRule) => applyRule(result, table), columns)
}

/** Of several candidates for a field such as the date, the first that is named so keeps it. */
function reconcileRepeatedFields(columns: ColumnMapping): ColumnMapping {
  return columns.map(column => {
    if (!isSingleColumnField(column.field)) return column
    const siblings = columns.filter(({ field }) => field === column.field)
    const namedSiblings = siblings.filter(({ header }) => findHeaderField(header) === column.field)
    const candidates = namedSiblings.length > 0 ? namedSiblings : siblings
    const bestColumn = candidates.find(({ header }) => !isTimestampHeader(header)) ?? candidates[0]
    return column === bestColumn ? column : { ...column, field: "notes" }
  })
}

/** Day and month columns make a date only together. Beside a complete date they repeat it. */
function reconcileDateParts(columns: ColumnMapping, table: Table): ColumnMapping {
  const dateColumn = findColumn(columns, "date")
  if (!dateColumn && findColumn(columns, "day") && findColumn(columns, "month")) return columns

  const needsYear = dateColumn && !sampleColumn(table, dateColumn.index).every(hasYear)
  return replaceFields(columns, needsYear ? ["day", "month"] : ["day", "month", "year"], "notes")
}

/** Beside a column of catalog cards, "Court card?" and "Major cards" only describe them. */
function reconcileCardColumns(columns: ColumnMapping, table: Table): ColumnMapping {
  const cardColumns = columns.filter(({ field }) => field === "cards")
  const otherColumns = cardColumns.filter(
    ({ index }) => !hasCatalogCards(sampleColumn(table, index)),
  )
  if (otherColumns.length === cardColumns.length) return columns

  function isCardMetadataColumn({ header, index }: MappedColumn): boolean {
    if (/\d/.test(header)) return false
    if (splitNameWords(header).length > MAX_CARD_HEADER_WORD_COUNT) return true
    return isMajority(
      sampleColumn(table, index),
      value => /^\d+$/.test(value) || parseBoolean(value) !== null,
    )
  }

  return columns.map(column =>
    otherColumns.includes(column) && isCardMetadataColumn(column)
      ? { ...column, field: "notes" }
      : column,
  )
}

/** Suit and rank columns name the card only together. Beside a complete name they repeat it. */
function reconcileSuitAndRank(columns: ColumnMapping, { rows }: Table): ColumnMapping {
  const suitColumn = findColumn(columns, "suit")
  const rankColumn = findColumn(columns, "rank")
  const cardsColumn = columns.find(({ field, sampleValue }) => field === "cards" && sampleValue)
  if (suitColumn && rankColumn && !cardsColumn) return columns

  if (suitColumn && cardsColumn && !rankColumn) {
    const hasBareRanks = rows
      .slice(0, SAMPLE_ROW_COUNT)
      .filter(({ cells }) => cells[suitColumn.index])
      .map(({ cells }) => `${cells[cardsColumn.index]} ${cells[suitColumn.index]}`)
      .some(name => matchMinorCard(splitNameWords(name), null))
    if (hasBareRanks) return replaceFields(columns, ["cards"], "rank")
  }
  return replaceFields(columns, ["suit", "rank"], "notes")
}

/** Beside a reversed column, an upright column repeats it. */
function reconcileOrientations(columns: ColumnMapping): ColumnMapping {
  return findColumn(columns, "reversed") ? replaceFields(columns, ["upright"], "notes") : columns
}

function findColumn(columns: ColumnMapping, field: ColumnField): MappedColumn | undefined {
  return columns.find(column => column.field === field)
}

function replaceFields(
  columns: ColumnMapping,
  oldFields: ColumnField[],
  field: ColumnField,
): ColumnMapping {
  return columns.map(column => (oldFields.includes(column.field) ? { ...column, field } : column))
}
