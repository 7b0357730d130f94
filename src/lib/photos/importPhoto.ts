import { v4 as createUuid } from "uuid"

import type { Photo } from "@/lib/records/schemas/fields"
import type { Services } from "@/lib/services"

/** In pixels. */
const MAX_PHOTO_EDGE = 1600

/** Stores the image at `uri` as a JPEG file without metadata. */
export async function importPhoto(
  { imageEncoder, photoFiles }: Pick<Services, "imageEncoder" | "photoFiles">,
  uri: string,
): Promise<Omit<Photo, "order">> {
  const { bytes, width, height } = await imageEncoder.encodeJpeg(uri, MAX_PHOTO_EDGE)
  const id = createUuid()
  await photoFiles.writeBytes(id, bytes)
  return { id, width, height }
}
