import {
  convertToResolvedDeck,
  NO_DECK,
  pickDeckReference,
  type DeckReference,
} from "@/lib/records/deckIdentity"
import type { Deck } from "@/lib/records/types"
import { normalizeName } from "@/lib/utils/text"

export function filterOwnedDecks(decks: Deck[]): Deck[] {
  return decks.filter(deck => deck.content.status === "owned")
}

export function createDeckReference(deck: Deck | undefined): DeckReference {
  return deck ? pickDeckReference(convertToResolvedDeck(deck)) : NO_DECK
}

/** Links a typed `name` to the deck that has it, and keeps any other name as free text. */
export function resolveDeckName(name: string, decks: Deck[]): DeckReference {
  const deck = decks.find(({ content }) => normalizeName(content.name) === normalizeName(name))
  return deck ? createDeckReference(deck) : { ...NO_DECK, deckNameText: name || null }
}
