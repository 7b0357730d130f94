import type { MinorSuit } from "@/lib/cards/cardKeys"

import { buildRaysPath, buildSparklePath, repeatPath } from "./paths"
import type { Bounds, Shape } from "./shape"

const RAY_COUNT = 64
const PATTERN_ROW_HEIGHT = 8
const PATTERN_TILE_WIDTH = 12

/** One tile of each suit's pattern: flames, waves, blades and hills. */
const PATTERN_TILES: Record<MinorSuit, string> = {
  wands: "q5 0 6 -5q1 5 6 5",
  cups: "q3 -3.5 6 0q3 3.5 6 0",
  swords: "l6 -4l6 4",
  pentacles: "a7 7 0 0 1 12 0",
}

const SPARKLES_PATH = [
  buildSparklePath(3.6, [-30, -43]),
  buildSparklePath(1.8, [-20, -49]),
  buildSparklePath(2.4, [31, -41]),
  buildSparklePath(2.4, [-31, 40]),
  buildSparklePath(3.6, [30, 42]),
  buildSparklePath(1.8, [20, 47]),
].join("")

/** Faint rays from the motif to the edge of `bounds`, with a few stars between them. */
export function buildSunburstShapes({ halfWidth, halfHeight }: Bounds): Shape[] {
  const raysPath = buildRaysPath(RAY_COUNT, 41.5, index => {
    const angle = (index / RAY_COUNT) * 2 * Math.PI
    return Math.min(halfWidth / Math.abs(Math.sin(angle)), halfHeight / Math.abs(Math.cos(angle)))
  })

  return [
    { path: raysPath, strokeWidth: 0.4, strokeOpacity: 0.26 },
    { path: SPARKLES_PATH, fillOpacity: 0.9 },
  ]
}

export function buildSuitPatternShapes(
  suit: MinorSuit,
  { halfWidth, halfHeight }: Bounds,
): Shape[] {
  const rowPath = PATTERN_TILES[suit].repeat((2 * halfWidth) / PATTERN_TILE_WIDTH)
  const rowCount = Math.floor((2 * halfHeight) / PATTERN_ROW_HEIGHT)
  const path = repeatPath(
    rowCount,
    index => `M${-halfWidth} ${halfHeight - 2 - index * PATTERN_ROW_HEIGHT}${rowPath}`,
  )

  return [{ path, strokeWidth: 0.4, strokeOpacity: 0.15 }]
}
