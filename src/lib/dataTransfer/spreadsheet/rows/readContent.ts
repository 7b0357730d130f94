import type { z } from "zod"

import {
  MAX_CARD_COUNT,
  readingContentSchema,
  type ReadingContent,
} from "@/lib/records/schemas/reading"
import { convertPlainTextToHtml } from "@/lib/utils/richText"

import { RowError } from "../format/errors"
import {
  formatInterpretationCell,
  formatSpreadCell,
  parseRoundTripFields,
  type CsvRoundTripFields,
} from "../format/roundTripFields"
import type { SkipReason } from "../format/types"
import { getValue } from "./fieldCells"
import { getCardId } from "./ids"
import { readFollowUpDate, readInstant } from "./readDates"
import { readSpread, type Spread } from "./readSpread"
import { readText } from "./readText"
import { selectCards } from "./selectCards"
import type { RowContext, RowGroup } from "./types"

const SKIP_REASONS_BY_FIELD: Record<string, SkipReason> = {
  utcOffsetMinutes: "invalid_time",
  question: "question_too_long",
  customTypeLabel: "name_too_long",
  deckNameText: "name_too_long",
  cards: "name_too_long",
}

/** Throws a `RowError` if `rows` are not a valid reading. */
export function readContent(rows: RowGroup, context: RowContext): ReadingContent {
  const [firstRow] = rows
  const { fields } = firstRow
  const roundTripFields = parseRoundTripFields(getValue(fields.roundTripFields))
  const { occurredAt, utcOffsetMinutes } = readInstant(firstRow, roundTripFields, context.now)
  const deck = context.findDeck(getValue(fields.deck))
  const cardsByRow = rows.map(row => selectCards(row.fields, roundTripFields, deck, context))
  const cards = cardsByRow.flat()
  const rowLabels = rows.map(
    (row, index) => getValue(row.fields.position) || (cardsByRow[index]?.[0]?.name ?? ""),
  )
  const interpretation = selectInterpretation(
    readText(rows, rowLabels, "interpretation"),
    roundTripFields,
  )
  if (cards.length === 0 && interpretation === "") throw new RowError("no_cards")
  if (cards.length > MAX_CARD_COUNT) throw new RowError("too_many_cards")

  const { type, customTypeLabel } = selectSpread(
    getValue(fields.spread),
    roundTripFields,
    cards.length,
  )
  const { data: content, error } = readingContentSchema.safeParse({
    occurredAt,
    utcOffsetMinutes,
    deckId: deck.deckId,
    deckNameText: deck.deckNameText,
    type,
    customTypeLabel,
    question: getValue(fields.question) || null,
    interpretation,
    notes: readText(rows, rowLabels, "notes") || null,
    followUpDate: readFollowUpDate(rows, context.dateOrder),
    outcome: readText(rows, rowLabels, "outcome") || null,
    cards: cards.map((card, order) => ({ id: getCardId(order), order, ...card })),
    photos: [],
  } satisfies z.input<typeof readingContentSchema>)
  if (content) return content
  throw new RowError(SKIP_REASONS_BY_FIELD[String(error.issues[0]?.path[0])] ?? "text_too_long")
}

function selectInterpretation(text: string, roundTripFields: CsvRoundTripFields | null): string {
  const html = roundTripFields?.interpretation
  return html && formatInterpretationCell(html) === text ? html : convertPlainTextToHtml(text)
}

function selectSpread(
  name: string,
  roundTripFields: CsvRoundTripFields | null,
  cardCount: number,
): Spread {
  if (!roundTripFields || formatSpreadCell(roundTripFields) !== name)
    return readSpread(name, cardCount)
  return { type: roundTripFields.type, customTypeLabel: roundTripFields.customTypeLabel }
}
