import { groupBy } from "es-toolkit/array/groupBy"
import { uniqBy } from "es-toolkit/array/uniqBy"
import { v5 as createNameUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import { resolveDrawnCard, type Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { pickDeckReference, type DeckReference } from "@/lib/records/deckIdentity"
import { parseRecordRow, type RecordRow } from "@/lib/records/rows"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { type OwnerScope, getOwnerId, isInOwnerScope } from "@/lib/records/scope"
import { findRecordRows } from "@/lib/records/storage"
import type { Reading, RecordBody, RecordMetadata } from "@/lib/records/types"
import { isImportVersion } from "@/lib/records/version"
import { selectOwnedReadings } from "@/lib/records/visibility"
import { normalizeName } from "@/lib/utils/text"

import { DEFAULT_TIME, includesReading, listChanges, type FieldChange } from "./compareReadings"
import { formatShiftedDate } from "./yearOffset"
import { CELL_FORMATTERS } from "../format/roundTripFields"
import type { ImportRequest, ParsedReading } from "../format/types"

const TEXT_KEYS = ["question", "interpretation", "notes", "outcome", "querent"] as const

export type ReadingRecord = RecordMetadata & RecordBody<"reading">

export type RowMatch = {
  row: ParsedReading
  id: string
  /** The stored record that has `id`. It may be a tombstone. */
  record: ReadingRecord | undefined
  /** Null unless the journal has the reading. */
  changes: FieldChange[] | null
  /** The readings that were imported from the later rows of `row`, and have nothing that it lacks. */
  supersededRecords: ReadingRecord[]
  /** True if the user deleted the reading. */
  isDeleted: boolean
}

/** Pairs each row with at most one stored reading: by id, or else by its day and cards. */
export async function matchRows(
  database: Database,
  { readings: rows, skippedIds = new Set(), yearOffset }: ImportRequest,
  scope: OwnerScope,
): Promise<RowMatch[]> {
  const collection = await loadCollection(database, scope)
  const ownerId = getOwnerId(scope)
  const ids = rows.flatMap(row => [row.id, ...row.alternativeIds, ...row.laterRowIds])
  const records = await findRecordRows(database, ids)
  // An id that another owner on this device holds is replaced by one derived from it.
  const isForeign = (id: string): boolean => (records.get(id)?.ownerId ?? ownerId) !== ownerId
  const getOwnId = (id: string): string => (isForeign(id) ? createNameUuid(ownerId, id) : id)
  const derivedRecords = await findRecordRows(database, ids.filter(isForeign).map(getOwnId))
  const listOwnRows = (rowIds: string[]): RecordRow[] =>
    rowIds.map(getOwnId).flatMap(id => records.get(id) ?? derivedRecords.get(id) ?? [])

  function createMatch(row: ParsedReading, contentMatch?: Reading): RowMatch {
    const [recordRow] = listOwnRows([row.id, ...row.alternativeIds])
    const record = contentMatch ?? (recordRow && parseMatchedRow(recordRow, pickContent(row)))
    const isImported = record !== undefined && isImportVersion(record)
    const stored = record?.deletedAt === null ? record.content : null
    const changes = stored && listChanges(stored, row, isImported && !contentMatch, collection)
    const supersededRecords = listOwnRows(stored ? row.laterRowIds : [])
      .map(parseRecordRow<ReadingRecord>)
      .filter(({ deletedAt, content }) => !deletedAt && content && includesReading(row, content))
    const isDeleted = Boolean(record?.deletedAt) && !isImported
    const id = record?.id ?? getOwnId(row.id)
    return { row, id, record, changes, supersededRecords, isDeleted }
  }

  const matches = rows.map(row => createMatch(row))
  const yearOffsets = yearOffset ? [0, yearOffset] : [0]
  const listUnmatchedDates = ({ row, changes, isDeleted }: RowMatch): string[] =>
    changes || isDeleted ? [] : yearOffsets.map(offset => formatShiftedDate(row, offset))
  const readings = await listReadingsOfDays(database, matches.flatMap(listUnmatchedDates), scope)
  if (readings.length === 0) return matches

  const matchedIds = new Set([...skippedIds, ...ids.map(getOwnId)])
  const listCandidates = createCandidateIndex(readings, collection)

  function matchContent(match: RowMatch, isAccepted: typeof isCompatible): RowMatch {
    for (const record of listUnmatchedDates(match).flatMap(date =>
      listCandidates(date, match.row),
    )) {
      if (matchedIds.has(record.id) || !isAccepted(record.content, match.row)) continue
      matchedIds.add(record.id)
      return createMatch(match.row, record)
    }
    return match
  }

  // Where a day has the same cards twice, an unchanged row takes its reading first.
  return matches
    .map(match => matchContent(match, isUnchanged))
    .map(match => matchContent(match, isCompatible))
}

/** Returns a function that lists the readings of `date` that have the cards of `row`. */
function createCandidateIndex(
  readings: Reading[],
  collection: Collection,
): (date: string, row: ParsedReading) => Reading[] {
  const { date: getDate } = CELL_FORMATTERS

  function getKey(content: ReadingContent, deck: DeckReference, date = getDate(content)): string {
    const identities = content.cards.map(card => resolveDrawnCard(collection, card, deck).identity)
    return [date, ...identities.sort()].join("\n")
  }

  const readingsByKey = groupBy(readings, ({ content }) => getKey(content, content))
  // A row may omit its deck, so its cards are identified in each deck that was used on its day.
  const contents = readings.map(reading => reading.content)
  const decks = uniqBy(contents, item => getDate(item) + JSON.stringify(pickDeckReference(item)))
  const decksByDate = groupBy(decks, getDate)
  return (date, row) =>
    decksByDate[date]?.flatMap(deck => readingsByKey[getKey(row, deck, date)] ?? []) ?? []
}

function isUnchanged(stored: ReadingContent, row: ParsedReading): boolean {
  const hasSameText = TEXT_KEYS.every(key => !row[key] || stored[key] === row[key])
  const isFlipped = row.cards.some((card, index) => card.reversed !== stored.cards[index]?.reversed)
  return hasSameText && !isFlipped && isCompatible(stored, row)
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

export function pickContent(row: ParsedReading): ReadingContent {
  const { id, alternativeIds, laterRowIds, rowNumber, hasTime, ...content } = row
  return content
}

/** A repeated import mostly finds `content` stored, and need not parse and compare it. */
function parseMatchedRow(row: RecordRow, content: ReadingContent): ReadingRecord {
  if (row.contentJson !== JSON.stringify(content)) return parseRecordRow(row)
  return { ...parseRecordRow<ReadingRecord>({ ...row, contentJson: null }), content }
}

/** The readings of `localDates`, dormant ones included, then those in Recently deleted. */
async function listReadingsOfDays(
  database: Database,
  localDates: string[],
  scope: OwnerScope,
): Promise<Reading[]> {
  const rowIds = selectOwnedReadings(database, scope)
    .select("recordRowId")
    .where("localDate", "in", selectJsonValues(localDates))
  const rows = await database
    .selectFrom("records")
    .selectAll()
    .where("recordType", "=", "reading")
    .where(isInOwnerScope("records", scope))
    .where(eb => eb("rowId", "in", rowIds).or("deletedAt", "is not", null))
    .where("contentJson", "is not", null)
    .orderBy("deletedAt")
    .orderBy("rowId")
    .execute()
  const readings = rows.map(parseRecordRow<Reading>)
  return readings.filter(reading => !reading.deletedAt || !isImportVersion(reading))
}
