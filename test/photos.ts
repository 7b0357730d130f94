import type { Photo } from "@/lib/records/schemas/fields"
import type { Services } from "@/lib/services"

import { buildPhoto } from "./factories"

/** A 1 x 1 image. The real server decodes every upload. */
export const JPEG_BYTES = new Uint8Array(
  Buffer.from(
    "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z",
    "base64",
  ),
)

export async function storePhoto(
  { photoFiles }: Pick<Services, "photoFiles">,
  bytes = JPEG_BYTES,
): Promise<Photo> {
  const photo = buildPhoto()
  await photoFiles.writeBytes(photo.id, bytes)
  return photo
}
