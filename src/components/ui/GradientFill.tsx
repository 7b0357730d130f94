import { useId } from "react"
import { View } from "react-native"
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg"

import { useColorToken } from "@/lib/theme/colorTokens"
import type { Hue } from "@/lib/theme/tokens"

type GradientFillProps = {
  hue: Hue | "hero"
}

/** Fills its parent with the hue's radial gradient. A rounded parent needs `overflow-hidden`. */
export function GradientFill({ hue }: GradientFillProps) {
  const gradientId = useId()
  const centerColor = useColorToken(`${hue}-center`)
  const edgeColor = useColorToken(`${hue}-edge`)

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={10} r={100} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={centerColor} />
            <Stop offset={1} stopColor={edgeColor} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
