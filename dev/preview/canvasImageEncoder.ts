import type { ImageEncoder } from "@/lib/services"

const JPEG_QUALITY = 0.8

export const canvasImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, maxEdge) {
    const image = Object.assign(new Image(), { src: uri })
    await image.decode()
    const scale = Math.min(1, maxEdge / Math.max(image.naturalWidth, image.naturalHeight))
    const width = Math.max(1, Math.round(image.naturalWidth * scale))
    const height = Math.max(1, Math.round(image.naturalHeight * scale))

    const canvas = new OffscreenCanvas(width, height)
    const context = canvas.getContext("2d")
    if (!context) throw new Error("OffscreenCanvas has no 2D context")
    context.imageSmoothingQuality = "high"
    context.drawImage(image, 0, 0, width, height)

    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY })
    return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height }
  },
}
