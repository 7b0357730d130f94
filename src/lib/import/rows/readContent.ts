import type { CardSystem } from "@/lib/cards/schema"
import { MAX_CARD_COUNT, readingContentSchema, type ReadingContent } from "@/lib/readings/schema"
import { convertPlainTextToHtml } from "@/lib/text/richText"

import { getValue, joinValues, type FieldCells } from "./fieldCells"
import { readCards } from "./readCards"
import { readFollowUpDate, readInstant } from "./readDates"
import { readSpread, type Spread } from "./readSpread"
import { readText } from "./readText"
import type { RowContext, RowGroup } from "./schema"
import {
  formatCardsCell,
  formatInterpretationCell,
  formatSpreadCell,
  parseExactValues,
  type CardValues,
  type ExactValues,
} from "../exactValues"
import { getCardId } from "../ids"
import { RowError } from "../RowError"
import type { SkipReason } from "../schema"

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
  const exactValues = parseExactValues(getValue(fields.exactValues))
  const { occurredAt, utcOffsetMinutes } = readInstant(firstRow, exactValues, context.now)
  const { deckId, deckNameText, cardSystem } = context.findDeck(getValue(fields.deck))
  const cards = rows.flatMap(row => selectCards(row.fields, exactValues, cardSystem, context))
  const interpretation = selectInterpretation(readText(rows, "interpretation"), exactValues)
  if (cards.length === 0 && interpretation === "") throw new RowError("no_cards")
  if (cards.length > MAX_CARD_COUNT) throw new RowError("too_many_cards")

  const { type, customTypeLabel } = selectSpread(getValue(fields.spread), exactValues, cards.length)
  const { data: content, error } = readingContentSchema.safeParse({
    occurredAt,
    utcOffsetMinutes,
    deckId,
    deckNameText,
    type,
    customTypeLabel,
    question: getValue(fields.question) || null,
    interpretation,
    notes: readText(rows, "notes") || null,
    followUpDate: readFollowUpDate(fields, context.dateOrder),
    outcome: readText(rows, "outcome") || null,
    cards: cards.map((card, order) => ({ id: getCardId(order), order, ...card })),
    photos: [],
  } satisfies ReadingContent)
  if (content) return content
  throw new RowError(SKIP_REASONS_BY_FIELD[String(error.issues[0]?.path[0])] ?? "text_too_long")
}

function selectCards(
  row: FieldCells,
  exactValues: ExactValues | null,
  cardSystem: CardSystem | null,
  context: RowContext,
): CardValues[] {
  if (!exactValues || formatCardsCell(exactValues.cards) !== joinValues(row.cards)) {
    return readCards(row, cardSystem, context)
  }
  return exactValues.cards.map(card => linkSecondDeck(card, context))
}

/** Finds the card's second deck by id, then by name. An unknown deck is kept like a deleted one. */
function linkSecondDeck(card: CardValues, context: RowContext): CardValues {
  if (context.decks.some(({ id }) => id === card.deckId)) return card
  if (card.deckNameText === null) return { ...card, deckId: null }
  return { ...card, deckId: context.findDeck(card.deckNameText).deckId ?? card.deckId }
}

function selectInterpretation(text: string, exactValues: ExactValues | null): string {
  const html = exactValues?.interpretation
  return html && formatInterpretationCell(html) === text ? html : convertPlainTextToHtml(text)
}

function selectSpread(name: string, exactValues: ExactValues | null, cardCount: number): Spread {
  if (!exactValues || formatSpreadCell(exactValues) !== name) return readSpread(name, cardCount)
  return { type: exactValues.type, customTypeLabel: exactValues.customTypeLabel }
}
