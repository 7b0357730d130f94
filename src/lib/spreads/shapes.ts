import { clamp } from "es-toolkit/math/clamp"
import { range } from "es-toolkit/math/range"
import { round } from "es-toolkit/math/round"

import { MAX_LAYOUT_COORDINATE, type LayoutPosition } from "@/lib/records/schemas/reading"

/** The distance between the centres of adjacent cards, in card widths. A row has room for a label. */
export const COLUMN_STEP = 1.2
export const ROW_STEP = 2

const MAX_ROW_LENGTH = 5
/** A Grand Tableau is read by each card's neighbours, so its row length is fixed. */
export const TABLEAU = { positionCount: 36, columnCount: 9 }

export function createPosition(
  x: number,
  y: number,
  overrides?: Partial<LayoutPosition>,
): LayoutPosition {
  // Adding 0 turns -0 into 0, which is what JSON stores.
  const center = { x: round(x, 2) + 0, y: round(y, 2) + 0 }
  return { label: null, ...center, scale: 1, isSideways: false, ...overrides }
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

export function hasSameCenters(layout: LayoutPosition[], other: LayoutPosition[]): boolean {
  return layout.every(({ x, y }, index) => x === other[index]?.x && y === other[index].y)
}

/** A grid is laid out again. Any other layout gets the new positions in rows below it. */
export function extendLayout(layout: LayoutPosition[], positionCount: number): LayoutPosition[] {
  if (hasSameCenters(layout, createGrid(layout.length))) {
    return createGrid(positionCount).map((position, index) => ({
      ...(layout[index] ?? position),
      x: position.x,
      y: position.y,
    }))
  }
  const xValues = layout.map(({ x }) => x)
  const centerX = (Math.min(...xValues) + Math.max(...xValues)) / 2
  const top = Math.max(...layout.map(({ y, scale }) => y + ((scale + 1) / 2) * ROW_STEP))
  const newPositions = createGrid(positionCount - layout.length).map(({ x, y }) =>
    createPosition(clampCoordinate(centerX + x), clampCoordinate(top + y)),
  )
  return [...layout, ...newPositions]
}

export function clampCoordinate(coordinate: number): number {
  return clamp(coordinate, -MAX_LAYOUT_COORDINATE, MAX_LAYOUT_COORDINATE)
}
