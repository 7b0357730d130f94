import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"

import type { Reading } from "./types"

// The capture group keeps each date in the result of `split`.
const DATE_HEADING = /^(\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01]))$/m

/** `date` is "YYYY-MM-DD". It is null for text that precedes the first date heading. */
type OutcomeNote = { date: string | null; text: string }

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
export function getPendingFollowUpDate({
  content: { followUpDate, outcome, utcOffsetMinutes },
  updatedAt,
}: Pick<Reading, "content" | "updatedAt">): string | null {
  const lastNote = followUpDate && parseOutcomeNotes(outcome).at(-1)
  if (!lastNote) return followUpDate
  const noteDate =
    lastNote.date ?? formatIsoDate(getRecordedTime({ occurredAt: updatedAt, utcOffsetMinutes }))
  return noteDate < followUpDate ? followUpDate : null
}
