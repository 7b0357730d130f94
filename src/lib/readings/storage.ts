import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/transaction"
import { listDecks } from "@/lib/decks/storage"
import type { JournalScope } from "@/lib/journal/scope"
import { writeLocalChange, type WriteScope } from "@/lib/records/localWrite"
import type { RecordEdit } from "@/lib/records/metadata"
import type { OwnerScope } from "@/lib/records/ownership"
import { findLiveRecord } from "@/lib/records/storage"
import { createNextVersion } from "@/lib/records/version"

import { refreshDeckNames } from "./cardDecks"
import { applyReadingFilters, type ReadingFilters } from "./filters"
import { loadReadingPage, type PageRequest, type ReadingPage } from "./paging"
import { readingContentSchema, type Reading, type ReadingContent } from "./schema"
import { countDormantReadings, selectVisibleReadings } from "./visibility"

const LATEST_READING_COUNT = 3

/** `isJournalEmpty` is false if `readings` is empty only because every reading is dormant. */
export type LatestReadings = { readings: Reading[]; isJournalEmpty: boolean }

export function listReadings(
  database: Database,
  request: ReadingFilters & PageRequest,
  scope: JournalScope,
): Promise<ReadingPage> {
  const query = applyReadingFilters(selectVisibleReadings(database, scope), request, scope)
  return loadReadingPage(query, request)
}

export async function loadLatestReadings(
  database: Database,
  scope: JournalScope,
): Promise<LatestReadings> {
  const { readings } = await listReadings(database, { pageSize: LATEST_READING_COUNT }, scope)
  const isJournalEmpty =
    readings.length === 0 && (await countDormantReadings(database, scope)) === 0
  return { readings, isJournalEmpty }
}

/** Also finds a dormant reading, because its detail is shown once after Save. */
export function findReading(
  database: Database,
  id: string,
  scope: OwnerScope,
): Promise<Reading | null> {
  return findLiveRecord<Reading>(database, { recordType: "reading", id }, scope)
}

export function saveReading(
  database: Database,
  edit: RecordEdit<ReadingContent>,
  scope: WriteScope,
): Promise<Reading> {
  return runInTransaction(database, async transaction => {
    const content = readingContentSchema.parse(edit.content)
    const decks = await listDecks(transaction, scope)
    const change = {
      ...createNextVersion(edit.baseVersion, scope.now),
      id: edit.id,
      recordType: "reading" as const,
      content: refreshDeckNames(content, decks),
    }
    return writeLocalChange(transaction, change, scope)
  })
}
