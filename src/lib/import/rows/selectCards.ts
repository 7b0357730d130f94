import { normalizeName } from "@/lib/text/normalize"

import type { RowDeck } from "./deckLookup"
import { getValue, joinValues, type FieldCells } from "./fieldCells"
import { readCards } from "./readCards"
import type { RowContext } from "./schema"
import { formatCardsCell, type CardValues, type ExactValues } from "../exactValues"
import { getUnknownDeckId } from "../ids"

/** The cards of one row. If it names another deck than `readingDeck`, that is their second deck. */
export function selectCards(
  row: FieldCells,
  exactValues: ExactValues | null,
  readingDeck: RowDeck,
  context: RowContext,
): CardValues[] {
  if (exactValues && formatCardsCell(exactValues.cards) === joinValues(row.cards)) {
    return exactValues.cards.map(card => linkSecondDeck(card, context))
  }

  const deckName = getValue(row.deck)
  if (!namesSecondDeck(deckName, readingDeck))
    return readCards(row, readingDeck.cardSystem, context)

  const { deckId, deckNameText, cardSystem } = context.findDeck(deckName)
  const secondDeck = { deckId: deckId ?? getUnknownDeckId(deckName), deckNameText }
  return readCards(row, cardSystem, context).map(card => ({ ...card, ...secondDeck }))
}

function namesSecondDeck(deckName: string, { deckNameText }: RowDeck): boolean {
  if (deckName === "" || deckName === deckNameText) return false
  return normalizeName(deckName) !== normalizeName(deckNameText ?? "")
}

/** Finds the card's second deck by id, then by name. An unknown deck is kept like a deleted one. */
function linkSecondDeck(card: CardValues, context: RowContext): CardValues {
  if (context.decks.some(({ id }) => id === card.deckId)) return card
  if (card.deckNameText === null) return { ...card, deckId: null }
  return { ...card, deckId: context.findDeck(card.deckNameText).deckId ?? card.deckId }
}
