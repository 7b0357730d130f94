import { useJournalQuery } from "@/lib/records/queries"

import type { ReadingQuota } from "./quota"
import { findReadingQuota } from "./storage"
import { useIsPremium } from "./store"

type FeatureAccess = {
  hasCalendar: boolean
  hasAdvancedSearch: boolean
  hasLongStatisticsRanges: boolean
}

export function useFeatureAccess(): FeatureAccess {
  const isPremium = useIsPremium()
  return {
    hasCalendar: isPremium,
    hasAdvancedSearch: isPremium,
    hasLongStatisticsRanges: isPremium,
  }
}

/** Null on the premium tier, and until the quota has loaded. */
export function useReadingQuota(): ReadingQuota | null {
  return useJournalQuery(["readingQuota"], findReadingQuota).data ?? null
}
