import type { UseFormReturn } from "react-hook-form"
import { z } from "zod"

import type { DeckReference } from "@/lib/records/deckIdentity"
import {
  type ReadingContent,
  drawnCardSchema,
  readingContentSchema,
  type DrawnCard,
} from "@/lib/records/schemas/reading"
import type { RecordedInstant } from "@/lib/time/localTime"

export type SlotCard = Omit<DrawnCard, "id" | "order" | "position">

/** One position of a spread. `position` is "" when it has no label. An empty slot is not saved. */
export type CardSlot = { id: string; position: string; card: SlotCard | null }

export type CustomSpread = { label: string; positions: string[] }

/** The fields that the form holds in another shape. It carries every other field unchanged. */
type ConvertedField = keyof RecordedInstant | keyof DeckReference | "cards"

export type ReadingFormValues = Omit<ReadingContent, ConvertedField> & {
  time: RecordedInstant
  deck: DeckReference
  question: string
  customTypeLabel: string
  slots: CardSlot[]
  /** Text in the card picker that has not been added yet. It is kept in the draft only. */
  cardLine?: { slotIndex: number; text: string } | null
  notes: string
  outcome: string
}

export type ReadingForm = UseFormReturn<ReadingFormValues>

export function isValidPosition(position: string | null): boolean {
  return drawnCardSchema.shape.position.safeParse(position).success
}

/** `latestTime` is in milliseconds since the Unix epoch. */
export function createReadingFormSchema(
  latestTime: number,
): z.ZodType<ReadingFormValues, ReadingFormValues> {
  const { shape } = readingContentSchema
  const {
    occurredAt,
    utcOffsetMinutes,
    deckId,
    deckNameText,
    cardSystem,
    cards,
    ...unconvertedFields
  } = readingContentSchema.required().shape
  return z
    .object({
      ...unconvertedFields,
      time: z
        .object({ occurredAt, utcOffsetMinutes })
        .refine(time => Date.parse(time.occurredAt) <= latestTime, "futureDate"),
      deck: z.object({ deckId, deckNameText, cardSystem }),
      question: shape.question.unwrap(),
      customTypeLabel: z.string(),
      slots: z
        .custom<CardSlot[]>()
        .refine(
          slots => slots.every(slot => !slot.card || isValidPosition(slot.position)),
          "positionTooLong",
        ),
      notes: shape.notes.unwrap(),
      outcome: shape.outcome.unwrap(),
    })
    .refine(
      // For any other type the label's field is hidden and its value is not saved.
      values =>
        values.type !== "custom" || shape.customTypeLabel.safeParse(values.customTypeLabel).success,
      { path: ["customTypeLabel"], message: "tooLong" },
    )
    .refine(values => values.interpretation !== "" || values.slots.some(slot => slot.card), {
      path: ["slots"],
      message: "emptyReading",
    })
}
