import { partition } from "es-toolkit/array/partition"
import { sortBy } from "es-toolkit/array/sortBy"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { inferCardSystem } from "@/lib/cards/inferCardSystem"
import { capitalizeText, normalizeName } from "@/lib/utils/text"

import { hasYear, sampleColumn } from "./columnContent"
import { parseBoolean } from "../format/cellText"
import { findHeaderField, hasTrait } from "../format/headerFields"
import type { ColumnMapping, MappedColumn, Table, ColumnField } from "../format/types"

/** About half of all cards are upright. Far fewer marks mean that the column was rarely filled in. */
const MIN_CHECKED_RATIO = 0.25

export type ColumnDescriptor = MappedColumn & {
  /** The header, where that says more than the field does: "Past", "Mood". */
  label: string | null
  /** The card column that a suit, position, orientation or note column describes. Null means all. */
  cardColumnIndex: number | null
  /** Overrides the deck's system under a header such as "Oracle card". */
  cardSystem: CardSystem | null
  /** The value of an empty cell. */
  defaultValue: string
  /** True if a bare number in this reversed column is a count or a flag, rather than a card's. */
  hasCounts: boolean
  isCreationTime: boolean
}

const MODIFIER_FIELDS: ColumnField[] = ["suit", "position", "reversed", "upright", "cardNote"]
/** The parts of a card column's header that name no position. */
const CARD_WORDS =
  /^\d+(?:st|nd|rd|th|\.|$)|(?<!\p{L})(?:cards?|karten?|cart[ae]s?|position|tarot|name|drawn|pulled|first|second|third|ran[gk]|number|value|wert|zahl|nummer|n[uú]m[eé]ro|valor|valeur)(?: d(?:u|el?)(?= ))?[ _#]*\d*(?!\p{L})/giu

/** Derives once for each column what reading its cells requires. Card columns are in card order. */
export function describeColumns(columns: ColumnMapping, table: Table): ColumnDescriptor[] {
  return sortCardColumns(columns).map(column => ({
    ...column,
    label: getLabel(column, columns),
    cardColumnIndex: findCardColumn(column, columns)?.index ?? null,
    cardSystem: inferCardSystem(column.header),
    defaultValue: column.field === "upright" && isCheckboxColumn(column, table) ? "no" : "",
    hasCounts: column.field === "reversed" && isCountColumn(column, table),
    isCreationTime: hasTrait(column.header, "creationTime") && hasYear(column.sampleValue),
  }))
}

export function isCardColumn({ field }: MappedColumn): boolean {
  return field === "cards" || field === "rank"
}

function getLabel(column: MappedColumn, columns: ColumnMapping): string | null {
  const { header, field } = column
  const isUnlabelled = columns.filter(isCardColumn).length === 1 || hasTrait(header, "title")
  if (isCardColumn(column)) return isUnlabelled ? null : getPositionLabel(column) || null
  if (field !== "notes" && columns.filter(other => other.field === field).length === 1) return null
  if (field !== "interpretation" && findHeaderField(header) === field) return null
  return header.replace(/\s+/g, " ").replace(/:$/, "") || null
}

/** A checkbox is exported as a yes or as an empty cell. */
function isCheckboxColumn({ index }: MappedColumn, { rows }: Table): boolean {
  const values = rows.flatMap(({ cells }) => cells[index] || [])
  return values.length >= rows.length * MIN_CHECKED_RATIO && values.every(parseBoolean)
}

/** No card has the number 0, and a column with nothing but 1 holds flags unless it asks which. */
function isCountColumn({ header, index }: MappedColumn, table: Table): boolean {
  if (/which|welche|cu[aá]l|quel/i.test(header)) return false
  const values = sampleColumn(table, index)
  return /reversals/i.test(header) || values.includes("0") || values.every(value => value === "1")
}

function findCardColumn(column: MappedColumn, columns: ColumnMapping): MappedColumn | null {
  if (!MODIFIER_FIELDS.includes(column.field)) return null
  const cardColumns = columns.filter(isCardColumn)
  const siblingColumns = columns.filter(({ field }) => field === column.field)

  const namedColumn = findNamedColumn(column.header, cardColumns)
  if (namedColumn) return namedColumn
  if (siblingColumns.length === 1) return null
  if (siblingColumns.length === cardColumns.length)
    return cardColumns[siblingColumns.indexOf(column)] ?? null
  return cardColumns.findLast(({ index }) => index < column.index) ?? null
}

/** "Reversed 2" belongs to "Card 2", and "Past meaning" to "Past" or "Past card". */
export function findNamedColumn(header: string, cardColumns: ColumnMapping): MappedColumn | null {
  const number = findHeaderNumber(header)
  const [namedColumn = null, otherColumn] = cardColumns.filter(column =>
    number
      ? findHeaderNumber(column.header) === number
      : ` ${normalizeName(header)} `.includes(` ${normalizeName(getPositionLabel(column))} `),
  )
  return otherColumn ? null : namedColumn
}

/** "Past" for "Past card" and "Card 1 (Past)", and "" for "Card 1". */
function getPositionLabel({ header }: MappedColumn): string {
  const label = header.replace(CARD_WORDS, " ").replace(/[\s()[\]_]+/g, " ")
  return capitalizeText(label.replace(/^[ :.#–-]+|[ :–-]+$/g, ""))
}

/** Puts numbered card columns in the order of their numbers, and extra cards last. */
function sortCardColumns(columns: ColumnMapping): ColumnMapping {
  const [spreadColumns, otherColumns] = partition(
    columns,
    column => isCardColumn(column) && !hasTrait(column.header, "extraCard"),
  )
  const isNumbered = spreadColumns.every(({ header }) => findHeaderNumber(header))
  const getNumber = ({ header }: MappedColumn): number => Number(findHeaderNumber(header))
  return [...(isNumbered ? sortBy(spreadColumns, [getNumber]) : spreadColumns), ...otherColumns]
}

function findHeaderNumber(header: string): string | undefined {
  return /\d+/.exec(header)?.[0]
}
