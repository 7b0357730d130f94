import { memoize } from "es-toolkit/function/memoize"

import { normalizeName } from "@/lib/utils/text"

import type { DeckContent } from "./schemas/deck"
import type { ReadingContent } from "./schemas/reading"
import type { Deck } from "./types"

/** The `deckKey` of a reference that names no deck. */
export const NO_DECK_KEY = ""

/** How a reading, a drawn card or a card's entry names its deck. */
export type DeckReference = Pick<ReadingContent, "deckId" | "deckNameText" | "cardSystem">

export const NO_DECK: DeckReference = { deckId: null, deckNameText: null, cardSystem: null }

/** A reference with its deck's current values, or with the stored ones for any other deck. */
export type ResolvedDeck = DeckReference &
  Pick<DeckContent, "cardCount" | "suitNames"> & {
    /** Equal for two references to one deck. For a deck in the collection it is the deck's id. */
    deckKey: string
    isInCollection: boolean
  }

export type DeckIndex = {
  /** Each deck under its id, and under the key of each name that belongs to it. */
  decksByKey: Map<string, Deck>
  getNameKey: (name: string) => string
}

/**
 * `decks` are oldest first. A name belongs to the deck that has it before one that had it, then to
 * an owned deck before a wished one, then to the older deck.
 */
export function createDeckIndex(decks: Deck[]): DeckIndex {
  const getNameKey = memoize((name: string) => `name:${normalizeName(name)}`)
  const rankedDecks = [
    ...decks.filter(deck => deck.content.status === "owned"),
    ...decks.filter(deck => deck.content.status !== "owned"),
  ]
  const entries = [
    ...decks.map(deck => [deck.id, deck] as const),
    ...rankedDecks.map(deck => [getNameKey(deck.content.name), deck] as const),
    ...rankedDecks.flatMap(deck =>
      deck.content.formerNames.map(name => [getNameKey(name), deck] as const),
    ),
  ]
  // A Map keeps the last entry of each key.
  return { decksByKey: new Map(entries.reverse()), getNameKey }
}

/** The `deckId` decides while that deck exists, and the name otherwise. */
export function findDeck(
  { decksByKey, getNameKey }: DeckIndex,
  { deckId, deckNameText }: Omit<DeckReference, "cardSystem">,
): Deck | undefined {
  const linkedDeck = deckId ? decksByKey.get(deckId) : undefined
  return linkedDeck ?? (deckNameText ? decksByKey.get(getNameKey(deckNameText)) : undefined)
}

export function resolveDeck(index: DeckIndex, reference: DeckReference): ResolvedDeck {
  const deck = findDeck(index, reference)
  if (deck) return convertToResolvedDeck(deck)

  return {
    deckKey: reference.deckNameText
      ? index.getNameKey(reference.deckNameText)
      : (reference.deckId ?? NO_DECK_KEY),
    isInCollection: false,
    cardCount: null,
    suitNames: null,
    deckId: reference.deckId,
    deckNameText: reference.deckNameText,
    cardSystem: reference.cardSystem,
  }
}

export function convertToResolvedDeck({ id, content }: Pick<Deck, "id" | "content">): ResolvedDeck {
  const { name, cardSystem, cardCount, suitNames } = content
  return {
    deckId: id,
    deckNameText: name,
    cardSystem,
    deckKey: id,
    isInCollection: true,
    cardCount,
    suitNames,
  }
}

export function pickDeckReference({
  deckId,
  deckNameText,
  cardSystem,
}: DeckReference): DeckReference {
  return { deckId, deckNameText, cardSystem }
}

/** True if `reference`, which resolves to `deck` by name, has the id of another, deleted deck. */
export function isFromOtherDeck(
  reference: Pick<DeckReference, "deckId">,
  deck: DeckReference,
): boolean {
  return reference.deckId !== null && reference.deckId !== deck.deckId
}

/** `deck` is what `stored` resolves to. A deleted deck's id is kept, because it may be restored. */
export function refreshDeckReference(
  stored: Pick<DeckReference, "deckId">,
  { deckId, deckNameText, cardSystem }: DeckReference,
): DeckReference {
  return { deckId: stored.deckId ?? deckId, deckNameText, cardSystem }
}

/** True if `card` names a deck of its own, and so does not follow the reading's. */
export function hasOwnDeck(card: DeckReference, readingDeck: DeckReference): boolean {
  return card.deckId ? card.deckId !== readingDeck.deckId : Boolean(card.deckNameText)
}

/** The deck that `card` was drawn from. */
export function getCardDeck(card: DeckReference, readingDeck: DeckReference): DeckReference {
  return pickDeckReference(hasOwnDeck(card, readingDeck) ? card : readingDeck)
}
