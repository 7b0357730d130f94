import { chunk } from "es-toolkit/array/chunk"
import { sortBy } from "es-toolkit/array/sortBy"
import { uniq } from "es-toolkit/array/uniq"

import type { Database } from "@/lib/database/createDatabase"
import { listKnownCards } from "@/lib/decks/cards/knownCardStorage"
import { DEFAULT_LANGUAGE } from "@/lib/i18n/languages"
import { loadCollection } from "@/lib/records/collectionStorage"
import type { JournalScope } from "@/lib/records/scope"
import { getFreeWindowStart } from "@/lib/records/visibility"
import { ignoreProgress, type ProgressReporter } from "@/lib/utils/progress"

import { matchRows } from "./duplicates/matchRows"
import type { FieldChange } from "./duplicates/mergeReading"
import { createSkippedRow, ImportError } from "./format/errors"
import type { ImportChoices, ParsedReading, ParseOptions, Table } from "./format/types"
import { createTableParser, type ParseResult } from "./parseReadingsCsv"
import { getValue } from "./rows/fieldCells"

/** Small enough for the screen to respond between two batches. */
const PARSE_BATCH_SIZE = 100

/** A row that changes a stored reading. `mutationId` is that of the stored version. */
export type ReadingUpdate = ParsedReading & {
  mutationId: string
  changes: FieldChange[]
  hasConflict: boolean
}

/** `readings` are those that the journal lacks. */
export type ImportPreview = ParseResult & {
  /** Those with a conflict come first. */
  updates: ReadingUpdate[]
  /** Includes the duplicates, which the import needs to distinguish identical rows. */
  allReadings: ParsedReading[]
  /** How many of `readings` the free tier would hide. */
  dormantCount: number
  /** How many rows match a reading that the user has deleted. */
  deletedCount: number
}

type EmptyReason = "no_date_column" | "no_card_column" | "only_duplicates" | "only_skipped_rows"

export async function buildImportPreview(
  database: Database,
  table: Table,
  options: ImportChoices & Pick<ParseOptions, "language">,
  scope: JournalScope,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<ImportPreview> {
  if (table.rows.length === 0) throw new ImportError("no_rows")

  const result = await parseInBatches(database, table, options, scope, reportProgress)
  const matches = await matchRows(database, result.readings, scope)
  const readings: ParsedReading[] = []
  const updates: ReadingUpdate[] = []
  for (const { row, record, merge, isDeleted } of matches) {
    if (record && merge?.changes.length) {
      const hasConflict = merge.changes.some(change => change.isConflict)
      updates.push({ ...row, mutationId: record.mutationId, changes: merge.changes, hasConflict })
    } else if (merge || (isDeleted && !options.includesDeleted)) {
      const cells = [row.question ?? "", row.cards.map(({ name }) => name).join(", ")]
      result.skippedRows.push(
        createSkippedRow(row.rowNumber, merge ? "duplicate" : "deleted", cells),
      )
    } else readings.push(row)
  }
  const windowStart = getFreeWindowStart(scope.now).getTime()
  return {
    ...result,
    readings,
    updates: sortBy(updates, [update => !update.hasConflict]),
    allReadings: result.readings,
    dormantCount: readings.filter(({ occurredAt }) => Date.parse(occurredAt) < windowStart).length,
    deletedCount: matches.filter(match => match.isDeleted).length,
  }
}

/** Why there is nothing to import, or null if there is something. */
export function findEmptyReason(preview: ImportPreview): EmptyReason | null {
  if (preview.readings.length + preview.updates.length > 0) return null

  const fields = new Set(preview.columnMapping.map(({ field }) => field))
  if (!fields.has("date") && !fields.has("day")) return "no_date_column"
  if (preview.allReadings.length > 0) return "only_duplicates"
  return fields.has("cards") || fields.has("rank") ? "only_skipped_rows" : "no_card_column"
}

async function parseInBatches(
  database: Database,
  table: Table,
  options: ParseOptions,
  scope: JournalScope,
  reportProgress: ProgressReporter,
): Promise<ParseResult> {
  const collection = await loadCollection(database, scope)
  await reportProgress(0)
  const parser = createTableParser(table, { ...options, collection, now: scope.now })
  const result: ParseResult = { ...parser.format, readings: [], skippedRows: [] }
  if (result.missingChoice) return result

  const deckNames = uniq(parser.rowGroups.flat().map(row => getValue(row.fields.deck)))
  for (const deck of deckNames.map(name => parser.context.findDeck(name))) {
    // In other decks, a free-text name may be an earlier import's misreading of catalog cards.
    if (deck.cardSystem !== "custom") continue
    const cards = await listKnownCards(database, { deck, language: DEFAULT_LANGUAGE }, scope)
    parser.context.ownCards.set(deck.deckKey, cards)
  }

  const batches = chunk(parser.rowGroups, PARSE_BATCH_SIZE)
  for (const [index, batch] of batches.entries()) {
    const { readings, skippedRows } = parser.parseRowGroups(batch)
    result.readings.push(...readings)
    for (const skippedRow of skippedRows) result.skippedRows.push(skippedRow)
    await reportProgress((index + 1) / batches.length)
  }
  return result
}
