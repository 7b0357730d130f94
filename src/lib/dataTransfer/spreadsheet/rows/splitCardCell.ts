import { parseNumeral } from "@/lib/cards/catalog/romanNumerals"
import { splitCardEntries, type CardEntry } from "@/lib/cards/splitCardEntries"

import type { CardParser } from "./cardParser"

const DETACHED_REVERSAL_MARKS = /[,/] ?(?:r|rev)\.?(?= ?(?:[,;/\n]|$))/gi
const POSITION_SEPARATORS = / [-–] |=/g
const CONJUNCTION = /(?:^| )(?:and|und|y|et|[&–-]|\d{1,2}[.)]) | ?(?:-?>|[→•·]) ?|\. /i
/** Two words are more likely one name, such as "Moon Priestess". */
const MIN_SPACED_CARD_COUNT = 3

/**
 * Extends `splitCardEntries` by notations that can also be part of a name. Each applies only where
 * it yields catalog cards: "Sun and Moon" is two cards, and "Death and Rebirth" is one.
 */
export function splitCardCell(cell: string, parseCard: CardParser): CardEntry[] {
  const isCard = (text: string): boolean => parseCard(text).cardKey !== null
  const hasCardAsPosition = ({ position }: CardEntry): boolean =>
    position !== null && parseNumeral(position) === null && isCard(position)

  const list = cell.replace(DETACHED_REVERSAL_MARKS, " rx")
  const entries = splitCardEntries(list)
  if (entries.every(({ text }) => isCard(text))) return entries

  // "The Star: hope, The Moon: fear"
  if (entries.every(entry => hasCardAsPosition(entry) && !isCard(entry.text))) {
    return entries.map(({ position, text }) => ({ position: null, text: `${position} (${text})` }))
  }

  // "Past - Star, Future - Sun". A single "Bear - Strength" is an oracle card and its keyword.
  const labelledEntries = splitCardEntries(list.replace(POSITION_SEPARATORS, ":"))
  const isLabelledList =
    labelledEntries.length > 1 &&
    labelledEntries.every(entry => isCard(entry.text) && !hasCardAsPosition(entry))
  if (isLabelledList) return labelledEntries

  return entries.flatMap(({ position, text }) =>
    splitJoinedCards(text, isCard).map(part => ({ position, text: part })),
  )
}

function splitJoinedCards(text: string, isCard: (text: string) => boolean): string[] {
  if (isCard(text)) return [text]
  const parts = text.split(CONJUNCTION).filter(Boolean)
  if (parts.length > 0 && parts.every(isCard)) return parts
  const words = text.split(/[ -]/)
  return words.length >= MIN_SPACED_CARD_COUNT && words.every(isCard) ? words : [text]
}
