import { groupItems, sumValues } from "./aggregation"
import type { CardTally, DeckTally } from "./schema"

export function countDraws(tallies: readonly { drawCount: number }[]): number {
  return sumValues(tallies, tally => tally.drawCount)
}

/** One tally for each card, most drawn first. Among equals, the latest drawn comes first. */
export function mergeTallies(tallies: CardTally[]): CardTally[] {
  return groupItems(tallies, tally => tally.identity)
    .map(group => ({
      ...group.reduce((latest, tally) => (tally.lastDrawnAt > latest.lastDrawnAt ? tally : latest)),
      drawCount: countDraws(group),
      reversedCount: sumValues(group, tally => tally.reversedCount),
    }))
    .sort((left, right) => right.drawCount - left.drawCount || right.lastDrawnAt - left.lastDrawnAt)
}

/** The decks that have a name, most used first. */
export function countDrawsByDeck(tallies: CardTally[]): DeckTally[] {
  return groupItems(tallies, tally => tally.deck.key)
    .flatMap(group => {
      const { key, name } = group[0].deck
      return name === null ? [] : { key, name, drawCount: countDraws(group) }
    })
    .sort((left, right) => right.drawCount - left.drawCount)
}
