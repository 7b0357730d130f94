import { foldText } from "@/lib/utils/text"

import type { CardParser } from "./cardParser"
import { parseNumeral } from "./catalog/romanNumerals"
import { isOrientationMark, isReversalSuffix, parseOrientation } from "./orientation"
import { splitCardEntries, type CardEntry } from "./splitCardEntries"
import { applySharedSuits, splitJoinedCards } from "./splitJoinedCards"

/** `note` is a remark that followed the card. */
export type LineCard = CardEntry & { note: string | null }

const LABELLED_TEXT = /^(.+?)(?: [-–—] |[=:])(.+)$/
const WORD_START = '(?<![\\p{L}\\p{N}"“„«])'
const WORD_END = '(?![\\p{L}\\p{N}"”»])[.!?]*'

/** Splits a typed line or a spreadsheet cell into cards, by the names that `parser` knows. */
export function splitCardLine(line: string, parser: CardParser): LineCard[] {
  const quotedLine = parser.namesWithSeparator.reduce(quoteName, line)
  const items = splitCardEntries(quotedLine)
  if (items.every(({ text }) => parser.parseCard(text).matchType === "fullName")) {
    return items.map(({ position, text }) => ({ position, text, note: null }))
  }

  const entries = attachOrientationMarks(items, parser)
  const cards = joinRemarks(
    splitLabelledList(entries, parser).flatMap(entry => splitEntry(entry, parser)),
    parser,
  )
  const texts = applySharedSuits(
    cards.map(card => card.text),
    parser,
  )
  return cards.map((card, index) => ({ ...card, text: texts[index] ?? card.text }))
}

/** Puts each occurrence of `name` in quotation marks, so that its separators do not split it. */
function quoteName(line: string, name: string): string {
  const words = foldCharacters(name).match(/[\p{L}\p{N}]+/gu) ?? []
  const foldedLine = foldCharacters(line)
  if (words.length < 2 || !words.every(word => foldedLine.includes(word))) return line

  const pattern = new RegExp(WORD_START + words.join("[^\\p{L}\\p{N}\\n]+") + WORD_END, "gu")
  return [...foldedLine.matchAll(pattern)].reduceRight(
    (text, { index, 0: match }) =>
      `${text.slice(0, index)}“${name.replace(/["“”„«»]/g, "")}”${text.slice(index + match.length)}`,
    line,
  )
}

/** Folds case and accents without changing any offset. */
function foldCharacters(text: string): string {
  return text.replace(/[A-Z\u00c0-\u052f]/g, character => foldText(character)[0] ?? character)
}

/** "Tower, rev, Star". Marks that are also ordinary words count only after a catalog card. */
function attachOrientationMarks(entries: CardEntry[], parser: CardParser): CardEntry[] {
  const result: CardEntry[] = []
  for (const entry of entries) {
    const previous = result.at(-1)
    const orientation = previous && !isCard(entry.text, parser) && parseOrientation(entry.text)
    const isMark =
      orientation &&
      (isOrientationMark(entry.text) ||
        isReversalSuffix(entry.text) ||
        parser.parseCard(previous.text).card.cardKey !== null)
    if (!isMark) result.push({ ...entry })
    else if (orientation === "reversed") previous.text += " rx"
  }
  return result
}

/** "Past - Star, Future - Sun". A single "Bear - Strength" is an oracle card and its keyword. */
function splitLabelledList(entries: CardEntry[], parser: CardParser): CardEntry[] {
  const labelledEntries = entries.map(entry => {
    if (entry.position !== null || isCard(entry.text, parser)) return entry
    const [label, text] = splitLabel(entry.text)
    return isCardName(label, parser) || !/\p{L}/u.test(entry.text)
      ? entry
      : { position: label, text }
  })
  const isList = entries.length > 1 && labelledEntries.every(({ text }) => isCard(text, parser))
  return isList ? labelledEntries : entries
}

function splitEntry({ position, text }: CardEntry, parser: CardParser): LineCard[] {
  if (isCard(text, parser)) return [{ position, text, note: null }]

  const parts = splitJoinedCards(text.replace(/\.$/, ""), parser)
  if (parts.some(part => isCard(part, parser))) {
    return parts.map(part => ({ position, text: part, note: null }))
  }
  // "The Star: hope"
  if (position && isCardName(position, parser))
    return [{ position: null, text: position, note: text }]

  // "The Tower reversed - big change"
  const [name, note] = splitLabel(text)
  const hasRemark = !/^\d+$/.test(name) && parser.parseCard(name).card.cardKey !== null
  return [hasRemark ? { position, text: name, note } : { position, text, note: null }]
}

/** A remark may contain a comma: lowercase text after it that is no card continues it. */
function joinRemarks(cards: LineCard[], parser: CardParser): LineCard[] {
  const result: LineCard[] = []
  for (const card of cards) {
    const previous = result.at(-1)
    const isProse = !card.position && /^\p{Ll}/u.test(card.text) && !isCard(card.text, parser)
    if (previous?.note && isProse) previous.note += `, ${card.text}`
    else result.push(card)
  }
  return result
}

function splitLabel(text: string): [label: string, rest: string] {
  const [, label = "", rest = ""] = LABELLED_TEXT.exec(text) ?? []
  return [label.trim(), rest.trim()]
}

function isCard(text: string, parser: CardParser): boolean {
  return parser.parseCard(text).matchType !== null
}

/** True for a catalog card. A number or an oracle name before a colon is more likely a position. */
function isCardName(text: string, parser: CardParser): boolean {
  return parseNumeral(text) === null && parser.parseCard(text).card.cardKey !== null
}
