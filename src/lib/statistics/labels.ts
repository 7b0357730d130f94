import type { TFunction } from "i18next"

import type { CardHistory, Recurrence } from "./types"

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

export function describeCardHistory(
  { drawCount, reversedCount }: CardHistory,
  range: "allTime" | "thirtyDays",
  t: TFunction,
): string {
  if (drawCount === 0) return t(`statistics.history.notDrawn.${range}`)
  const draws = t(`statistics.history.drawn.${range}`, { frequency: formatFrequency(drawCount, t) })
  if (reversedCount === 0) return draws
  const frequency = formatFrequency(reversedCount, t)
  return `${draws} ${t("statistics.history.reversed", { frequency })}`
}
