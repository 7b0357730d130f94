import type { ReadingContent } from "@/lib/records/schemas/reading"
import { createRecordedInstant } from "@/lib/time/localTime"

export function buildEmptyContent(occurredAt: Date): ReadingContent {
  return {
    ...createRecordedInstant(occurredAt),
    question: null,
    type: "single",
    customTypeLabel: null,
    deckId: null,
    deckNameText: null,
    interpretation: "",
    notes: null,
    followUpDate: null,
    outcome: null,
    cards: [],
    photos: [],
  }
}
