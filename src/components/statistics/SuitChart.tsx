import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { Text } from "@/components/ui/Text"
import { formatShare } from "@/lib/statistics/labels"
import type { SuitShare } from "@/lib/statistics/types"

import { BarRow } from "./BarRow"
import { ChartPanel } from "./ChartPanel"

/** The end of the axis while every share is below it. Otherwise the axis ends at 1. */
const SHORT_AXIS_SHARE = 0.5
const TICK_FRACTIONS = [0, 0.5, 1]

type SuitChartProps = { suitShares: SuitShare[] }

export function SuitChart({ suitShares }: SuitChartProps) {
  const { t } = useTranslation()
  const axisShare = suitShares.every(({ share }) => share < SHORT_AXIS_SHARE) ? SHORT_AXIS_SHARE : 1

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
      {/* The margin is the width of a row's face and gap. */}
      <View aria-hidden className="ml-9.5 flex-row justify-between border-t border-border pt-1">
        {TICK_FRACTIONS.map(fraction => (
          <Text key={fraction} variant="caption" tone="muted">
            {formatShare(fraction * axisShare, t)}
          </Text>
        ))}
      </View>
    </ChartPanel>
  )
}
