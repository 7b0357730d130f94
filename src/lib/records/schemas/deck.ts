import { z } from "zod"

import { CARD_SYSTEMS } from "@/lib/cards/catalog/cardKeys"

import { createDefaultsApplier } from "./defaults"
import {
  createIdListSchema,
  createRequiredTextSchema,
  createTextSchema,
  photoSchema,
} from "./fields"

export const DECK_KINDS = ["tarot", "oracle"] as const
export const DECK_STATUSES = ["owned", "wished"] as const

export const MAX_DECK_NAME_LENGTH = 80
export const MAX_DECK_NOTES_LENGTH = 5_000
export const MAX_DECK_PHOTO_COUNT = 4
const MAX_DECK_CARD_COUNT = 999
export const MAX_THEME_LENGTH = 24
export const MAX_THEME_COUNT = 10

export const deckContentSchema = z.object({
  name: createRequiredTextSchema(MAX_DECK_NAME_LENGTH),
  kind: z.enum(DECK_KINDS),
  status: z.enum(DECK_STATUSES),
  cardSystem: z.enum(CARD_SYSTEMS),
  cardCount: z
    .int("outOfRange")
    .min(1, "outOfRange")
    .max(MAX_DECK_CARD_COUNT, "outOfRange")
    .nullable(),
  themes: z.array(createRequiredTextSchema(MAX_THEME_LENGTH)).max(MAX_THEME_COUNT, "tooMany"),
  notes: createTextSchema(MAX_DECK_NOTES_LENGTH).nullable(),
  photos: createIdListSchema(photoSchema, MAX_DECK_PHOTO_COUNT),
})

export type DeckKind = (typeof DECK_KINDS)[number]
export type DeckStatus = (typeof DECK_STATUSES)[number]
export type DeckContent = z.infer<typeof deckContentSchema>

export const applyDeckDefaults = createDefaultsApplier(deckContentSchema)
