import { useTranslation } from "react-i18next"

import type { Statistics } from "@/lib/statistics/types"

import { CardDrawCountList } from "./CardDrawCountList"
import { CardHighlights } from "./CardHighlights"
import { DeckChart } from "./DeckChart"
import { ReversedChart } from "./ReversedChart"
import { SuitChart } from "./SuitChart"
import { TimelineChart } from "./TimelineChart"

type StatisticsOverviewProps = { statistics: Statistics }

export function StatisticsOverview({ statistics }: StatisticsOverviewProps) {
  const { t } = useTranslation()
  const { drawCount, reversedCount, suitShares, deckDrawCounts } = statistics
  const hasRepeats = statistics.mostDrawnCards.some(card => card.drawCount > 1)
  const hasSeveralDecks = deckDrawCounts.some(deck => deck.drawCount < drawCount)

  return (
    <>
      <CardHighlights statistics={statistics} />
      <CardDrawCountList
        title={hasRepeats ? t("statistics.mostDrawn") : t("statistics.noRepeats")}
        cards={statistics.mostDrawnCards}
      />
      {suitShares.length > 0 && <SuitChart suitShares={suitShares} />}
      {reversedCount > 0 && <ReversedChart reversedCount={reversedCount} drawCount={drawCount} />}
      {hasSeveralDecks && <DeckChart deckDrawCounts={deckDrawCounts} totalDrawCount={drawCount} />}
      <TimelineChart timeline={statistics.timeline} />
    </>
  )
}
