import type { CardSystem } from "@/lib/cards/catalog/cardKeys"

import type { DateTime } from "../dates/types"
import type { DateOrder, ImportDeck, TableRow } from "../format/types"
import type { CardParser } from "./cardParser"
import type { RowDeck } from "./deckLookup"
import type { FieldCells } from "./fieldCells"

export type MappedRow = TableRow & {
  fields: FieldCells
  dateCell: string
  /** `dateCell` with the file's date order and any missing year applied. */
  date: DateTime | null
}

/** The rows of one reading: a single row, or one for each card. */
export type RowGroup = [MappedRow, ...MappedRow[]]

/** What every row of one file is read with. */
export type RowContext = {
  now: Date
  dateOrder: DateOrder
  decks: ImportDeck[]
  findDeck: (deckName: string) => RowDeck
  getCardParser: (cardSystem: CardSystem | null) => CardParser
}
