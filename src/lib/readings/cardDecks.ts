import { getDeckName, type DeckReference } from "@/lib/decks/deckName"
import type { Deck } from "@/lib/decks/schema"

import type { ReadingContent } from "./schema"

export function isFromSecondDeck(card: DeckReference, readingDeck: DeckReference): boolean {
  return card.deckId !== null && card.deckId !== readingDeck.deckId
}

/** The deck that `card` was drawn from. */
export function getCardDeck(card: DeckReference, readingDeck: DeckReference): DeckReference {
  const { deckId, deckNameText } = isFromSecondDeck(card, readingDeck) ? card : readingDeck
  return { deckId, deckNameText }
}

/** Replaces each stored deck name whose deck is in `decks` with that deck's current name. */
export function refreshDeckNames(content: ReadingContent, decks: Deck[]): ReadingContent {
  return {
    ...content,
    deckNameText: getDeckName(content, decks),
    cards: content.cards.map(card => ({ ...card, deckNameText: getDeckName(card, decks) })),
  }
}
