import { sortBy } from "es-toolkit/array/sortBy"

import type { Database } from "@/lib/database/createDatabase"
import { listKnownCards } from "@/lib/decks/cards/knownCardStorage"
import { DEFAULT_LANGUAGE } from "@/lib/i18n/languages"
import { loadCollection } from "@/lib/records/collectionStorage"
import type { JournalScope } from "@/lib/records/scope"
import { getFreeWindowStart, selectOwnedReadings } from "@/lib/records/visibility"
import { ignoreProgress, type ProgressReporter } from "@/lib/utils/progress"

import type { FieldChange } from "./duplicates/compareReadings"
import { matchRows } from "./duplicates/matchRows"
import { findYearOffset } from "./duplicates/yearOffset"
import { createRowExcerpt, ImportError } from "./format/errors"
import type { ImportRequest, ParsedReading, ParseOptions, ParseResult, Table } from "./format/types"
import { getValue } from "./rows/fieldCells"
import { createTableParser } from "./tableParser"

/** Small enough for the screen to respond between two batches. */
const PARSE_BATCH_SIZE = 100

/** A row that changes a stored reading. `mutationId` is that of the stored version. */
export type ReadingUpdate = ParsedReading & {
  mutationId: string
  changes: FieldChange[]
  hasConflict: boolean
  supersededCount: number
}

/** `readings` are those that the journal lacks. */
export type ImportPreview = ParseResult & {
  /** Those with a conflict come first. */
  updates: ReadingUpdate[]
  request: ImportRequest
  /** How many of `readings` the free tier would hide. */
  dormantCount: number
  /** How many rows match a reading that the user has deleted. */
  deletedCount: number
}

type EmptyReason = "no_date_column" | "no_card_column" | "only_duplicates" | "only_skipped_rows"

export async function buildImportPreview(
  database: Database,
  table: Table,
  { includesDeleted, ...options }: Omit<ParseOptions, "collection" | "now">,
  scope: JournalScope,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<ImportPreview> {
  if (table.rows.length === 0) throw new ImportError("no_rows")

  const collection = await loadCollection(database, scope)
  await reportProgress(0)
  const parser = createTableParser(table, { ...options, collection, now: scope.now })
  const { result, context } = parser
  const rowGroups = result.missingChoice ? [] : parser.rowGroups
  const decks = rowGroups.flat().map(row => context.findDeck(getValue(row.fields.deck)))
  for (const deck of new Set(decks)) {
    // In other decks, a free-text name may be an earlier import's misreading of catalog cards.
    if (deck.cardSystem !== "custom") continue
    const cards = await listKnownCards(database, { deck, language: DEFAULT_LANGUAGE }, scope)
    context.ownCards.set(deck.deckKey, cards)
  }
  for (const [index, rows] of rowGroups.entries()) {
    if (index % PARSE_BATCH_SIZE === 0) await reportProgress(index / rowGroups.length)
    parser.parseRowGroup(rows)
  }

  const ownReadings = selectOwnedReadings(database, scope)
  const yearOffset = result.yearlessDate ? await findYearOffset(ownReadings, result.readings) : 0
  const matches = await matchRows(database, { readings: result.readings, yearOffset }, scope)
  const readings: ParsedReading[] = []
  const updates: ReadingUpdate[] = []
  const skippedIds = new Set<string>()
  for (const { id, row, record, changes, supersededRecords, isDeleted } of matches) {
    const supersededCount = supersededRecords.length
    if (record && changes && changes.length + supersededCount > 0) {
      const hasConflict = supersededCount > 0 || changes.some(change => change.isConflict)
      updates.push({ ...row, mutationId: record.mutationId, changes, hasConflict, supersededCount })
    } else if (changes || (isDeleted && !includesDeleted)) {
      const cells = [row.question ?? "", row.cards.map(({ name }) => name).join(", ")]
      const { rowNumber, excerpt } = createRowExcerpt({ rowNumber: row.rowNumber, cells })
      result.skippedRows.push({ reason: changes ? "duplicate" : "deleted", rowNumber, excerpt })
      skippedIds.add(id)
    } else readings.push(row)
  }
  const pendingRows = matches.filter(({ id }) => !skippedIds.has(id)).map(({ row }) => row)
  const windowStart = getFreeWindowStart(scope.now).getTime()
  return {
    ...result,
    readings,
    updates: sortBy(updates, [update => !update.hasConflict]),
    request: { readings: pendingRows, skippedIds, yearOffset, includesDeleted },
    dormantCount: readings.filter(({ occurredAt }) => Date.parse(occurredAt) < windowStart).length,
    deletedCount: matches.filter(match => match.isDeleted).length,
  }
}

/** Why there is nothing to import, or null if there is something. */
export function findEmptyReason(preview: ImportPreview): EmptyReason | null {
  if (preview.readings.length + preview.updates.length > 0) return null

  const fields = new Set(preview.columnMapping.map(({ field }) => field))
  if (!fields.has("date") && !fields.has("day")) return "no_date_column"
  if (preview.request.skippedIds?.size) return "only_duplicates"
  return fields.has("cards") || fields.has("rank") ? "only_skipped_rows" : "no_card_column"
}
