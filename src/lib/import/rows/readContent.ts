import type { CardSystem } from "@/lib/cards/schema"
import { MAX_CARD_COUNT, readingContentSchema, type ReadingContent } from "@/lib/readings/schema"
import { convertPlainTextToHtml } from "@/lib/text/richText"

import { getValue, joinValues, type FieldCells } from "./fieldCells"
import { readCards } from "./readCards"
import { readFollowUpDate, readInstant } from "./readDates"
import { readSpread, type Spread } from "./readSpread"
import type { RowContext } from "./rowContext"
import type { DateCell } from "../dates/parseDateCell"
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

/** Throws a `RowError` for a row that is not a valid reading. */
export function readContent(
  row: FieldCells,
  date: DateCell | null,
  context: RowContext,
): ReadingContent {
  const exactValues = parseExactValues(getValue(row.exactValues))
  const instant = readInstant(row, date, exactValues, context.now)
  const { cardSystem, ...deckReference } = context.findDeck(getValue(row.deck))
  const cards = selectCards(row, exactValues, cardSystem, context)
  const interpretation = selectInterpretation(joinValues(row.interpretation), exactValues)
  if (cards.length === 0 && interpretation === "") throw new RowError("no_cards")
  if (cards.length > MAX_CARD_COUNT) throw new RowError("too_many_cards")

  const { data: content, error } = readingContentSchema.safeParse({
    ...instant,
    ...deckReference,
    ...selectSpread(getValue(row.spread), exactValues, cards.length),
    question: getValue(row.question) || null,
    interpretation,
    notes: joinValues(row.notes) || null,
    followUpDate: readFollowUpDate(row, context.dateOrder),
    outcome: joinValues(row.outcome) || null,
    cards: cards.map((card, order) => ({ ...card, id: getCardId(order), order })),
    photos: [],
  } satisfies ReadingContent)
  if (content) return content
  throw new RowError(SKIP_REASONS_BY_FIELD[String(error.issues[0]?.path[0])] ?? "text_too_long")
}

function selectCards(
  row: FieldCells,
  exactValues: ExactValues | null,
  cardSystem: CardSystem | null,
  { decks, parseCard }: RowContext,
): CardValues[] {
  if (!exactValues || formatCardsCell(exactValues.cards) !== joinValues(row.cards)) {
    return readCards(row, text => parseCard(text, cardSystem))
  }
  return exactValues.cards.map(card =>
    decks.some(({ id }) => id === card.deckId) ? card : { ...card, deckId: null },
  )
}

function selectInterpretation(text: string, exactValues: ExactValues | null): string {
  const html = exactValues?.interpretation
  return html && formatInterpretationCell(html) === text ? html : convertPlainTextToHtml(text)
}

function selectSpread(name: string, exactValues: ExactValues | null, cardCount: number): Spread {
  if (!exactValues || formatSpreadCell(exactValues) !== name) return readSpread(name, cardCount)
  return { type: exactValues.type, customTypeLabel: exactValues.customTypeLabel }
}
