import dayjs from "dayjs"

import type { Database } from "@/lib/database/createDatabase"
import { saveMinorChange } from "@/lib/records/localWrite"
import type { JournalScope } from "@/lib/records/scope"
import type { Reading } from "@/lib/records/types"
import { loadReadings, selectCountedReadings, type ReadingsQuery } from "@/lib/records/visibility"
import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"

import type { FollowUpPrompt } from "./schema"

/** A null `followUpDate` cancels the follow-up. */
export type FollowUpChange = { readingId: string; followUpDate: string | null }

export async function findFollowUpPrompt(
  database: Database,
  scope: JournalScope,
): Promise<FollowUpPrompt | null> {
  const readings = selectCountedReadings(database, scope)
  const dueReading = await findFirstReading(selectDueReadings(readings, scope.now))
  if (dueReading) return { kind: "due", reading: dueReading }

  // No tier check is needed: on the free tier, a reading from a year ago is dormant.
  const reading = await findFirstReading(selectAnniversaries(readings, scope.now))
  if (!reading) return null
  const yearCount = scope.now.getFullYear() - getRecordedTime(reading.content).year()
  return { kind: "anniversary", reading, yearCount }
}

/** Edits the stored version, which a pull may have replaced since the prompt rendered. */
export function updateFollowUpDate(
  database: Database,
  { readingId, followUpDate }: FollowUpChange,
  scope: JournalScope,
): Promise<void> {
  return saveMinorChange(
    database,
    { recordType: "reading", id: readingId },
    { followUpDate },
    scope,
  )
}

/** The latest date comes first, so that a backlog does not hide the follow-up set for today. */
function selectDueReadings(query: ReadingsQuery, now: Date): ReadingsQuery {
  return query.where("followUpDate", "<=", formatIsoDate(now)).orderBy("followUpDate", "desc")
}

function selectAnniversaries(query: ReadingsQuery, now: Date): ReadingsQuery {
  return query
    .where("localDate", "<", formatIsoDate(now))
    .where("localDate", "like", `____-${dayjs(now).format("MM-DD")}`)
    .orderBy("localDate", "desc")
}

async function findFirstReading(query: ReadingsQuery): Promise<Reading | null> {
  const [reading] = await loadReadings(query.limit(1))
  return reading ?? null
}
