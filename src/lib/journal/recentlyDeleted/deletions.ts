import { groupBy } from "es-toolkit/array/groupBy"

import type { JournalScope } from "@/lib/records/scope"
import type { LiveRecord } from "@/lib/records/types"
import { getFreeWindowStart } from "@/lib/records/visibility"
import { DAY_MS } from "@/lib/time/durations"
import { normalizeName } from "@/lib/utils/text"

/** How long a tombstone keeps its content. */
export const RETENTION_MS = 30 * DAY_MS

/** A tombstone that still has its content. */
export type DeletedRecord = LiveRecord & { deletedAt: string }

/** What one action deleted. */
export type Deletion = {
  record: DeletedRecord
  /** The id of `record` and of each record that was deleted with it. */
  recordIds: string[]
  isDormant: boolean
  remainingDayCount: number
}

/** Keeps the order of `records`. */
export function groupDeletedRecords(records: DeletedRecord[], scope: JournalScope): Deletion[] {
  const deckKeys = new Set(
    records.filter(record => record.recordType === "deck").map(deck => deck.deletedAt + deck.id),
  )
  const groups = Object.values(groupBy(records, record => getDeletionKey(record, deckKeys)))
  return groups.flatMap(group => {
    const record = group.find(({ recordType }) => recordType === "deck") ?? group[0]
    return record ? buildDeletion(record, group, scope) : []
  })
}

function buildDeletion(
  record: DeletedRecord,
  records: DeletedRecord[],
  { isPremium, now }: JournalScope,
): Deletion {
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(record.deletedAt))
  return {
    record,
    recordIds: records.map(({ id }) => id),
    isDormant:
      !isPremium &&
      record.recordType === "reading" &&
      new Date(record.content.occurredAt) < getFreeWindowStart(now),
    remainingDayCount: Math.ceil((RETENTION_MS - elapsedMs) / DAY_MS),
  }
}

/** Equal for records that one action deleted. `deckKeys` has the key of each deleted deck. */
function getDeletionKey(record: DeletedRecord, deckKeys: Set<string>): string {
  const { recordType, id, deletedAt, content } = record
  switch (recordType) {
    case "reading":
    case "deck":
      return deletedAt + id
    case "spread":
      return `${deletedAt} ${normalizeName(content.name)}`
    case "deckCard": {
      const deckKey = deletedAt + content.deckId
      return deckKeys.has(deckKey) ? deckKey : `${deckKey} ${normalizeName(content.name)}`
    }
  }
}
