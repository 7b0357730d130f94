import { maxBy } from "es-toolkit/array/maxBy"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import type { DateCount, Timeline } from "@/lib/statistics/types"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { ChartPanel } from "./ChartPanel"
import { TimelineBar } from "./TimelineBar"

/** With more buckets, only the first and the last have a date, and only the peak a count. */
const MAX_LABELLED_BUCKET_COUNTS = { day: 4, week: 4, month: 2, year: 6 }

type TimelineChartProps = { timeline: Timeline }

export function TimelineChart({ timeline: { unit, buckets } }: TimelineChartProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  // Among equal buckets, the latest is the peak.
  const peakBucket = maxBy([...buckets].reverse(), bucket => bucket.readingCount)
  const hasAllLabels = buckets.length <= MAX_LABELLED_BUCKET_COUNTS[unit]
  const labelledBuckets = buckets.filter(
    (_, index) => hasAllLabels || index === 0 || index === buckets.length - 1,
  )
  const nonEmptyBuckets = buckets.filter(bucket => bucket.readingCount > 0)

  function formatPeriod({ localDate }: DateCount): string {
    if (unit === "year") return localDate.slice(0, 4)
    return formatDate(localDate, unit === "month" ? "monthYear" : "shortDayMonth")
  }

  function describeBucket(bucket: DateCount): string {
    const date = formatPeriod(bucket)
    const period = unit === "week" ? t("statistics.timeline.week", { date }) : date
    return `${period}, ${t("common.counts.readingCount", { count: bucket.readingCount })}`
  }

  if (!peakBucket) return null

  return (
    <ChartPanel
      title={t(`statistics.timeline.titles.${unit}`)}
      caption={
        peakBucket.readingCount > 1
          ? t("statistics.timeline.peak", { description: describeBucket(peakBucket) })
          : undefined
      }
    >
      <View
        accessible
        role="img"
        aria-label={nonEmptyBuckets.map(describeBucket).join("; ")}
        className="gap-1.5"
      >
        <View className="mt-4 h-24 flex-row">
          {buckets.map(bucket => (
            <TimelineBar
              key={bucket.localDate}
              count={bucket.readingCount}
              maxCount={peakBucket.readingCount}
              hasLabel={hasAllLabels || bucket === peakBucket}
            />
          ))}
        </View>
        <View className="flex-row justify-between">
          {labelledBuckets.map(bucket => (
            <Text
              key={bucket.localDate}
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.4}
              className={hasAllLabels ? "flex-1 text-center" : "shrink"}
            >
              {formatPeriod(bucket)}
            </Text>
          ))}
        </View>
      </View>
    </ChartPanel>
  )
}
