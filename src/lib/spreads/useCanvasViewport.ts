import { useState } from "react"

import type { LayoutPosition } from "@/lib/records/schemas/reading"

import { isArrangedManually, type SpreadDesign } from "./design"
import { getLayoutBounds } from "./geometry"
import { getBottom, type Box } from "./labelGeometry"

/** In points. */
const MAX_CARD_WIDTH = 64
/** In points, around a fitted layout. `below` holds a label at its largest font size. */
const MIN_SPACE = { above: 10, below: 28 }
/** In card widths: the free space on each side of a fitted layout, and the least before a refit. */
const FITTED_MARGIN = 0.5
const MIN_MARGIN = 0.1

type Size = Pick<Box, "width" | "height">

/** The visible part of a layout, in card widths, and the width of a card in points. */
export type CanvasViewport = Box & { cardWidth: number }

/** Stays still while cards are moved inside it, so that a card stays where it is dropped. */
export function useCanvasViewport(design: SpreadDesign, size: Size): CanvasViewport {
  const { layout } = design
  const [fittedLayout, setFittedLayout] = useState(layout)
  const viewport = fitViewport(fittedLayout, size)
  if (layout === fittedLayout || (isArrangedManually(design) && containsLayout(viewport, layout))) {
    return viewport
  }
  setFittedLayout(layout)
  return fitViewport(layout, size)
}

function fitViewport(layout: LayoutPosition[], size: Size): CanvasViewport {
  const bounds = getLayoutBounds(layout)
  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    size.width / (bounds.width + 2 * FITTED_MARGIN),
    size.height / (bounds.height + 2 * FITTED_MARGIN),
    (size.height - MIN_SPACE.above - MIN_SPACE.below) / bounds.height,
  )
  const [width, height] = [size.width / cardWidth, size.height / cardWidth]
  const left = bounds.left - (width - bounds.width) / 2
  const bottomMargin = Math.max((height - bounds.height) / 2, MIN_SPACE.below / cardWidth)
  return { left, top: getBottom(bounds) + bottomMargin - height, width, height, cardWidth }
}

function containsLayout(viewport: Box, layout: LayoutPosition[]): boolean {
  const bounds = getLayoutBounds(layout)
  const [left, top] = [bounds.left - viewport.left, bounds.top - viewport.top]
  const [right, bottom] = [
    viewport.width - bounds.width - left,
    viewport.height - bounds.height - top,
  ]
  return Math.min(left, top, right, bottom) >= MIN_MARGIN
}
