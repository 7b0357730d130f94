import { buildCirclePath, buildRectanglePath, buildSparklePath } from "@/lib/theme/paths"

import type { Shape } from "./drawing/shape"

// Every shape here has its origin at the centre of the card.
const OUTER_FRAME_PATH = buildRectanglePath([-45.5, -77.5], 91, 155, 5)
const INNER_FRAME_PATH =
  "M-37-74.5H37a5.5 5.5 0 0 0 5.5 5.5V69a5.5 5.5 0 0 0-5.5 5.5H-37a5.5 5.5 0 0 0-5.5-5.5V-69a5.5 5.5 0 0 0 5.5-5.5z"
const TOP_SPARKLE_PATH = buildSparklePath(4.5, [0, -65])
const SPARKLES_PATH = TOP_SPARKLE_PATH + buildSparklePath(4.5, [0, 65])
const OUTER_FRAME: Shape = { path: OUTER_FRAME_PATH, strokeWidth: 0.8, strokeOpacity: 0.9 }
const THIN_LINE = { strokeWidth: 0.45, strokeOpacity: 0.65 }

/** Symmetrical, so that it can rotate with the motif of a reversed card. */
export const REDUCED_FRAME_PATH = OUTER_FRAME_PATH + SPARKLES_PATH

export const UNLABELLED_FRAME: Shape[] = [
  OUTER_FRAME,
  { ...THIN_LINE, path: `${INNER_FRAME_PATH}M-24-65h15M9-65h15M-24 65h15M9 65h15` },
  { path: SPARKLES_PATH, fillOpacity: 1 },
]

export const LABELLED_FRAME: Shape[] = [
  {
    path: "M-42.5 51h85v18a5.5 5.5 0 0 0-5.5 5.5H-37a5.5 5.5 0 0 0-5.5-5.5z",
    fillColor: "edge",
    fillOpacity: 0.7,
  },
  OUTER_FRAME,
  { ...THIN_LINE, path: `${INNER_FRAME_PATH}M-42.5 51h85M-31-65h11M20-65h11` },
]

/** Takes the numeral's position on a card that has none. */
export const NUMERAL_ORNAMENT: Shape = { path: TOP_SPARKLE_PATH, fillOpacity: 1 }

/** A circular arrow in a disc, in the top right corner. */
export function buildReversedMarkerShapes(scale: number): Shape[] {
  const offset = [47.5 - 8 * scale, -79.5 + 8 * scale] as const
  return [
    { path: buildCirclePath(8), fillOpacity: 1, offset, scale },
    {
      path: "M-4 2.5V-1a3.1 3.1 0 0 1 6.2 0V4M-.4 1.6 2.2 4.2 4.8 1.6",
      strokeColor: "edge",
      strokeWidth: 1.4,
      offset,
      scale,
    },
  ]
}
