import { normalizeName } from "@/lib/utils/text"

import {
  formatCardsCell,
  type CardValues,
  type CsvRoundTripFields,
} from "../format/roundTripFields"
import type { RowDeck } from "./deckLookup"
import { getValue, joinValues, type FieldCells } from "./fieldCells"
import { getUnknownDeckId } from "./ids"
import { readCards } from "./readCards"
import type { RowContext } from "./types"

/** The cards of one row. If it names another deck than `readingDeck`, that is their second deck. */
export function selectCards(
  row: FieldCells,
  roundTripFields: CsvRoundTripFields | null,
  readingDeck: RowDeck,
  context: RowContext,
): CardValues[] {
  if (roundTripFields && formatCardsCell(roundTripFields.cards) === joinValues(row.cards)) {
    return roundTripFields.cards.map(card => linkSecondDeck(card, context))
  }

  const deckName = getValue(row.deck)
  if (!isSecondDeckName(deckName, readingDeck))
    return readCards(row, readingDeck.cardSystem, context)

  const { deckId, deckNameText, cardSystem } = context.findDeck(deckName)
  const secondDeck = { deckId: deckId ?? getUnknownDeckId(deckName), deckNameText }
  return readCards(row, cardSystem, context).map(card => ({ ...card, ...secondDeck }))
}

function isSecondDeckName(deckName: string, { deckNameText }: RowDeck): boolean {
  if (deckName === "" || deckName === deckNameText) return false
  return normalizeName(deckName) !== normalizeName(deckNameText ?? "")
}

/** Finds the card's second deck by id, then by name. An unknown deck is kept like a deleted one. */
function linkSecondDeck(card: CardValues, context: RowContext): CardValues {
  if (context.decks.some(({ id }) => id === card.deckId)) return card
  if (!card.deckNameText) return { ...card, deckId: null }
  return { ...card, deckId: context.findDeck(card.deckNameText).deckId ?? card.deckId }
}
