import type { z } from "zod"

import { MAX_DECK_NAME_LENGTH } from "@/lib/records/schemas/deck"
import {
  MAX_CARD_NAME_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_INTERPRETATION_LENGTH,
  type DrawnCard,
  MAX_CARD_COUNT,
  readingContentSchema,
  type ReadingContent,
} from "@/lib/records/schemas/reading"
import { convertPlainTextToHtml } from "@/lib/utils/richText"
import { countCodePoints } from "@/lib/utils/text"

import { parseAnswer, parseBoolean, parseTags } from "../format/cellText"
import { RowError } from "../format/errors"
import { hasTrait } from "../format/headerFields"
import {
  formatInterpretationCell,
  formatSpreadCell,
  parseRoundTripFields,
  type CardValues,
} from "../format/roundTripFields"
import type { SkipReason } from "../format/types"
import type { RowContext } from "./context"
import { getValue, joinLines, type RowGroup } from "./fieldCells"
import { getCardId } from "./ids"
import { readCards, readExactCards } from "./readCards"
import { readFollowUpDate, readInstant } from "./readDates"
import { readSpread } from "./readSpread"
import { readSharedText } from "./readText"

const SELF_PATTERN = /^(?:me|myself|self|ich|mich|selbst|yo|m[ií]|moi)$/i
const SKIP_REASONS_BY_FIELD: Record<string, SkipReason> = {
  utcOffsetMinutes: "invalid_time",
  question: "question_too_long",
  customTypeLabel: "name_too_long",
  deckNameText: "name_too_long",
}

/** Throws a `RowError` if `rows` are not a valid reading. */
export function readContent(rows: RowGroup, context: RowContext): ReadingContent {
  if (rows.length > MAX_CARD_COUNT + 1) throw new RowError("too_many_cards")
  const [{ fields, dateRemark }] = rows
  const exact = parseRoundTripFields(getValue(fields.roundTripFields))
  const { occurredAt, utcOffsetMinutes } = readInstant(rows[0], exact, context.now)
  const deck = context.findDeck(getValue(fields.deck))
  const cardsByRow = rows.map(
    row => readExactCards(row.fields, exact) ?? readCards(row.fields, deck, context),
  )
  const sharedText = readSharedText(rows, cardsByRow, "interpretation")
  const notes = joinLines([dateRemark, readSharedText(rows, cardsByRow, "notes")])
  const outcome = readSharedText(rows, cardsByRow, "outcome")
  const text = joinLines([sharedText, ...cardsByRow.flatMap(row => row.unassignedTexts)])
  const cards = cardsByRow.flatMap(row => row.cards)
  if (cards.length === 0 && text === "") throw new RowError("no_cards")
  if (cards.length > MAX_CARD_COUNT) throw new RowError("too_many_cards")

  const spreadName = getValue(fields.spread)
  const spreadCards = cards.filter(({ position }) => !position || !hasTrait(position, "extraCard"))
  const { type, customTypeLabel } =
    exact && formatSpreadCell(exact) === spreadName
      ? exact
      : readSpread(spreadName, spreadCards.length)
  const tagsText = joinLines(fields.tags?.map(cell => cell.value) ?? [])
  const querent = getValue(fields.querent)
  const html = exact?.interpretation
  const isExactDeck =
    exact && !deck.isInCollection && (exact.deckNameText ?? deck.deckNameText) === deck.deckNameText
  const { data: content, error } = readingContentSchema.safeParse({
    occurredAt,
    utcOffsetMinutes,
    deckId: deck.deckId,
    deckNameText: deck.deckNameText,
    cardSystem: isExactDeck ? exact.cardSystem : deck.cardSystem,
    type,
    customTypeLabel,
    layout: exact?.type === type ? exact.layout : null,
    question: getValue(fields.question) || null,
    interpretation: html && formatInterpretationCell(html) === text ? html : "",
    notes: notes || null,
    followUpDate: readFollowUpDate(rows, context.dateOrder),
    outcome: outcome || null,
    tags: exact?.tags.join(", ") === tagsText ? exact.tags : parseTags(tagsText),
    querent: querent === "" || (!exact && SELF_PATTERN.test(querent)) ? null : querent,
    isFavorite: fields.isFavorite && parseBoolean(getValue(fields.isFavorite)) === true,
    answer: fields.answer && parseAnswer(getValue(fields.answer)),
    cards: [],
    photos: [],
  } satisfies z.input<typeof readingContentSchema>)
  if (!content || countCodePoints(text.replaceAll("\n", "")) > MAX_INTERPRETATION_LENGTH) {
    throw new RowError(SKIP_REASONS_BY_FIELD[String(error?.issues[0]?.path[0])] ?? "text_too_long")
  }
  // Both are valid by construction but for their lengths, and are the slowest part of the schema.
  content.interpretation ||= convertPlainTextToHtml(text)
  content.cards = cards.map(buildDrawnCard)
  return content
}

function buildDrawnCard(card: CardValues, index: number): DrawnCard {
  const isTooLong =
    countCodePoints(card.name) > MAX_CARD_NAME_LENGTH ||
    countCodePoints(card.position ?? "") > MAX_LABEL_LENGTH ||
    countCodePoints(card.deckNameText ?? "") > MAX_DECK_NAME_LENGTH
  if (isTooLong) throw new RowError("name_too_long")
  return { id: getCardId(index), order: index, ...card }
}
