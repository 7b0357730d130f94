import { chunk } from "es-toolkit/array/chunk"

import type { Database } from "@/lib/database/createDatabase"
import { listDecks } from "@/lib/records/collectionStorage"
import type { JournalScope } from "@/lib/records/scope"
import { getFreeWindowStart } from "@/lib/records/visibility"
import { ignoreProgress, type ProgressReporter } from "@/lib/utils/progress"

import { createTableParser, type ParsedRows, type ParseOptions } from "./createTableParser"
import { findImportTargets } from "./duplicates/targetStorage"
import { createSkippedRow, ImportError } from "./format/errors"
import type { ParsedReading, SkippedRow, Table } from "./format/types"
import type { ParseResult } from "./parseReadingsCsv"

/** Small enough for the screen to respond between two batches. */
const PARSE_BATCH_SIZE = 100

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
  table: Table,
  options: Omit<ParseOptions, "decks" | "now">,
  scope: JournalScope,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<ImportPreview> {
  if (table.rows.length === 0) throw new ImportError("no_rows")

  const decks = await listDecks(database, scope)
  const result = await parseInBatches(table, { ...options, decks, now: scope.now }, reportProgress)
  const targets = await findImportTargets(database, result.readings, scope)
  const readings = targets.map(({ reading }) => reading)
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
  if (!fields.has("date") && !fields.has("day")) return "no_date_column"
  if (skippedRows.some(({ reason }) => reason === "duplicate")) return "only_duplicates"
  return fields.has("cards") || fields.has("rank") ? "only_skipped_rows" : "no_card_column"
}

async function parseInBatches(
  table: Table,
  options: ParseOptions,
  reportProgress: ProgressReporter,
): Promise<ParseResult> {
  await reportProgress(0)
  const { format, rowGroups, parseRowGroups } = createTableParser(table, options)
  // No reading is shown until the user has chosen the date order.
  const batches = format.isDateOrderAmbiguous ? [] : chunk(rowGroups, PARSE_BATCH_SIZE)
  const results: ParsedRows[] = []
  for (const batch of batches) {
    results.push(parseRowGroups(batch))
    await reportProgress(results.length / batches.length)
  }
  return {
    ...format,
    readings: results.flatMap(({ readings }) => readings),
    skippedRows: results.flatMap(({ skippedRows }) => skippedRows),
  }
}

function createDuplicateRow({ rowNumber, question, cards }: ParsedReading): SkippedRow {
  return createSkippedRow(rowNumber, "duplicate", [
    question ?? "",
    cards.map(({ name }) => name).join(", "),
  ])
}
