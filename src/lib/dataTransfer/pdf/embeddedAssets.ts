import { strFromU8 } from "fflate"

import type { DocumentService, Services } from "@/lib/services"
import { FONT_ASSETS } from "@/lib/theme/fonts"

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

type PhotoServices = Pick<Services, "photoFiles" | "imageEncoder">

export function embedFonts(documents: DocumentService): Promise<EmbeddedFont[]> {
  return Promise.all(
    FONTS.map(async ({ asset, ...descriptors }) => ({
      ...descriptors,
      dataUri: encodeDataUri("font/ttf", await documents.readAssetBytes(asset)),
    })),
  )
}

/** Null if the photo's file is absent or cannot be decoded. `maxEdge` is in pixels. */
export async function embedPhoto(
  { photoFiles, imageEncoder }: PhotoServices,
  photoId: string,
  maxEdge: number,
): Promise<EmbeddedPhoto | null> {
  const uri = await photoFiles.getUri(photoId)
  const image = uri && (await imageEncoder.encodeJpeg(uri, maxEdge).catch(() => null))
  if (!image) return null
  const { bytes, ...size } = image
  return { ...size, dataUri: encodeDataUri("image/jpeg", bytes) }
}

function encodeDataUri(mimeType: string, bytes: Uint8Array): string {
  const latin1Text = strFromU8(bytes, true)
  return `data:${mimeType};base64,${btoa(latin1Text)}`
}
