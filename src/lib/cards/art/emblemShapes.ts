import { getIconPath, ICON_GRID_SIZE } from "@/lib/theme/iconPath"
import {
  buildCirclePath,
  buildDottedRingPath,
  buildRaysPath,
  formatPolarPoint,
  repeatPath,
} from "@/lib/theme/paths"

import type { MinorSuit } from "../catalog/cardKeys"
import type { Emblem, Shape } from "./drawing/shape"
import { SUIT_EMBLEMS } from "./drawnEmblems"

const SCALLOP_COUNT = 16
const COURT_SUIT_Y = 34

const DISC_PATH = buildCirclePath(25)
const SCALLOPS_PATH =
  `M${formatPolarPoint(28.5, 0)}` +
  repeatPath(
    SCALLOP_COUNT,
    index => `A6.4 6.4 0 0 1 ${formatPolarPoint(28.5, (index + 1) / SCALLOP_COUNT)}`,
  )

const SCALLOPED_RING: Shape[] = [
  { path: DISC_PATH, fillColor: "edge", fillOpacity: 0.55, isOrnament: true },
  {
    path: DISC_PATH + SCALLOPS_PATH + buildRaysPath(SCALLOP_COUNT, 33, () => 37),
    strokeWidth: 0.7,
    strokeOpacity: 0.85,
  },
  { path: buildDottedRingPath(SCALLOP_COUNT, 39), strokeWidth: 1.2, isOrnament: true },
]

function buildEmblemShape(emblem: Emblem, size: number, centerY: number): Shape {
  return {
    path: typeof emblem === "string" ? emblem : getIconPath(emblem),
    strokeWidth: 1.3,
    offset: [-size / 2, centerY - size / 2],
    scale: size / ICON_GRID_SIZE,
  }
}

export function buildRingedEmblemShapes(emblem: Emblem): Shape[] {
  return [...SCALLOPED_RING, buildEmblemShape(emblem, 33, 0)]
}

export function buildCourtSuitShape(suit: MinorSuit): Shape {
  return {
    ...buildEmblemShape(SUIT_EMBLEMS[suit], 31, COURT_SUIT_Y),
    strokeWidth: 1,
    fillOpacity: 0.3,
  }
}
