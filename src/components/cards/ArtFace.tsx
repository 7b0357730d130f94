import type { ReactNode } from "react"
import type { ViewStyle } from "react-native"
import Svg, { Path } from "react-native-svg"

import { buildCardArt, buildPhotoOverlayArt, type CardArt } from "@/lib/cards/art/cardArt"
import type { FaceCard } from "@/lib/cards/art/cardDesign"
import { buildCardLabels } from "@/lib/cards/art/cardLabels"
import {
  CARD_GRADIENT,
  CARD_HEIGHT,
  CARD_WIDTH,
  getCardHeight,
  getFaceDetail,
} from "@/lib/cards/art/drawing/geometry"
import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { useColorToken, useHueGradient } from "@/lib/theme/colorTokens"
import type { Hue } from "@/lib/theme/tokens"

import { CardFaceLabel } from "./CardFaceLabel"
import { FaceFrame } from "./FaceFrame"

const VIEW_BOX = `0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`
const GRADIENT_RADII = formatAsPercentages(CARD_GRADIENT.r, CARD_GRADIENT.r)
const GRADIENT_CENTER = formatAsPercentages(CARD_GRADIENT.cx, CARD_GRADIENT.cy)
const GRADIENT_GEOMETRY = `ellipse ${GRADIENT_RADII} at ${GRADIENT_CENTER}`

export type FaceProps = FaceCard & {
  width: number
  /** Decides the numerals of Justice and Strength. */
  cardSystem?: CardSystem | null
  isLabelHidden?: boolean
  style?: ViewStyle
}

type GradientFrameProps = Pick<FaceProps, "width" | "style"> & { hue: Hue; children: ReactNode }

/** The generated face of a card that has no photo. */
export function ArtFace({
  name,
  cardKey,
  reversed = false,
  width,
  cardSystem = null,
  isLabelHidden,
  style,
}: FaceProps) {
  const card = { name, cardKey, reversed }
  const detail = getFaceDetail(width, isLabelHidden)
  const { hue, paths } = buildCardArt(card, detail)
  const labels = detail === "labelled" ? buildCardLabels(card, cardSystem) : []
  // Inside the JSX, this call would make React Compiler rebuild the art when `style` changes.
  const labelElements = labels.map(label => (
    <CardFaceLabel key={label.centerY} label={label} scale={width / CARD_WIDTH} />
  ))

  return (
    <GradientFrame hue={hue} width={width} style={style}>
      <ArtSvg hue={hue} paths={paths} width={width} />
      {labelElements}
    </GradientFrame>
  )
}

/** The marker of a reversed card, on a transparent layer of the card's size. */
export function ReversedMarker({ width }: Pick<FaceProps, "width">) {
  return (
    <ArtSvg {...buildPhotoOverlayArt({ reversed: true }, getFaceDetail(width))} width={width} />
  )
}

// React Compiler does not memoize the art in a component that also passes its hue to a hook.
function GradientFrame({ hue, width, style, children }: GradientFrameProps) {
  const backgroundImage = useHueGradient(hue, GRADIENT_GEOMETRY)

  return (
    <FaceFrame width={width} style={[{ backgroundImage }, style]}>
      {children}
    </FaceFrame>
  )
}

function ArtSvg({ hue, paths, width }: CardArt & Pick<FaceProps, "width">) {
  const colors = { gold: useColorToken("gold"), edge: useColorToken(`${hue}-edge`) }

  return (
    <Svg
      width={width}
      height={getCardHeight(width)}
      viewBox={VIEW_BOX}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {paths.map(({ color, ...attributes }, index) => (
        <Path
          key={index}
          fill={attributes.fillOpacity > 0 ? colors[color] : "none"}
          stroke={attributes.strokeWidth > 0 ? colors[color] : "none"}
          {...attributes}
        />
      ))}
    </Svg>
  )
}

/** `x` and `y` are in card units. */
function formatAsPercentages(x: number, y: number): string {
  return `${(100 * x) / CARD_WIDTH}% ${((100 * y) / CARD_HEIGHT).toFixed(1)}%`
}
