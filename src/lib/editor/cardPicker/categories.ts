import { orderBy } from "es-toolkit/array/orderBy"
import { shuffle } from "es-toolkit/array/shuffle"
import { uniq } from "es-toolkit/array/uniq"

import { findCatalogCard, type Suit } from "@/lib/cards/catalog/catalogCards"

import type { PickerCard, SuggestionContext } from "./context"

export type CardCategory = "recent" | Suit

const MAX_RECENT_CARD_COUNT = 20
/** With fewer names and no stated card count, a deck is assumed to be incompletely known. */
const MIN_DRAWABLE_CARD_COUNT = 12

/** Empty for a deck with its own cards, which has one list. */
export function listCategories(context: SuggestionContext): CardCategory[] {
  const suits = uniq(
    [...context.catalogCardsByKey.keys()].flatMap(key => findCatalogCard(key)?.suit ?? []),
  )
  return suits.length > 0 && listRecentCards(context).length > 0 ? ["recent", ...suits] : suits
}

export function listCategoryCards(
  category: CardCategory | undefined,
  context: SuggestionContext,
): PickerCard[] {
  if (category === "recent") return listRecentCards(context)
  if (category === undefined) return context.ownCards.map(({ card }) => card)
  return [...context.catalogCardsByKey.values()].filter(
    card => findCatalogCard(card.cardKey)?.suit === category,
  )
}

/** The deck's cards except `placedIdentities`. Empty if the deck's cards are not known. */
export function listDrawableCards(
  context: SuggestionContext,
  placedIdentities: Set<string>,
): PickerCard[] {
  return listCompleteDeck(context).filter(card => !placedIdentities.has(card.identity))
}

/** Up to `count` distinct cards. Every ordered selection is equally likely. */
export function drawCards(cards: PickerCard[], count: number): PickerCard[] {
  return shuffle(cards).slice(0, count)
}

function listCompleteDeck(context: SuggestionContext): PickerCard[] {
  const { cardSystem, cardCount, deckNameText } = context.deck
  if (cardSystem === null && deckNameText !== null) return []
  if (cardSystem !== "custom") return [...context.catalogCardsByKey.values()]

  const cards = context.ownCards.map(({ card }) => card)
  return cards.length >= (cardCount ?? MIN_DRAWABLE_CARD_COUNT) ? cards : []
}

function listRecentCards({ knownCardsByIdentity }: SuggestionContext): PickerCard[] {
  const drawnCards = [...knownCardsByIdentity.values()].filter(card => card.drawCount > 0)
  return orderBy(drawnCards, ["lastDrawnAt"], ["desc"])
    .slice(0, MAX_RECENT_CARD_COUNT)
    .map(card => ({ ...card, reversed: false }))
}
