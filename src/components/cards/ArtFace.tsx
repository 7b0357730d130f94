import { View, type ViewStyle } from "react-native"

import { buildCardArt } from "@/lib/cards/art/cardArt"
import { getCardHue, type FaceCard } from "@/lib/cards/art/cardDesign"
import { buildCardLabels } from "@/lib/cards/art/cardLabels"
import { CARD_WIDTH, getFaceDetail } from "@/lib/cards/art/drawing/geometry"
import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { useColorResolver } from "@/lib/theme/colorTokens"

import { ArtSvg } from "./ArtSvg"
import { CardFaceLabel } from "./CardFaceLabel"
import { buildFaceStyle } from "./faceStyles"

/** The distance from a card's edge to the inside of its frame, as a fraction of its width. */
const FRAME_INSET_RATIO = 0.05

export type FaceProps = FaceCard & {
  width: number
  /** Decides the numerals of Justice and Strength. */
  cardSystem?: CardSystem | null
  isLabelHidden?: boolean
  style?: ViewStyle
}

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
  const getColor = useColorResolver()
  const card = { name, cardKey, reversed }
  const detail = getFaceDetail(width, isLabelHidden)
  const art = buildCardArt(card, detail)
  const labels = detail === "labelled" ? buildCardLabels(card, cardSystem) : []
  // Inside the JSX, these calls would make React Compiler rebuild the art when `style` changes.
  const faceStyle = buildFaceStyle(width, getColor, art.hue)
  const labelElements = labels.map(label => (
    <CardFaceLabel key={label.centerY} label={label} scale={width / CARD_WIDTH} />
  ))

  return (
    <View aria-hidden style={[faceStyle, style]}>
      <ArtSvg art={art} width={width} />
      {labelElements}
    </View>
  )
}

/** Only the hue and the frame, in one view. For a small card whose motif another card covers. */
export function CoveredFace({ name, cardKey, width, style }: FaceProps) {
  const getColor = useColorResolver()
  const faceStyle = {
    ...buildFaceStyle(width, getColor, getCardHue({ name, cardKey })),
    outlineStyle: "solid",
    outlineColor: getColor("card-frame"),
    outlineWidth: 1,
    outlineOffset: -FRAME_INSET_RATIO * width,
  } as const

  return <View style={[faceStyle, style]} />
}
