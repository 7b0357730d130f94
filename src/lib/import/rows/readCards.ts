import type { CardChoice } from "@/lib/cards/parseCardEntry"
import { parseNumeral } from "@/lib/cards/romanNumerals"
import { splitCardEntries } from "@/lib/cards/splitCardEntries"
import { MAX_CARD_COUNT } from "@/lib/readings/schema"

import { applyPositions, applyReversals } from "./cardModifiers"
import type { CardParser } from "./cardParser"
import type { FieldCell, FieldCells } from "./fieldCells"
import type { CardValues } from "../exactValues"
import { RowError } from "../RowError"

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
  const entries = splitCardEntries(value)
  if (entries.length > MAX_CARD_COUNT) throw new RowError("too_many_cards")
  return entries.map(({ position, text }) => ({
    ...parseCard(text),
    position: position ?? label,
    deckId: null,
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
  return (
    cells?.find(cell => cell.cardColumnIndex === cardColumnIndex && cell.value !== "")?.value ?? ""
  )
}
