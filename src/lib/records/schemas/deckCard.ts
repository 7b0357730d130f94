import { z } from "zod"

import { formerNamesSchema } from "./deck"
import { createDefaultsApplier } from "./defaults"
import { createTextSchema, photoSchema } from "./fields"
import { drawnCardSchema } from "./reading"

export const MAX_MEANING_LENGTH = 5_000

const { name, cardKey, isFreeText, deckId, deckNameText } = drawnCardSchema.shape

/** The user's own entry for a card. It names its card and its deck as a drawn card does. */
export const deckCardContentSchema = z.object({
  name,
  cardKey,
  isFreeText,
  deckId,
  deckNameText,
  /** Empty unless the user has renamed the card. */
  formerNames: formerNamesSchema,
  meaning: createTextSchema(MAX_MEANING_LENGTH).nullable().default(null),
  photo: photoSchema.nullable().default(null),
})

export type DeckCardContent = z.infer<typeof deckCardContentSchema>

export const applyDeckCardDefaults = createDefaultsApplier(deckCardContentSchema)
