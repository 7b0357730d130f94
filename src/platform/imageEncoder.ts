import { clamp } from "es-toolkit/math/clamp"
import { File } from "expo-file-system"
import {
  ImageManipulator,
  SaveFormat,
  type ActionCrop,
  type ImageManipulatorContext,
} from "expo-image-manipulator"

import type { CropRegion, ImageEncoder, ImageSize, JpegImage } from "@/lib/services"

const JPEG_QUALITY = 0.8
/** In pixels. Rotation by 45 degrees doubles the bitmap's area. */
const MAX_CROP_SOURCE_EDGE = 2048

// Both platforms apply the EXIF orientation as they decode, as expo-image does for display.
export const imageEncoder: ImageEncoder = {
  encodeJpeg: (uri, maxEdge) =>
    runWithContext(uri, maxEdge, context => renderJpeg(context, JPEG_QUALITY)),
  measureImage: uri => runWithContext(uri, MAX_CROP_SOURCE_EDGE, renderSize),
  cropJpeg: (uri, region, { quality, ...size }) =>
    runWithContext(uri, MAX_CROP_SOURCE_EDGE, async context => {
      context.rotate((region.rotation * 180) / Math.PI)
      // The image grows to its bounding box, which iOS rounds down and Android to the nearest pixel.
      context.crop(getCropRectangle(region, await renderSize(context)))
      context.resize(size)
      return renderJpeg(context, quality)
    }),
}

async function runWithContext<Result>(
  uri: string,
  maxEdge: number,
  task: (context: ImageManipulatorContext) => Promise<Result>,
): Promise<Result> {
  // The bounds apply while decoding, so the full-size bitmap is never in memory. They never upscale.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge })
  return task(context).finally(() => context.release())
}

async function renderSize(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync()
  const size = { width: image.width, height: image.height }
  image.release()
  return size
}

async function renderJpeg(context: ImageManipulatorContext, quality: number): Promise<JpegImage> {
  const image = await context.renderAsync()
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release())
  const file = new File(uri)
  try {
    return { bytes: await file.bytes(), width, height }
  } finally {
    file.delete()
  }
}

/** Clamped, because Android rejects a rectangle that exceeds `bounds` by one pixel. */
function getCropRectangle(region: CropRegion, bounds: ImageSize): ActionCrop["crop"] {
  const width = clamp(Math.round(region.width), 1, bounds.width)
  const height = clamp(Math.round(region.height), 1, bounds.height)
  const maxX = bounds.width - width
  const maxY = bounds.height - height
  return {
    originX: clamp(Math.round(maxX / 2 + region.x), 0, maxX),
    originY: clamp(Math.round(maxY / 2 + region.y), 0, maxY),
    width,
    height,
  }
}
