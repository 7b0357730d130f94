import type { TFunction } from "i18next"

const TRANSLATION_KEYS = {
  readingCount: "common.counts.readingCount",
  deckCount: "common.counts.deckCount",
  changeCount: "common.counts.changeCount",
  photoCount: "common.counts.photoCount",
  draftCount: "account.counts.draftCount",
  otherCount: "account.counts.otherCount",
} as const

type CountName = keyof typeof TRANSLATION_KEYS

/** "3 readings, 1 deck and 2 photos". A count of zero is omitted. */
export function describeCounts(counts: Partial<Record<CountName, number>>, t: TFunction): string {
  const parts = Object.entries(TRANSLATION_KEYS).flatMap(([name, key]) => {
    const count = counts[name as CountName]
    return count ? t(key, { count }) : []
  })
  const lastParts = parts.splice(-2).join(t("common.counts.separator"))
  return [...parts, lastParts].join(", ")
}
