import { v4 as createUuid } from "uuid"

import { getCardHeight } from "@/lib/cards/art/drawing/geometry"
import type { Photo } from "@/lib/records/schemas/fields"
import type { CropRegion, JpegImage, PhotoFileStorage, Services } from "@/lib/services"

/** In pixels. */
const MAX_PHOTO_EDGE = 1600
const MAX_FACE_BYTE_COUNT = 100_000
/** Tried in order until the result fits MAX_FACE_BYTE_COUNT. `maxWidth` is in pixels. */
const FACE_ENCODINGS = [
  { maxWidth: 440, quality: 0.8 },
  { maxWidth: 440, quality: 0.55 },
  { maxWidth: 340, quality: 0.5 },
  { maxWidth: 220, quality: 0.4 },
]

type PhotoServices = Pick<Services, "imageEncoder" | "photoFiles">

/** Stores the image at `uri` as a JPEG file without metadata. */
export async function importPhoto(
  { imageEncoder, photoFiles }: PhotoServices,
  uri: string,
): Promise<Omit<Photo, "order">> {
  return storeImage(photoFiles, await imageEncoder.encodeJpeg(uri, MAX_PHOTO_EDGE))
}

/** Stores `region` of the image at `uri` as a card's face, without upscaling it. */
export async function importCardFace(
  { imageEncoder, photoFiles }: PhotoServices,
  uri: string,
  region: CropRegion,
): Promise<Photo> {
  for (const { maxWidth, quality } of FACE_ENCODINGS) {
    const width = Math.min(maxWidth, Math.ceil(region.width))
    const height = Math.round(getCardHeight(width))
    const image = await imageEncoder.cropJpeg(uri, region, { width, height, quality })
    if (image.bytes.length <= MAX_FACE_BYTE_COUNT) {
      return { ...(await storeImage(photoFiles, image)), order: 0 }
    }
  }
  throw new Error(`No encoding of the card face fits ${MAX_FACE_BYTE_COUNT} bytes`)
}

async function storeImage(
  photoFiles: PhotoFileStorage,
  { bytes, width, height }: JpegImage,
): Promise<Omit<Photo, "order">> {
  const id = createUuid()
  await photoFiles.writeBytes(id, bytes)
  return { id, width, height }
}
