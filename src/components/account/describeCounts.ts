import type { TFunction } from "i18next"

const COUNT_KEYS = ["readingCount", "deckCount", "changeCount", "photoCount"] as const

type Counts = Partial<Record<(typeof COUNT_KEYS)[number], number>>

/** "3 readings and 1 deck". A count of zero is omitted. */
export function describeCounts(counts: Counts, t: TFunction): string {
  return COUNT_KEYS.flatMap(key => {
    const count = counts[key]
    return count ? t(`common.counts.${key}`, { count }) : []
  }).join(t("common.counts.separator"))
}
