import { formatRecordedDate } from "@/lib/time/localTime"
import { exceedsLength } from "@/lib/utils/text"

import { MAX_OUTCOME_LENGTH } from "./schemas/reading"
import type { JournalRecord, Reading } from "./types"

// The capture group keeps each date in the result of `split`.
const DATE_HEADING = /^(\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01]))$/m

/** `date` is "YYYY-MM-DD". It is null for text that precedes the first date heading. */
type OutcomeNote = { date: string | null; text: string }

type ReadingVersion = Pick<Reading, "content" | "updatedAt">

/** An outcome is plain text in which each note follows a line that holds only its date. */
export function parseOutcomeNotes(outcome: string | null): OutcomeNote[] {
  const parts = [null, ...(outcome ?? "").split(DATE_HEADING)]
  const notes: OutcomeNote[] = []
  for (let index = 0; index < parts.length; index += 2) {
    const text = parts[index + 1]?.trim() ?? ""
    const date = parts[index] ?? null
    if (text || date) notes.push({ date, text })
  }
  return notes
}

/** Notes of one `date` share a heading. */
export function appendOutcomeNote(outcome: string, text: string, date: string): string {
  if (text.trim() === "") return outcome
  const heading = parseOutcomeNotes(outcome).at(-1)?.date === date ? "" : `${date}\n`
  return `${outcome}\n\n${heading}${text.trim()}`.trim()
}

/**
 * `followUpDate`, unless the last note was written on or after it. An undated note, from an import
 * or from schema version 1, counts as written at `updatedAt`.
 */
export function getPendingFollowUpDate(reading: ReadingVersion): string | null {
  const { followUpDate, outcome } = reading.content
  const lastNote = followUpDate && parseOutcomeNotes(outcome).at(-1)
  if (!lastNote) return followUpDate
  return (lastNote.date ?? getUpdateDate(reading)) < followUpDate ? followUpDate : null
}

/**
 * Call it before `record` gets a version dated `now`. If that alone would end a pending follow-up,
 * the undated note gets a heading with the date of `updatedAt`, provided that the heading fits.
 */
export function preserveNoteDate<Stored extends JournalRecord>(record: Stored, now: Date): Stored {
  if (record.recordType !== "reading" || !record.content) return record
  const reading = { content: record.content, updatedAt: record.updatedAt }
  const endsFollowUp =
    getPendingFollowUpDate(reading) !== null &&
    getPendingFollowUpDate({ ...reading, updatedAt: now.toISOString() }) === null
  if (!endsFollowUp) return record

  const outcome = `${getUpdateDate(reading)}\n${reading.content.outcome}`
  if (exceedsLength(outcome, MAX_OUTCOME_LENGTH)) return record
  return { ...record, content: { ...reading.content, outcome } }
}

function getUpdateDate({ content: { utcOffsetMinutes }, updatedAt }: ReadingVersion): string {
  return formatRecordedDate({ occurredAt: updatedAt, utcOffsetMinutes })
}
