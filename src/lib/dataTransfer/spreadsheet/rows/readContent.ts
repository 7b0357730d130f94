import { MAX_DECK_NAME_LENGTH } from "@/lib/records/schemas/deck"
import {
  MAX_CARD_NAME_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_INTERPRETATION_LENGTH,
  type DrawnCard,
  MAX_CARD_COUNT,
  MAX_NOTES_LENGTH,
  MAX_OUTCOME_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_TAG_COUNT,
  MAX_UTC_OFFSET_MINUTES,
  type ReadingContent,
} from "@/lib/records/schemas/reading"
import { convertPlainTextToHtml } from "@/lib/utils/richText"
import { exceedsLength } from "@/lib/utils/text"

import type { RowContext } from "./context"
import { getValue, joinLines, joinValues, listDistinctCells, type RowGroup } from "./fieldCells"
import { getCardId } from "./ids"
import { readCards, readExactCards } from "./readCards"
import { readFollowUpDate, readInstant } from "./readDates"
import { readSpread } from "./readSpread"
import { readSharedText } from "./readText"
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

const SELF_PATTERN = /^(?:me|myself|self|ich|mich|selbst|yo|m[ií]|moi)$/i

/** Throws a `RowError` if `rows` are not a valid reading. */
export function readContent(rows: RowGroup, context: RowContext): ReadingContent {
  if (rows.length > MAX_CARD_COUNT + 1) throw new RowError("too_many_cards")
  const [{ fields, dateRemark }] = rows
  const exact = parseRoundTripFields(getValue(fields.roundTripFields))
  const { occurredAt, utcOffsetMinutes } = readInstant(rows[0], exact, context.now)
  if (Math.abs(utcOffsetMinutes) > MAX_UTC_OFFSET_MINUTES) throw new RowError("invalid_time")
  const deck = context.findDeck(getValue(fields.deck))
  const cardsByRow = rows.map(
    ({ fields: row }) =>
      (exact && readExactCards(row, exact.cards)) ?? readCards(row, deck, context),
  )
  const sharedText = readSharedText(rows, cardsByRow, "interpretation")
  const notes = readSharedText(rows, cardsByRow, "notes")
  const outcome = readSharedText(rows, cardsByRow, "outcome")
  const text = joinLines([sharedText, ...cardsByRow.flatMap(row => row.unassignedTexts)])
  const cards = cardsByRow.flatMap(row => row.cards)
  if (cards.length === 0 && text === "") throw new RowError("no_cards")
  if (cards.length > MAX_CARD_COUNT) throw new RowError("too_many_cards")
  checkLength(text.replaceAll("\n", ""), MAX_INTERPRETATION_LENGTH, "text_too_long")

  const spreadName = getValue(fields.spread)
  const spreadCards = cards.filter(({ position }) => !position || !hasTrait(position, "extraCard"))
  const isExactSpread = exact && formatSpreadCell(exact) === spreadName
  const spread = isExactSpread ? exact : readSpread(spreadName, spreadCards.length)
  const tagsText = joinLines(listDistinctCells(rows, "tags").map(cell => cell.value))
  const tags = exact?.tags.join(", ") === tagsText ? exact.tags : parseTags(tagsText)
  if (tags.length > MAX_TAG_COUNT) throw new RowError("text_too_long")
  const [followUp, ...otherFollowUps] = listDistinctCells(rows, "followUpDate")
  const [querent, ...otherQuerents] = listDistinctCells(rows, "querent")
  const [answer, ...otherAnswers] = listDistinctCells(rows, "answer")
  const extras = joinValues([...otherFollowUps, ...otherQuerents, ...otherAnswers])
  const html = exact?.interpretation
  const isExactHtml = html && formatInterpretationCell(html) === text
  const isExactDeck =
    exact && !deck.isInCollection && (exact.deckNameText ?? deck.deckNameText) === deck.deckNameText
  return {
    occurredAt,
    utcOffsetMinutes,
    deckId: deck.deckId,
    deckNameText: checkLength(deck.deckNameText, MAX_DECK_NAME_LENGTH, "name_too_long"),
    cardSystem: isExactDeck ? exact.cardSystem : deck.cardSystem,
    type: spread.type,
    customTypeLabel: checkLength(spread.customTypeLabel, MAX_LABEL_LENGTH, "name_too_long"),
    layout: exact?.type === spread.type ? exact.layout : null,
    question: checkLength(getValue(fields.question), MAX_QUESTION_LENGTH, "question_too_long"),
    interpretation: isExactHtml ? html : convertPlainTextToHtml(text),
    notes: checkLength(joinLines([dateRemark, notes, extras]), MAX_NOTES_LENGTH, "text_too_long"),
    followUpDate: followUp ? readFollowUpDate(followUp.value, context.dateOrder) : null,
    outcome: checkLength(outcome, MAX_OUTCOME_LENGTH, "text_too_long"),
    tags,
    querent: querent && (exact || !SELF_PATTERN.test(querent.value)) ? querent.value : null,
    isFavorite: listDistinctCells(rows, "isFavorite").some(cell => parseBoolean(cell.value)),
    answer: answer ? parseAnswer(answer.value) : null,
    cards: cards.map((card, index) => buildDrawnCard(card, index, context)),
    photos: [],
  }
}

/** Returns `text`, or null if it is empty. Takes a fraction of the time of the schema. */
function checkLength(text: string | null, maxLength: number, reason: SkipReason): string | null {
  if (exceedsLength(text, maxLength)) throw new RowError(reason)
  return text || null
}

function buildDrawnCard(card: CardValues, index: number, { deckIds }: RowContext): DrawnCard {
  checkLength(card.name, MAX_CARD_NAME_LENGTH, "name_too_long")
  checkLength(card.position, MAX_LABEL_LENGTH, "name_too_long")
  checkLength(card.deckNameText, MAX_DECK_NAME_LENGTH, "name_too_long")
  // A `deckId` from another journal would count as a deleted deck, which the editor never offers.
  const deckId = card.deckId && deckIds.has(card.deckId) ? card.deckId : null
  return { id: getCardId(index), order: index, ...card, deckId }
}
