import type { Database } from "@/lib/database/createDatabase"
import { listDecks } from "@/lib/decks/storage"
import { scaleProgress, type ProgressReporter } from "@/lib/export/progress"
import type { ExportedFile } from "@/lib/export/schema"
import type { ReadingContent } from "@/lib/readings/schema"
import type { OwnerScope } from "@/lib/records/ownership"
import type { Services } from "@/lib/services"
import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"

import { embedFonts, embedPhotos } from "./embeddedAssets"
import type { PdfOptions, TemplateContext, Volume } from "./schema"
import { loadVolumeContents } from "./storage"
import { renderReadingDocument, renderVolumeDocument } from "./templates/documents"

export type PdfRequest = {
  services: Pick<Services, "documents" | "photoFiles" | "imageEncoder">
  database: Database
  scope: OwnerScope
  options: PdfOptions
  reportProgress: ProgressReporter
}

export function createReadingPdf(
  content: ReadingContent,
  request: PdfRequest,
): Promise<ExportedFile> {
  const name = `Duskleaf-${formatIsoDate(getRecordedTime(content))}.pdf`
  return printDocument(name, [content], request, context => renderReadingDocument(content, context))
}

export async function createVolumePdf(volume: Volume, request: PdfRequest): Promise<ExportedFile> {
  const contents = await loadVolumeContents(request.database, volume, request.scope)
  const name = `${["Duskleaf", volume.year, volume.partNumber].filter(Boolean).join("-")}.pdf`
  return printDocument(name, contents, request, context =>
    renderVolumeDocument(volume, contents, context),
  )
}

async function printDocument(
  name: string,
  contents: ReadingContent[],
  { services, database, scope, options, reportProgress }: PdfRequest,
  renderHtml: (context: TemplateContext) => string,
): Promise<ExportedFile> {
  const photoIds = [...new Set(contents.flatMap(({ photos }) => photos.map(photo => photo.id)))]
  const photosById = await embedPhotos(services, photoIds, scaleProgress(reportProgress, 0, 0.6))
  const fonts = await embedFonts(services.documents)
  const decks = await listDecks(database, scope)
  await reportProgress(0.6)

  const html = renderHtml({ ...options, decks, fonts, photosById })
  await reportProgress(0.8)

  const uri = await services.documents.createPdf(name, html)
  await reportProgress(1)

  const missingPhotoCount = photoIds.length - photosById.size
  return { uri, name, mimeType: "application/pdf", missingPhotoCount }
}
