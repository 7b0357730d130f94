import { File } from "expo-file-system"
import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator"

import type { ImageEncoder } from "@/lib/services"

const JPEG_QUALITY = 0.8

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(uri, maxEdge) {
    const { uri: jpegUri, width, height } = await saveJpeg(uri, maxEdge)
    const file = new File(jpegUri)
    try {
      return { bytes: await file.bytes(), width, height }
    } finally {
      file.delete()
    }
  },
}

async function saveJpeg(uri: string, maxEdge: number): Promise<ImageResult> {
  // The bounds apply while decoding, so the full-size bitmap is never in memory. They never upscale.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge })
  try {
    const image = await context.renderAsync()
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release())
  } finally {
    context.release()
  }
}
