import {
  buildCirclePath,
  buildDottedRingPath,
  formatPolarPoint,
  repeatPath,
} from "@/lib/theme/paths"

import type { RosetteMotif } from "./cardDesign"
import type { Shape } from "./drawing/shape"

const CORE_RADIUS = 7
const RING_PATHS = [buildDottedRingPath(72, 39), buildCirclePath(36.5), buildCirclePath(4.8)]

/** `phase` rotates the petals by that fraction of the angle between two of them. */
function buildPetalsPath(
  { petalCount, isPointed }: RosetteMotif,
  length: number,
  phase: number,
): string {
  const [controlRadius, controlOffset] = isPointed ? [length * 0.75, 0.35] : [length, 0.42]

  return repeatPath(petalCount, index => {
    const formatPoint = (radius: number, angularOffset: number): string =>
      formatPolarPoint(radius, (index + phase + angularOffset) / petalCount)
    const base = formatPoint(CORE_RADIUS, 0)
    return (
      `M${base}C${formatPoint(length * 0.55, -0.6)} ${formatPoint(controlRadius, -controlOffset)} ${formatPoint(length, 0)}` +
      `C${formatPoint(controlRadius, controlOffset)} ${formatPoint(length * 0.55, 0.6)} ${base}z`
    )
  })
}

export function buildRosetteShapes(motif: RosetteMotif): Shape[] {
  const petalsPath = buildPetalsPath(motif, 34, 0)

  return [
    { path: RING_PATHS.slice(0, motif.ringCount).join(""), strokeWidth: 0.7, strokeOpacity: 0.7 },
    {
      path: buildPetalsPath(motif, 30, 0.5),
      strokeWidth: 0.6,
      strokeOpacity: 0.7,
      isOrnament: true,
    },
    { path: petalsPath, fillColor: "edge", fillOpacity: 0.85, isOrnament: true },
    { path: petalsPath + buildCirclePath(CORE_RADIUS), strokeWidth: 1, fillOpacity: 0.1 },
    {
      path: buildPetalsPath(motif, 19, 0) + buildCirclePath(2.6),
      fillOpacity: 0.8,
      isOrnament: true,
    },
  ]
}
