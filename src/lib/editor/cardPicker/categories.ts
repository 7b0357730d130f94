import {
  findCatalogCard,
  listCatalogCards,
  type CatalogCard,
  type Suit,
} from "@/lib/cards/catalog/catalogCards"
import type { CardChoice } from "@/lib/cards/parseCardEntry"
import { getCardName } from "@/lib/cards/vocabulary/cardNames"

import type { RecentCard } from "./storage"
import type { SuggestionContext } from "./types"

export type CardCategory = "recent" | Suit

/** Empty for a custom deck, which has one list: its learned cards. */
export function listCategories(
  context: SuggestionContext,
  hasRecentCards: boolean,
): CardCategory[] {
  const suits = [...new Set(listDeckCards(context).map(card => card.suit))]
  return hasRecentCards && suits.length > 0 ? ["recent", ...suits] : suits
}

export function listCategoryCards(
  category: CardCategory | undefined,
  context: SuggestionContext,
  recentCards: CardChoice[],
): CardChoice[] {
  if (category === "recent") return recentCards
  if (category === undefined) {
    return context.learnedCards.map(({ name }) => ({ name, cardKey: null, reversed: false }))
  }
  return listDeckCards(context)
    .filter(card => card.suit === category)
    .map(card => createCatalogChoice(card, context))
}

export function createCardChoice(card: RecentCard, context: SuggestionContext): CardChoice {
  const catalogCard = findCatalogCard(card.cardKey)
  if (catalogCard) return createCatalogChoice(catalogCard, context)
  return { name: card.name, cardKey: null, reversed: false }
}

function createCatalogChoice({ key }: CatalogCard, context: SuggestionContext): CardChoice {
  return {
    name: getCardName(key, context.cardSystem, context.language),
    cardKey: key,
    reversed: false,
  }
}

function listDeckCards({ cardSystem, cardCount }: SuggestionContext): CatalogCard[] {
  return listCatalogCards(cardSystem ?? "rider_waite", cardCount)
}
