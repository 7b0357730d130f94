import { listCatalogCards } from "@/lib/cards/catalog"

import { groupItems, sumValues } from "./aggregation"
import type { CardTally } from "./schema"
import { countDraws, mergeTallies } from "./tallies"

/** The draws from a card system of one size, or from one custom deck. */
export type CardGroup = {
  size: number
  /** Includes names outside `identities`: omitting them would understate every expected count. */
  drawCount: number
  /** The cards that are known to be among the group's `size`. */
  identities: Set<string>
  /** One tally for each of `identities` that was drawn. */
  cards: CardTally[]
}

/** A deck of unknown size is in no group. */
export function buildCardGroups(tallies: CardTally[]): CardGroup[] {
  return groupItems(tallies, getGroupKey).flatMap(groupTallies => {
    const { cardSystem, size } = groupTallies[0].deck
    if (cardSystem === null || size === null) return []

    const identities = new Set(
      cardSystem === "custom"
        ? groupTallies.map(tally => tally.identity)
        : listCatalogCards(cardSystem, size).map(card => card.key),
    )
    const cards = mergeTallies(groupTallies).filter(card => identities.has(card.identity))
    return { size, drawCount: countDraws(groupTallies), identities, cards }
  })
}

/** Sums over the groups that contain `card`. Null if some of its draws are outside them. */
export function computeExpectedCount(card: CardTally, groups: CardGroup[]): number | null {
  const containingGroups = groups.filter(group => group.identities.has(card.identity))
  const groupedTallies = containingGroups
    .flatMap(group => group.cards)
    .filter(tally => tally.identity === card.identity)
  if (countDraws(groupedTallies) < card.drawCount) return null
  return sumValues(containingGroups, group => group.drawCount / group.size)
}

function getGroupKey({ deck }: CardTally): string {
  return deck.cardSystem === "custom" ? deck.key : `${deck.cardSystem}/${deck.size}`
}
