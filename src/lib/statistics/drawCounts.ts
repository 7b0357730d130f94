import { groupBy } from "es-toolkit/array/groupBy"
import { maxBy } from "es-toolkit/array/maxBy"
import { sumBy } from "es-toolkit/math/sumBy"

import type { CardDrawCounts, DeckDrawCounts } from "./types"

export function countDraws(drawCounts: readonly { drawCount: number }[]): number {
  return sumBy(drawCounts, counts => counts.drawCount)
}

/** One entry for each card, most drawn first. Among equals, the latest drawn comes first. */
export function mergeDrawCounts(drawCounts: CardDrawCounts[]): CardDrawCounts[] {
  return Object.values(groupBy(drawCounts, counts => counts.identity))
    .flatMap(group => {
      const latestDraw = maxBy(group, counts => counts.lastDrawnAt)
      const reversedCount = sumBy(group, counts => counts.reversedCount)
      return latestDraw ? { ...latestDraw, drawCount: countDraws(group), reversedCount } : []
    })
    .sort((left, right) => right.drawCount - left.drawCount || right.lastDrawnAt - left.lastDrawnAt)
}

/** The decks that have a name, most used first. */
export function countDrawsByDeck(drawCounts: CardDrawCounts[]): DeckDrawCounts[] {
  return Object.entries(groupBy(drawCounts, counts => counts.deckKey))
    .flatMap(([key, group]) => {
      const name = group[0]?.deckNameText
      return name ? { key, name, drawCount: countDraws(group) } : []
    })
    .sort((left, right) => right.drawCount - left.drawCount)
}
