import type { MinorSuit } from "@/lib/cards/cardKeys"

import { ART_HALF_HEIGHT, ART_HALF_WIDTH } from "./geometry"
import { buildRaysPath, buildSparklePath, repeatPath, type Point } from "./paths"
import type { Shape } from "./shape"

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

/** Faint rays from a circle of `radius` around `center` to the edge of the art. */
export function buildRayShape(radius: number, center: Point = [0, 0]): Shape {
  const [x, y] = center

  function getDistanceToEdge(index: number): number {
    const angle = (index / RAY_COUNT) * 2 * Math.PI
    const [directionX, directionY] = [Math.sin(angle), -Math.cos(angle)]
    return Math.min(
      (ART_HALF_WIDTH - Math.sign(directionX) * x) / Math.abs(directionX),
      (ART_HALF_HEIGHT - Math.sign(directionY) * y) / Math.abs(directionY),
    )
  }

  const path = buildRaysPath(RAY_COUNT, radius, getDistanceToEdge, center)
  return { path, strokeWidth: 0.4, strokeOpacity: 0.26 }
}

export const SUNBURST_SHAPES: Shape[] = [
  buildRayShape(41.5),
  { path: SPARKLES_PATH, fillOpacity: 0.9 },
]

export function buildSuitPatternShapes(suit: MinorSuit): Shape[] {
  const rowPath = PATTERN_TILES[suit].repeat((2 * ART_HALF_WIDTH) / PATTERN_TILE_WIDTH)
  const rowCount = Math.floor((2 * ART_HALF_HEIGHT) / PATTERN_ROW_HEIGHT)
  const path = repeatPath(
    rowCount,
    index => `M${-ART_HALF_WIDTH} ${ART_HALF_HEIGHT - 2 - index * PATTERN_ROW_HEIGHT}${rowPath}`,
  )

  return [{ path, strokeWidth: 0.4, strokeOpacity: 0.15 }]
}
