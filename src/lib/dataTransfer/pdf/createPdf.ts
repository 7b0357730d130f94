import type { Database } from "@/lib/database/createDatabase"
import { createCollection, resolveReading, type Collection } from "@/lib/records/collection"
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

export async function createReadingPdf(
  storedContent: ReadingContent,
  request: PdfRequest,
): Promise<ExportedFile> {
  const content = resolveReading(await loadPdfCollection(request), storedContent)
  const name = `Duskleaf-${formatIsoDate(getRecordedTime(content))}.pdf`
  return printDocument(name, [content], request, context => renderReadingDocument(content, context))
}

export async function createPartPdf(part: PdfPart, request: PdfRequest): Promise<ExportedFile> {
  const collection = await loadPdfCollection(request)
  const storedContents = await loadPartContents(request.database, part, request.scope)
  const contents = storedContents.map(content => resolveReading(collection, content))
  const name = `${["Duskleaf", part.year, part.partNumber].filter(Boolean).join("-")}.pdf`
  return printDocument(name, contents, request, context =>
    renderPartDocument(part, contents, context),
  )
}

async function printDocument(
  name: string,
  contents: ReadingContent[],
  { services, options, reportProgress }: PdfRequest,
  renderHtml: (context: TemplateContext) => string,
): Promise<ExportedFile> {
  const photoIds = [...new Set(contents.flatMap(({ photos }) => photos.map(photo => photo.id)))]
  const photosById = await embedPhotos(services, photoIds, scaleProgress(reportProgress, 0, 0.6))
  const fonts = await embedFonts(services.documents)
  await reportProgress(0.6)

  const html = renderHtml({ ...options, fonts, photosById })
  await reportProgress(0.8)

  const uri = await services.documents.createPdf(name, html)
  await reportProgress(1)

  const missingPhotoCount = photoIds.length - photosById.size
  return { uri, name, mimeType: "application/pdf", missingPhotoCount }
}

async function loadPdfCollection({ database, scope }: PdfRequest): Promise<Collection> {
  return createCollection(await loadCollectionRecords(database, scope))
}
