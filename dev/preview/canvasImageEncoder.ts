import type { ImageEncoder, ImageSize, JpegImage } from "@/lib/services"

const JPEG_QUALITY = 0.8

export const canvasImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, maxEdge) {
    const image = await loadImage(uri)
    const scale = Math.min(1, maxEdge / Math.max(image.width, image.height))
    const width = Math.max(1, Math.round(image.width * scale))
    const height = Math.max(1, Math.round(image.height * scale))
    return renderJpeg({ width, height }, JPEG_QUALITY, context =>
      context.drawImage(image, 0, 0, width, height),
    )
  },
  async measureImage(uri) {
    const { width, height } = await loadImage(uri)
    return { width, height }
  },
  async cropJpeg(uri, region, { quality, ...size }) {
    const image = await loadImage(uri)
    return renderJpeg(size, quality, context => {
      context.scale(size.width / region.width, size.height / region.height)
      context.translate(region.width / 2 - region.x, region.height / 2 - region.y)
      context.rotate(region.rotation)
      context.drawImage(image, -image.width / 2, -image.height / 2)
    })
  },
}

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri })
  await image.decode()
  return image
}

async function renderJpeg(
  { width, height }: ImageSize,
  quality: number,
  drawImage: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<JpegImage> {
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext("2d")
  if (!context) throw new Error("OffscreenCanvas has no 2D context")
  context.imageSmoothingQuality = "high"
  drawImage(context)

  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality })
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height }
}
