import { getFreeWindowStart } from "@/lib/billing/freeWindow"
import type { Database } from "@/lib/database/createDatabase"
import { listDecks } from "@/lib/decks/storage"
import type { JournalScope } from "@/lib/journal/scope"

import { findNewReadings } from "./duplicateStorage"
import { ImportError } from "./ImportError"
import { parseReadingsCsv, type ParseOptions, type ParseResult } from "./parseReadingsCsv"
import type { ParsedReading, SkippedRow } from "./schema"
import { createSkippedRow } from "./skippedRow"

export type ImportChoices = Pick<ParseOptions, "columnMapping" | "dateOrder" | "defaultDeckId">

/** `readings` are those that the journal lacks. */
export type ImportPreview = ParseResult & {
  /** Includes the duplicates, which the import needs to tell identical rows apart. */
  allReadings: ParsedReading[]
  /** How many of `readings` the free tier would hide. */
  dormantCount: number
}

type EmptyReason = "no_date_column" | "no_card_column" | "only_duplicates" | "only_skipped_rows"

export async function buildImportPreview(
  database: Database,
  text: string,
  options: Omit<ParseOptions, "decks" | "now">,
  scope: JournalScope,
): Promise<ImportPreview> {
  const decks = await listDecks(database, scope)
  const result = parseReadingsCsv(text, { ...options, decks, now: scope.now })
  if (result.readings.length + result.skippedRows.length === 0) throw new ImportError("no_rows")

  const readings = (await findNewReadings(database, result.readings, scope)).map(
    ({ reading }) => reading,
  )
  const newReadings = new Set(readings)
  const duplicateRows = result.readings
    .filter(reading => !newReadings.has(reading))
    .map(createDuplicateRow)
  const windowStart = getFreeWindowStart(scope.now).getTime()
  return {
    ...result,
    readings,
    allReadings: result.readings,
    // The rows that can be corrected come first.
    skippedRows: [...result.skippedRows, ...duplicateRows],
    dormantCount: readings.filter(({ occurredAt }) => Date.parse(occurredAt) < windowStart).length,
  }
}

/** Why there is nothing to import, or null if there is something. */
export function findEmptyReason({
  readings,
  skippedRows,
  columnMapping,
}: ImportPreview): EmptyReason | null {
  if (readings.length > 0) return null

  const fields = new Set(columnMapping.map(({ field }) => field))
  if (!fields.has("date")) return "no_date_column"
  if (skippedRows.some(({ reason }) => reason === "duplicate")) return "only_duplicates"
  return fields.has("cards") || fields.has("rank") ? "only_skipped_rows" : "no_card_column"
}

function createDuplicateRow({ rowNumber, question, cards }: ParsedReading): SkippedRow {
  return createSkippedRow(rowNumber, "duplicate", [
    question ?? "",
    cards.map(({ name }) => name).join(", "),
  ])
}
