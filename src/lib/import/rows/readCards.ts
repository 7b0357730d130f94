import type { CardChoice } from "@/lib/cards/parseCardEntry"
import { parseNumeral } from "@/lib/cards/romanNumerals"
import { splitCardEntries } from "@/lib/cards/splitCardEntries"

import { applyPositions, applyReversals } from "./cardModifiers"
import type { CardParser } from "./cardParser"
import type { FieldCell, FieldCells } from "./fieldCells"
import type { CardValues } from "../exactValues"
import { RowError } from "../RowError"

/** Above any valid list. A longer cell is refused without being parsed. */
const MAX_CARD_LIST_LENGTH = 40_000
const CONJUNCTION = /(?:^| )(?:and|und|y|et|[&–-]) /i

/** Reads the cards of each card column, with the position and reversal columns that belong to it. */
export function readCards(row: FieldCells, parseCard: CardParser): CardValues[] {
  const { cards: cardCells = [], rank: rankCells = [], suit: suitCells = [] } = row

  function applyModifiers(cards: CardValues[], cardColumnIndex: number | null): CardValues[] {
    const positionedCards = applyPositions(cards, findValue(row.position, cardColumnIndex))
    return applyReversals(positionedCards, findValue(row.reversed, cardColumnIndex), parseCard)
  }

  const listedCards = cardCells.flatMap(cell =>
    applyModifiers(readCardList(cell, parseCard), cell.columnIndex),
  )
  const splitCards = rankCells.flatMap(({ value: rank, columnIndex }, index) => {
    if (rank === "") return []
    const card = parseSuitAndRank(suitCells[index]?.value ?? "", rank, parseCard)
    return applyModifiers([{ ...card, position: null, deckId: null }], columnIndex)
  })
  return applyModifiers([...splitCards, ...listedCards], null)
}

function readCardList({ label, value }: FieldCell, parseCard: CardParser): CardValues[] {
  if (value.length > MAX_CARD_LIST_LENGTH) throw new RowError("text_too_long")
  return splitCardEntries(value).flatMap(({ position, text }) =>
    parseJoinedCards(text, parseCard).map(card => ({
      ...card,
      position: position ?? label,
      deckId: null,
    })),
  )
}

/** "Sun and Moon" is two cards, and "Death and Rebirth" is one: each part must be in the catalog. */
function parseJoinedCards(text: string, parseCard: CardParser): CardChoice[] {
  const card = parseCard(text)
  if (card.cardKey) return [card]
  const cards = text.split(CONJUNCTION).filter(Boolean).map(parseCard)
  return cards.every(({ cardKey }) => cardKey) ? cards : [card]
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
  return (
    cells?.find(cell => cell.cardColumnIndex === cardColumnIndex && cell.value !== "")?.value ?? ""
  )
}
