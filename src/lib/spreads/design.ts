import { dropRightWhile } from "es-toolkit/array/dropRightWhile"
import { pick } from "es-toolkit/object/pick"

import { MAX_CARD_COUNT, type LayoutPosition } from "@/lib/records/schemas/reading"
import type { SpreadContent } from "@/lib/records/schemas/spread"

import { applyLabels } from "./readingLayout"
import {
  applyCenters,
  createGrid,
  createPosition,
  resizeLayout,
  hasSameCenters,
  SHAPE_NAMES,
  SHAPES,
  type Shape,
} from "./shapes"

/** In card widths. COLUMN_STEP and ROW_STEP are multiples of it. */
export const SNAP_STEP = 0.2

const LIST_MARKER_PATTERN = /^\s*(\d+[.)]|[-•*])\s/

export type SpreadDesign = {
  layout: LayoutPosition[]
  /** Arranges the positions again whenever their number changes. Null once one was moved. */
  shape: Shape | null
  /** The manual arrangement that `shape` replaced, while it has as many positions as `layout`. */
  manualLayout: LayoutPosition[] | null
  /** The field for all labels at once, while it is open. It removes no earlier position. */
  labelList: { text: string; minCount: number } | null
}

/** Without `layout`, the design starts with the label list open. */
export function createDesign(layout?: SpreadContent["layout"]): SpreadDesign {
  if (!layout)
    return { ...createDesign(createGrid(1)), shape: null, labelList: { text: "", minCount: 1 } }
  const shape = SHAPE_NAMES.find(name => hasSameCenters(layout, SHAPES[name](layout.length)))
  return { layout, shape: shape ?? null, manualLayout: null, labelList: null }
}

/** A null `shape` restores the manual arrangement. */
export function applyShape(design: SpreadDesign, shape: Shape | null): SpreadDesign {
  const manualLayout = isArrangedManually(design) ? design.layout : design.manualLayout
  const centers = shape ? SHAPES[shape](design.layout.length) : (manualLayout ?? design.layout)
  return { ...design, shape, manualLayout, layout: applyCenters(design.layout, centers) }
}

export function isArrangedManually({ shape, layout }: SpreadDesign): boolean {
  return shape === null && !hasSameCenters(layout, createGrid(layout.length))
}

export function openLabelList(design: SpreadDesign): SpreadDesign {
  const text = design.layout
    .map(({ label }) => label ?? "")
    .join("\n")
    .trimEnd()
  // The final line break keeps `splitLabels` from splitting a single label at its commas.
  return { ...design, labelList: { text: text && `${text}\n`, minCount: design.layout.length } }
}

export function applyLabelList(design: SpreadDesign, text: string): SpreadDesign {
  const labels = splitLabels(text)
  const minCount = design.labelList?.minCount ?? 1
  const resized = resizeDesign(design, Math.min(Math.max(labels.length, minCount), MAX_CARD_COUNT))
  return { ...resized, layout: applyLabels(resized.layout, labels), labelList: { text, minCount } }
}

/**
 * Splits at line breaks, or at commas if `text` has none. Drops list markers such as "1." and "-",
 * unless labels differ only in them, as the German ordinals "1. Haus" and "2. Haus" do.
 */
export function splitLabels(text: string): string[] {
  const parts = text.split(text.includes("\n") ? "\n" : /[,;]/)
  const markedLabels = parts.map(part => part.trim())
  const labels = parts.map(part => part.replace(LIST_MARKER_PATTERN, "").trim())
  const areMarkersSignificant = new Set(labels).size < new Set(markedLabels).size
  return dropRightWhile(areMarkersSignificant ? markedLabels : labels, label => label === "")
}

export function resizeDesign(design: SpreadDesign, positionCount: number): SpreadDesign {
  const { layout, shape } = design
  if (positionCount === layout.length) return design
  const centers = shape ? SHAPES[shape](positionCount) : resizeLayout(layout, positionCount)
  return { ...design, layout: applyCenters(layout, centers), manualLayout: null }
}

export function updatePosition(
  design: SpreadDesign,
  index: number,
  changes: Partial<LayoutPosition>,
): SpreadDesign {
  const layout = design.layout.map((position, other) =>
    other === index ? { ...position, ...changes } : position,
  )
  return { ...design, layout }
}

export function snapCoordinate(coordinate: number): number {
  "worklet"
  return Math.round(coordinate / SNAP_STEP) * SNAP_STEP
}

/** Moves the centre of the position at `index` to the grid point nearest to `x` and `y`. */
export function movePosition(
  design: SpreadDesign,
  index: number,
  x: number,
  y: number,
): SpreadDesign {
  const center = pick(createPosition(snapCoordinate(x), snapCoordinate(y)), ["x", "y"])
  return { ...updatePosition(design, index, center), shape: null, manualLayout: null }
}

export function removePosition(design: SpreadDesign, index: number): SpreadDesign {
  const { shape } = design
  const layout = design.layout.filter((_position, other) => other !== index)
  if (layout.length === 0) return design
  const centers = shape ? SHAPES[shape](layout.length) : layout
  return { ...design, layout: applyCenters(layout, centers), manualLayout: null }
}
