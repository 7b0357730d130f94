import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { useColorToken } from "@/lib/theme/useColorToken"

const FIELD_SIZE = 401

/** Zero-length segments, which round caps draw as dots. Quadratic residues scatter them. */
function buildDotsPath(firstIndex: number, count: number): string {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset
    return `M${(index * index * 37 + 11) % FIELD_SIZE} ${(index * 153) % FIELD_SIZE}h0.01`
  }).join("")
}

const SMALL_STARS_PATH = buildDotsPath(1, 55)
const LARGE_STARS_PATH = buildDotsPath(56, 13)

export function StarField() {
  const color = useColorToken("gold")

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${FIELD_SIZE} ${FIELD_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path
          d={SMALL_STARS_PATH}
          stroke={color}
          strokeOpacity={0.25}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
        <Path
          d={LARGE_STARS_PATH}
          stroke={color}
          strokeOpacity={0.35}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}
