import { View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"

import { useColorToken } from "@/lib/theme/colorTokens"
import { MOON_PHASE_PATHS } from "@/lib/time/moonPaths"
import type { MoonPhaseName } from "@/lib/time/moonPhase"

type MoonIconProps = {
  phase: MoonPhaseName
  size?: number
}

export function MoonIcon({ phase, size = 14 }: MoonIconProps) {
  const outlineColor = useColorToken("moon-outline")
  const darkColor = useColorToken("hero-edge")
  const litColor = useColorToken("gold")
  const path = MOON_PHASE_PATHS[phase]

  return (
    <View aria-hidden className="pointer-events-none">
      <Svg width={size} height={size} viewBox="0 0 16 16">
        <Circle cx={8} cy={8} r={7.3} fill={darkColor} stroke={outlineColor} strokeWidth={1.2} />
        {path !== null && <Path d={path} fill={litColor} />}
      </Svg>
    </View>
  )
}
