import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DeckFilterChip } from "@/components/journal/filters/DeckFilterChip"
import { ChipRow } from "@/components/ui/ChipRow"
import { ErrorState } from "@/components/ui/ErrorState"
import { Text } from "@/components/ui/Text"
import { useFeatureAccess } from "@/lib/billing/gates"
import { useDeckSelection } from "@/lib/journal/queries"
import { useDormantCount, useLatestReadings, useUsedLabels } from "@/lib/readings/queries"
import { useStatistics } from "@/lib/statistics/queries"
import { FREE_RANGE } from "@/lib/statistics/ranges"
import { MIN_READING_COUNT } from "@/lib/statistics/types"
import { joinLabels } from "@/lib/utils/text"

import { EmptyStatistics } from "./EmptyStatistics"
import { LabelFilterChips, type LabelFilters } from "./LabelFilterChips"
import { RangeChips } from "./RangeChips"
import { StatisticsOverview } from "./StatisticsOverview"

export function StatisticsBrowser() {
  const { t } = useTranslation()
  const { hasLongStatisticsRanges } = useFeatureAccess()
  const [selectedRange, setSelectedRange] = useState(FREE_RANGE)
  const [deck, setDeck] = useDeckSelection()
  const [labelFilters, setLabelFilters] = useState<LabelFilters>({ querent: null, tag: null })
  const filters = { ...labelFilters, deckKey: deck?.deckKey ?? null }
  const range = hasLongStatisticsRanges ? selectedRange : FREE_RANGE
  const { data: labels } = useUsedLabels()
  const {
    data: statistics,
    isPending,
    isSuccess,
    isError,
    refetch,
  } = useStatistics({ ...filters, range })
  const isJournalEmpty = useLatestReadings().data?.isJournalEmpty ?? false
  const { data: dormantCount = 0 } = useDormantCount()

  // Only until the first load ends, so that the chips and the charts appear in one frame.
  if (isPending) return null

  return (
    <>
      {(deck !== null || !isJournalEmpty) && (
        <View className="gap-0.5">
          <RangeChips
            value={range}
            onChange={setSelectedRange}
            hasLongRanges={hasLongStatisticsRanges}
          />
          <ChipRow>
            <DeckFilterChip value={deck} onChange={setDeck} />
            <LabelFilterChips labels={labels} value={labelFilters} onChange={setLabelFilters} />
          </ChipRow>
          <View className="flex-row flex-wrap justify-between gap-x-3 pt-1.5">
            {isSuccess && statistics.readingCount > 0 && (
              <Text variant="caption" tone="muted">
                {joinLabels([
                  t("common.counts.readingCount", { count: statistics.readingCount }),
                  t("statistics.cardCount", { count: statistics.drawCount }),
                ])}
              </Text>
            )}
            {dormantCount > 0 && (
              <Text variant="caption" tone="muted" className="shrink">
                {t("statistics.dormantOmitted", { count: dormantCount })}
              </Text>
            )}
          </View>
        </View>
      )}
      {isError && <ErrorState onRetry={refetch} />}
      {isSuccess &&
        (statistics.readingCount >= MIN_READING_COUNT ? (
          <StatisticsOverview statistics={statistics} />
        ) : (
          <EmptyStatistics filters={filters} onSelectAllTime={() => setSelectedRange("allTime")} />
        ))}
    </>
  )
}
