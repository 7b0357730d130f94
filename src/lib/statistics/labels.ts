import type { TFunction } from "i18next"

import type { Recurrence } from "./types"

/** "once", "twice" or "3 times". */
export function formatFrequency(count: number, t: TFunction): string {
  return count === 2 ? t("statistics.twice") : t("statistics.frequency", { count })
}

/** `share` is from 0 to 1. */
export function formatShare(share: number, t: TFunction): string {
  return t("statistics.percent", { percent: Math.round(share * 100) })
}

export function describeRecurrence({ card, expectedCount }: Recurrence, t: TFunction): string {
  const frequency = formatFrequency(card.drawCount, t)
  const roundedCount = Math.round(expectedCount)
  return roundedCount === 0
    ? t("statistics.highlight.rareByChance", { frequency })
    : t("statistics.highlight.aboveChance", {
        frequency,
        expected: formatFrequency(roundedCount, t),
      })
}
