import { chunk } from "es-toolkit/array/chunk"

import type { Photo } from "@/lib/records/schemas/fields"

import { markup, type Markup } from "./markup"
import type { EmbeddedPhoto, TemplateContext } from "./types"

const MAX_ROW_PHOTO_COUNT = 3
/** In CSS pixels. */
const MAX_ROW_HEIGHT = 220

export function renderPhotos(photos: Photo[], { photosById }: TemplateContext): Markup[] {
  const images = photos.flatMap(photo => photosById.get(photo.id) ?? [])
  if (images.length === 0) return []

  const rowCount = Math.ceil(images.length / MAX_ROW_PHOTO_COUNT)
  return chunk(images, Math.ceil(images.length / rowCount)).map(renderPhotoRow)
}

/** The photos shrink in proportion to their widths, so they keep one height and none is cropped. */
function renderPhotoRow(images: EmbeddedPhoto[]): Markup {
  const figures = images.map(({ dataUri, width, height }) => {
    const maxWidth = Math.round((MAX_ROW_HEIGHT * width) / height)
    return markup`<figure style="width: ${maxWidth}px"><img alt="" src="${dataUri}"></figure>`
  })
  return markup`<div class="unbreakable photo-row"><div>${figures}</div></div>`
}
