import type { Point } from "@/lib/theme/paths"

import { buildLandscapeShape, buildRayShape } from "./backgroundShapes"
import type { Shape } from "./shape"

/** Path data in card units, with the origin at the centre of the art, in painting order. */
export type Scene = {
  rays: { center: Point; radius: number }
  /** Opaque, with a thin outline. */
  landscape: string
  /** Opaque, with a heavy outline. */
  subject: string
  /** Thin, with no fill. */
  lines: string
  /** Solid gold. */
  highlights: string
}

export function buildSceneBackgroundShapes({ rays, landscape }: Scene): Shape[] {
  return [buildRayShape(rays.radius, rays.center), buildLandscapeShape(landscape)]
}

export function buildSceneShapes({ subject, lines, highlights }: Scene): Shape[] {
  return [
    { path: subject, fillColor: "edge", fillOpacity: 1, isOrnament: true },
    { path: subject, strokeWidth: 0.9, fillOpacity: 0.07 },
    { path: lines, strokeWidth: 0.55 },
    { path: highlights, fillOpacity: 1 },
  ]
}
