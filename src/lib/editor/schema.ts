import type { UseFormReturn } from "react-hook-form"
import { z } from "zod"

import type { DeckReference } from "@/lib/records/deckIdentity"
import type { Photo } from "@/lib/records/schemas/fields"
import {
  drawnCardSchema,
  readingContentSchema,
  type DrawnCard,
  type ReadingType,
} from "@/lib/records/schemas/reading"
import type { RecordedInstant } from "@/lib/time/localTime"

export type SlotCard = Omit<DrawnCard, "id" | "order" | "position">

/** One position of a spread. `position` is "" when it has no label. An empty slot is not saved. */
export type CardSlot = { id: string; position: string; card: SlotCard | null }

export type CustomSpread = { label: string; positions: string[] }

export type ReadingFormValues = {
  time: RecordedInstant
  deck: DeckReference
  question: string
  type: ReadingType
  customTypeLabel: string
  slots: CardSlot[]
  /** Text in the card picker that has not been added yet. It is kept in the draft only. */
  cardLine?: { slotIndex: number; text: string } | null
  interpretation: string
  notes: string
  followUpDate: string | null
  outcome: string
  photos: Photo[]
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
  return z
    .object({
      time: readingContentSchema
        .pick({ occurredAt: true, utcOffsetMinutes: true })
        .refine(({ occurredAt }) => Date.parse(occurredAt) <= latestTime, "futureDate"),
      deck: readingContentSchema.pick({ deckId: true, deckNameText: true }),
      question: shape.question.unwrap(),
      type: shape.type,
      customTypeLabel: z.string(),
      slots: z
        .custom<CardSlot[]>()
        .refine(
          slots => slots.every(slot => !slot.card || isValidPosition(slot.position)),
          "positionTooLong",
        ),
      interpretation: shape.interpretation,
      notes: shape.notes.unwrap(),
      followUpDate: shape.followUpDate,
      outcome: shape.outcome.unwrap(),
      photos: shape.photos,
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
