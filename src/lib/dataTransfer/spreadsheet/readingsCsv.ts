import { pick } from "es-toolkit/object/pick"
import Papa from "papaparse"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import type { Language } from "@/lib/i18n/languages"
import { refreshReferences, resolveDrawnCard, type Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { WriteScope } from "@/lib/records/scope"
import type { Reading } from "@/lib/records/types"
import { selectOwnedReadings } from "@/lib/records/visibility"
import type { DocumentService } from "@/lib/services"
import { formatIsoDate } from "@/lib/time/localTime"
import type { ProgressReporter } from "@/lib/utils/progress"
import { convertPlainTextToHtml } from "@/lib/utils/richText"

import type { ExportedFile } from "../exportedFile"
import { visitReadingPages } from "../visitReadingPages"
import { escapeFormula } from "./format/cellText"
import {
  CELL_FORMATTERS,
  formatInterpretationCell,
  ROUND_TRIP_KEYS,
  type CsvRoundTripFields,
} from "./format/roundTripFields"

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\ufeff"
const LINE_END = "\r\n"
/** Excel expects a semicolon where the comma is the decimal separator. */
const DELIMITERS: Record<Language, string> = { en: ",", de: ";", es: ";", fr: ";" }

const HEADERS: Record<keyof typeof CELL_FORMATTERS, string> = {
  date: "Date",
  time: "Time",
  question: "Question",
  spread: "Spread",
  deck: "Deck",
  cards: "Cards",
  interpretation: "Interpretation",
  notes: "Notes",
  followUpDate: "Look back",
  outcome: "What happened",
  cardNote: "Card notes",
  tags: "Tags",
  querent: "For",
  isFavorite: "Favourite",
  answer: "Answer",
}
const FIELDS = Object.keys(HEADERS) as (keyof typeof HEADERS)[]

export type SpreadsheetFile = ExportedFile & { readingCount: number }

type CsvSource = { database: Database; scope: WriteScope; language: Language }

/** Writes every reading, dormant ones included, to a new file. A failure leaves no file. */
export async function writeSpreadsheet(
  documents: Pick<DocumentService, "createFile">,
  source: CsvSource,
  reportProgress: ProgressReporter,
): Promise<SpreadsheetFile> {
  const name = `Duskleaf-readings-${formatIsoDate(source.scope.now)}.csv`
  const file = await documents.createFile(name)
  const appendText = (text: string): Promise<void> =>
    file.appendBytes(new TextEncoder().encode(text))
  try {
    const readingCount = await runInTransaction(source.database, database =>
      writeReadingsCsv(appendText, { ...source, database }, reportProgress),
    )
    return {
      uri: await file.close(),
      name,
      mimeType: "text/csv",
      readingCount,
      missingPhotoCount: 0,
    }
  } catch (error) {
    await file.discard()
    throw error
  }
}

/** Passes the CSV to `appendText` one page at a time. Returns the number of readings. */
export async function writeReadingsCsv(
  appendText: (text: string) => Promise<void>,
  { database, scope, language }: CsvSource,
  reportProgress: ProgressReporter,
): Promise<number> {
  const collection = await loadCollection(database, scope)
  let readingCount = 0

  function appendPage(readings: Reading[]): Promise<void> {
    readingCount += readings.length
    return appendText(formatReadingsCsvRows(readings, collection, language))
  }

  await appendText(formatReadingsCsvHeader(language))
  await visitReadingPages(selectOwnedReadings(database, scope), "desc", appendPage, reportProgress)
  return readingCount
}

/** The start of the file. Append `formatReadingsCsvRows` for each batch of readings. */
export function formatReadingsCsvHeader(language: Language): string {
  return BYTE_ORDER_MARK + formatRow([...Object.values(HEADERS), "Duskleaf data"], language)
}

export function formatReadingsCsvRows(
  readings: { content: ReadingContent }[],
  collection: Collection,
  language: Language,
): string {
  return readings
    .map(({ content }) => applyCardNames(collection, refreshReferences(collection, content)))
    .map(content => [
      ...FIELDS.map(field => CELL_FORMATTERS[field](content)),
      serializeRoundTripFields(content),
    ])
    .map(cells => formatRow(cells, language))
    .join("")
}

/** Replaces each card's stored name with its current one. */
function applyCardNames(collection: Collection, content: ReadingContent): ReadingContent {
  const cards = content.cards.map(card => {
    const { name, isFreeText } = resolveDrawnCard(collection, card, content)
    return { ...card, name, isFreeText }
  })
  return { ...content, cards }
}

function formatRow(cells: string[], language: Language): string {
  return (
    Papa.unparse([cells.map(escapeFormula)], { delimiter: DELIMITERS[language], quotes: true }) +
    LINE_END
  )
}

function serializeRoundTripFields(content: ReadingContent): string {
  const { interpretation } = content
  const hasFormatting =
    convertPlainTextToHtml(formatInterpretationCell(interpretation)) !== interpretation
  return JSON.stringify({
    ...pick(content, ROUND_TRIP_KEYS),
    cards: content.cards.map(({ id, ...card }) => card),
    interpretation: hasFormatting ? interpretation : undefined,
  } satisfies CsvRoundTripFields)
}
