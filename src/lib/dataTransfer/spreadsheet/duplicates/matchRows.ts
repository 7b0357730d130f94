import { groupBy } from "es-toolkit/array/groupBy"
import { uniq } from "es-toolkit/array/uniq"
import { uniqBy } from "es-toolkit/array/uniqBy"
import { mapValues } from "es-toolkit/object/mapValues"
import { v5 as createNameUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import type { Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { pickDeckReference, type DeckReference } from "@/lib/records/deckIdentity"
import { parseRecordRow } from "@/lib/records/rows"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { type OwnerScope, getOwnerId, isInOwnerScope } from "@/lib/records/scope"
import type { Reading, RecordBody, RecordMetadata, RecordVersion } from "@/lib/records/types"
import { loadReadings, selectOwnedReadings } from "@/lib/records/visibility"
import { normalizeName } from "@/lib/utils/text"

import { DEFAULT_TIME, listIdentities, mergeReading, type ReadingMerge } from "./mergeReading"
import { CELL_FORMATTERS } from "../format/roundTripFields"
import type { ParsedReading } from "../format/types"

const TEXT_KEYS = ["question", "interpretation", "notes", "outcome", "querent"] as const

/** `merge` is null unless the journal has the reading. `isDeleted` means that the user deleted it. */
export type RowMatch = ImportTarget & { merge: ReadingMerge | null; isDeleted: boolean }

export type ReadingRecord = RecordMetadata & RecordBody<"reading">

/** `record` is the stored record that has `id`. It may be a tombstone. */
type ImportTarget = { row: ParsedReading; id: string; record: ReadingRecord | null }

/** Pairs each row with at most one stored reading: by id, or else by its day and cards. */
export async function matchRows(
  database: Database,
  rows: ParsedReading[],
  scope: OwnerScope,
): Promise<RowMatch[]> {
  const collection = await loadCollection(database, scope)
  const targets = await findImportTargets(database, rows, scope)
  const matches = targets.map(target => createMatch(target, true, collection))
  const unmatchedRows = matches.filter(isNewReading).map(match => match.row)
  const readings = await listReadingsOfDays(
    database,
    unmatchedRows.map(CELL_FORMATTERS.date),
    scope,
  )
  if (readings.length === 0) return matches

  const matchedIds = new Set(targets.map(target => target.id))
  const listCandidates = createCandidateIndex(
    readings.filter(reading => !reading.deletedAt || !isImportVersion(reading)),
    collection,
  )

  function matchContent(match: RowMatch, isAccepted: typeof isCompatible): RowMatch {
    for (const record of isNewReading(match) ? listCandidates(match.row) : []) {
      if (matchedIds.has(record.id) || !isAccepted(record.content, match.row)) continue
      matchedIds.add(record.id)
      return createMatch({ row: match.row, id: record.id, record }, false, collection)
    }
    return match
  }

  // Where a day has the same cards twice, an unchanged row takes its reading first.
  return matches
    .map(match => matchContent(match, isUnchanged))
    .map(match => matchContent(match, isCompatible))
}

function isNewReading({ merge, isDeleted }: RowMatch): boolean {
  return !merge && !isDeleted
}

function createMatch(
  { row, id, record }: ImportTarget,
  hasSameCells: boolean,
  collection: Collection,
): RowMatch {
  const isImported = record !== null && isImportVersion(record)
  const content = record?.deletedAt === null ? record.content : null
  const merge = content && mergeReading(content, row, hasSameCells && isImported, collection)
  return { row, id, record, merge, isDeleted: Boolean(record?.deletedAt) && !isImported }
}

/** Returns a function that lists the readings with a row's day and cards. */
function createCandidateIndex(
  readings: Reading[],
  collection: Collection,
): (row: ParsedReading) => Reading[] {
  const getKey = (content: ReadingContent, deck: DeckReference): string =>
    [CELL_FORMATTERS.date(content), ...listIdentities(content.cards, deck, collection)].join("\n")
  const readingsByKey = groupBy(readings, ({ content }) => getKey(content, content))
  // A row may omit its deck, so its cards are identified in each deck that was used on its day.
  const decksByDate = mapValues(
    groupBy(readings, ({ content }) => CELL_FORMATTERS.date(content)),
    group =>
      uniqBy(
        group.map(({ content }) => pickDeckReference(content)),
        deck => JSON.stringify(deck),
      ),
  )
  return row =>
    (decksByDate[CELL_FORMATTERS.date(row)] ?? []).flatMap(
      deck => readingsByKey[getKey(row, deck)] ?? [],
    )
}

function isUnchanged(stored: ReadingContent, row: ParsedReading): boolean {
  const hasSameText = TEXT_KEYS.every(key => !row[key] || stored[key] === row[key])
  const isEqual =
    hasSameText && row.cards.every((card, index) => card.reversed === stored.cards[index]?.reversed)
  return isEqual && isCompatible(stored, row)
}

/** False if both have a time or a question, and these differ. Without cards, the text counts too. */
function isCompatible(stored: ReadingContent, row: ParsedReading): boolean {
  const { time, question, interpretation } = CELL_FORMATTERS
  if (row.hasTime && ![DEFAULT_TIME, time(row)].includes(time(stored))) return false
  return (row.cards.length > 0 ? [question] : [question, interpretation]).every(formatCell => {
    const [storedText, rowText] = [stored, row].map(content => normalizeName(formatCell(content)))
    return !storedText || !rowText || storedText === rowText
  })
}

/**
 * Turns a random UUID into one of version 8. That number syncs with the record, so each device can
 * distinguish an import from an edit, and an undone import from a deletion.
 */
export function markAsImport<Version extends RecordVersion>(version: Version): Version {
  return { ...version, mutationId: version.mutationId.replace(/(?<=^.{14})4/, "8") }
}

export function isImportVersion({ mutationId }: RecordVersion): boolean {
  return /^.{14}8/.test(mutationId)
}

/** Finds the record that was imported from each row's cells, under any choice of date. */
async function findImportTargets(
  database: Database,
  rows: ParsedReading[],
  scope: OwnerScope,
): Promise<ImportTarget[]> {
  const ids = rows.flatMap(row => [row.id, ...row.alternativeIds])
  const foreignRows = await database
    .selectFrom("records")
    .select("id")
    .where("id", "in", selectJsonValues(ids))
    .where(({ not }) => not(isInOwnerScope("records", scope)))
    .execute()
  // An id that another owner on this device holds is replaced by one derived from it.
  const foreignIds = new Set(foreignRows.map(({ id }) => id))
  const getOwnId = (id: string): string =>
    foreignIds.has(id) ? createNameUuid(getOwnerId(scope), id) : id

  const records = await findRecords(database, ids.map(getOwnId))
  return rows.map(row => {
    const record = [row.id, ...row.alternativeIds]
      .map(id => records.get(getOwnId(id)))
      .find(Boolean)
    return { row, id: record?.id ?? getOwnId(row.id), record: record ?? null }
  })
}

export async function findRecords(
  database: Database,
  ids: string[],
): Promise<Map<string, ReadingRecord>> {
  const query = database.selectFrom("records").selectAll().where("id", "in", selectJsonValues(ids))
  return new Map((await query.execute()).map(row => [row.id, parseRecordRow<ReadingRecord>(row)]))
}

/** The readings of `localDates`, dormant ones included, then every deleted one that has content. */
async function listReadingsOfDays(
  database: Database,
  localDates: string[],
  scope: OwnerScope,
): Promise<Reading[]> {
  const readings = await loadReadings(
    selectOwnedReadings(database, scope)
      .where("localDate", "in", selectJsonValues(uniq(localDates)))
      .orderBy("recordRowId"),
  )
  const deletedRows = await database
    .selectFrom("records")
    .selectAll()
    .where("recordType", "=", "reading")
    .where("deletedAt", "is not", null)
    .where("contentJson", "is not", null)
    .where(isInOwnerScope("records", scope))
    .execute()
  return [...readings, ...deletedRows.map(parseRecordRow<Reading>)]
}
