import { useId } from "react"
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg"

import { buildCardArt, buildPhotoOverlayArt, type CardArt } from "@/lib/cards/art/cardArt"
import type { FaceCard } from "@/lib/cards/art/cardDesign"
import { buildCardLabels } from "@/lib/cards/art/cardLabels"
import {
  CARD_GRADIENT,
  CARD_HEIGHT,
  CARD_RADIUS,
  CARD_WIDTH,
  getCardHeight,
  getFaceDetail,
} from "@/lib/cards/art/drawing/geometry"
import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { useColorToken } from "@/lib/theme/colorTokens"

import { CardFaceLabel } from "./CardFaceLabel"

const VIEW_BOX = `0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`

export type FaceProps = FaceCard & {
  width: number
  /** Decides the numerals of Justice and Strength. */
  cardSystem?: CardSystem | null
  isLabelHidden?: boolean
}

/** The generated face of a card that has no photo. */
export function ArtFace({
  name,
  cardKey,
  reversed = false,
  width,
  cardSystem = null,
  isLabelHidden,
}: FaceProps) {
  const card = { name, cardKey, reversed }
  const detail = getFaceDetail(width, isLabelHidden)
  const { hue, paths } = buildCardArt(card, detail)
  const labels = detail === "labelled" ? buildCardLabels(card, cardSystem) : []

  return (
    <>
      <Svg width={width} height={getCardHeight(width)} viewBox={VIEW_BOX}>
        <FaceBackground hue={hue} />
        <ArtPaths hue={hue} paths={paths} />
      </Svg>
      {labels.map(label => (
        <CardFaceLabel key={label.centerY} label={label} scale={width / CARD_WIDTH} />
      ))}
    </>
  )
}

/** The marker of a reversed card, on a transparent layer of the card's size. */
export function ReversedMarker({ width }: Pick<FaceProps, "width">) {
  return (
    <Svg width={width} height={getCardHeight(width)} viewBox={VIEW_BOX}>
      <ArtPaths {...buildPhotoOverlayArt({ reversed: true }, getFaceDetail(width))} />
    </Svg>
  )
}

// React Compiler does not memoize the art in a component that also passes its hue to a hook.
function FaceBackground({ hue }: Pick<CardArt, "hue">) {
  const gradientId = useId()
  const centerColor = useColorToken(`${hue}-center`)
  const edgeColor = useColorToken(`${hue}-edge`)

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" {...CARD_GRADIENT}>
          <Stop offset={0} stopColor={centerColor} />
          <Stop offset={1} stopColor={edgeColor} />
        </RadialGradient>
      </Defs>
      <Rect width={CARD_WIDTH} height={CARD_HEIGHT} rx={CARD_RADIUS} fill={`url(#${gradientId})`} />
    </>
  )
}

function ArtPaths({ hue, paths }: CardArt) {
  const colors = { gold: useColorToken("gold"), edge: useColorToken(`${hue}-edge`) }

  return paths.map(({ color, ...attributes }, index) => (
    <Path
      key={index}
      fill={attributes.fillOpacity > 0 ? colors[color] : "none"}
      stroke={attributes.strokeWidth > 0 ? colors[color] : "none"}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...attributes}
    />
  ))
}
