import { CARD_HEIGHT, CARD_WIDTH } from "@/lib/cards/art/drawing/geometry"
import type { CropRegion } from "@/lib/services"

import type { Point, Size } from "./zoom"

const HEIGHT_RATIO = CARD_HEIGHT / CARD_WIDTH
/** The narrowest region, as a fraction of the image's longer edge. */
const MIN_WIDTH_RATIO = 1 / 24

/** A movement of the image behind the frame. Its points are in frame widths. */
export type CropChange = {
  translation?: Point
  scale?: number
  /** Clockwise, in radians. */
  rotation?: number
  /** The fixed point of `scale` and `rotation`, measured from the frame's centre. */
  pivot?: Point
}

// A worklet is not hoisted, so each one is declared before its callers.
function clampValue(value: number, min: number, max: number): number {
  "worklet"
  return Math.min(Math.max(value, min), max)
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  "worklet"
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  }
}

/** The extent along the image's own axes of a region whose width is 1. */
function getUnitExtent(rotation: number): Size {
  "worklet"
  const cosine = Math.abs(Math.cos(rotation))
  const sine = Math.abs(Math.sin(rotation))
  return { width: cosine + sine * HEIGHT_RATIO, height: sine + cosine * HEIGHT_RATIO }
}

/** Applies `change` as far as the image still fills the frame. */
export function changeCropRegion(region: CropRegion, change: CropChange, image: Size): CropRegion {
  "worklet"
  const { translation = { x: 0, y: 0 }, pivot = { x: 0, y: 0 }, scale = 1 } = change
  const rotation = region.rotation + (change.rotation ?? 0)
  const extent = getUnitExtent(rotation)
  const minWidth = Math.max(image.width, image.height) * MIN_WIDTH_RATIO
  const maxWidth = Math.min(image.width / extent.width, image.height / extent.height)
  const width = clampValue(region.width / scale, minWidth, maxWidth)

  const pivotPixel = rotatePoint(
    { x: region.x + pivot.x * region.width, y: region.y + pivot.y * region.width },
    rotation - region.rotation,
  )
  const center = {
    x: pivotPixel.x - (pivot.x + translation.x) * width,
    y: pivotPixel.y - (pivot.y + translation.y) * width,
  }
  const { x, y } = rotatePoint(center, -rotation)
  const maxX = (image.width - extent.width * width) / 2
  const maxY = (image.height - extent.height * width) / 2
  const clampedCenter = { x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) }
  return { ...rotatePoint(clampedCenter, rotation), width, height: width * HEIGHT_RATIO, rotation }
}

/** The largest card-shaped region in the centre of `image`. */
export function createCropRegion(image: Size, rotation = 0): CropRegion {
  return changeCropRegion({ ...image, x: 0, y: 0, rotation }, {}, image)
}
