import type { CardParser, OrientedCard } from "@/lib/cards/cardParser"
import { parseNumeral } from "@/lib/cards/catalog/romanNumerals"
import { parseOrientation } from "@/lib/cards/orientation"
import { splitCardLine } from "@/lib/cards/splitCardLine"
import { NO_DECK, type ResolvedDeck } from "@/lib/records/deckIdentity"
import { normalizeName } from "@/lib/utils/text"

import type { RowContext } from "./context"
import { getValue, joinValues, type FieldCell, type FieldCells } from "./fieldCells"
import { assignCardNotes, type RowCards } from "./readText"
import { parseBoolean } from "../format/cellText"
import { RowError } from "../format/errors"
import {
  formatCardNotesCell,
  formatCardsCell,
  type CardValues,
  type CsvRoundTripFields,
} from "../format/roundTripFields"
import type { ColumnField } from "../format/types"

/** Above any valid list. A longer cell is rejected without being parsed. */
const MAX_CARD_LIST_LENGTH = 40_000

const LIST_SEPARATOR = /[,;\n]/
/** Normalized text such as "2", "card 1 card 3" and "1st and 3rd". */
const CARD_NUMBER_LIST = /^(?=.*\d)(?:\d|st|nd|rd|th|cards?|karten?|cart[ae]s?|and|und|y|et| )+$/

/** The exact cards of the app's own CSV, or null if their readable cell has been edited. */
export function readExactCards(
  row: FieldCells,
  fields: CsvRoundTripFields | null,
): RowCards | null {
  if (!fields || formatCardsCell(fields.cards) !== joinValues(row.cards)) return null

  const notesCell = getValue(row.cardNote)
  if (formatCardNotesCell(fields.cards) === notesCell) return { ...fields, unassignedTexts: [] }
  const cards = fields.cards.map(card => ({ ...card, note: null }))
  return { cards, unassignedTexts: [assignCardNotes(cards, notesCell)] }
}

/** Reads the cards of each card column, with the position, orientation and note columns of each. */
export function readCards(
  row: FieldCells,
  readingDeck: ResolvedDeck,
  context: RowContext,
): RowCards {
  const rowDeck = getValue(row.deck) ? context.findDeck(getValue(row.deck)) : readingDeck
  const unassignedTexts: string[] = []

  function createCard(
    card: OrientedCard,
    deck: ResolvedDeck,
    position: string | null = null,
    note: string | null = null,
  ): CardValues {
    const { name, cardKey, isFreeText, reversed } = card
    const { deckId, deckNameText, cardSystem } =
      deck.deckKey === readingDeck.deckKey ? NO_DECK : deck
    return { name, position, reversed, cardKey, deckId, deckNameText, cardSystem, isFreeText, note }
  }

  function applyModifiers(cards: CardValues[], index: number | null): CardValues[] {
    const isOfColumn = ({ column, value }: FieldCell): boolean =>
      column.cardColumnIndex === index && value !== ""
    for (const { value } of row.cardNote?.filter(isOfColumn) ?? []) {
      unassignedTexts.push(assignCardNotes(cards, value))
    }
    return [...(row.upright ?? []), ...(row.reversed ?? [])]
      .filter(isOfColumn)
      .reduce(
        (result, cell) => applyReversals(result, cell, context.getCardParser(rowDeck)),
        applyPositions(cards, getValue(row.position?.filter(isOfColumn))),
      )
  }

  const listedCards = (row.cards ?? []).flatMap(({ column, value }) => {
    if (value.length > MAX_CARD_LIST_LENGTH) throw new RowError("text_too_long")
    // A header such as "Oracle card" names a second deck.
    const hasOwnSystem = column.cardSystem !== null && column.cardSystem !== rowDeck.cardSystem
    const deck = hasOwnSystem ? context.findDeck(column.label ?? column.header) : rowDeck
    const label = column.cardSystem ? null : column.label
    const parser = context.getCardParser(deck)
    const cardDeck = rowDeck.cardSystem ? deck : rowDeck
    const cards = splitCardLine(value, parser).map(({ position, text, note }) =>
      createCard(parser.parseCard(text).card, cardDeck, position ?? label, note),
    )
    return applyModifiers(cards, column.index)
  })
  const splitCards = (row.rank ?? []).flatMap(({ value: rank, column }, index) => {
    if (rank === "") return []
    const card = parseSuitAndRank(
      row.suit?.[index]?.value ?? "",
      rank,
      context.getCardParser(rowDeck),
    )
    return applyModifiers([createCard(card, rowDeck)], column.index)
  })
  return { cards: applyModifiers([...splitCards, ...listedCards], null), unassignedTexts }
}

function parseSuitAndRank(suit: string, rank: string, { parseCard }: CardParser): OrientedCard {
  // Joined like a key, "Cups" and "Queen" expand to the deck's name instead of staying as written.
  const { card } = parseCard(`${suit}_${rank}`)
  if (card.cardKey) return card

  const namedCard = parseCard(rank).card
  const isCompleteName = namedCard.cardKey !== null && parseNumeral(rank) === null
  return isCompleteName ? namedCard : parseCard(`${suit} ${rank}`).card
}

/** `cell` holds one yes or no for each card, or the reversed cards' numbers, positions or names. */
function applyReversals(
  cards: CardValues[],
  { value, column }: FieldCell,
  parser: CardParser,
): CardValues[] {
  if (cards.length === 0) return cards
  const flags = value
    .split(LIST_SEPARATOR)
    .map(item => parseReversedFlag(item.trim(), column.field))
  if (flags.every(flag => flag === false)) return cards
  if (flags.length === cards.length && !flags.includes(null))
    return cards.map((card, index) => (flags[index] ? { ...card, reversed: true } : card))

  // A single yes, or a count, may only summarize the marks in the cards' own cells.
  const markedCount = cards.filter(({ reversed }) => reversed).length
  if (markedCount > 0 && (parseBoolean(value) || value === String(markedCount))) return cards
  const isCount = column.hasCounts && /^\d+$/.test(value)
  if (isCount || column.field === "upright") throw new RowError("invalid_reversal")

  const indexes = CARD_NUMBER_LIST.test(normalizeName(value))
    ? (normalizeName(value).match(/\d+/g) ?? []).map(number => Number(number) - 1)
    : splitCardLine(value, parser).map(({ text }) => findCardIndex(cards, text, parser))
  if (!indexes.every(index => cards[index])) throw new RowError("invalid_reversal")
  return cards.map((card, index) => (indexes.includes(index) ? { ...card, reversed: true } : card))
}

/** `cell` holds one label for each card. Any other text labels the first card. */
function applyPositions(cards: CardValues[], cell: string): CardValues[] {
  if (cell === "") return cards
  const labels = [LIST_SEPARATOR, "/"]
    .map(separator => cell.split(separator))
    .find(items => items.length === cards.length) ?? [cell]
  return cards.map((card, index) => ({ ...card, position: labels[index]?.trim() || card.position }))
}

function findCardIndex(cards: CardValues[], text: string, { parseCard }: CardParser): number {
  const { cardKey } = parseCard(text).card
  const isNamed = (name: string | null): boolean =>
    normalizeName(name ?? "") === normalizeName(text)
  return cards.findIndex(
    card => isNamed(card.position) || (cardKey ? card.cardKey === cardKey : isNamed(card.name)),
  )
}

/** In an upright column, no means reversed. */
function parseReversedFlag(text: string, field: ColumnField): boolean | null {
  const orientation = text === "" ? "upright" : parseOrientation(text)
  if (orientation) return orientation === "reversed"
  const flag = parseBoolean(text)
  return flag === null ? null : flag === (field === "reversed")
}
