import { ErrorState } from "@/components/ui/ErrorState"
import { LazyContent } from "@/components/ui/LazyScrollScreen"
import { useTimeline } from "@/lib/statistics/queries"
import type { Statistics } from "@/lib/statistics/types"

import { CardHighlights } from "./CardHighlights"
import { DeckChart } from "./DeckChart"
import { ReversedChart } from "./ReversedChart"
import { SuitChart } from "./SuitChart"
import { TimelineChart } from "./TimelineChart"

type StatisticsOverviewProps = { statistics: Statistics }

/** A chart appears only if it has at least two values to compare. */
export function StatisticsOverview({ statistics }: StatisticsOverviewProps) {
  const { drawCount, reversedCount, suitShares, deckDrawCounts } = statistics
  const hasSeveralSuits = suitShares.filter(({ share }) => share > 0).length > 1
  const hasBothOrientations = reversedCount > 0 && reversedCount < drawCount
  const hasSeveralDecks = deckDrawCounts.some(deck => deck.drawCount < drawCount)

  return (
    <>
      <CardHighlights statistics={statistics} />
      {hasSeveralSuits && <SuitChart suitShares={suitShares} />}
      <LazyContent>
        {hasBothOrientations && (
          <ReversedChart reversedCount={reversedCount} drawCount={drawCount} />
        )}
        {hasSeveralDecks && (
          <DeckChart deckDrawCounts={deckDrawCounts} totalDrawCount={drawCount} />
        )}
        <ReadingTimeline filters={statistics.filters} />
      </LazyContent>
    </>
  )
}

/** Has its own query, which returns a row for each day and so runs only once the chart is mounted. */
function ReadingTimeline({ filters }: Pick<Statistics, "filters">) {
  const { data: timeline, isError, refetch } = useTimeline(filters)
  if (isError) return <ErrorState onRetry={refetch} />
  if (!timeline) return null

  const hasSeveralPeriods = timeline.buckets.filter(bucket => bucket.readingCount > 0).length > 1
  return hasSeveralPeriods && <TimelineChart timeline={timeline} />
}
