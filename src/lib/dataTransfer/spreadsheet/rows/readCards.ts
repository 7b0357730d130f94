import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { parseNumeral } from "@/lib/cards/catalog/romanNumerals"
import type { CardChoice } from "@/lib/cards/parseCardEntry"

import { RowError } from "../format/errors"
import type { CardValues } from "../format/roundTripFields"
import { applyPositions, applyReversals, applyUprightFlags } from "./cardModifiers"
import type { CardParser } from "./cardParser"
import type { FieldCell, FieldCells } from "./fieldCells"
import { splitCardCell } from "./splitCardCell"
import type { RowContext } from "./types"

const DEFAULT_CARD_VALUES = { deckId: null, deckNameText: null }

/** Above any valid list. A longer cell is rejected without being parsed. */
const MAX_CARD_LIST_LENGTH = 40_000

/** Reads the cards of each card column, with the position and orientation columns that belong to it. */
export function readCards(
  row: FieldCells,
  deckSystem: CardSystem | null,
  { getCardParser }: RowContext,
): CardValues[] {
  const { cards: cardCells = [], rank: rankCells = [], suit: suitCells = [] } = row
  const parseCard = getCardParser(deckSystem)

  function applyModifiers(cards: CardValues[], cardColumnIndex: number | null): CardValues[] {
    const positionedCards = applyPositions(cards, findValue(row.position, cardColumnIndex))
    const orientedCards = applyUprightFlags(
      positionedCards,
      findValue(row.upright, cardColumnIndex),
    )
    return applyReversals(orientedCards, findValue(row.reversed, cardColumnIndex), parseCard)
  }

  const listedCards = cardCells.flatMap(cell => {
    const cards = readCardList(cell, getCardParser(cell.column.cardSystem ?? deckSystem))
    return applyModifiers(cards, cell.column.index)
  })
  const splitCards = rankCells.flatMap(({ value: rank, column }, index) => {
    if (rank === "") return []
    const card = parseSuitAndRank(suitCells[index]?.value ?? "", rank, parseCard)
    return applyModifiers([{ ...card, ...DEFAULT_CARD_VALUES, position: null }], column.index)
  })
  return applyModifiers([...splitCards, ...listedCards], null)
}

function readCardList({ column, value }: FieldCell, parseCard: CardParser): CardValues[] {
  if (value.length > MAX_CARD_LIST_LENGTH) throw new RowError("text_too_long")
  return splitCardCell(value, parseCard).map(({ position, text }) => ({
    position: position ?? column.label,
    ...DEFAULT_CARD_VALUES,
    ...parseCard(text),
  }))
}

function parseSuitAndRank(suit: string, rank: string, parseCard: CardParser): CardChoice {
  // Joined like a key, "Cups" and "Queen" expand to the deck's name instead of staying as written.
  const card = parseCard(`${suit}_${rank}`)
  if (card.cardKey) return card

  const namedCard = parseCard(rank)
  const isCompleteName = namedCard.cardKey !== null && parseNumeral(rank) === null
  return isCompleteName ? namedCard : parseCard(`${suit} ${rank}`)
}

function findValue(cells: FieldCell[] | undefined, cardColumnIndex: number | null): string {
  const cell = cells?.find(
    ({ column, value }) => column.cardColumnIndex === cardColumnIndex && value,
  )
  return cell?.value ?? ""
}
