import type { CardSystem } from "@/lib/cards/schema"
import type { Deck } from "@/lib/decks/schema"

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
    const deckId = card.deckId ?? content.deckId
    const deck = decks.find(({ id }) => id === deckId)?.content
    return {
      ...card,
      cardSystem: deck?.cardSystem ?? null,
      secondDeckName: deck && deckId !== content.deckId ? deck.name : null,
    }
  })
}
