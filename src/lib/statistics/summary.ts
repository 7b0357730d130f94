import { sumBy } from "es-toolkit/math/sumBy"

import type { Collection } from "@/lib/records/collection"

import { identifyDrawCounts, countDraws, countDrawsByDeck, listMostDrawnCards } from "./drawCounts"
import { buildCardGroups } from "./groups"
import { findRecurrences } from "./recurrence"
import { computeSuitShares } from "./suits"
import { type DrawTotals, type Statistics, MAX_LISTED_CARD_COUNT } from "./types"

export function summarizeDraws(
  { filters, readingCount, rows }: DrawTotals,
  collection: Collection,
): Statistics {
  const drawCounts = identifyDrawCounts(rows, collection)
  const groups = buildCardGroups(drawCounts)
  const mostDrawnCards = listMostDrawnCards(drawCounts)
  return {
    filters,
    readingCount,
    drawCount: countDraws(drawCounts),
    reversedCount: sumBy(drawCounts, counts => counts.reversedCount),
    mostDrawnCards,
    recurrences: findRecurrences(groups).slice(0, MAX_LISTED_CARD_COUNT),
    suitShares: computeSuitShares(drawCounts),
    deckDrawCounts: countDrawsByDeck(drawCounts),
  }
}
