import type { Deck } from "./schema"

export type DeckReference = { deckId: string | null; deckNameText: string | null }

/** The deck's current name while it exists, and the stored name afterwards. */
export function getDeckName(reference: DeckReference, decks: Deck[]): string | null {
  const deck = decks.find(({ id }) => id === reference.deckId)
  return deck?.content.name ?? reference.deckNameText
}
