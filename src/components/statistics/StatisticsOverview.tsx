import { useTranslation } from "react-i18next"

import { MIN_READING_COUNT, type Statistics } from "@/lib/statistics/schema"

import { CardHighlights } from "./CardHighlights"
import { CardTallyList } from "./CardTallyList"
import { DeckChart } from "./DeckChart"
import { EmptyStatistics } from "./EmptyStatistics"
import { ReversedChart } from "./ReversedChart"
import { SuitChart } from "./SuitChart"
import { TimelineChart } from "./TimelineChart"

type StatisticsOverviewProps = { statistics: Statistics }

export function StatisticsOverview({ statistics }: StatisticsOverviewProps) {
  const { t } = useTranslation()
  const { readingCount, drawCount, reversedCount, suitShares, deckTallies } = statistics
  const hasRepeats = statistics.mostDrawnCards.some(card => card.drawCount > 1)

  if (readingCount < MIN_READING_COUNT) {
    return <EmptyStatistics missingReadingCount={MIN_READING_COUNT - readingCount} />
  }

  return (
    <>
      <CardHighlights statistics={statistics} />
      <CardTallyList
        title={hasRepeats ? t("statistics.mostDrawn") : t("statistics.noRepeats")}
        cards={statistics.mostDrawnCards}
      />
      {suitShares.length > 0 && <SuitChart suitShares={suitShares} />}
      {drawCount > 0 && <ReversedChart reversedCount={reversedCount} drawCount={drawCount} />}
      {deckTallies.length > 0 && <DeckChart deckTallies={deckTallies} totalDrawCount={drawCount} />}
      <TimelineChart timeline={statistics.timeline} />
    </>
  )
}
