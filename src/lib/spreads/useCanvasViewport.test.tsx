import { renderHook } from "@testing-library/react-native"

import type { SpreadDesign } from "./design"
import { getLayoutBounds } from "./geometry"
import { getBottom } from "./labelGeometry"
import { useCanvasViewport } from "./useCanvasViewport"

it("leaves 23 points for a label below the lowest card of a tall layout", async () => {
  const layout = [0, 2, 4, 6].map(y => ({ label: "Root", x: 0, y, scale: 1, isSideways: false }))

  const { result } = await renderHook(() =>
    useCanvasViewport({ layout } as SpreadDesign, { width: 350, height: 270 }),
  )

  const margin = getBottom(result.current) - getBottom(getLayoutBounds(layout))
  expect(margin * result.current.cardWidth).toBeGreaterThanOrEqual(23)
})
