import Papa from "papaparse"

import type { Language } from "@/lib/i18n/languages"
import { refreshReferences, type Collection } from "@/lib/records/collection"
import { resolveDeck } from "@/lib/records/deckIdentity"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"

import { escapeFormula } from "./format/cellText"
import {
  formatCardsCell,
  formatInterpretationCell,
  formatSpreadCell,
  serializeRoundTripFields,
} from "./format/roundTripFields"

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\ufeff"
const LINE_END = "\r\n"
/** Excel expects a semicolon where the comma is the decimal separator. */
const DELIMITERS: Record<Language, string> = { en: ",", de: ";", es: ";", fr: ";" }

const COLUMNS: Record<string, (content: ReadingContent, collection: Collection) => string | null> =
  {
    Date: content => formatIsoDate(getRecordedTime(content)),
    Time: content => getRecordedTime(content).format("HH:mm"),
    Question: content => content.question,
    Spread: formatSpreadCell,
    Deck: (content, collection) => resolveDeck(collection, content).deckNameText,
    Cards: content => formatCardsCell(content.cards),
    Interpretation: content => formatInterpretationCell(content.interpretation),
    Notes: content => content.notes,
    "Look back": content => content.followUpDate,
    "What happened": content => content.outcome,
    "Duskleaf data": (content, collection) =>
      serializeRoundTripFields(refreshReferences(collection, content)),
  }

/** The start of the file. Append `formatReadingsCsvRows` for each batch of readings. */
export function formatReadingsCsvHeader(language: Language): string {
  return BYTE_ORDER_MARK + formatRow(Object.keys(COLUMNS), language)
}

export function formatReadingsCsvRows(
  readings: { content: ReadingContent }[],
  collection: Collection,
  language: Language,
): string {
  return readings
    .map(({ content }) =>
      Object.values(COLUMNS).map(formatCell => formatCell(content, collection) ?? ""),
    )
    .map(cells => formatRow(cells, language))
    .join("")
}

function formatRow(cells: string[], language: Language): string {
  return (
    Papa.unparse([cells.map(escapeFormula)], { delimiter: DELIMITERS[language], quotes: true }) +
    LINE_END
  )
}
