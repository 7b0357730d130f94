import { compact } from "es-toolkit/array/compact"
import { uniq } from "es-toolkit/array/uniq"

import type { Database } from "@/lib/database/createDatabase"
import {
  createCollection,
  resolveReading,
  type Collection,
  type ResolvedReading,
} from "@/lib/records/collection"
import { loadCollectionRecords } from "@/lib/records/collectionStorage"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { OwnerScope } from "@/lib/records/scope"
import type { Services } from "@/lib/services"
import type { ProgressReporter } from "@/lib/utils/progress"

import { embedFonts, embedPhoto } from "./embeddedAssets"
import { addSizes, countUtf8Bytes, isWithinLimits, type PartSize } from "./parts"
import { renderMonths } from "./templates/months"
import { renderStyleSheet } from "./templates/styleSheet"
import type { EmbeddedFont, EmbeddedPhoto, PdfOptions, TemplateContext } from "./templates/types"

/** In pixels: about 300 to the inch at the printed size. */
const READING_PHOTO_EDGE = 900
const CARD_PHOTO_EDGE = 400
/** A reading that exceeds the limits on its own is embedded again at the next scale. */
const PHOTO_SCALES = [1, 0.5, 0.25, 0.1]

export type PdfRequest = {
  services: Pick<Services, "documents" | "photoFiles" | "imageEncoder">
  database: Database
  scope: OwnerScope
  options: PdfOptions
  reportProgress: ProgressReporter
}

/** What the PDFs of one request share. */
export type PrintJob = PdfRequest & {
  collection: Collection
  fonts: EmbeddedFont[]
  /** The size of a document without readings. */
  emptySize: PartSize
  cardPhotoCache: Map<string, EmbeddedPhoto | null>
}

export type EmbeddedReading = {
  content: ResolvedReading
  photosById: Map<string, EmbeddedPhoto>
  missingPhotoIds: string[]
  size: PartSize
}

export async function createPrintJob(request: PdfRequest): Promise<PrintJob> {
  const collection = createCollection(await loadCollectionRecords(request.database, request.scope))
  const fonts = await embedFonts(request.services.documents)
  const { html } = renderStyleSheet(createContext({ ...request, fonts }, new Map()))
  const byteCount = countUtf8Bytes(html)
  const emptySize = { readingCount: 0, cardCount: 0, byteCount, faceByteCounts: new Map() }
  return { ...request, collection, fonts, emptySize, cardPhotoCache: new Map() }
}

export function createContext(
  { options, fonts }: Pick<PrintJob, "options" | "fonts">,
  photosById: Map<string, EmbeddedPhoto>,
): TemplateContext {
  return { ...options, fonts, photosById, faces: new Map() }
}

/** The result fits a document of its own. */
export async function embedReading(
  storedContent: ReadingContent,
  job: PrintJob,
): Promise<EmbeddedReading> {
  const content = resolveReading(job.collection, storedContent)
  for (const scale of PHOTO_SCALES) {
    const photos = await embedPhotos(content, scale, job)
    const size = measureReading(content, createContext(job, photos.photosById))
    if (isWithinLimits(addSizes(job.emptySize, size))) return { content, size, ...photos }
  }
  throw new Error("The reading exceeds MAX_HTML_BYTE_COUNT at every scale in PHOTO_SCALES")
}

async function embedPhotos(
  { photos, cards }: ResolvedReading,
  scale: number,
  { services, cardPhotoCache }: PrintJob,
): Promise<Pick<EmbeddedReading, "photosById" | "missingPhotoIds">> {
  const photosById = new Map<string, EmbeddedPhoto>()
  const missingPhotoIds: string[] = []

  function addPhoto(photoId: string, photo: EmbeddedPhoto | null | undefined): void {
    if (photo) photosById.set(photoId, photo)
    else missingPhotoIds.push(photoId)
  }

  for (const { id } of photos) {
    addPhoto(id, await embedPhoto(services, id, READING_PHOTO_EDGE * scale))
  }
  for (const id of uniq(compact(cards.map(card => card.photoId)))) {
    const cacheKey = `${id}@${scale}`
    if (!cardPhotoCache.has(cacheKey)) {
      cardPhotoCache.set(cacheKey, await embedPhoto(services, id, CARD_PHOTO_EDGE * scale))
    }
    addPhoto(id, cardPhotoCache.get(cacheKey))
  }
  return { photosById, missingPhotoIds }
}

/** Includes a month's header, because any reading may be the first of its month or part. */
function measureReading(content: ResolvedReading, context: TemplateContext): PartSize {
  const html = renderMonths([content], context)
    .map(month => month.html)
    .join("")
  return {
    readingCount: 1,
    cardCount: content.cards.length,
    byteCount: countUtf8Bytes(html),
    faceByteCounts: new Map(
      [...context.faces].map(([key, face]) => [key, countUtf8Bytes(face.html)]),
    ),
  }
}
