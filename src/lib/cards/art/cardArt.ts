import { partition } from "es-toolkit/array/partition"

import type { Point } from "@/lib/theme/paths"
import type { Hue } from "@/lib/theme/tokens"

import { getCardDesign, type FaceCard, type Motif } from "./cardDesign"
import { getFaceNumeral } from "./cardLabels"
import { buildSkyShapes, buildSuitPatternShapes } from "./drawing/backgroundShapes"
import { CARD_HEIGHT, CARD_WIDTH, type FaceDetail } from "./drawing/geometry"
import { buildSceneBackgroundShapes, buildSceneShapes } from "./drawing/sceneShapes"
import type { ArtColor, Shape } from "./drawing/shape"
import { buildCourtSuitShape, buildRingedEmblemShapes } from "./emblemShapes"
import {
  buildReversedMarkerShapes,
  LABELLED_FRAME,
  NUMERAL_ORNAMENT,
  REDUCED_FRAME_PATH,
  UNLABELLED_FRAME,
} from "./frameShapes"
import { buildPipShapes } from "./pipShapes"
import { buildRosetteShapes } from "./rosetteShapes"

/** One SVG path. The app and the PDF draw the same list. An undefined attribute has SVG's default. */
export type ArtPath = {
  d: string
  /** An SVG matrix, because react-native-svg parses a transform string on each render. */
  transform?: [number, number, number, number, number, number]
  /** Without a colour, the path has no fill or no outline. */
  fill?: ArtColor
  fillOpacity?: number
  stroke?: ArtColor
  strokeOpacity?: number
  strokeWidth?: number
}

/** `origin` is that of `paths`, measured from the card's top left corner. */
export type CardArt = { hue: Hue; origin: Point; paths: ArtPath[] }

// A small face needs heavier lines and a larger marker to stay legible. `frameOffsetY` is the
// distance from the centre of the motif down to the centre of the card.
const DETAIL_STYLES = {
  reduced: { frame: [], frameOffsetY: 0, lineWeight: 1.7, markerScale: 1.7 },
  unlabelled: { frame: UNLABELLED_FRAME, frameOffsetY: 0, lineWeight: 1.15, markerScale: 1.25 },
  labelled: { frame: LABELLED_FRAME, frameOffsetY: 3, lineWeight: 1, markerScale: 0.95 },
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

/** Each path is a native view, so the frame and all unscaled outlines become one. */
function reduceShapes(motifShapes: Shape[]): Shape[] {
  const [outlines, otherShapes] = partition(
    motifShapes.filter(shape => !shape.isOrnament),
    shape => shape.strokeWidth !== undefined && shape.scale === undefined,
  )
  const path = REDUCED_FRAME_PATH + outlines.map(shape => shape.path).join("")
  return [{ path, strokeWidth: 0.75, strokeOpacity: 0.95 }, ...otherShapes]
}

function buildArtShapes(motif: Motif, detail: FaceDetail): Shape[] {
  const motifShapes = buildMotifShapes(motif)
  if (detail === "reduced") return reduceShapes(motifShapes)
  if (motif.kind === "pips") return [...buildSuitPatternShapes(motif.suit), ...motifShapes]
  if ("scene" in motif) return [...buildSceneBackgroundShapes(motif.scene), ...motifShapes]
  return buildSkyShapes(motifShapes, motif.landscape)
}

function convertShape(
  { path, offset: [x, y] = [0, 0], scale = 1, fillOpacity, strokeWidth, ...shape }: Shape,
  detail: FaceDetail,
  { offsetY = 0, isRotated = false },
): ArtPath {
  const sign = isRotated ? -1 : 1
  const isTransformed = isRotated || scale !== 1 || x !== 0 || y + offsetY !== 0
  return {
    d: path,
    transform: isTransformed
      ? [sign * scale, 0, 0, sign * scale, sign * x, sign * y + offsetY]
      : undefined,
    fill: fillOpacity ? (shape.fillColor ?? "gold") : undefined,
    fillOpacity,
    stroke: strokeWidth ? (shape.strokeColor ?? "gold") : undefined,
    strokeOpacity: shape.strokeOpacity,
    strokeWidth: strokeWidth && (strokeWidth * DETAIL_STYLES[detail].lineWeight) / scale,
  }
}

/** Everything on a face except its gradient and its text, in painting order. */
export function buildCardArt(card: FaceCard, detail: FaceDetail): CardArt {
  const { hue, motif } = getCardDesign(card)
  const { frame, frameOffsetY } = DETAIL_STYLES[detail]
  const hasNumeralOrnament = detail === "labelled" && getFaceNumeral(card, null) === null
  const uprightShapes = [
    ...frame,
    ...(hasNumeralOrnament ? [NUMERAL_ORNAMENT] : []),
    ...buildMarkerShapes(card, detail),
  ]
  return {
    hue,
    origin: [CARD_WIDTH / 2, CARD_HEIGHT / 2 - frameOffsetY],
    paths: [
      ...buildArtShapes(motif, detail).map(shape =>
        convertShape(shape, detail, { isRotated: card.reversed }),
      ),
      ...uprightShapes.map(shape => convertShape(shape, detail, { offsetY: frameOffsetY })),
    ],
  }
}

/** The paths that are drawn over a card's photo. */
export function buildPhotoOverlayArt(
  card: Pick<FaceCard, "reversed">,
  detail: FaceDetail,
): CardArt {
  return {
    hue: "violet",
    origin: [CARD_WIDTH / 2, CARD_HEIGHT / 2],
    paths: buildMarkerShapes(card, detail).map(shape => convertShape(shape, detail, {})),
  }
}

function buildMarkerShapes({ reversed }: Pick<FaceCard, "reversed">, detail: FaceDetail): Shape[] {
  return reversed ? buildReversedMarkerShapes(DETAIL_STYLES[detail].markerScale) : []
}
