import { getCardIdentity } from "@/lib/records/cardIdentity"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { MINUTE_MS } from "@/lib/time/durations"

import { formatInterpretationCell } from "../format/roundTripFields"

/** Equal for readings with the same cards and words at the same wall-clock minute, in any time zone. */
export function buildFingerprint(content: ReadingContent): string {
  const wallClockMinute =
    Math.floor(Date.parse(content.occurredAt) / MINUTE_MS) + content.utcOffsetMinutes
  const texts = [
    content.question,
    formatInterpretationCell(content.interpretation),
    content.notes,
    content.outcome,
  ]
  return JSON.stringify([
    wallClockMinute,
    content.cards.map(card => [getCardIdentity(card), card.reversed]),
    texts.map(text => text?.replace(/\s+/g, " ") ?? ""),
  ])
}
