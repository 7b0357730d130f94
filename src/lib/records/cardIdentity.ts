import { compact } from "es-toolkit/array/compact"
import { partition } from "es-toolkit/array/partition"
import { sortBy } from "es-toolkit/array/sortBy"
import { uniq } from "es-toolkit/array/uniq"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { findCatalogCard } from "@/lib/cards/catalog/catalogCards"
import { matchCardName } from "@/lib/cards/matching/matchCardName"
import { normalizeName } from "@/lib/utils/text"

import {
  isFromOtherDeck,
  pickDeckReference,
  resolveDeck,
  type DeckIndex,
  type DeckReference,
  type ResolvedDeck,
} from "./deckIdentity"
import type { DeckCardContent } from "./schemas/deckCard"
import type { DrawnCard } from "./schemas/reading"

// No stored text contains NUL.
const KEY_SEPARATOR = "\0"

/** A card and the deck that it was drawn from. */
export type CardReference = DeckReference & Pick<DrawnCard, "name" | "cardKey" | "isFreeText">

/** A reference with the card's current name, and the `cardKey` that fits its deck. */
export type IdentifiedCard = CardReference &
  ResolvedDeck & {
    /** The `cardKey` of a catalog card. For any other card, its deck and its normalized name. */
    identity: string
    /** True if `name` is one that the user gave the card in this deck. */
    isRenamed: boolean
  }

export type CardIndex = DeckIndex & {
  /** Each renamed card under the `getDeckCardKey` of every card that was renamed to it. */
  renamedCardsByKey: Map<string, IdentifiedCard>
}

/**
 * `renamedEntries` are newest first. Entries that share a name are one card, named by the newest.
 * An entry from another deck counts as older than the deck's own.
 */
export function createCardIndex(
  deckIndex: DeckIndex,
  renamedEntries: DeckCardContent[],
): CardIndex {
  const renamedCardsByKey = new Map<string, IdentifiedCard>()
  const ranksByCard = new Map<IdentifiedCard, number>()
  const [inheritedEntries, ownEntries] = partition(renamedEntries, entry =>
    isFromOtherDeck(entry, resolveDeck(deckIndex, { ...entry, cardSystem: null })),
  )
  for (const entry of [...ownEntries, ...inheritedEntries]) {
    const aliases = listAliases(deckIndex, entry)
    const card = { ...identifyEntry(deckIndex, entry), name: entry.name, isRenamed: true }
    const keys = [card, ...aliases].map(getDeckCardKey)
    const linkedCards = uniq(compact(keys.map(key => renamedCardsByKey.get(key))))
    ranksByCard.set(card, ranksByCard.size)
    const [newestCard = card, ...olderCards] = sortBy(
      linkedCards.filter(other => canMergeInto(card, other)),
      [other => ranksByCard.get(other)],
    )
    for (const olderCard of olderCards.filter(other => canMergeInto(other, newestCard))) {
      for (const [key, other] of renamedCardsByKey) {
        if (other === olderCard) renamedCardsByKey.set(key, newestCard)
      }
    }
    for (const key of keys) {
      if (!renamedCardsByKey.has(key)) renamedCardsByKey.set(key, newestCard)
    }
  }
  return { ...deckIndex, renamedCardsByKey }
}

export function identifyCard(index: CardIndex, reference: CardReference): IdentifiedCard {
  return applyRename(index, identifyStoredCard(index, reference))
}

export function identifyDeckCard(index: CardIndex, entry: DeckCardContent): IdentifiedCard {
  return applyRename(index, identifyEntry(index, entry))
}

export function pickCardReference(card: CardReference): CardReference {
  const { name, cardKey, isFreeText } = card
  return { ...pickDeckReference(card), name, cardKey, isFreeText }
}

/** Identifies a card together with its deck. A catalog card has a name and a photo in each deck. */
export function getDeckCardKey(card: Pick<IdentifiedCard, "deckKey" | "identity">): string {
  return card.deckKey + KEY_SEPARATOR + card.identity
}

export function getIdentityOfKey(deckCardKey: string): string {
  return deckCardKey.slice(deckCardKey.indexOf(KEY_SEPARATOR) + 1)
}

/** The photo's `order`, offset so that the photo of an entry from another deck sorts before any own one. */
export function getPhotoRank(entry: DeckCardContent, deck: DeckReference): number | null {
  const offset = isFromOtherDeck(entry, deck) ? Number.MIN_SAFE_INTEGER : 0
  return entry.photo && entry.photo.order + offset
}

/** A catalog card keeps its `cardKey`, so two catalog cards never merge. */
function canMergeInto(card: IdentifiedCard, target: IdentifiedCard): boolean {
  return card.cardKey === null || card.cardKey === target.cardKey
}

function applyRename(index: CardIndex, card: IdentifiedCard): IdentifiedCard {
  const renamedCard = index.renamedCardsByKey.get(getDeckCardKey(card))
  // An entry does not store the system of a typed or deleted deck.
  return renamedCard ? { ...renamedCard, ...pickDeckReference(card) } : card
}

function identifyStoredCard(index: DeckIndex, reference: CardReference): IdentifiedCard {
  const { name, isFreeText } = reference
  const deck = resolveDeck(index, reference)
  const cardKey = isFreeText ? null : findCardKey(reference, deck.cardSystem)
  const identity = cardKey ?? `${deck.deckKey}/${normalizeName(name)}`
  return Object.assign(deck, { name, cardKey, isFreeText, identity, isRenamed: false })
}

/** Also matches `formerNames` against the catalog, for a `cardKey` that predates a change of system. */
function identifyEntry(index: DeckIndex, entry: DeckCardContent): IdentifiedCard {
  // An entry has both `isFreeText` and a `cardKey` after a free-text card merged into a catalog card.
  const isFreeText = entry.isFreeText && entry.cardKey === null
  const card = identifyStoredCard(index, { ...entry, isFreeText, cardSystem: null })
  const formerCards = entry.formerNames.map(name => identifyStoredCard(index, { ...card, name }))
  return [card, ...formerCards].find(({ cardKey }) => cardKey !== null) ?? card
}

/** The non-catalog card that each current or former name of `entry` identifies. */
function listAliases(index: DeckIndex, entry: DeckCardContent): IdentifiedCard[] {
  return [entry.name, ...entry.formerNames]
    .map(name => identifyStoredCard(index, { ...entry, name, cardKey: null, cardSystem: null }))
    .filter(alias => alias.cardKey === null)
}

function findCardKey(reference: CardReference, cardSystem: CardSystem | null): string | null {
  if (cardSystem === null || isKeyOfSystem(reference.cardKey, cardSystem)) return reference.cardKey

  const { cardKeys, isFullName } = matchCardName(reference.name, cardSystem)
  // The picker expands shorthand under the stored system, so it is matched only under another one.
  const hasSystemChanged = reference.cardSystem !== null && reference.cardSystem !== cardSystem
  const [cardKey = null, ...otherKeys] = isFullName || hasSystemChanged ? cardKeys : []
  return otherKeys.length === 0 ? cardKey : null
}

/** A key that this version's catalog lacks counts as a tarot key. */
function isKeyOfSystem(cardKey: string | null, cardSystem: CardSystem): boolean {
  if (cardKey === null || cardSystem === "custom") return false
  return (findCatalogCard(cardKey)?.suit === "lenormand") === (cardSystem === "lenormand")
}
