import type { Hue } from "@/lib/theme/tokens"

import { getCardDesign, type FaceCard, type Motif } from "./cardDesign"
import { getFaceNumeral } from "./cardLabels"
import { buildSkyShapes, buildSuitPatternShapes } from "./drawing/backgroundShapes"
import { CARD_WIDTH, type FaceDetail } from "./drawing/geometry"
import type { Point } from "./drawing/paths"
import { buildSceneBackgroundShapes, buildSceneShapes } from "./drawing/sceneShapes"
import type { Shape } from "./drawing/shape"
import { buildCourtSuitShape, buildRingedEmblemShapes } from "./emblemShapes"
import {
  buildReversedMarkerShapes,
  LABELLED_FRAME,
  NUMERAL_ORNAMENT,
  REDUCED_FRAME,
  UNLABELLED_FRAME,
} from "./frameShapes"
import { buildPipShapes } from "./pipShapes"
import { buildRosetteShapes } from "./rosetteShapes"

/** The attributes of one SVG path. The app and the PDF draw the same list. */
export type ArtPath = {
  d: string
  /** An SVG matrix, because react-native-svg parses a transform string on each render. */
  transform: [number, number, number, number, number, number]
  color: "gold" | "edge"
  fillOpacity: number
  strokeOpacity: number
  strokeWidth: number
}

export type CardArt = { hue: Hue; paths: ArtPath[] }

// A small face needs heavier lines and a larger marker to stay legible.
const DETAIL_STYLES = {
  reduced: { frame: REDUCED_FRAME, centerY: 82, lineWeight: 1.7, markerScale: 1.7 },
  unlabelled: { frame: UNLABELLED_FRAME, centerY: 82, lineWeight: 1.15, markerScale: 1.25 },
  labelled: { frame: LABELLED_FRAME, centerY: 79, lineWeight: 1, markerScale: 0.95 },
}

function buildMotifShapes(motif: Motif): Shape[] {
  switch (motif.kind) {
    case "scene":
      return buildSceneShapes(motif.scene)
    case "emblem":
      return buildRingedEmblemShapes(motif.emblem)
    case "court":
      return [...buildSceneShapes(motif.scene), buildCourtSuitShape(motif.suit)]
    case "pips":
      return buildPipShapes(motif.suit, motif.count)
    case "rosette":
      return buildRosetteShapes(motif)
  }
}

function buildArtShapes(motif: Motif, detail: FaceDetail): Shape[] {
  const motifShapes = buildMotifShapes(motif)
  if (detail === "reduced") return motifShapes
  if (motif.kind === "pips") return [...buildSuitPatternShapes(motif.suit), ...motifShapes]
  if ("scene" in motif) return [...buildSceneBackgroundShapes(motif.scene), ...motifShapes]
  return buildSkyShapes(motifShapes, motif.landscape)
}

function convertShapes(
  shapes: Shape[],
  detail: FaceDetail,
  origin: Point = [0, 0],
  isRotated = false,
): ArtPath[] {
  const direction = isRotated ? -1 : 1

  return shapes
    .filter(shape => detail !== "reduced" || !shape.isOrnament)
    .map(
      ({
        path,
        offset = [0, 0],
        scale = 1,
        color = "gold",
        fillOpacity = 0,
        strokeOpacity = 1,
        strokeWidth = 0,
      }) => ({
        d: path,
        transform: [
          direction * scale,
          0,
          0,
          direction * scale,
          origin[0] + direction * offset[0],
          origin[1] + direction * offset[1],
        ],
        color,
        fillOpacity,
        strokeOpacity,
        strokeWidth: (strokeWidth * DETAIL_STYLES[detail].lineWeight) / scale,
      }),
    )
}

/** Everything on a face except its gradient and its text, in painting order. */
export function buildCardArt(card: FaceCard, detail: FaceDetail): CardArt {
  const { hue, motif } = getCardDesign(card)
  const { frame, centerY } = DETAIL_STYLES[detail]
  const hasNumeralOrnament = detail === "labelled" && getFaceNumeral(card, null) === null

  return {
    hue,
    paths: [
      ...convertShapes(
        buildArtShapes(motif, detail),
        detail,
        [CARD_WIDTH / 2, centerY],
        card.reversed,
      ),
      ...convertShapes(hasNumeralOrnament ? [...frame, NUMERAL_ORNAMENT] : frame, detail),
      ...buildMarkerPaths(card, detail),
    ],
  }
}

/** The paths that are drawn over a card's photo. */
export function buildPhotoOverlayArt(
  card: Pick<FaceCard, "reversed">,
  detail: FaceDetail,
): CardArt {
  return { hue: "violet", paths: buildMarkerPaths(card, detail) }
}

function buildMarkerPaths({ reversed }: Pick<FaceCard, "reversed">, detail: FaceDetail): ArtPath[] {
  if (!reversed) return []
  return convertShapes(buildReversedMarkerShapes(DETAIL_STYLES[detail].markerScale), detail)
}
