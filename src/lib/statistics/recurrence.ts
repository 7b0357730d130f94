import { uniqBy } from "es-toolkit/array/uniqBy"
import { sumBy } from "es-toolkit/math/sumBy"

import { computeBinomialTail } from "./binomial"
import type { CardGroup } from "./groups"
import type { Recurrence } from "./types"

const SIGNIFICANCE_LEVEL = 0.05
/** Two draws can be significant in a very short journal, but they are only one repetition. */
const MIN_DRAW_COUNT = 3

/**
 * Runs a one-sided binomial test on each card, with a Bonferroni correction for every card of
 * every group, drawn or not. Returns each significant card once, the most significant first.
 */
export function findRecurrences(groups: CardGroup[]): Recurrence[] {
  const testCount = sumBy(groups, group => group.size)
  const recurrences = groups
    .flatMap(({ cards, drawCount, size }) =>
      cards
        .filter(card => card.drawCount >= Math.max(MIN_DRAW_COUNT, drawCount / size))
        .map(card => ({
          card,
          expectedCount: drawCount / size,
          adjustedPValue: testCount * computeBinomialTail(card.drawCount, drawCount, 1 / size),
        })),
    )
    .filter(({ adjustedPValue }) => adjustedPValue < SIGNIFICANCE_LEVEL)
    .sort((left, right) => left.adjustedPValue - right.adjustedPValue)
  return uniqBy(recurrences, ({ card }) => card.identity)
}
