import type { UseFormReturn } from "react-hook-form"
import { z } from "zod"

import type { DeckReference } from "@/lib/records/deckIdentity"
import {
  type ReadingContent,
  drawnCardSchema,
  readingContentSchema,
  type DrawnCard,
} from "@/lib/records/schemas/reading"
import type { ReadingSpread } from "@/lib/spreads/readingLayout"
import type { RecordedInstant } from "@/lib/time/localTime"

import type { PickerState } from "./pickerState"

/** A card's label is not part of it, because the label stays when the card moves. */
export type FormCard = Omit<DrawnCard, "position"> & {
  /** Draft only: the typed text that was expanded to `name`. */
  shorthand?: string
}

/** The spread and its cards. A change of spread replaces only the fields of `ReadingSpread`. */
export type SpreadValues<Card = FormCard> = ReadingSpread & {
  /** Sorted by `order`, which is distinct. */
  cards: Card[]
  /** By `order`: the labels that the user typed, which override those of `layout`. */
  typedLabels: Record<number, string>
}

export type CardView = Omit<FormCard, "note">

/** It lacks the notes, so the type check rejects writing it back to the form. */
export type SpreadView = SpreadValues<CardView>

/** The fields that the form holds in another shape. It carries every other field unchanged. */
type ConvertedField = keyof RecordedInstant | keyof DeckReference | keyof SpreadValues

export type ReadingFormValues = Omit<ReadingContent, ConvertedField> &
  SpreadValues & {
    time: RecordedInstant
    deck: DeckReference
    question: string
    notes: string
    outcome: string
    /** Draft only: the custom spreads that this edit replaced, which the chooser offers again. */
    formerSpreads?: ReadingSpread[]
    pickerState?: PickerState | null
  }

export type ReadingForm = UseFormReturn<ReadingFormValues>

export function isValidPosition(position: string | null): boolean {
  return drawnCardSchema.shape.position.safeParse(position).success
}

export function isValidCardNote(note: string | null): boolean {
  return drawnCardSchema.shape.note.safeParse(note).success
}

/** The first card with an invalid label or note. `message` is a key under `validation`. */
export function findInvalidCard(values: SpreadValues): { card: FormCard; message: string } | null {
  for (const card of values.cards) {
    if (!isValidPosition(values.typedLabels[card.order] ?? null))
      return { card, message: "positionTooLong" }
    if (!isValidCardNote(card.note)) return { card, message: "cardNoteTooLong" }
  }
  return null
}

const { shape } = readingContentSchema
const { occurredAt, utcOffsetMinutes, deckId, deckNameText, cardSystem, ...contentFields } =
  readingContentSchema.required().shape

/** Every field but `time`, whose limit depends on the clock. */
const FORM_FIELDS = {
  ...contentFields,
  deck: z.object({ deckId, deckNameText, cardSystem }),
  question: shape.question.unwrap(),
  customTypeLabel: shape.customTypeLabel.unwrap(),
  layout: shape.layout.unwrap().unwrap(),
  cards: z.custom<FormCard[]>(),
  typedLabels: z.custom<SpreadValues["typedLabels"]>(),
  notes: shape.notes.unwrap(),
  outcome: shape.outcome.unwrap(),
}

/** `latestTime` is in milliseconds since the Unix epoch. */
export function createReadingFormSchema(
  latestTime: number,
): z.ZodType<ReadingFormValues, ReadingFormValues> {
  const timeSchema = z
    .object({ occurredAt, utcOffsetMinutes })
    .refine(time => Date.parse(time.occurredAt) <= latestTime, "futureDate")

  return z
    .object({ ...FORM_FIELDS, time: timeSchema })
    .refine(values => values.interpretation !== "" || values.cards.length > 0, {
      path: ["cards"],
      message: "emptyReading",
    })
    .superRefine((values, context) => {
      const message = findInvalidCard(values)?.message
      if (message) context.addIssue({ code: "custom", path: ["cards"], message })
    })
}
