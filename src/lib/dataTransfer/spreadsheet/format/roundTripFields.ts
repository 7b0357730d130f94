import { z } from "zod"

import {
  drawnCardSchema,
  readingContentSchema,
  type ReadingContent,
  type ReadingType,
} from "@/lib/records/schemas/reading"
import { convertPlainTextToHtml, extractPlainText } from "@/lib/utils/richText"

// The app's own CSV ends with a column of JSON that holds what the readable cells leave out. The
// reader uses a value from it only if that value still formats to the cell, so an edited cell wins.

const roundTripFieldsSchema = readingContentSchema
  .pick({ occurredAt: true, utcOffsetMinutes: true, type: true, customTypeLabel: true })
  .extend({
    cards: z.array(drawnCardSchema.omit({ id: true }).partial({ order: true })),
    interpretation: z.string().optional(),
  })

export type CsvRoundTripFields = z.infer<typeof roundTripFieldsSchema>
export type CardValues = z.input<typeof roundTripFieldsSchema>["cards"][number]

const SPREAD_NAMES: Record<ReadingType, string> = {
  single: "Single card",
  three: "Three cards",
  celtic_cross: "Celtic cross",
  yes_no: "Yes or no",
  custom: "Custom",
}

export function serializeRoundTripFields(content: ReadingContent): string {
  const { occurredAt, utcOffsetMinutes, type, customTypeLabel, interpretation } = content
  const hasFormatting =
    convertPlainTextToHtml(formatInterpretationCell(interpretation)) !== interpretation
  return JSON.stringify({
    occurredAt,
    utcOffsetMinutes,
    type,
    customTypeLabel,
    cards: content.cards.map(({ id, ...card }) => card),
    interpretation: hasFormatting ? interpretation : undefined,
  } satisfies CsvRoundTripFields)
}

/** Returns null for an empty or damaged cell: the row is then read like anyone else's. */
export function parseRoundTripFields(cell: string): CsvRoundTripFields | null {
  if (cell === "") return null
  try {
    return roundTripFieldsSchema.parse(JSON.parse(cell))
  } catch {
    return null
  }
}

export function formatCardsCell(cards: CardValues[]): string {
  return cards
    .map(({ position, name, reversed }) => {
      const label = position ? `${position}: ${name}` : name
      return reversed ? `${label} (reversed)` : label
    })
    .join("\n")
}

export function formatSpreadCell({
  type,
  customTypeLabel,
}: Pick<ReadingContent, "type" | "customTypeLabel">): string {
  return type === "custom" && customTypeLabel ? customTypeLabel : SPREAD_NAMES[type]
}

export function formatInterpretationCell(html: string): string {
  return extractPlainText(html).trim()
}
