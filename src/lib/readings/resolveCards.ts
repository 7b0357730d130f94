import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { getCardDeck, getDeckName, isFromSecondDeck } from "@/lib/records/deckIdentity"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { Deck } from "@/lib/records/types"
import { numberCards, type NumberedCard } from "@/lib/spreads/spreadLayout"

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
