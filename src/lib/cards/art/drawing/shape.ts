import type { LucideIconData } from "@lucide/icons"

import type { Point } from "@/lib/theme/paths"

/** A lucide icon, or SVG path data on the same grid. */
export type Emblem = LucideIconData | string

/** "edge" is the darker colour of the card's hue. */
export type ArtColor = "gold" | "edge"

/** One path of a card's art, in card units, with the origin at the centre of the art. */
export type Shape = {
  path: string
  /** The width after scaling. Without it the path has no outline. */
  strokeWidth?: number
  strokeOpacity?: number
  /** Without it the path has no fill. */
  fillOpacity?: number
  /** Both are gold by default. */
  strokeColor?: ArtColor
  fillColor?: ArtColor
  offset?: Point
  scale?: number
  /** Omitted from the reduced face. */
  isOrnament?: boolean
}
