import { clamp } from "es-toolkit/math/clamp"
import { range } from "es-toolkit/math/range"
import { round } from "es-toolkit/math/round"

import { MAX_LAYOUT_COORDINATE, type LayoutPosition } from "@/lib/records/schemas/reading"

/** The distance between the centres of adjacent cards, in card widths. A row has room for a label. */
export const COLUMN_STEP = 1.2
export const ROW_STEP = 2

const CROSS_COLUMN_STEP = 1.6
const CROSS_ROW_STEP = 2.2
const CIRCLE_COLUMN_STEP = 1.3
const CIRCLE_ROW_STEP = 2.2
const CIRCLE_ASPECT_RATIO = 1.25
/** In card widths: how far the ends of an arc drop for each card between them and its middle. */
const ARC_DEPTH = 0.35

const MAX_ROW_LENGTH = 5
/** A Grand Tableau is read by each card's neighbours, so its row length is fixed. */
export const TABLEAU = { positionCount: 36, columnCount: 9 }

export function createPosition(
  x: number,
  y: number,
  overrides?: Partial<LayoutPosition>,
): LayoutPosition {
  const center = { x: normalizeCoordinate(x), y: normalizeCoordinate(y) }
  return { label: null, ...center, scale: 1, isSideways: false, ...overrides }
}

function normalizeCoordinate(coordinate: number): number {
  // Adding 0 turns -0 into 0, which is what JSON stores.
  return clamp(round(coordinate, 2), -MAX_LAYOUT_COORDINATE, MAX_LAYOUT_COORDINATE) + 0
}

/** Rows of `columnCount` positions. A shorter last row is centred. */
export function createGrid(
  positionCount: number,
  columnCount = getGridColumnCount(positionCount),
): LayoutPosition[] {
  return range(positionCount).map(index => {
    const rowIndex = Math.floor(index / columnCount)
    const rowLength = Math.min(columnCount, positionCount - rowIndex * columnCount)
    const x = ((index % columnCount) - (rowLength - 1) / 2) * COLUMN_STEP
    return createPosition(x, rowIndex * ROW_STEP)
  })
}

/** A square where the positions make one, and otherwise rows of even length. */
function getGridColumnCount(positionCount: number): number {
  if (positionCount <= MAX_ROW_LENGTH) return positionCount
  if (positionCount === TABLEAU.positionCount) return TABLEAU.columnCount

  const sideLength = Math.sqrt(positionCount)
  if (Number.isInteger(sideLength)) return sideLength

  const maxRowLength = Math.max(MAX_ROW_LENGTH, Math.floor(sideLength * 1.3))
  return Math.ceil(positionCount / Math.ceil(positionCount / maxRowLength))
}

/** Left to right, highest in the middle. */
export function createArc(positionCount: number): LayoutPosition[] {
  const middleIndex = (positionCount - 1) / 2
  return range(positionCount).map(index => {
    const offset = index - middleIndex
    return createPosition(
      offset * COLUMN_STEP,
      (ARC_DEPTH * offset ** 2) / Math.max(1, middleIndex),
    )
  })
}

/** Clockwise from the top, on the smallest ellipse that keeps adjacent cards a step apart. */
export function createCircle(positionCount: number): LayoutPosition[] {
  if (positionCount === 1) return createGrid(1)
  const getUnitPoint = (index: number): { x: number; y: number } => {
    const angle = (2 * Math.PI * index) / positionCount
    return { x: Math.sin(angle), y: -Math.cos(angle) * CIRCLE_ASPECT_RATIO }
  }
  const minRadii = range(positionCount).map(index => {
    const [point, next] = [getUnitPoint(index), getUnitPoint(index + 1)]
    return Math.min(
      CIRCLE_COLUMN_STEP / Math.abs(next.x - point.x),
      CIRCLE_ROW_STEP / Math.abs(next.y - point.y),
    )
  })
  const radius = Math.max(...minRadii)
  return range(positionCount)
    .map(getUnitPoint)
    .map(({ x, y }) => createPosition(x * radius, y * radius))
}

/** The centre, then left, right, above and below, in rings from the inside out. */
export function createCross(positionCount: number): LayoutPosition[] {
  return range(positionCount).map(index => {
    const distance = Math.ceil(index / 4) * (index % 2 === 1 ? -1 : 1)
    const isHorizontal = (index - 1) % 4 < 2
    return isHorizontal
      ? createPosition(distance * CROSS_COLUMN_STEP, 0)
      : createPosition(0, distance * CROSS_ROW_STEP)
  })
}

export const SHAPES = {
  row: (positionCount: number) => createGrid(positionCount, positionCount),
  grid: (positionCount: number) =>
    createGrid(
      positionCount,
      positionCount <= MAX_ROW_LENGTH ? Math.ceil(positionCount / 2) : undefined,
    ),
  arc: createArc,
  circle: createCircle,
  cross: createCross,
}

export type Shape = keyof typeof SHAPES

export const SHAPE_NAMES = Object.keys(SHAPES) as Shape[]

export function hasSameCenters(layout: LayoutPosition[], other: LayoutPosition[]): boolean {
  return layout.every(({ x, y }, index) => x === other[index]?.x && y === other[index].y)
}

/** One position for each of `centers`, with the label and rotation that `layout` has at its index. */
export function applyCenters(
  layout: LayoutPosition[],
  centers: LayoutPosition[],
): LayoutPosition[] {
  return centers.map((center, index) => {
    const { label, isSideways } = layout[index] ?? center
    return { ...center, label, isSideways }
  })
}

/** A grid is laid out again. Any other layout gets its new positions in rows below it. */
export function resizeLayout(layout: LayoutPosition[], positionCount: number): LayoutPosition[] {
  if (hasSameCenters(layout, createGrid(layout.length)))
    return applyCenters(layout, createGrid(positionCount))
  if (positionCount <= layout.length) return layout.slice(0, positionCount)

  const xValues = layout.map(({ x }) => x)
  const centerX = (Math.min(...xValues) + Math.max(...xValues)) / 2
  const top = Math.max(...layout.map(({ y, scale }) => y + ((scale + 1) / 2) * ROW_STEP))
  const newPositions = createGrid(positionCount - layout.length).map(({ x, y }) =>
    createPosition(centerX + x, top + y),
  )
  return [...layout, ...newPositions]
}
