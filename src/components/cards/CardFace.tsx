import { useId } from "react"
import { View } from "react-native"
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg"

import { buildCardArt } from "@/lib/cards/art/cardArt"
import type { FaceCard } from "@/lib/cards/art/cardDesign"
import { buildCardLabels } from "@/lib/cards/art/cardLabels"
import {
  CARD_GRADIENT,
  CARD_HEIGHT,
  CARD_RADIUS,
  CARD_WIDTH,
  getCardHeight,
  getCardRadius,
  getFaceDetail,
} from "@/lib/cards/art/drawing/geometry"
import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { useColorToken } from "@/lib/theme/colorTokens"

import { CardFaceLabel } from "./CardFaceLabel"

type CardFaceProps = FaceCard & {
  width: number
  /** Decides the numerals of Justice and Strength. */
  cardSystem?: CardSystem | null
  isLabelHidden?: boolean
}

/** Decorative: the control or text beside it carries the card's accessible name. */
export function CardFace({
  name,
  cardKey,
  reversed = false,
  width,
  cardSystem = null,
  isLabelHidden,
}: CardFaceProps) {
  const card = { name, cardKey, reversed }
  const height = getCardHeight(width)
  const detail = getFaceDetail(width, isLabelHidden)
  const { hue, paths } = buildCardArt(card, detail)
  const labels = detail === "labelled" ? buildCardLabels(card, cardSystem) : []
  const gradientId = useId()
  const colors = {
    gold: useColorToken("gold"),
    center: useColorToken(`${hue}-center`),
    edge: useColorToken(`${hue}-edge`),
  }

  return (
    <View
      aria-hidden
      className="pointer-events-none shadow-card"
      style={{ width, height, borderRadius: getCardRadius(width) }}
    >
      <Svg width={width} height={height} viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}>
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" {...CARD_GRADIENT}>
            <Stop offset={0} stopColor={colors.center} />
            <Stop offset={1} stopColor={colors.edge} />
          </RadialGradient>
        </Defs>
        <Rect
          width={CARD_WIDTH}
          height={CARD_HEIGHT}
          rx={CARD_RADIUS}
          fill={`url(#${gradientId})`}
        />
        {paths.map(({ color, ...attributes }, index) => (
          <Path
            key={index}
            fill={attributes.fillOpacity > 0 ? colors[color] : "none"}
            stroke={attributes.strokeWidth > 0 ? colors[color] : "none"}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...attributes}
          />
        ))}
      </Svg>
      {labels.map(label => (
        <CardFaceLabel key={label.centerY} label={label} scale={width / CARD_WIDTH} />
      ))}
    </View>
  )
}
