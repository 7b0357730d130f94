import { countCodePoints } from "@/lib/utils/text"

import type { FaceCard } from "./cardDesign"
import type { CardSystem } from "../catalog/cardKeys"
import { findCatalogCard, getCardNumeral } from "../catalog/catalogCards"

/** One centred line of text, in card units. */
export type CardLabel = {
  text: string
  centerY: number
  fontSize: number
  color: "gold" | "on-hero"
}

const NUMERAL_CENTER_Y = 17
const NAME_CENTER_Y = 144.5
const NAME_LINE_HEIGHT = 9.6
/** In code points. */
const MAX_LINE_LENGTH = 17
const MAX_SINGLE_LINE_LENGTH = 15

export function getFaceNumeral(
  { cardKey }: FaceCard,
  cardSystem: CardSystem | null,
): string | null {
  const catalogCard = findCatalogCard(cardKey)
  return catalogCard && getCardNumeral(catalogCard, cardSystem)
}

function truncateLine(line: string): string {
  if (countCodePoints(line) <= MAX_LINE_LENGTH) return line
  return `${Array.from(line)
    .slice(0, MAX_LINE_LENGTH - 1)
    .join("")
    .trimEnd()}…`
}

/** Splits `name` into at most two lines, at the word boundary near its midpoint. */
function wrapName(name: string): string[] {
  const [firstWord = "", ...remainingWords] = name.trim().split(/\s+/)
  const nameLength = countCodePoints(name.trim())
  const firstLineLimit =
    nameLength <= MAX_SINGLE_LINE_LENGTH
      ? nameLength
      : Math.min(MAX_LINE_LENGTH, nameLength / 2 + 3)

  let firstLine = firstWord
  while (
    remainingWords.length > 0 &&
    countCodePoints(`${firstLine} ${remainingWords[0]}`) <= firstLineLimit
  ) {
    firstLine += ` ${remainingWords.shift()}`
  }
  return [firstLine, remainingWords.join(" ")].filter(line => line !== "").map(truncateLine)
}

export function buildCardLabels(card: FaceCard, cardSystem: CardSystem | null): CardLabel[] {
  const numeral = getFaceNumeral(card, cardSystem)
  const lines = wrapName(card.name)
  const nameLabels = lines.map((text, index): CardLabel => ({
    text,
    centerY: NAME_CENTER_Y + (index - (lines.length - 1) / 2) * NAME_LINE_HEIGHT,
    fontSize: countCodePoints(card.name) <= MAX_SINGLE_LINE_LENGTH ? 9.3 : 8.4,
    color: "on-hero",
  }))

  if (numeral === null) return nameLabels
  return [{ text: numeral, centerY: NUMERAL_CENTER_Y, fontSize: 9.6, color: "gold" }, ...nameLabels]
}
