import { View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"

import type { MoonPhaseName } from "@/lib/moon/moonPhase"
import { useColorToken } from "@/lib/theme/useColorToken"

const RIGHT_LIMB = "M8 1A7 7 0 0 1 8 15"
const LEFT_LIMB = "M8 1A7 7 0 0 0 8 15"

/** The illuminated part, as seen from the northern hemisphere. */
const PHASE_PATHS: Record<MoonPhaseName, string | null> = {
  new: null,
  waxingCrescent: `${RIGHT_LIMB}A3.2 7 0 0 0 8 1`,
  firstQuarter: `${RIGHT_LIMB}z`,
  waxingGibbous: `${RIGHT_LIMB}A3.2 7 0 0 1 8 1`,
  full: `${RIGHT_LIMB}A7 7 0 0 1 8 1`,
  waningGibbous: `${LEFT_LIMB}A3.2 7 0 0 0 8 1`,
  lastQuarter: `${LEFT_LIMB}z`,
  waningCrescent: `${LEFT_LIMB}A3.2 7 0 0 1 8 1`,
}

type MoonIconProps = {
  phase: MoonPhaseName
  size?: number
}

export function MoonIcon({ phase, size = 14 }: MoonIconProps) {
  const outlineColor = useColorToken("moon-outline")
  const darkColor = useColorToken("hero-edge")
  const litColor = useColorToken("gold")
  const path = PHASE_PATHS[phase]

  return (
    <View aria-hidden className="pointer-events-none">
      <Svg width={size} height={size} viewBox="0 0 16 16">
        <Circle cx={8} cy={8} r={7.3} fill={darkColor} stroke={outlineColor} strokeWidth={1.2} />
        {path !== null && <Path d={path} fill={litColor} />}
      </Svg>
    </View>
  )
}
