import { groupBy } from "es-toolkit/array/groupBy"
import { sumBy } from "es-toolkit/math/sumBy"

import type { Collection } from "@/lib/records/collection"
import { identifyCardRow } from "@/lib/records/drawnCardRows"

import {
  type DrawCountsRow,
  MAX_LISTED_CARD_COUNT,
  type CardDrawCounts,
  type DeckDrawCounts,
} from "./types"

type CardTotals = { latest: CardDrawCounts; drawCount: number; reversedCount: number }

export function identifyDrawCounts(
  rows: DrawCountsRow[],
  collection: Collection,
): CardDrawCounts[] {
  return rows.map(row => {
    const { drawCount, reversedCount, lastDrawnAt } = row
    return Object.assign(identifyCardRow(collection, row), {
      drawCount,
      reversedCount,
      lastDrawnAt,
    })
  })
}

export function countDraws(drawCounts: readonly { drawCount: number }[]): number {
  return sumBy(drawCounts, counts => counts.drawCount)
}

/** One entry for each of the most drawn cards. Among equals, the latest drawn comes first. */
export function listMostDrawnCards(drawCounts: CardDrawCounts[]): CardDrawCounts[] {
  const totalsByIdentity = new Map<string, CardTotals>()
  for (const counts of drawCounts) {
    const totals = totalsByIdentity.get(counts.identity)
    totalsByIdentity.set(counts.identity, {
      latest: totals && totals.latest.lastDrawnAt >= counts.lastDrawnAt ? totals.latest : counts,
      drawCount: (totals?.drawCount ?? 0) + counts.drawCount,
      reversedCount: (totals?.reversedCount ?? 0) + counts.reversedCount,
    })
  }
  return [...totalsByIdentity.values()]
    .sort(
      (left, right) =>
        right.drawCount - left.drawCount || right.latest.lastDrawnAt - left.latest.lastDrawnAt,
    )
    .slice(0, MAX_LISTED_CARD_COUNT)
    .map(({ latest, ...totals }) => ({ ...latest, ...totals }))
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
