import { sql, type RawBuilder } from "kysely"

import type { ReadingContent } from "./schemas/reading"
import type { Deck } from "./types"

export type DeckReference = { deckId: string | null; deckNameText: string | null }

/** The deck's current name while it exists, and the stored name afterwards. */
export function getDeckName(reference: DeckReference, decks: Deck[]): string | null {
  const deck = decks.find(({ id }) => id === reference.deckId)
  return deck?.content.name ?? reference.deckNameText
}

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

/** Matches a reading that has a card from a second deck whose `drawnCards` row meets `condition`. */
export function hasSecondDeckCard(condition: RawBuilder<boolean>): RawBuilder<boolean> {
  return sql`readings.recordRowId in (
    select recordRowId from drawnCards where isFromSecondDeck = 1 and ${condition}
  )`
}
