import { matchMinorCard } from "@/lib/cards/matching/matchMinorCard"
import { splitNameWords } from "@/lib/cards/matching/nameWords"

import { parseBoolean } from "../format/cellText"
import { findHeaderField, hasTrait } from "../format/headerFields"
import {
  findColumn,
  type ColumnField,
  type ColumnMapping,
  type MappedColumn,
  type Table,
} from "../format/types"
import { hasCatalogCards, hasYear, isMajority, sampleColumn } from "./columnContent"
import { findNamedColumn } from "./describeColumns"

const SAMPLE_ROW_COUNT = 50
const MAX_CARD_HEADER_WORD_COUNT = 4

const RULES: ((columns: ColumnMapping, table: Table) => ColumnMapping)[] = [
  reconcileRepeatedFields,
  reconcileDateParts,
  reconcileCardColumns,
  reconcileSuitAndRank,
  reconcileOrientations,
  reconcileCardNotes,
]

const SINGLE_COLUMN_FIELDS: ColumnField[] = [
  "date",
  "day",
  "month",
  "year",
  "time",
  "question",
  "deck",
  "spread",
  "followUpDate",
  "querent",
  "isFavorite",
  "answer",
  "roundTripFields",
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
    const bestColumn =
      candidates.find(({ header }) => !hasTrait(header, "creationTime", "editTime")) ??
      candidates[0]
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
  const listValues = ({ index }: MappedColumn): string[] => sampleColumn(table, index)
  const catalogColumns = columns.filter(
    column => column.field === "cards" && hasCatalogCards(listValues(column)),
  )
  const isFlagOrCount = (value: string): boolean =>
    /^\d+$/.test(value) || parseBoolean(value) !== null
  return columns.map(column => {
    if (column.field !== "cards" || /\d/.test(column.header)) return column
    if (catalogColumns.length === 0 || catalogColumns.includes(column)) return column
    const isSentence = splitNameWords(column.header).length > MAX_CARD_HEADER_WORD_COUNT
    const isMetadata = isSentence || isMajority(listValues(column), isFlagOrCount)
    return isMetadata ? { ...column, field: "notes" } : column
  })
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

/** Among several card columns, text is a card's note if it names the card or follows each one. */
function reconcileCardNotes(columns: ColumnMapping): ColumnMapping {
  const cardColumns = columns.filter(({ field }) => field === "cards")
  return columns.map(column => {
    const headerField = findHeaderField(column.header)
    if (cardColumns.length < 2 || (headerField !== "interpretation" && headerField !== "notes"))
      return column
    const isRepeated = columns.filter(({ header }) => header === column.header).length > 1
    return isRepeated || findNamedColumn(column, cardColumns)
      ? { ...column, field: "cardNote" }
      : column
  })
}

function replaceFields(
  columns: ColumnMapping,
  oldFields: ColumnField[],
  field: ColumnField,
): ColumnMapping {
  return columns.map(column => (oldFields.includes(column.field) ? { ...column, field } : column))
}

function isSingleColumnField(field: ColumnField): boolean {
  return SINGLE_COLUMN_FIELDS.includes(field)
}

/** If only one column can have `field`, the column that had it goes into the notes. */
export function assignColumnField(
  columns: ColumnMapping,
  columnIndex: number,
  field: ColumnField,
): ColumnMapping {
  return columns.map(column => {
    if (column.index === columnIndex) return { ...column, field }
    const isReplaced = column.field === field && isSingleColumnField(field)
    return isReplaced ? { ...column, field: "notes" } : column
  })
}
