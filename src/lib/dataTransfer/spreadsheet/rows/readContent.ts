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
import { getValue, joinLines, joinValues, listDistinctCells, type RowGroup } from "./fieldCells"
import { getCardId } from "./ids"
import { readCards, readExactCards } from "./readCards"
import { readFollowUpDate, readInstant } from "./readDates"
import { readSpread } from "./readSpread"
import { readSharedText } from "./readText"

const SELF_PATTERN = /^(?:me|myself|self|ich|mich|selbst|yo|m[ií]|moi)$/i

/** Throws a `RowError` if `rows` are not a valid reading. */
export function readContent(rows: RowGroup, context: RowContext): ReadingContent {
  if (rows.length > MAX_CARD_COUNT + 1) throw new RowError("too_many_cards")
  const [{ fields, dateRemark }] = rows
  const exact = parseRoundTripFields(getValue(fields.roundTripFields))
  const { occurredAt, utcOffsetMinutes } = readInstant(rows[0], exact, context.now)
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
  if (exceedsLength(text.replaceAll("\n", ""), MAX_INTERPRETATION_LENGTH))
    throw new RowError("text_too_long")

  const spreadName = getValue(fields.spread)
  const spreadCards = cards.filter(({ position }) => !position || !hasTrait(position, "extraCard"))
  const isExactSpread = exact && formatSpreadCell(exact) === spreadName
  const spread = isExactSpread ? exact : readSpread(spreadName, spreadCards.length)
  const tagsText = joinLines(listDistinctCells(rows, "tags").map(cell => cell.value))
  const [followUp, ...otherFollowUps] = listDistinctCells(rows, "followUpDate")
  const [querent, ...otherQuerents] = listDistinctCells(rows, "querent")
  const [answer, ...otherAnswers] = listDistinctCells(rows, "answer")
  const otherValues = joinValues([...otherFollowUps, ...otherQuerents, ...otherAnswers])
  const html = exact?.interpretation
  const isExactHtml = html && formatInterpretationCell(html) === text
  const isExactDeck =
    exact && !deck.isInCollection && (exact.deckNameText ?? deck.deckNameText) === deck.deckNameText
  const content: ReadingContent = {
    occurredAt,
    utcOffsetMinutes,
    deckId: deck.deckId,
    deckNameText: deck.deckNameText,
    cardSystem: isExactDeck ? exact.cardSystem : deck.cardSystem,
    type: spread.type,
    customTypeLabel: spread.customTypeLabel,
    layout: exact?.type === spread.type ? exact.layout : null,
    question: getValue(fields.question) || null,
    interpretation: isExactHtml ? html : convertPlainTextToHtml(text),
    notes: joinLines([dateRemark, notes, otherValues]) || null,
    followUpDate: followUp ? readFollowUpDate(followUp.value, context.dateOrder) : null,
    outcome: outcome || null,
    tags: exact?.tags.join(", ") === tagsText ? exact.tags : parseTags(tagsText),
    querent: querent && (exact || !SELF_PATTERN.test(querent.value)) ? querent.value : null,
    isFavorite: listDistinctCells(rows, "isFavorite").some(cell => parseBoolean(cell.value)),
    answer: answer ? parseAnswer(answer.value) : null,
    cards: cards.map((card, index) => buildDrawnCard(card, index, context)),
    photos: [],
  }
  const reason = findExceededLimit(content)
  if (reason) throw new RowError(reason)
  return content
}

/** The limits that a cell can exceed. Checking these takes a fraction of the schema's time. */
function findExceededLimit(content: ReadingContent): SkipReason | null {
  if (Math.abs(content.utcOffsetMinutes) > MAX_UTC_OFFSET_MINUTES) return "invalid_time"
  if (exceedsLength(content.question, MAX_QUESTION_LENGTH)) return "question_too_long"
  if (exceedsLength(content.customTypeLabel, MAX_LABEL_LENGTH)) return "name_too_long"
  if (exceedsLength(content.deckNameText, MAX_DECK_NAME_LENGTH)) return "name_too_long"
  if (exceedsLength(content.notes, MAX_NOTES_LENGTH)) return "text_too_long"
  if (exceedsLength(content.outcome, MAX_OUTCOME_LENGTH)) return "text_too_long"
  return content.tags.length > MAX_TAG_COUNT ? "text_too_long" : null
}

function buildDrawnCard(card: CardValues, index: number, { deckIds }: RowContext): DrawnCard {
  const isTooLong =
    exceedsLength(card.name, MAX_CARD_NAME_LENGTH) ||
    exceedsLength(card.position, MAX_LABEL_LENGTH) ||
    exceedsLength(card.deckNameText, MAX_DECK_NAME_LENGTH)
  if (isTooLong) throw new RowError("name_too_long")
  // A `deckId` from another journal would count as a deleted deck, which the editor never offers.
  const deckId = card.deckId && deckIds.has(card.deckId) ? card.deckId : null
  return { id: getCardId(index), order: index, ...card, deckId }
}
