import type { CardParser } from "@/lib/cards/cardParser"
import { parseNumeral } from "@/lib/cards/catalog/romanNumerals"
import { parseOrientation } from "@/lib/cards/orientation"
import { splitCardLine } from "@/lib/cards/splitCardLine"
import { NO_DECK, pickDeckReference, type ResolvedDeck } from "@/lib/records/deckIdentity"
import { normalizeName } from "@/lib/utils/text"

import type { RowContext } from "./context"
import { getValue, joinValues, type FieldCell, type FieldCells } from "./fieldCells"
import { assignCardNotes, type RowCards } from "./readText"
import { parseBoolean } from "../format/cellText"
import { RowError } from "../format/errors"
import { formatCardNotesCell, formatCardsCell, type CardValues } from "../format/roundTripFields"

/** Above any valid list. A longer cell is rejected without being parsed. */
const MAX_CARD_LIST_LENGTH = 40_000

const LIST_SEPARATOR = /[,;\n]/
/** Normalized text such as "2", "card 1 card 3" and "1st and 3rd". */
const CARD_NUMBER_LIST = /^(?=.*\d)(?:\d|st|nd|rd|th|cards?|karten?|cart[ae]s?|and|und|y|et| )+$/

/** The exact cards of the app's own CSV, or null if their readable cell has been edited. */
export function readExactCards(row: FieldCells, exactCards: CardValues[]): RowCards | null {
  if (formatCardsCell(exactCards) !== joinValues(row.cards)) return null

  const notes = getValue(row.cardNote)
  if (formatCardNotesCell(exactCards) === notes) return { cards: exactCards, unassignedTexts: [] }
  const cards = exactCards.map(card => ({ ...card, note: null }))
  return { cards, unassignedTexts: [assignCardNotes(cards, notes)] }
}

/** Reads the cards of each card column, with the position, orientation and note columns of each. */
export function readCards(row: FieldCells, mainDeck: ResolvedDeck, context: RowContext): RowCards {
  const rowDeck = getValue(row.deck) ? context.findDeck(getValue(row.deck)) : mainDeck
  const { cardNote = [], position = [], upright = [], reversed = [] } = row
  const modifierCells = cardNote.concat(position, upright, reversed)
  const unassignedTexts: string[] = []

  function applyModifiers(cards: CardValues[], cardColumnIndex: number | null): CardValues[] {
    for (const cell of modifierCells) {
      if (cell.column.cardColumnIndex !== cardColumnIndex || cell.value === "") continue
      if (cardNote.includes(cell)) unassignedTexts.push(assignCardNotes(cards, cell.value))
      else if (position.includes(cell)) cards = applyPositions(cards, cell.value)
      else cards = applyReversals(cards, cell, context.getCardParser(rowDeck))
    }
    return cards
  }

  function readColumn({ column, value }: FieldCell): CardValues[] {
    if (value.length > MAX_CARD_LIST_LENGTH) throw new RowError("text_too_long")
    // A header such as "Oracle card" names a second deck.
    const hasOwnSystem = column.cardSystem !== null && column.cardSystem !== rowDeck.cardSystem
    const deck = hasOwnSystem ? context.findDeck(column.label ?? column.header) : rowDeck
    const cardDeck = rowDeck.cardSystem ? deck : rowDeck
    const secondDeck = cardDeck.deckKey === mainDeck.deckKey ? NO_DECK : pickDeckReference(cardDeck)
    const parser = context.getCardParser(deck)
    const isRank = column.field === "rank" && value !== ""
    const suit = row.suit?.find(cell => [null, column.index].includes(cell.column.cardColumnIndex))
    const line = isRank ? joinSuitAndRank(suit?.value ?? "", value, parser) : value
    const cards = splitCardLine(line, parser).map(({ position: label, text, note }) => {
      const { name, cardKey, isFreeText, reversed } = parser.parseCard(text).card
      const position = label ?? (column.cardSystem ? null : column.label)
      return Object.assign({ name, position, reversed, cardKey, isFreeText, note }, secondDeck)
    })
    return applyModifiers(cards, column.index)
  }

  const cards = [...(row.rank ?? []), ...(row.cards ?? [])].flatMap(readColumn)
  return { cards: applyModifiers(cards, null), unassignedTexts }
}

function joinSuitAndRank(suit: string, rank: string, { parseCard }: CardParser): string {
  // Joined like a key, "Cups" and "Queen" expand to the deck's name instead of staying as written.
  if (parseCard(`${suit}_${rank}`).card.cardKey) return `${suit}_${rank}`
  const isCompleteName = parseCard(rank).card.cardKey !== null && parseNumeral(rank) === null
  return isCompleteName ? rank : `${suit} ${rank}`
}

/** `cell` holds one yes or no for each card, or the reversed cards' numbers, positions or names. */
function applyReversals(cards: CardValues[], cell: FieldCell, parser: CardParser): CardValues[] {
  const { value, column } = cell
  const flags = value.split(LIST_SEPARATOR).map(item => parseReversedFlag(item.trim(), cell))
  if (cards.length === 0 || flags.every(flag => flag === false)) return cards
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
function parseReversedFlag(text: string, { column }: FieldCell): boolean | null {
  const orientation = text === "" ? "upright" : parseOrientation(text)
  if (orientation) return orientation === "reversed"
  const flag = parseBoolean(text)
  return flag === null ? null : flag === (column.field === "reversed")
}
