import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { useColorToken } from "@/lib/theme/colorTokens"
import { STAR_FIELD_SIZE, STAR_LAYERS } from "@/lib/theme/starField"

export function StarField() {
  const color = useColorToken("gold")

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${STAR_FIELD_SIZE} ${STAR_FIELD_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {STAR_LAYERS.map(layer => (
          <Path key={layer.d} {...layer} stroke={color} strokeLinecap="round" />
        ))}
      </Svg>
    </View>
  )
}
