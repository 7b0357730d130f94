import { getCardHeight } from "@/lib/cards/art/drawing/geometry"
import type { LayoutPosition } from "@/lib/records/schemas/reading"

import {
  fitLabel,
  fitRemainingLabel,
  getBottom,
  type Box,
  type LabelGeometry,
} from "./labelGeometry"

/** If a smaller fraction of the labels has room, every position is numbered. */
const MIN_LABELLED_FRACTION = 0.75
/** The order of up to this many positions needs no numbers. */
const MAX_UNNUMBERED_COUNT = 3
/** Factors for the distances between positions, tried in this order until every label has room. */
const SPACINGS = [
  { x: 1.4, y: 1 },
  { x: 1.4, y: 1.1 },
  { x: 1.8, y: 1.1 },
  { x: 1.8, y: 1.25 },
]

export type PositionGeometry = {
  /** The area that the card covers, after its rotation. */
  box: Box
  cardWidth: number
  isSideways: boolean
  /** Null if the position has no label, or no room for it. */
  label: LabelGeometry | null
  isNumbered: boolean
}

/** `cardWidth` is that of a position with scale 1. */
export type SpreadGeometry = {
  width: number
  height: number
  cardWidth: number
  positions: PositionGeometry[]
}

/** All lengths share one unit, which is also that of the result. */
export type GeometryOptions = {
  width: number
  /** Applies to the cards. Their labels add to it. */
  maxHeight: number
  maxCardWidth: number
  /** Undefined for a diagram without labels. */
  fontSize?: number
}

/** Scales `layout` to fit `options`, and centres it horizontally. */
export function computeGeometry(
  layout: LayoutPosition[],
  options: GeometryOptions,
): SpreadGeometry {
  const { fontSize } = options
  const unlabelled = fitLayout(layout, options, { x: 1, y: 1 })
  const labelCount = countLabels(layout)
  if (fontSize === undefined || labelCount === 0) return unlabelled

  let best = addLabels(unlabelled, layout, fontSize)
  for (const spacing of SPACINGS) {
    if (countLabels(best.positions) === labelCount) break
    const geometry = addLabels(fitLayout(layout, options, spacing), layout, fontSize)
    if (countLabels(geometry.positions) > countLabels(best.positions)) best = geometry
  }
  if (countLabels(best.positions) < labelCount * MIN_LABELLED_FRACTION) return unlabelled
  return addLabels(best, layout, fontSize, fitRemainingLabel)
}

/** The geometry of the part of `layout` inside `viewport`, which is in card widths. */
export function computeViewportGeometry(
  layout: LayoutPosition[],
  viewport: Box,
  cardWidth: number,
  fontSize: number,
): SpreadGeometry {
  return addLabels(projectLayout(layout, viewport, cardWidth), layout, fontSize)
}

/** In card widths. */
export function getLayoutBounds(layout: LayoutPosition[]): Box {
  const boxes = layout.map(position => getPositionBox(position, 1, { left: 0, top: 0 }))
  const left = Math.min(...boxes.map(box => box.left))
  const top = Math.min(...boxes.map(box => box.top))
  const right = Math.max(...boxes.map(box => box.left + box.width))
  return { left, top, width: right - left, height: Math.max(...boxes.map(getBottom)) - top }
}

/** `origin` is the point of the layout, in card widths, at the diagram's top left corner. */
function getPositionBox(
  { x, y, scale, isSideways }: LayoutPosition,
  cardWidth: number,
  origin: Pick<Box, "left" | "top">,
): Box {
  const shortSide = scale * cardWidth
  const longSide = getCardHeight(shortSide)
  const [width, height] = isSideways ? [longSide, shortSide] : [shortSide, longSide]
  const left = (x - origin.left) * cardWidth - width / 2
  return { left, top: (y - origin.top) * cardWidth - height / 2, width, height }
}

/** `spacing.y` may shrink the cards. `spacing.x` applies only as far as there is width to spare. */
function fitLayout(
  layout: LayoutPosition[],
  { width, maxHeight, maxCardWidth }: GeometryOptions,
  spacing: { x: number; y: number },
): SpreadGeometry {
  const tallLayout = layout.map(position => ({ ...position, y: position.y * spacing.y }))
  const size = getLayoutBounds(tallLayout)
  const cardWidth = Math.min(maxCardWidth, width / size.width, maxHeight / size.height)
  const viewportWidth = width / cardWidth

  const xValues = layout.map(({ x }) => x)
  const centerSpan = Math.max(...xValues) - Math.min(...xValues)
  const spacingX = Math.min(spacing.x, 1 + (viewportWidth - size.width) / (centerSpan || 1))
  const spacedLayout = tallLayout.map(position => ({ ...position, x: position.x * spacingX }))
  const bounds = getLayoutBounds(spacedLayout)
  const left = bounds.left - (viewportWidth - bounds.width) / 2
  return projectLayout(spacedLayout, { ...bounds, left, width: viewportWidth }, cardWidth)
}

function projectLayout(layout: LayoutPosition[], viewport: Box, cardWidth: number): SpreadGeometry {
  const positions = layout.map(position => ({
    box: getPositionBox(position, cardWidth, viewport),
    cardWidth: position.scale * cardWidth,
    isSideways: position.isSideways,
    label: null,
    isNumbered: layout.length > (position.label ? 1 : MAX_UNNUMBERED_COUNT),
  }))
  return {
    width: viewport.width * cardWidth,
    height: viewport.height * cardWidth,
    cardWidth,
    positions,
  }
}

function addLabels(
  geometry: SpreadGeometry,
  layout: LayoutPosition[],
  fontSize: number,
  fitText: typeof fitLabel = fitLabel,
): SpreadGeometry {
  const positions = geometry.positions.map((position, index) => {
    const text = layout[index]?.label
    const label = text && !position.label ? fitText(text, position.box, geometry, fontSize) : null
    return label ? { ...position, label, isNumbered: false } : position
  })
  const height = Math.max(...positions.map(({ box, label }) => getBottom(label?.box ?? box)))
  return { ...geometry, height, positions }
}

function countLabels(positions: { label: unknown }[]): number {
  return positions.filter(position => position.label).length
}
