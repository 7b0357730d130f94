import { groupBy } from "es-toolkit/array/groupBy"

import { MAJOR_CARD_COUNT, listCatalogCards } from "@/lib/cards/catalog/catalogCards"

import { countDraws, listMostDrawnCards } from "./drawCounts"
import type { CardDrawCounts } from "./types"

/** The draws from a card system of one size, or from one custom deck. */
export type CardGroup = {
  size: number
  /** Includes draws outside `cards`: omitting them would understate every expected count. */
  drawCount: number
  /** The most drawn of the cards that are known to be among the group's `size`. */
  cards: CardDrawCounts[]
}

/** A deck of unknown size is in no group. */
export function buildCardGroups(drawCounts: CardDrawCounts[]): CardGroup[] {
  return Object.values(groupBy(drawCounts, getGroupKey)).flatMap(groupDrawCounts => {
    const { cardSystem, cardCount = null } = groupDrawCounts[0] ?? {}
    if (!cardSystem) return []
    const size =
      cardSystem === "custom" ? cardCount : listCatalogCards(cardSystem, cardCount).length
    if (size === null) return []

    const identities = new Set(
      cardSystem === "custom"
        ? groupDrawCounts.map(counts => counts.identity)
        : listCatalogCards(cardSystem, size).map(card => card.key),
    )
    const cards = listMostDrawnCards(groupDrawCounts.filter(card => identities.has(card.identity)))
    return { size, drawCount: countDraws(groupDrawCounts), cards }
  })
}

function getGroupKey({ deckKey, cardSystem, cardCount }: CardDrawCounts): string {
  return cardSystem === "custom" ? deckKey : `${cardSystem}/${cardCount === MAJOR_CARD_COUNT}`
}
