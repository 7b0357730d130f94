import type { Point } from "./paths"

/** One path of a card's art, in card units, with the origin at the centre of the art. */
export type Shape = {
  path: string
  /** The width after scaling. Without it the path has no outline. */
  strokeWidth?: number
  strokeOpacity?: number
  /** Without it the path has no fill. */
  fillOpacity?: number
  /** Gold by default; "edge" is the darker colour of the card's hue. */
  color?: "gold" | "edge"
  offset?: Point
  scale?: number
  /** Omitted from the reduced face. */
  isOrnament?: boolean
}
