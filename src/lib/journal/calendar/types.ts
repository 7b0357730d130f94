import type { CardReference } from "@/lib/records/cardIdentity"

/** `firstCard` is from the day's earliest reading that has a card. */
export type DaySummary = { readingCount: number; firstCard?: CardReference & { reversed: boolean } }

/** By date. A date that has no readings is absent. */
export type DaySummaries = Partial<Record<string, DaySummary>>

/** By month. A month that has no readings is absent. */
export type ReadingCounts = Partial<Record<string, number>>
