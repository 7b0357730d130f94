import type { CardChoice } from "@/lib/cards/parseCardEntry"
import type { CardSystem } from "@/lib/cards/schema"

import type { RowDeck } from "./deckLookup"
import type { DateOrder, ImportDeck } from "../schema"

/** What every row of one file is read with. */
export type RowContext = {
  now: Date
  dateOrder: DateOrder
  decks: ImportDeck[]
  findDeck: (deckName: string) => RowDeck
  parseCard: (text: string, cardSystem: CardSystem | null) => CardChoice
}
