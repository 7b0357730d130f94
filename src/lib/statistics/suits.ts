import { MINOR_SUITS } from "@/lib/cards/cardKeys"
import { findCatalogCard, MAJOR_CARD_COUNT, MAJOR_CARDS, MINOR_CARDS } from "@/lib/cards/catalog"

import type { CardTally, SuitShare } from "./schema"
import { countDraws } from "./tallies"

const TAROT_SUITS = ["major", ...MINOR_SUITS] as const
const TAROT_CARDS = [...MAJOR_CARDS, ...MINOR_CARDS]

/** Omits majors-only decks, which cannot yield another suit. Empty without any other tarot draw. */
export function computeSuitShares(tallies: CardTally[]): SuitShare[] {
  const eligibleTallies = tallies.filter(tally => tally.deck.size !== MAJOR_CARD_COUNT)
  const suitTallies = TAROT_SUITS.map(suit => ({
    suit,
    drawCount: countDraws(
      eligibleTallies.filter(tally => findCatalogCard(tally.cardKey)?.suit === suit),
    ),
  }))
  const totalCount = countDraws(suitTallies)
  if (totalCount === 0) return []

  return suitTallies.map(({ suit, drawCount }) => ({
    suit,
    share: drawCount / totalCount,
    deckShare: TAROT_CARDS.filter(card => card.suit === suit).length / TAROT_CARDS.length,
  }))
}
