import { strFromU8 } from "fflate"

import type { DocumentService, Services } from "@/lib/services"
import { FONT_ASSETS } from "@/lib/theme/fonts"
import type { ProgressReporter } from "@/lib/utils/progress"

import type { EmbeddedFont, EmbeddedPhoto } from "./templates/types"

// Every asset is a data URI, because the web view that prints on iOS cannot read the app's files.

const FONTS = [
  { family: "Fraunces", weight: 500, style: "normal", asset: FONT_ASSETS.Fraunces_500Medium },
  {
    family: "Fraunces",
    weight: 400,
    style: "italic",
    asset: FONT_ASSETS.Fraunces_400Regular_Italic,
  },
  { family: "Inter", weight: 400, style: "normal", asset: FONT_ASSETS.Inter_400Regular },
  { family: "Inter", weight: 600, style: "normal", asset: FONT_ASSETS.Inter_600SemiBold },
]

/** In pixels. The HTML holds every photo in memory, so many photos get the smaller edge. */
const PHOTO_EDGES = {
  reading: { largeEdge: 1200, smallEdge: 720, maxLargeCount: 40 },
  card: { largeEdge: 600, smallEdge: 280, maxLargeCount: 150 },
}

type PhotoServices = Pick<Services, "photoFiles" | "imageEncoder">

export function embedFonts(documents: DocumentService): Promise<EmbeddedFont[]> {
  return Promise.all(
    FONTS.map(async ({ asset, ...descriptors }) => ({
      ...descriptors,
      dataUri: encodeDataUri("font/ttf", await documents.readAssetBytes(asset)),
    })),
  )
}

/** Omits a photo whose file is absent or cannot be decoded. */
export async function embedPhotos(
  { photoFiles, imageEncoder }: PhotoServices,
  kind: keyof typeof PHOTO_EDGES,
  photoIds: string[],
  reportProgress: ProgressReporter,
): Promise<Map<string, EmbeddedPhoto>> {
  const { largeEdge, smallEdge, maxLargeCount } = PHOTO_EDGES[kind]
  const maxEdge = photoIds.length <= maxLargeCount ? largeEdge : smallEdge
  const photosById = new Map<string, EmbeddedPhoto>()
  for (const [index, photoId] of photoIds.entries()) {
    await reportProgress(index / photoIds.length)
    const uri = await photoFiles.getUri(photoId)
    const image = uri && (await imageEncoder.encodeJpeg(uri, maxEdge).catch(() => null))
    if (!image) continue
    const { bytes, ...size } = image
    photosById.set(photoId, { ...size, dataUri: encodeDataUri("image/jpeg", bytes) })
  }
  return photosById
}

function encodeDataUri(mimeType: string, bytes: Uint8Array): string {
  const latin1Text = strFromU8(bytes, true)
  return `data:${mimeType};base64,${btoa(latin1Text)}`
}
