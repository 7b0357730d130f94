const FREE_DECK_LIMIT = 5

export type DeckAccess = { canAddDeck: boolean; canAcquireDeck: boolean }

/** `deckCount` includes wished decks, so acquiring one does not change it. */
export function getDeckAccess(deckCount: number, isPremium: boolean): DeckAccess {
  return {
    canAddDeck: isPremium || deckCount < FREE_DECK_LIMIT,
    canAcquireDeck: isPremium || deckCount <= FREE_DECK_LIMIT,
  }
}
