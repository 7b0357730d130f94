import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { formatShare } from "@/lib/statistics/labels"
import type { SuitShare } from "@/lib/statistics/types"

import { BarRow } from "./BarRow"
import { ChartPanel } from "./ChartPanel"

/** The share that fills a row, unless a suit has more. */
const MIN_AXIS_SHARE = 0.4

type SuitChartProps = { suitShares: SuitShare[] }

export function SuitChart({ suitShares }: SuitChartProps) {
  const { t } = useTranslation()
  const axisShare = Math.max(MIN_AXIS_SHARE, ...suitShares.map(({ share }) => share))

  return (
    <ChartPanel title={t("statistics.suits.title")} caption={t("statistics.suits.caption")}>
      {suitShares.map(({ suit, share, deckShare }) => (
        <View key={suit} className="flex-row items-center gap-3">
          <CardFace name="" cardKey={suit === "major" ? "the_star" : `ace_of_${suit}`} width={26} />
          <View className="flex-1">
            <BarRow
              label={t(`cards.suits.${suit}`)}
              valueLabel={formatShare(share, t)}
              fraction={share / axisShare}
              markerFraction={deckShare / axisShare}
              color={`chart-${suit}`}
              aria-label={t("statistics.suits.description", {
                suit: t(`cards.suits.${suit}`),
                share: formatShare(share, t),
                deckShare: formatShare(deckShare, t),
              })}
            />
          </View>
        </View>
      ))}
    </ChartPanel>
  )
}
