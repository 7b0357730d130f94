import { inferCardSystem } from "@/lib/cards/inferCardSystem"
import { matchMinorCard } from "@/lib/cards/matching/matchMinorCard"
import { splitNameWords } from "@/lib/cards/matching/nameWords"

import { hasCatalogCards, hasYear, isMajority, SAMPLE_SIZE, sampleColumn } from "./columnContent"
import { findNamedColumn, isCardColumn } from "./describeColumns"
import { parseBoolean } from "../format/cellText"
import { findHeaderField, hasTrait } from "../format/headerFields"
import {
  FIELD_RULES,
  type ColumnField,
  type ColumnMapping,
  type MappedColumn,
  type Table,
} from "../format/types"

const MAX_CARD_HEADER_WORD_COUNT = 4

/** Corrects the proposed fields that depend on the other columns. */
export function reconcileColumns(columns: ColumnMapping, table: Table): ColumnMapping {
  const listValues = ({ index }: MappedColumn): string[] => sampleColumn(table, index)
  const dateColumn = findBestColumn(columns, "date")
  const catalogColumns = columns.filter(
    column => column.field === "cards" && hasCatalogCards(listValues(column)),
  )

  /** True if another column has the same information, or `column` is incomplete without one. */
  function belongsInNotes(column: MappedColumn): boolean {
    const { field, header } = column
    if (FIELD_RULES[field].isSingle && column !== findBestColumn(columns, field)) return true
    if (field === "day" || field === "month" || field === "year") {
      if (dateColumn) return field !== "year" || listValues(dateColumn).every(hasYear)
      return !findBestColumn(columns, "day") || !findBestColumn(columns, "month")
    }
    if (field === "cards" && catalogColumns.length > 0 && !catalogColumns.includes(column))
      return isCardMetadata(header, listValues(column))
    return field === "upright" && columns.some(other => other.field === "reversed")
  }

  const distinctColumns = replaceField(columns, belongsInNotes, "notes")
  return reconcileCardNotes(reconcileSuitAndRank(distinctColumns, table))
}

/** Of the columns of `field`, the first that is named so and is not a form's timestamp. */
function findBestColumn(columns: ColumnMapping, field: ColumnField): MappedColumn | undefined {
  const siblings = columns.filter(column => column.field === field)
  const namedSiblings = siblings.filter(({ header }) => findHeaderField(header) === field)
  const options = namedSiblings.length > 0 ? namedSiblings : siblings
  return options.find(({ header }) => !hasTrait(header, "creationTime", "editTime")) ?? options[0]
}

/** "Court card?" and "Major cards" only describe the cards of another column. */
function isCardMetadata(header: string, values: string[]): boolean {
  if (/\d/.test(header)) return false
  if (splitNameWords(header).length > MAX_CARD_HEADER_WORD_COUNT) return true
  return isMajority(values, value => /^\d+$/.test(value) || parseBoolean(value) !== null)
}

/** Suit and rank columns name the card only together. Beside a complete name they repeat it. */
function reconcileSuitAndRank(columns: ColumnMapping, { rows }: Table): ColumnMapping {
  const suitColumn = findBestColumn(columns, "suit")
  const rankColumn = findBestColumn(columns, "rank")
  const hasCardsColumn = columns.some(({ field, sampleValue }) => field === "cards" && sampleValue)
  if (suitColumn && rankColumn && !hasCardsColumn) return columns

  const rankColumns = rankColumn ? [] : columns.filter(canTakeSuit)
  const hasBareRanks = rows.slice(0, SAMPLE_SIZE).some(({ cells }) => {
    const suit = suitColumn && cells[suitColumn.index]
    const names = suit ? rankColumns.map(({ index }) => `${cells[index]} ${suit}`) : []
    return names.some(name => matchMinorCard(splitNameWords(name), null))
  })
  if (hasBareRanks) return replaceField(columns, canTakeSuit, "rank")
  return replaceField(columns, ({ field }) => field === "suit" || field === "rank", "notes")
}

function canTakeSuit({ field, header }: MappedColumn): boolean {
  return field === "cards" && !hasTrait(header, "extraCard") && inferCardSystem(header) !== "custom"
}

/** Among several card columns, text is a card's note if it names the card or follows each one. */
function reconcileCardNotes(columns: ColumnMapping): ColumnMapping {
  const cardColumns = columns.filter(isCardColumn)

  function isCardNote({ header }: MappedColumn): boolean {
    const headerField = findHeaderField(header)
    if (headerField !== "interpretation" && headerField !== "notes") return false
    const isRepeated = columns.filter(column => column.header === header).length > 1
    return isRepeated || findNamedColumn(header, cardColumns) !== null
  }

  return cardColumns.length > 1 ? replaceField(columns, isCardNote, "cardNote") : columns
}

function replaceField(
  columns: ColumnMapping,
  predicate: (column: MappedColumn) => boolean,
  field: ColumnField,
): ColumnMapping {
  return columns.map(column => (predicate(column) ? { ...column, field } : column))
}

/** If only one column can have `field`, the column that had it goes into the notes. */
export function assignColumnField(
  columns: ColumnMapping,
  columnIndex: number,
  field: ColumnField,
): ColumnMapping {
  const { isSingle } = FIELD_RULES[field]
  const others = replaceField(columns, column => isSingle && column.field === field, "notes")
  return replaceField(others, ({ index }) => index === columnIndex, field)
}
