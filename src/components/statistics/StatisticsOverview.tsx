import { LazyContent } from "@/components/ui/LazyScrollScreen"
import type { Statistics } from "@/lib/statistics/types"

import { CardHighlights } from "./CardHighlights"
import { DeckChart } from "./DeckChart"
import { ReversedChart } from "./ReversedChart"
import { SuitChart } from "./SuitChart"
import { TimelineChart } from "./TimelineChart"

type StatisticsOverviewProps = { statistics: Statistics }

/** A chart appears only if it has at least two values to compare. */
export function StatisticsOverview({ statistics }: StatisticsOverviewProps) {
  const { drawCount, reversedCount, suitShares, deckDrawCounts, timeline } = statistics
  const hasSeveralSuits = suitShares.filter(({ share }) => share > 0).length > 1
  const hasBothOrientations = reversedCount > 0 && reversedCount < drawCount
  const hasSeveralDecks = deckDrawCounts.some(deck => deck.drawCount < drawCount)
  const hasSeveralPeriods = timeline.buckets.filter(bucket => bucket.readingCount > 0).length > 1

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
        {hasSeveralPeriods && <TimelineChart timeline={timeline} />}
      </LazyContent>
    </>
  )
}
