import type { MinorSuit } from "@/lib/cards/catalog/cardKeys"
import { buildRaysPath, buildSparklePath, repeatPath, type Point } from "@/lib/theme/paths"

import { ART_HALF_HEIGHT, ART_HALF_WIDTH } from "./geometry"
import type { Shape } from "./shape"

const RAY_COUNT = 64
const SKY_CENTER_Y = -10
const PATTERN_ROW_HEIGHT = 8
const PATTERN_TILE_WIDTH = 12

/** One tile of each suit's pattern: flames, waves, blades and hills. */
const PATTERN_TILES: Record<MinorSuit, string> = {
  wands: "q5 0 6 -5q1 5 6 5",
  cups: "q3 -3.5 6 0q3 3.5 6 0",
  swords: "l6 -4l6 4",
  pentacles: "a7 7 0 0 1 12 0",
}

const BORDER_PATH = "M-42 -54H42M-42 54H42"
const SPARKLES_PATH = buildSparklePath(3.4, [-34, -45]) + buildSparklePath(2.4, [34, -44])
const SKY_RAYS = buildRayShape(41.5, [0, SKY_CENTER_Y])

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

export function buildLandscapeShape(path: string): Shape {
  return {
    path: path + BORDER_PATH,
    fillColor: "edge",
    fillOpacity: 1,
    strokeWidth: 0.5,
    strokeOpacity: 0.75,
  }
}

/** Moves a round motif, which is centred on the origin, into the sky above `landscape`. */
export function buildSkyShapes(motifShapes: Shape[], landscape: string): Shape[] {
  return [
    SKY_RAYS,
    { path: SPARKLES_PATH, fillOpacity: 1 },
    buildLandscapeShape(landscape),
    ...motifShapes.map(({ offset: [x, y] = [0, 0], ...shape }): Shape => ({
      ...shape,
      offset: [x, y + SKY_CENTER_Y],
    })),
  ]
}

export function buildSuitPatternShapes(suit: MinorSuit): Shape[] {
  const rowPath = PATTERN_TILES[suit].repeat((2 * ART_HALF_WIDTH) / PATTERN_TILE_WIDTH)
  const rowCount = Math.floor((2 * ART_HALF_HEIGHT) / PATTERN_ROW_HEIGHT)
  const path = repeatPath(
    rowCount,
    index => `M${-ART_HALF_WIDTH} ${ART_HALF_HEIGHT - 2 - index * PATTERN_ROW_HEIGHT}${rowPath}`,
  )

  return [{ path, strokeWidth: 0.4, strokeOpacity: 0.15 }]
}
