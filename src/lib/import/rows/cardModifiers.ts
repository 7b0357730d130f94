import { isOrientationMark, isReversalMark } from "@/lib/cards/orientation"
import { normalizeName } from "@/lib/text/normalize"

import type { CardParser } from "./cardParser"
import type { CardValues } from "../exactValues"
import { RowError } from "../RowError"

const TRUE_VALUE =
  /^(?:t|true|y|yes|1|x|r|rev|checked|j|ja|wahr|s|si|verdadero|o|oui|v|vrai|[✓✔✅☑]\ufe0f?)$/
const FALSE_VALUE =
  /^(?:f|false|n|no|0|u|up|unchecked|nein|falsch|falso|derech[ao]|non|faux|droite?|endroit|)$/
const LIST_SEPARATOR = /[,;\n]/

/** `cell` holds one yes or no for each card, or the names of the cards that are reversed. */
export function applyReversals(
  cards: CardValues[],
  cell: string,
  parseCard: CardParser,
): CardValues[] {
  const items = cell.split(LIST_SEPARATOR).map(item => item.trim())
  const flags = items.map(parseReversedFlag)
  if (cards.length === 0 || flags.every(flag => flag === false)) return cards

  if (flags.length === cards.length && !flags.includes(null)) {
    return cards.map((card, index) => (flags[index] ? { ...card, reversed: true } : card))
  }

  const identities = cards.map(getCardIdentity)
  const reversedIdentities = items.map(item => getCardIdentity(parseCard(item)))
  if (!reversedIdentities.every(identity => identities.includes(identity)))
    throw new RowError("invalid_reversal")
  return cards.map(card =>
    reversedIdentities.includes(getCardIdentity(card)) ? { ...card, reversed: true } : card,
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

export function getCardIdentity({ cardKey, name }: Pick<CardValues, "cardKey" | "name">): string {
  return cardKey ?? normalizeName(name)
}

function parseReversedFlag(text: string): boolean | null {
  const value = normalizeName(text)
  if (FALSE_VALUE.test(value)) return false
  if (TRUE_VALUE.test(value)) return true
  return isOrientationMark(text) ? isReversalMark(text) : null
}
