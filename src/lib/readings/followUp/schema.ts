import { z } from "zod"

import type { Photo } from "@/lib/records/schemas/fields"
import { readingContentSchema, type ReadingContent } from "@/lib/records/schemas/reading"
import type { Reading } from "@/lib/records/types"

export type FollowUpPrompt =
  { kind: "due"; reading: Reading } | { kind: "anniversary"; reading: Reading; yearCount: number }

/** Only `outcome` is edited. The rest lets the stored draft be saved as a whole reading. */
export const outcomeFormSchema = z.object({
  outcome: readingContentSchema.shape.outcome.unwrap(),
  baseContent: z.custom<ReadingContent>(),
  photos: z.custom<Photo[]>(),
})

export type OutcomeFormValues = z.infer<typeof outcomeFormSchema>

export function buildOutcomeFormValues(content: ReadingContent): OutcomeFormValues {
  return { outcome: content.outcome ?? "", baseContent: content, photos: content.photos }
}
