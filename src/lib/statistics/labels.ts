import type { TFunction } from "i18next"

import type { CardHistory, Recurrence, Statistics } from "./types"

/** "once", "twice" or "3 times". */
export function formatFrequency(count: number, t: TFunction): string {
  return count === 2 ? t("statistics.twice") : t("statistics.frequency", { count })
}

/** `share` is from 0 to 1. */
export function formatShare(share: number, t: TFunction): string {
  return t("statistics.percent", { percent: Math.round(share * 100) })
}

export function describeRecurrence(recurrence: Recurrence, t: TFunction): string {
  const { card, groupDrawCount, expectedCount } = recurrence
  const { cardSystem, deckNameText } = card
  const counts = { frequency: formatFrequency(card.drawCount, t), groupDrawCount }
  const observation =
    cardSystem === null || cardSystem === "custom"
      ? t("statistics.highlight.inDeck", { ...counts, deck: deckNameText })
      : t("statistics.highlight.inSystem", { ...counts, system: t(`cards.systems.${cardSystem}`) })
  return `${observation} ${describeExpectedCount(expectedCount, t)}`
}

/** Describes the most drawn card when no card is a significant recurrence. */
export function describeTopCard(
  drawCount: number,
  { readingCount, topCardExpectedCount }: Statistics,
  t: TFunction,
): string {
  const frequency = formatFrequency(drawCount, t)
  const observation = t("statistics.highlight.inReadings", { frequency, readingCount })
  const comparison =
    topCardExpectedCount === null
      ? [t("statistics.highlight.noComparison")]
      : [describeExpectedCount(topCardExpectedCount, t), t("statistics.highlight.notSignificant")]
  return [observation, ...comparison].join(" ")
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

function describeExpectedCount(expectedCount: number, t: TFunction): string {
  const roundedCount = Math.round(expectedCount)
  return roundedCount === 0
    ? t("statistics.highlight.expectedBelowOne")
    : t("statistics.highlight.expected", { frequency: formatFrequency(roundedCount, t) })
}
