import { z } from "zod"

import { createTextSchema, type Photo } from "@/lib/records/schemas/fields"
import { MAX_OUTCOME_LENGTH, type ReadingContent } from "@/lib/records/schemas/reading"
import type { Reading } from "@/lib/records/types"
import { countCodePoints } from "@/lib/utils/text"

const NOTE_HEADING_LENGTH = "\n\nYYYY-MM-DD\n".length

export type FollowUpPrompt =
  { kind: "due"; reading: Reading } | { kind: "anniversary"; reading: Reading; yearCount: number }

/** Only `outcome` is edited. The rest lets the stored draft be saved as a whole reading. */
export type OutcomeFormValues = {
  /** The new note. */
  outcome: string
  /** Absent from a draft of schema version 1, whose `outcome` is the whole text. */
  earlierOutcome?: string
  baseContent: ReadingContent
  photos: Photo[]
}

export function createOutcomeFormSchema(
  values: OutcomeFormValues,
): z.ZodType<OutcomeFormValues, OutcomeFormValues> {
  return z.object({
    outcome: createTextSchema(getMaxNoteLength(values)),
    earlierOutcome: z.string().optional(),
    baseContent: z.custom<ReadingContent>(),
    photos: z.custom<Photo[]>(),
  })
}

/** All notes of a reading and their headings share MAX_OUTCOME_LENGTH. */
export function getMaxNoteLength({ earlierOutcome = "" }: OutcomeFormValues): number {
  return Math.max(0, MAX_OUTCOME_LENGTH - countCodePoints(earlierOutcome) - NOTE_HEADING_LENGTH)
}

export function buildOutcomeFormValues(content: ReadingContent): OutcomeFormValues {
  return {
    outcome: "",
    earlierOutcome: content.outcome ?? "",
    baseContent: content,
    photos: content.photos,
  }
}
