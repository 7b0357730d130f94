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
import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"
import { scaleProgress, type ProgressReporter } from "@/lib/utils/progress"

import type { ExportedFile } from "../exportedFile"
import { embedFonts, embedPhotos } from "./embeddedAssets"
import { loadPartContents } from "./storage"
import { renderReadingDocument, renderPartDocument } from "./templates/documents"
import type { PdfOptions, TemplateContext, PdfPart } from "./templates/types"

export type PdfRequest = {
  services: Pick<Services, "documents" | "photoFiles" | "imageEncoder">
  database: Database
  scope: OwnerScope
  options: PdfOptions
  reportProgress: ProgressReporter
}

type ContentResolver = (content: ReadingContent) => ResolvedReading

export function createReadingPdf(
  content: ReadingContent,
  request: PdfRequest,
): Promise<ExportedFile> {
  const name = `Duskleaf-${formatIsoDate(getRecordedTime(content))}.pdf`
  return printDocument(name, [content], request, (resolveContent, context) =>
    renderReadingDocument(resolveContent(content), context),
  )
}

export async function createPartPdf(part: PdfPart, request: PdfRequest): Promise<ExportedFile> {
  const contents = await loadPartContents(request.database, part, request.scope)
  const name = `${["Duskleaf", part.year, part.partNumber].filter(Boolean).join("-")}.pdf`
  return printDocument(name, contents, request, (resolveContent, context) =>
    renderPartDocument(part, contents.map(resolveContent), context),
  )
}

async function printDocument(
  name: string,
  contents: ReadingContent[],
  { services, database, scope, options, reportProgress }: PdfRequest,
  renderHtml: (resolveContent: ContentResolver, context: TemplateContext) => string,
): Promise<ExportedFile> {
  const records = await loadCollectionRecords(database, scope)
  const photoIds = uniq(contents.flatMap(({ photos }) => photos.map(photo => photo.id)))
  const cardPhotoIds = listCardPhotoIds(createCollection(records), contents)
  const photosById = await embedPhotos(
    services,
    "reading",
    photoIds,
    scaleProgress(reportProgress, 0, 0.4),
  )
  const cardPhotosById = await embedPhotos(
    services,
    "card",
    cardPhotoIds,
    scaleProgress(reportProgress, 0.4, 0.6),
  )
  const fonts = await embedFonts(services.documents)
  await reportProgress(0.6)

  // A card whose photo could not be embedded gets its generated face.
  const cardPhotos = records.cardPhotos.filter(({ photoId }) => cardPhotosById.has(photoId))
  const collection = createCollection({ ...records, cardPhotos })
  const context = { ...options, fonts, photosById, cardPhotosById }
  const html = renderHtml(content => resolveReading(collection, content), context)
  await reportProgress(0.8)

  const uri = await services.documents.createPdf(name, html)
  await reportProgress(1)

  const embeddedCount = photosById.size + cardPhotosById.size
  const missingPhotoCount = photoIds.length + cardPhotoIds.length - embeddedCount
  return { uri, name, mimeType: "application/pdf", missingPhotoCount }
}

function listCardPhotoIds(collection: Collection, contents: ReadingContent[]): string[] {
  const cards = contents.flatMap(content => resolveReading(collection, content).cards)
  return uniq(compact(cards.map(card => card.photoId)))
}
