import { z } from "zod"

import type { CardReference } from "@/lib/records/cardIdentity"
import type { DeckReference } from "@/lib/records/deckIdentity"
import { deckCardContentSchema, MAX_MEANING_LENGTH } from "@/lib/records/schemas/deckCard"
import { createTextSchema } from "@/lib/records/schemas/fields"

export const renameFormSchema = deckCardContentSchema.pick({ name: true })

export const meaningFormSchema = z.object({
  card: z.custom<CardReference>(),
  /** The card's display name, which labels the draft. */
  name: z.string(),
  /** One text, or several if merged meanings exceed the limit together. */
  texts: z.array(createTextSchema(MAX_MEANING_LENGTH)),
  /** The `texts` that the editor opened with. */
  baseTexts: z.array(z.string()),
})

export type MeaningFormValues = z.infer<typeof meaningFormSchema>

/** `name` is the deck's, and labels the draft. `previewCardList` validates `listText`. */
export type CardListFormValues = { deck: DeckReference; name: string; listText: string }
