import { ICON_GRID_SIZE } from "@/lib/theme/iconPath"
import { repeatPath } from "@/lib/theme/paths"

import type { MinorSuit } from "../catalog/cardKeys"
import type { Shape } from "./drawing/shape"
import { SUIT_EMBLEMS } from "./drawnEmblems"

/** `rows` holds the pip count of each row. Gaps are between centres, in card units. */
type PipLayout = { rows: number[]; size: number; columnGap: number; rowGap: number }

const PIP_LAYOUTS: Record<number, PipLayout> = {
  2: { rows: [1, 1], size: 40, columnGap: 0, rowGap: 48 },
  3: { rows: [1, 2], size: 36, columnGap: 38, rowGap: 44 },
  4: { rows: [2, 2], size: 33, columnGap: 37, rowGap: 46 },
  5: { rows: [2, 1, 2], size: 29, columnGap: 46, rowGap: 31 },
  6: { rows: [2, 2, 2], size: 27, columnGap: 36, rowGap: 33 },
  7: { rows: [2, 3, 2], size: 26, columnGap: 26, rowGap: 32 },
  8: { rows: [3, 2, 3], size: 26, columnGap: 26, rowGap: 32 },
  9: { rows: [3, 3, 3], size: 26, columnGap: 26, rowGap: 33 },
  10: { rows: [2, 3, 3, 2], size: 22, columnGap: 25, rowGap: 25.5 },
}

/** All pips are one path, so a ten has as few nodes as a two. */
export function buildPipShapes(suit: MinorSuit, count: number): Shape[] {
  const layout = PIP_LAYOUTS[count]
  if (!layout) throw new RangeError(`count must be from 2 to 10, received ${count}`)

  const { rows, size, columnGap, rowGap } = layout
  const scale = size / ICON_GRID_SIZE
  const path = rows
    .map((columnCount, rowIndex) =>
      repeatPath(columnCount, columnIndex => {
        const left = (columnIndex - (columnCount - 1) / 2) * columnGap - size / 2
        const top = (rowIndex - (rows.length - 1) / 2) * rowGap - size / 2
        return `M${(left / scale).toFixed(2)} ${(top / scale).toFixed(2)}${SUIT_EMBLEMS[suit]}`
      }),
    )
    .join("")

  return [
    {
      path,
      scale,
      fillColor: "edge",
      fillOpacity: 0.8,
      strokeWidth: 4,
      strokeOpacity: 0.3,
      isOrnament: true,
    },
    { path, scale, strokeWidth: 0.55 + size / 50, fillOpacity: 0.2 },
  ]
}
