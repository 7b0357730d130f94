import { buildCirclePath, buildRectanglePath, buildSparklePath } from "./drawing/paths"
import type { Shape } from "./drawing/shape"

// Unlike a motif, a frame has its origin at the card's top left corner, and is never rotated.
const OUTER_FRAME: Shape = {
  path: buildRectanglePath([4.5, 4.5], 91, 155, 5),
  strokeWidth: 0.8,
  strokeOpacity: 0.9,
}
const INNER_FRAME: Shape = {
  path: "M13 7.5H87a5.5 5.5 0 0 0 5.5 5.5V151a5.5 5.5 0 0 0-5.5 5.5H13a5.5 5.5 0 0 0-5.5-5.5V13a5.5 5.5 0 0 0 5.5-5.5z",
  strokeWidth: 0.4,
  strokeOpacity: 0.55,
}

const SPARKLES_PATH = buildSparklePath(4.5, [50, 17]) + buildSparklePath(4.5, [50, 147])

export const REDUCED_FRAME: Shape[] = [{ ...OUTER_FRAME, path: OUTER_FRAME.path + SPARKLES_PATH }]

export const UNLABELLED_FRAME: Shape[] = [
  OUTER_FRAME,
  INNER_FRAME,
  { path: SPARKLES_PATH, fillOpacity: 1 },
  { path: "M26 17h15M59 17h15M26 147h15M59 147h15", strokeWidth: 0.4 },
]

export const LABELLED_FRAME: Shape[] = [
  {
    path: "M7.5 133h85v18a5.5 5.5 0 0 0-5.5 5.5H13a5.5 5.5 0 0 0-5.5-5.5z",
    color: "edge",
    fillOpacity: 0.7,
  },
  OUTER_FRAME,
  INNER_FRAME,
  { path: "M7.5 133h85M19 17h11M70 17h11", strokeWidth: 0.5, strokeOpacity: 0.8 },
]

/** Takes the numeral's position on a card that has none. */
export const NUMERAL_ORNAMENT: Shape = { path: buildSparklePath(4.5, [50, 17]), fillOpacity: 1 }

/** A circular arrow in a disc, in the top right corner. */
export function buildReversedMarkerShapes(scale: number): Shape[] {
  const offset = [97.5 - 8 * scale, 2.5 + 8 * scale] as const
  return [
    { path: buildCirclePath(8), fillOpacity: 1, offset, scale },
    {
      path: "M-4 2.5V-1a3.1 3.1 0 0 1 6.2 0V4M-.4 1.6 2.2 4.2 4.8 1.6",
      color: "edge",
      strokeWidth: 1.4,
      offset,
      scale,
    },
  ]
}
