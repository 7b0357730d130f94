import type { ViewStyle } from "react-native"

import {
  CARD_GRADIENT,
  CARD_HEIGHT,
  CARD_WIDTH,
  getCardHeight,
  getCardRadius,
} from "@/lib/cards/art/drawing/geometry"
import { buildHueGradient, type ColorResolver } from "@/lib/theme/colorTokens"
import type { Hue } from "@/lib/theme/tokens"

const GRADIENT_RADII = formatAsPercentages(CARD_GRADIENT.r, CARD_GRADIENT.r)
const GRADIENT_CENTER = formatAsPercentages(CARD_GRADIENT.cx, CARD_GRADIENT.cy)
const GRADIENT_GEOMETRY = `ellipse ${GRADIENT_RADII} at ${GRADIENT_CENTER}`

/** The size, corners and shadow of a face, and the gradient of `hue`. `width` is in points. */
export function buildFaceStyle(width: number, getColor: ColorResolver, hue?: Hue): ViewStyle {
  return {
    width,
    height: getCardHeight(width),
    borderRadius: getCardRadius(width),
    backgroundImage: hue && buildHueGradient(hue, GRADIENT_GEOMETRY, getColor),
    // A Tailwind shadow class adds four transparent shadows, and each is a native layer.
    boxShadow: `0 2px 6px ${getColor("shadow")}`,
    pointerEvents: "none",
  }
}

/** `x` and `y` are in card units. */
function formatAsPercentages(x: number, y: number): string {
  return `${(100 * x) / CARD_WIDTH}% ${((100 * y) / CARD_HEIGHT).toFixed(1)}%`
}
