const MAX_SCALE = 5

export type Point = { x: number; y: number }
export type Size = { width: number; height: number }

/** `x` and `y` are the offset in points of the image's centre from the viewport's centre. */
type Transform = Point & { scale: number }

/** `image` is the size at which the photo is drawn at scale 1. */
export type ZoomBounds = { viewport: Size; image: Size }

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 }

/** The largest size within `bounds` that has the aspect ratio of `size`. */
export function fitSize(size: Size, bounds: Size): Size {
  const ratio = Math.min(bounds.width / size.width, bounds.height / size.height)
  return { width: size.width * ratio, height: size.height * ratio }
}

export function getZoomBounds(photo: Size, viewport: Size): ZoomBounds {
  return { viewport, image: fitSize(photo, viewport) }
}

// A worklet is not hoisted, so each one is declared before its callers.
function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  "worklet"
  const maxOffset = (imageLength - viewportLength) / 2
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0
}

/** Moves the image by `change`, as far as its edges allow. */
export function panTransform(transform: Transform, change: Point, bounds: ZoomBounds): Transform {
  "worklet"
  const { x, y, scale } = transform
  return {
    x: clampOffset(x + change.x, bounds.image.width * scale, bounds.viewport.width),
    y: clampOffset(y + change.y, bounds.image.height * scale, bounds.viewport.height),
    scale,
  }
}

/** Scales the image about `focalPoint`, which is measured from the viewport's top left corner. */
export function zoomTransform(
  transform: Transform,
  scaleChange: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): Transform {
  "worklet"
  const scale = Math.min(Math.max(transform.scale * scaleChange, 1), MAX_SCALE)
  const relativeScaleChange = scale / transform.scale - 1
  const change = {
    x: (bounds.viewport.width / 2 + transform.x - focalPoint.x) * relativeScaleChange,
    y: (bounds.viewport.height / 2 + transform.y - focalPoint.y) * relativeScaleChange,
  }
  return panTransform({ ...transform, scale }, change, bounds)
}
