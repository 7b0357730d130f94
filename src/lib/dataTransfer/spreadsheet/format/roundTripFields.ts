import { z } from "zod"

import {
  drawnCardSchema,
  readingContentSchema,
  type ReadingContent,
  type ReadingType,
} from "@/lib/records/schemas/reading"
import { formatRecordedDate, getRecordedTime } from "@/lib/time/localTime"
import { extractPlainText } from "@/lib/utils/richText"

// The app's own CSV ends with a column of JSON that holds what the readable cells leave out. The
// reader uses a value from it only if that value still formats to the cell, so an edited cell wins.

const roundTripFieldsSchema = readingContentSchema
  .pick({
    occurredAt: true,
    utcOffsetMinutes: true,
    type: true,
    customTypeLabel: true,
    layout: true,
    tags: true,
    cardSystem: true,
  })
  .extend({
    cards: z.array(drawnCardSchema.omit({ id: true }).partial({ order: true })),
    interpretation: readingContentSchema.shape.interpretation.optional(),
    deckNameText: z.string().nullish(),
  })

export const ROUND_TRIP_KEYS = roundTripFieldsSchema.keyof().options

export type CsvRoundTripFields = z.infer<typeof roundTripFieldsSchema>
export type CardValues = CsvRoundTripFields["cards"][number]

const SPREAD_NAMES: Record<ReadingType, string> = {
  single: "Single card",
  three: "Three cards",
  celtic_cross: "Celtic cross",
  yes_no: "Yes or no",
  custom: "Custom",
}

/** The readable cell of each field. */
export const CELL_FORMATTERS = {
  date: formatRecordedDate,
  time: content => getRecordedTime(content).format("HH:mm"),
  question: content => content.question ?? "",
  spread: formatSpreadCell,
  deck: content => content.deckNameText ?? "",
  cards: content => formatCardsCell(content.cards),
  interpretation: content => formatInterpretationCell(content.interpretation),
  notes: content => content.notes ?? "",
  followUpDate: content => content.followUpDate ?? "",
  outcome: content => content.outcome ?? "",
  cardNote: content => formatCardNotesCell(content.cards),
  tags: content => content.tags.join(", "),
  querent: content => content.querent ?? "",
  isFavorite: content => (content.isFavorite ? "yes" : ""),
  answer: content => content.answer ?? "",
} satisfies Record<string, (content: ReadingContent) => string>

/** Returns null for an empty or damaged cell: the row is then parsed from its readable cells. */
export function parseRoundTripFields(cell: string): CsvRoundTripFields | null {
  if (cell === "") return null
  try {
    return roundTripFieldsSchema.parse(JSON.parse(cell))
  } catch {
    return null
  }
}

export function formatCardsCell(cards: CardValues[]): string {
  const formatCard = ({ position, name, reversed }: CardValues): string =>
    `${position ? `${position}: ` : ""}${name}${reversed ? " (reversed)" : ""}`
  return cards.map(formatCard).join("\n")
}

export function formatCardNotesCell(cards: CardValues[]): string {
  return cards
    .flatMap(({ name, note }) => (note ? `${name}: ${note.replace(/\s+/g, " ")}` : []))
    .join("\n")
}

export function formatSpreadCell(spread: Pick<ReadingContent, "type" | "customTypeLabel">): string {
  return (spread.type === "custom" && spread.customTypeLabel) || SPREAD_NAMES[spread.type]
}

export function formatInterpretationCell(html: string): string {
  return extractPlainText(html).trim()
}
