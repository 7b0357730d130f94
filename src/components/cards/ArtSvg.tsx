import Svg, { Path } from "react-native-svg"

import type { CardArt } from "@/lib/cards/art/cardArt"
import { CARD_HEIGHT, CARD_WIDTH, getCardHeight } from "@/lib/cards/art/drawing/geometry"
import { useColorToken } from "@/lib/theme/colorTokens"

type ArtSvgProps = { art: CardArt; width: number }

export function ArtSvg({ art: { hue, origin, paths }, width }: ArtSvgProps) {
  const colors = { gold: useColorToken("gold"), edge: useColorToken(`${hue}-edge`) }

  return (
    <Svg
      width={width}
      height={getCardHeight(width)}
      viewBox={`${-origin[0]} ${-origin[1]} ${CARD_WIDTH} ${CARD_HEIGHT}`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {paths.map((path, index) => (
        <Path
          // On iOS, a view keeps its matrix when `transform` is removed.
          key={path.transform ? `transformed-${index}` : index}
          {...path}
          fill={path.fill ? colors[path.fill] : "none"}
          stroke={path.stroke ? colors[path.stroke] : "none"}
        />
      ))}
    </Svg>
  )
}
