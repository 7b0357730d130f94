import { sumBy } from "es-toolkit/math/sumBy"

import { countDraws, countDrawsByDeck, listMostDrawnCards } from "./drawCounts"
import { buildCardGroups } from "./groups"
import { findRecurrences } from "./recurrence"
import { computeSuitShares } from "./suits"
import { MAX_LISTED_CARD_COUNT, type CardDrawCounts, type DrawSummary } from "./types"

export function summarizeDraws(drawCounts: CardDrawCounts[]): DrawSummary {
  const groups = buildCardGroups(drawCounts)
  const mostDrawnCards = listMostDrawnCards(drawCounts)
  return {
    drawCount: countDraws(drawCounts),
    reversedCount: sumBy(drawCounts, counts => counts.reversedCount),
    mostDrawnCards,
    recurrences: findRecurrences(groups).slice(0, MAX_LISTED_CARD_COUNT),
    suitShares: computeSuitShares(drawCounts),
    deckDrawCounts: countDrawsByDeck(drawCounts),
  }
}
