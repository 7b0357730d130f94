import { groupBy } from "es-toolkit/array/groupBy"

import { MINOR_SUITS } from "@/lib/cards/catalog/cardKeys"
import {
  findCatalogCard,
  MAJOR_CARD_COUNT,
  MAJOR_CARDS,
  MINOR_CARDS,
} from "@/lib/cards/catalog/catalogCards"

import { countDraws } from "./drawCounts"
import type { CardDrawCounts, SuitShare } from "./types"

const TAROT_SUITS = ["major", ...MINOR_SUITS] as const
const TAROT_CARDS = [...MAJOR_CARDS, ...MINOR_CARDS]

/** Omits majors-only decks, which cannot yield another suit. Empty without any other tarot draw. */
export function computeSuitShares(drawCounts: CardDrawCounts[]): SuitShare[] {
  const eligibleDrawCounts = drawCounts.filter(counts => counts.cardCount !== MAJOR_CARD_COUNT)
  const drawCountsBySuit = groupBy(
    eligibleDrawCounts,
    counts => findCatalogCard(counts.cardKey)?.suit ?? "none",
  )
  const suitDrawCounts = TAROT_SUITS.map(suit => ({
    suit,
    drawCount: countDraws(drawCountsBySuit[suit] ?? []),
  }))
  const totalCount = countDraws(suitDrawCounts)
  if (totalCount === 0) return []

  return suitDrawCounts.map(({ suit, drawCount }) => ({
    suit,
    share: drawCount / totalCount,
    deckShare: TAROT_CARDS.filter(card => card.suit === suit).length / TAROT_CARDS.length,
  }))
}
