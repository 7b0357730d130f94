import type { CardSystem } from "@/lib/cards/schema"
import { getDeckName } from "@/lib/decks/deckName"
import type { Deck } from "@/lib/decks/schema"

import { getCardDeck, isFromSecondDeck } from "./cardDecks"
import type { ReadingContent } from "./schema"
import { numberCards, type NumberedCard } from "./spreadLayout"

export type ResolvedCard = NumberedCard & {
  cardSystem: CardSystem | null
  /** Null unless the card comes from a deck other than the reading's. */
  secondDeckName: string | null
}

/** Adds each card's number, and the card system and name of its deck. */
export function resolveCards(content: ReadingContent, decks: Deck[]): ResolvedCard[] {
  return numberCards(content).map(card => {
    const { deckId } = getCardDeck(card, content)
    return {
      ...card,
      cardSystem: decks.find(({ id }) => id === deckId)?.content.cardSystem ?? null,
      secondDeckName: isFromSecondDeck(card, content) ? getDeckName(card, decks) : null,
    }
  })
}
