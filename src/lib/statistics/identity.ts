import { listCatalogCards } from "@/lib/cards/catalog/catalogCards"
import type { DeckReference } from "@/lib/records/deckIdentity"
import type { Deck } from "@/lib/records/types"

import type { CardReference, IdentifiedCard, SourceDeck } from "./types"

export function convertToSourceDeck({ id, content }: Pick<Deck, "id" | "content">): SourceDeck {
  const { name, cardSystem, cardCount } = content
  const size = cardSystem === "custom" ? cardCount : listCatalogCards(cardSystem, cardCount).length
  return { key: id, name, cardSystem, size }
}

/** As in the deck filter, a reference without a live deck is resolved by its stored name. */
export function resolveSourceDeck(
  { deckId, deckNameText }: DeckReference,
  decks: SourceDeck[],
): SourceDeck {
  const liveDeck =
    decks.find(deck => deck.key === deckId) ?? decks.find(deck => deck.name === deckNameText)
  if (liveDeck) return liveDeck
  const key = deckNameText ? `name:${deckNameText}` : (deckId ?? "none")
  return { key, name: deckNameText || null, cardSystem: null, size: null }
}

export function identifyCard<Card extends CardReference & { normalizedName: string }>(
  card: Card,
  decks: SourceDeck[],
): Card & IdentifiedCard {
  const deck = resolveSourceDeck(card, decks)
  return { ...card, deck, identity: card.cardKey ?? `${deck.key}/${card.normalizedName}` }
}
