import { groupBy } from "es-toolkit/array/groupBy"

import { findCatalogCard } from "@/lib/cards/catalog/catalogCards"
import { matchCardName } from "@/lib/cards/matching/matchCardName"
import { getCardName } from "@/lib/cards/vocabulary/cardNames"
import { LANGUAGES, type Language } from "@/lib/i18n/languages"

import {
  createCardIndex,
  getDeckCardKey,
  identifyCard,
  type CardIndex,
  type CardReference,
  type IdentifiedCard,
} from "./cardIdentity"
import {
  createDeckIndex,
  getCardDeck,
  hasOwnDeck,
  NO_DECK,
  pickDeckReference,
  refreshDeckReference,
  resolveDeck,
  type DeckReference,
} from "./deckIdentity"
import type { DeckCardContent } from "./schemas/deckCard"
import type { DrawnCard, ReadingContent } from "./schemas/reading"
import type { Deck } from "./types"

export type CollectionRecords = {
  /** Oldest first. */
  decks: Deck[]
  /** The entries that have former names, newest first. */
  renamedEntries: DeckCardContent[]
  /** Oldest first. */
  cardPhotos: { deckKey: string; identity: string; photoId: string }[]
}

/** One owner's decks, card names and card photos, indexed for resolving references. */
export type Collection = CardIndex & {
  decks: Deck[]
  photoIdsByKey: Map<string, string>
  cardPhotosByDeck: Record<string, CollectionRecords["cardPhotos"]>
}

/** `photoId` is the user's photo of the card in its deck. */
export type ResolvedCard = IdentifiedCard & { photoId: string | null }

/** `secondDeckName` is null unless the card comes from a deck other than the reading's. */
export type ResolvedDrawnCard = DrawnCard & ResolvedCard & { secondDeckName: string | null }

/** A reading as it is shown, with the current names of its decks and cards. It is never stored. */
export type ResolvedReading = Omit<ReadingContent, "cards"> & {
  deckKey: string
  cards: ResolvedDrawnCard[]
}

export function createCollection(records: Partial<CollectionRecords> = {}): Collection {
  const { decks = [], renamedEntries = [], cardPhotos = [] } = records
  return {
    ...createCardIndex(createDeckIndex(decks), renamedEntries),
    decks,
    photoIdsByKey: new Map(cardPhotos.map(photo => [getDeckCardKey(photo), photo.photoId])),
    cardPhotosByDeck: groupBy(cardPhotos, photo => photo.deckKey),
  }
}

export function resolveCard(collection: Collection, reference: CardReference): ResolvedCard {
  return attachPhotoId(collection, identifyCard(collection, reference))
}

export function attachPhotoId<Card extends IdentifiedCard>(
  collection: Collection,
  card: Card,
): Card & ResolvedCard {
  return { ...card, photoId: collection.photoIdsByKey.get(getDeckCardKey(card)) ?? null }
}

export function resolveDrawnCard(
  collection: Collection,
  card: CardReference,
  readingDeck: DeckReference,
): ResolvedCard {
  return applySuitName(resolveCard(collection, { ...card, ...getCardDeck(card, readingDeck) }))
}

export function resolveReading(collection: Collection, content: ReadingContent): ResolvedReading {
  const deck = resolveDeck(collection, content)
  const cards = content.cards.map(storedCard => {
    const card = resolveDrawnCard(collection, storedCard, content)
    return {
      ...storedCard,
      ...card,
      secondDeckName: card.deckKey === deck.deckKey ? null : card.deckNameText,
    }
  })
  return { ...content, ...pickDeckReference(deck), deckKey: deck.deckKey, cards }
}

/** Stores in `content` what it needs to resolve to the same cards after its decks are deleted. */
export function refreshReferences(collection: Collection, content: ReadingContent): ReadingContent {
  const cards = content.cards.map(storedCard => {
    const card = resolveDrawnCard(collection, storedCard, content)
    const deck = hasOwnDeck(storedCard, content) ? refreshDeckReference(storedCard, card) : NO_DECK
    return { ...storedCard, ...deck, cardKey: card.cardKey }
  })
  return { ...content, ...refreshDeckReference(content, resolveDeck(collection, content)), cards }
}

/** The name of a card outside any one reading. A catalog card takes the app's language. */
export function getDisplayName(card: IdentifiedCard, language: Language): string {
  const catalogCard = findCatalogCard(card.cardKey)
  if (!catalogCard || card.isRenamed || hasUnknownNaming(card)) return card.name
  return getCardName(catalogCard.key, card.cardSystem, language, card.suitNames)
}

/** A typed or deleted deck stores no `suitNames`, and may store no `cardSystem`. */
function hasUnknownNaming(card: IdentifiedCard): boolean {
  if (card.isInCollection || card.deckNameText === null) return false
  return card.cardSystem === null || matchCardName(card.name, card.cardSystem).cardKeys.length === 0
}

/** Applies the deck's `suitNames` to a catalog name that was stored earlier, in that name's language. */
function applySuitName(card: ResolvedCard): ResolvedCard {
  const { cardSystem, suitNames } = card
  const key = suitNames && !card.isRenamed ? findCatalogCard(card.cardKey)?.key : undefined
  const language = key && LANGUAGES.find(code => getCardName(key, cardSystem, code) === card.name)
  return key && language
    ? { ...card, name: getCardName(key, cardSystem, language, suitNames) }
    : card
}
