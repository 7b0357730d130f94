import { uniqBy } from "es-toolkit/array/uniqBy"
import { z } from "zod"

import { CARD_SYSTEMS } from "@/lib/cards/catalog/cardKeys"
import { normalizeName } from "@/lib/utils/text"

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
export const MAX_DECK_CARD_COUNT = 999
export const MAX_THEME_LENGTH = 24
export const MAX_THEME_COUNT = 10
export const MAX_AUTHOR_LENGTH = 80
const MAX_URL_LENGTH = 2_000
export const MAX_PRICE_LENGTH = 24
export const MAX_SUIT_NAME_LENGTH = 24
export const MAX_FORMER_NAME_COUNT = 20
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/i

const nameSchema = createRequiredTextSchema(MAX_DECK_NAME_LENGTH)
const suitNameSchema = createRequiredTextSchema(MAX_SUIT_NAME_LENGTH).nullable()

/** Earlier names that still identify a deck or a card, the latest first. */
export const formerNamesSchema = z
  .array(nameSchema)
  .max(MAX_FORMER_NAME_COUNT, "tooMany")
  .default([])

export const deckContentSchema = z.object({
  name: nameSchema,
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
  author: createTextSchema(MAX_AUTHOR_LENGTH).nullable().default(null),
  url: createTextSchema(MAX_URL_LENGTH)
    .regex(HTTP_URL_PATTERN, "invalidUrl")
    .nullable()
    .default(null),
  priceText: createTextSchema(MAX_PRICE_LENGTH).nullable().default(null),
  formerNames: formerNamesSchema,
  suitNames: z
    .object({
      wands: suitNameSchema,
      cups: suitNameSchema,
      swords: suitNameSchema,
      pentacles: suitNameSchema,
    })
    .nullable()
    .default(null),
})

export type DeckKind = (typeof DECK_KINDS)[number]
export type DeckStatus = (typeof DECK_STATUSES)[number]
export type DeckContent = z.infer<typeof deckContentSchema>

export const applyDeckDefaults = createDefaultsApplier(deckContentSchema)

/** The distinct `names` other than `currentName`, in order. */
export function listFormerNames(currentName: string, names: string[]): string[] {
  return uniqBy([currentName, ...names], name => normalizeName(name)).slice(1)
}
