import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { countDraws } from "@/lib/statistics/drawCounts"
import type { DeckDrawCounts } from "@/lib/statistics/types"

import { BarRow } from "./BarRow"
import { ChartPanel } from "./ChartPanel"

const COLLAPSED_DECK_COUNT = 5

type DeckChartProps = { deckDrawCounts: DeckDrawCounts[]; totalDrawCount: number }

export function DeckChart({ deckDrawCounts, totalDrawCount }: DeckChartProps) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const listedDecks = isExpanded ? deckDrawCounts : deckDrawCounts.slice(0, COLLAPSED_DECK_COUNT)
  const hasHiddenDecks = listedDecks.length < deckDrawCounts.length
  const noDeckDrawCount = totalDrawCount - countDraws(listedDecks)

  return (
    <ChartPanel title={t("statistics.decks.title")}>
      {listedDecks.map(({ key, name, drawCount }) => (
        <BarRow
          key={key}
          label={name}
          valueLabel={t("statistics.cardCount", { count: drawCount })}
          fraction={drawCount / totalDrawCount}
        />
      ))}
      {!hasHiddenDecks && noDeckDrawCount > 0 && (
        <BarRow
          label={t("statistics.decks.none")}
          valueLabel={t("statistics.cardCount", { count: noDeckDrawCount })}
          fraction={noDeckDrawCount / totalDrawCount}
          color="outline"
        />
      )}
      {hasHiddenDecks && (
        <Button
          variant="ghost"
          size="compact"
          label={t("statistics.decks.expand", { deckCount: deckDrawCounts.length })}
          onPress={() => setIsExpanded(true)}
          className="-mt-1 -mb-2.5"
        />
      )}
    </ChartPanel>
  )
}
