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
export type FormCard = Omit<DrawnCard, "position">

export type CustomSpread = { label: string; positions: string[] }

/** The spread and its cards. A change of spread replaces only the fields of `ReadingSpread`. */
export type SpreadValues = ReadingSpread & {
  /** Sorted by `order`, which is distinct. */
  cards: FormCard[]
  /** By `order`: the labels that the user typed, which override those of `layout`. */
  typedLabels: Record<number, string>
}

/** The fields that the form holds in another shape. It carries every other field unchanged. */
type ConvertedField = keyof RecordedInstant | keyof DeckReference | keyof SpreadValues

export type ReadingFormValues = Omit<ReadingContent, ConvertedField> &
  SpreadValues & {
    time: RecordedInstant
    deck: DeckReference
    question: string
    notes: string
    outcome: string
    pickerState?: PickerState | null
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
      layout: shape.layout.unwrap().unwrap(),
      cards: z.custom<FormCard[]>(),
      typedLabels: z
        .custom<SpreadValues["typedLabels"]>()
        .refine(labels => Object.values(labels).every(isValidPosition), "positionTooLong"),
      notes: shape.notes.unwrap(),
      outcome: shape.outcome.unwrap(),
    })
    .refine(
      // For any other type the label's field is hidden and its value is not saved.
      values =>
        values.type !== "custom" || shape.customTypeLabel.safeParse(values.customTypeLabel).success,
      { path: ["customTypeLabel"], message: "tooLong" },
    )
    .refine(values => values.interpretation !== "" || values.cards.length > 0, {
      path: ["cards"],
      message: "emptyReading",
    })
}
