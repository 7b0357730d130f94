import { z } from "zod"

import { CARD_SYSTEMS } from "@/lib/cards/catalog/cardKeys"
import { createRecordedInstant } from "@/lib/time/localTime"
import { countVisibleCodePoints, sanitizeRichText } from "@/lib/utils/richText"
import { removeUnstorableCharacters } from "@/lib/utils/text"

import { MAX_DECK_NAME_LENGTH } from "./deck"
import { createDefaultsApplier } from "./defaults"
import {
  createIdListSchema,
  createRequiredTextSchema,
  createTextSchema,
  instantSchema,
  photoSchema,
} from "./fields"

export const READING_TYPES = ["single", "three", "celtic_cross", "yes_no", "custom"] as const
export const ANSWERS = ["yes", "no", "unclear"] as const

export const MAX_QUESTION_LENGTH = 500
export const MAX_INTERPRETATION_LENGTH = 10_000
export const MAX_NOTES_LENGTH = 5_000
export const MAX_OUTCOME_LENGTH = 5_000
export const MAX_CARD_NAME_LENGTH = 80
export const MAX_LABEL_LENGTH = 60
export const MAX_CARD_COUNT = 100
export const MAX_READING_PHOTO_COUNT = 6
export const MAX_CARD_NOTE_LENGTH = 1_000
export const MAX_TAG_LENGTH = 40
export const MAX_TAG_COUNT = 20
export const MAX_QUERENT_LENGTH = 60
export const MAX_LAYOUT_COORDINATE = 100
const MAX_CARD_KEY_LENGTH = 80
const MAX_INTERPRETATION_BYTE_COUNT = 200_000
export const MAX_UTC_OFFSET_MINUTES = 14 * 60

/** Such `html` is within both limits, so it need not be parsed or encoded to be measured. */
function isShortHtml(html: string): boolean {
  return html.length <= MAX_INTERPRETATION_LENGTH
}

const interpretationSchema = z
  .string()
  .overwrite(html => sanitizeRichText(removeUnstorableCharacters(html)))
  .refine(
    html => isShortHtml(html) || countVisibleCodePoints(html) <= MAX_INTERPRETATION_LENGTH,
    "tooLong",
  )
  .refine(
    html =>
      isShortHtml(html) || new TextEncoder().encode(html).length <= MAX_INTERPRETATION_BYTE_COUNT,
    "tooMuchFormatting",
  )

const coordinateSchema = z.number().min(-MAX_LAYOUT_COORDINATE).max(MAX_LAYOUT_COORDINATE)

/** `x` and `y` are the centre of the position, in card widths. */
const layoutPositionSchema = z.object({
  label: createTextSchema(MAX_LABEL_LENGTH).nullable(),
  x: coordinateSchema,
  y: coordinateSchema,
  scale: z.number().min(0.5).max(3),
  isSideways: z.boolean(),
})

export const layoutSchema = z
  .array(layoutPositionSchema)
  .min(1, "required")
  .max(MAX_CARD_COUNT, "tooMany")

/** Stored beside `deckNameText`, so that a typed or deleted deck keeps its card names. */
const cardSystemSchema = z.enum(CARD_SYSTEMS).nullable().default(null)

export const drawnCardSchema = z.object({
  id: z.uuid(),
  order: z.int().nonnegative(),
  name: createRequiredTextSchema(MAX_CARD_NAME_LENGTH),
  position: createTextSchema(MAX_LABEL_LENGTH).nullable(),
  reversed: z.boolean(),
  /** Null for a free-text card. A newer app version may sync a key that this catalog lacks. */
  cardKey: z.string().max(MAX_CARD_KEY_LENGTH, "tooLong").nullable(),
  /** The card's second deck. It has none if both `deckId` and `deckNameText` are null. */
  deckId: z.uuid().nullable(),
  deckNameText: createTextSchema(MAX_DECK_NAME_LENGTH).nullable().default(null),
  cardSystem: cardSystemSchema,
  /** The user added the name as written, so it is never resolved to a catalog card. */
  isFreeText: z.boolean().default(false),
  note: createTextSchema(MAX_CARD_NOTE_LENGTH).nullable().default(null),
})

export const readingContentSchema = z.object({
  occurredAt: instantSchema,
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  question: createTextSchema(MAX_QUESTION_LENGTH).nullable(),
  type: z.enum(READING_TYPES),
  customTypeLabel: createTextSchema(MAX_LABEL_LENGTH).nullable(),
  deckId: z.uuid().nullable(),
  deckNameText: createTextSchema(MAX_DECK_NAME_LENGTH).nullable(),
  interpretation: interpretationSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH).nullable(),
  followUpDate: z.iso.date().nullable(),
  outcome: createTextSchema(MAX_OUTCOME_LENGTH).nullable(),
  cards: createIdListSchema(drawnCardSchema, MAX_CARD_COUNT),
  photos: createIdListSchema(photoSchema, MAX_READING_PHOTO_COUNT),
  cardSystem: cardSystemSchema,
  /** A card's `order` is its index in this list. Null means the layout of `type`. */
  layout: layoutSchema.nullable().default(null),
  tags: z.array(createRequiredTextSchema(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT, "tooMany").default([]),
  /** Who the reading was for. Null is the user. */
  querent: createTextSchema(MAX_QUERENT_LENGTH).nullable().default(null),
  isFavorite: z.boolean().default(false),
  answer: z.enum(ANSWERS).nullable().default(null),
})

export type ReadingType = (typeof READING_TYPES)[number]
export type Answer = (typeof ANSWERS)[number]
export type LayoutPosition = z.infer<typeof layoutPositionSchema>
export type DrawnCard = z.infer<typeof drawnCardSchema>
export type ReadingContent = z.infer<typeof readingContentSchema>

export const applyCardDefaults = createDefaultsApplier(drawnCardSchema)
export const applyReadingDefaults = createDefaultsApplier(readingContentSchema)

export function buildEmptyContent(occurredAt: Date): ReadingContent {
  return applyReadingDefaults({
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
  })
}
