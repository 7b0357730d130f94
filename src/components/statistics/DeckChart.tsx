import { useTranslation } from "react-i18next"

import type { DeckTally } from "@/lib/statistics/schema"
import { countDraws } from "@/lib/statistics/tallies"

import { BarRow } from "./BarRow"
import { ChartPanel } from "./ChartPanel"

const MAX_LISTED_DECK_COUNT = 5

type DeckChartProps = { deckTallies: DeckTally[]; totalDrawCount: number }

export function DeckChart({ deckTallies, totalDrawCount }: DeckChartProps) {
  const { t } = useTranslation()
  const listedDecks = deckTallies.slice(0, MAX_LISTED_DECK_COUNT)
  const remainingCount = totalDrawCount - countDraws(listedDecks)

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
      {remainingCount > 0 && (
        <BarRow
          label={t("statistics.decks.remaining")}
          valueLabel={t("statistics.cardCount", { count: remainingCount })}
          fraction={remainingCount / totalDrawCount}
          color="outline"
        />
      )}
    </ChartPanel>
  )
}
