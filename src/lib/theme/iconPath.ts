import type { LucideIconData, LucideIconNode } from "@lucide/icons"
import { memoize } from "es-toolkit/function/memoize"

import { buildCirclePath, buildRectanglePath } from "./paths"

export const ICON_GRID_SIZE = 24

/** Merges an icon's elements into one path, because each SVG element is a native view. */
export const getIconPath = memoize((icon: LucideIconData): string =>
  icon.node.map(convertElementToPath).join(""),
)

function convertElementToPath([tag, attributes]: LucideIconNode): string {
  const { d, cx, cy, r, x, y, width, height, rx = 0, x1, y1, x2, y2 } = attributes
  switch (tag) {
    case "path":
      // An initial relative "m" must start from the origin, not from the previous element's end.
      return `M0 0${d}`
    case "circle":
      return buildCirclePath(Number(r), [Number(cx), Number(cy)])
    case "rect":
      return buildRectanglePath([Number(x), Number(y)], Number(width), Number(height), Number(rx))
    case "line":
      return `M${x1} ${y1}L${x2} ${y2}`
    default:
      throw new Error(`Unsupported SVG element in icon.node: ${tag}`)
  }
}
