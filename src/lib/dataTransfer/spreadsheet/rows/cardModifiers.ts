import { parseOrientation } from "@/lib/cards/orientation"
import { getCardIdentity } from "@/lib/records/cardIdentity"

import { parseBoolean } from "../format/cellText"
import { RowError } from "../format/errors"
import type { CardValues } from "../format/roundTripFields"
import type { CardParser } from "./cardParser"

const LIST_SEPARATOR = /[,;\n]/

/** `cell` holds one yes or no for each card, or the names of the cards that are reversed. */
export function applyReversals(
  cards: CardValues[],
  cell: string,
  parseCard: CardParser,
): CardValues[] {
  if (cell === "" || cards.length === 0) return cards
  const items = splitList(cell)
  const flags = items.map(parseReversedFlag)
  if (flags.every(flag => flag === false)) return cards
  if (flags.length === cards.length && !flags.includes(null)) return reverseCards(cards, flags)

  // A single yes, or a count, may only summarize the marks in the cards' own cells.
  const markedCount = cards.filter(({ reversed }) => reversed).length
  if (markedCount > 0 && (parseBoolean(cell) || cell === String(markedCount))) return cards

  const identities = cards.map(getCardIdentity)
  const reversedIdentities = items.map(item => getCardIdentity(parseCard(item)))
  if (!reversedIdentities.every(identity => identities.includes(identity))) {
    throw new RowError("invalid_reversal")
  }
  return reverseCards(
    cards,
    identities.map(identity => reversedIdentities.includes(identity)),
  )
}

/** `cell` holds one yes or no for each card, where no means reversed. */
export function applyUprightFlags(cards: CardValues[], cell: string): CardValues[] {
  if (cell === "" || cards.length === 0) return cards
  const flags = splitList(cell).map(parseUprightFlag)
  if (flags.every(Boolean)) return cards
  if (flags.length !== cards.length || flags.includes(null)) throw new RowError("invalid_reversal")
  return reverseCards(
    cards,
    flags.map(isUpright => !isUpright),
  )
}

/** `cell` holds one label for each card. Any other text labels the first card. */
export function applyPositions(cards: CardValues[], cell: string): CardValues[] {
  if (cell === "") return cards
  const labels = [LIST_SEPARATOR, "/"]
    .map(separator => cell.split(separator))
    .find(items => items.length === cards.length) ?? [cell]
  return cards.map((card, index) => ({ ...card, position: labels[index]?.trim() || card.position }))
}

function splitList(cell: string): string[] {
  return cell.split(LIST_SEPARATOR).map(item => item.trim())
}

function reverseCards(cards: CardValues[], flags: (boolean | null)[]): CardValues[] {
  return cards.map((card, index) => (flags[index] ? { ...card, reversed: true } : card))
}

function parseReversedFlag(text: string): boolean | null {
  if (text === "") return false
  const orientation = parseOrientation(text)
  return orientation ? orientation === "reversed" : parseBoolean(text)
}

function parseUprightFlag(text: string): boolean | null {
  const orientation = parseOrientation(text)
  return orientation ? orientation === "upright" : parseBoolean(text)
}
