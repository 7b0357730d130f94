import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DeckFilterChip } from "@/components/journal/filters/DeckFilterChip"
import { ErrorState } from "@/components/ui/ErrorState"
import { Text } from "@/components/ui/Text"
import { useFeatureAccess } from "@/lib/billing/gates"
import { useDeckSelection } from "@/lib/journal/queries"
import { useLatestReadings } from "@/lib/readings/queries"
import { useStatistics } from "@/lib/statistics/queries"
import { FREE_RANGE } from "@/lib/statistics/ranges"
import { MIN_READING_COUNT } from "@/lib/statistics/types"
import { joinLabels } from "@/lib/utils/text"

import { EmptyStatistics } from "./EmptyStatistics"
import { RangeChips } from "./RangeChips"
import { StatisticsOverview } from "./StatisticsOverview"

export function StatisticsBrowser() {
  const { t } = useTranslation()
  const { hasLongStatisticsRanges } = useFeatureAccess()
  const [selectedRange, setSelectedRange] = useState(FREE_RANGE)
  const [deck, setDeck] = useDeckSelection()
  const deckKey = deck?.deckKey ?? null
  const range = hasLongStatisticsRanges ? selectedRange : FREE_RANGE
  const { data: statistics, isSuccess, isError, refetch } = useStatistics({ range, deckKey })
  const isJournalEmpty = useLatestReadings().data?.isJournalEmpty ?? false

  return (
    <>
      {(deck !== null || !isJournalEmpty) && (
        <View className="gap-0.5">
          <RangeChips
            value={range}
            onChange={setSelectedRange}
            hasLongRanges={hasLongStatisticsRanges}
          />
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <DeckFilterChip value={deck} onChange={setDeck} />
            {isSuccess && statistics.readingCount > 0 && (
              <Text variant="caption" tone="muted">
                {joinLabels([
                  t("common.counts.readingCount", { count: statistics.readingCount }),
                  t("statistics.cardCount", { count: statistics.drawCount }),
                ])}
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
          <EmptyStatistics deckKey={deckKey} onSelectAllTime={() => setSelectedRange("allTime")} />
        ))}
    </>
  )
}
