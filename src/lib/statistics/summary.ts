import { sumValues } from "./aggregation"
import { buildCardGroups, computeExpectedCount } from "./groups"
import { findRecurrences } from "./recurrence"
import { MAX_LISTED_CARD_COUNT, type CardTally, type DrawSummary } from "./schema"
import { computeSuitShares } from "./suits"
import { countDraws, countDrawsByDeck, mergeTallies } from "./tallies"

export function summarizeDraws(tallies: CardTally[]): DrawSummary {
  const groups = buildCardGroups(tallies)
  const mostDrawnCards = mergeTallies(tallies).slice(0, MAX_LISTED_CARD_COUNT)
  const [topCard] = mostDrawnCards
  return {
    drawCount: countDraws(tallies),
    reversedCount: sumValues(tallies, tally => tally.reversedCount),
    mostDrawnCards,
    topCardExpectedCount: topCard ? computeExpectedCount(topCard, groups) : null,
    recurrences: findRecurrences(groups).slice(0, MAX_LISTED_CARD_COUNT),
    suitShares: computeSuitShares(tallies),
    deckTallies: countDrawsByDeck(tallies),
  }
}
