import { compact } from "es-toolkit/array/compact"

import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { Reading } from "@/lib/records/types"
import { formatRecordedDate } from "@/lib/time/localTime"
import type { ProgressReporter } from "@/lib/utils/progress"

import type { ExportedFile } from "../exportedFile"
import { visitReadingPages } from "../visitReadingPages"
import { addSizes, countUtf8Bytes, isWithinLimits, MAX_HTML_BYTE_COUNT } from "./parts"
import {
  createContext,
  createPrintJob,
  embedReading,
  type EmbeddedReading,
  type PdfRequest,
  type PrintJob,
} from "./printJob"
import { selectBookReadings } from "./storage"
import { renderPartDocument, renderReadingDocument } from "./templates/documents"

export async function createReadingPdf(
  storedContent: ReadingContent,
  request: PdfRequest,
): Promise<ExportedFile> {
  const job = await createPrintJob(request)
  const { content, photosById, missingPhotoIds } = await embedReading(storedContent, job)
  const html = renderReadingDocument(content, createContext(job, photosById))
  const file = await printDocument(html, [formatRecordedDate(content)], job)
  return { ...file, missingPhotoCount: missingPhotoIds.length }
}

/**
 * Prints `year`, or the whole journal if it is null. A part is printed as soon as the next reading
 * does not fit, so that only one part's photos are in memory.
 */
export async function createBookPdfs(
  year: string | null,
  request: PdfRequest,
): Promise<ExportedFile[]> {
  const job = await createPrintJob(request)
  const files: ExportedFile[] = []
  const missingPhotoIds = new Set<string>()
  let readings: EmbeddedReading[] = []
  let size = job.emptySize

  async function printPart(partNumber: number | null): Promise<void> {
    const contents = readings.map(reading => reading.content)
    const photosById = new Map(readings.flatMap(reading => [...reading.photosById]))
    const html = renderPartDocument(partNumber, contents, createContext(job, photosById))
    const file = await printDocument(html, [year, partNumber ? `part-${partNumber}` : null], job)

    // A card's photo can be missing from several parts, and counts in the first.
    const previousCount = missingPhotoIds.size
    for (const id of readings.flatMap(reading => reading.missingPhotoIds)) missingPhotoIds.add(id)
    files.push({ ...file, missingPhotoCount: missingPhotoIds.size - previousCount })
    readings = []
    size = job.emptySize
  }

  async function appendPage(page: Reading[], reportPageProgress: ProgressReporter): Promise<void> {
    for (const [index, { content }] of page.entries()) {
      await reportPageProgress(index / page.length)
      const reading = await embedReading(content, job)
      if (!isWithinLimits(addSizes(size, reading.size))) await printPart(files.length + 1)
      readings.push(reading)
      size = addSizes(size, reading.size)
    }
  }

  const query = selectBookReadings(job.database, year, job.scope)
  await visitReadingPages(query, "asc", appendPage, job.reportProgress)
  await printPart(files.length > 0 ? files.length + 1 : null)
  await job.reportProgress(1)
  return files
}

async function printDocument(
  html: string,
  nameSegments: (string | null)[],
  { services, options }: PrintJob,
): Promise<Omit<ExportedFile, "missingPhotoCount">> {
  const byteCount = countUtf8Bytes(html)
  if (byteCount > MAX_HTML_BYTE_COUNT) {
    throw new Error(`html has ${byteCount} bytes, which exceeds MAX_HTML_BYTE_COUNT`)
  }
  const name = `${compact(["Duskleaf", ...nameSegments]).join("-")}.pdf`
  const uri = await services.documents.createPdf(name, html, options.paperSize)
  return { uri, name, mimeType: "application/pdf" }
}
