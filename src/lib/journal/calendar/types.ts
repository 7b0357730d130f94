import type { ReadingPage } from "@/lib/readings/paging"
import type { CardReference } from "@/lib/records/cardIdentity"

/** `firstCard` is from the day's earliest reading that has a card. */
export type DaySummary = { readingCount: number; firstCard?: CardReference & { reversed: boolean } }

/** By date. A date that has no readings is absent. */
export type DaySummaries = Partial<Record<string, DaySummary>>

/** By month. A month that has no readings is absent. */
export type ReadingCounts = Partial<Record<string, number>>

/** Without `date`, the first day of `month` that has a reading is selected. */
export type CalendarSelection = { month: string; date?: string }

/** The days of one month, and a page of the readings of `selectedDate`. */
export type CalendarPage = ReadingPage & { selectedDate: string; summaries: DaySummaries }
