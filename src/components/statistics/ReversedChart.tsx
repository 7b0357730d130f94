import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg, { Circle } from "react-native-svg"

import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { formatShare } from "@/lib/statistics/labels"
import { useColorToken } from "@/lib/theme/colorTokens"

const SIZE = 76
const STROKE_WIDTH = 8
const CENTER = SIZE / 2
const RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" }

type ReversedChartProps = { reversedCount: number; drawCount: number }

export function ReversedChart({ reversedCount, drawCount }: ReversedChartProps) {
  const { t } = useTranslation()
  const trackColor = useColorToken("surface-muted")
  const arcColor = useColorToken("accent")
  const share = reversedCount / drawCount

  return (
    <Surface className="flex-row items-center gap-4">
      <View className="flex-1 gap-1">
        <Text variant="subheading" isHeading>
          {t("statistics.reversedTitle")}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {t("statistics.reversedShare", { reversedCount, count: drawCount })}
        </Text>
      </View>
      <View className="items-center justify-center">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING_PROPS} stroke={trackColor} />
          <Circle
            {...RING_PROPS}
            stroke={arcColor}
            strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap={share > 0 ? "round" : "butt"}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
        <Text variant="labelStrong" maxFontSizeMultiplier={1.2} className="absolute">
          {formatShare(share, t)}
        </Text>
      </View>
    </Surface>
  )
}
