import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { refreshReferences } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { saveRecord } from "@/lib/records/localWrite"
import { preserveNoteDate } from "@/lib/records/outcomeNotes"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { JournalScope, OwnerScope, WriteScope } from "@/lib/records/scope"
import { findLiveRecord } from "@/lib/records/storage"
import type { Reading, RecordEdit } from "@/lib/records/types"
import { selectVisibleReadings, countDormantReadings } from "@/lib/records/visibility"

import { loadReadingPage } from "./paging"

const LATEST_READING_COUNT = 3

/** `isJournalEmpty` is false if `readings` is empty only because every reading is dormant. */
export type LatestReadings = { readings: Reading[]; isJournalEmpty: boolean }

export async function loadLatestReadings(
  database: Database,
  scope: JournalScope,
): Promise<LatestReadings> {
  const { readings } = await loadReadingPage(selectVisibleReadings(database, scope), {
    pageSize: LATEST_READING_COUNT,
  })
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
    const content = refreshReferences(await loadCollection(transaction, scope), edit.content)
    if (edit.baseVersion && content.followUpDate && content.outcome) {
      const stored = await findReading(transaction, edit.id, scope)
      if (stored?.content.outcome === content.outcome) {
        content.outcome = preserveNoteDate(stored, scope.now).content.outcome
      }
    }
    return saveRecord(transaction, "reading", { ...edit, content }, scope)
  })
}
