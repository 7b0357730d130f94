import { memoize } from "es-toolkit/function/memoize"

import { splitFoldedWords } from "@/lib/utils/text"

import type { CardParser } from "./cardParser"
import type { MinorSuit } from "./catalog/cardKeys"
import { findCatalogCard } from "./catalog/catalogCards"
import { parseNumeral } from "./catalog/romanNumerals"
import { isRankWord } from "./matching/matchMinorCard"
import { splitOrientation } from "./orientation"

const CONJUNCTION = /^(?:and|then|und|dann|y|e|luego|et|puis|[&–—-]|\d{1,2}[.)])$/i
/** Arrows, bullets and full stops, which need no spaces around them. */
const CONJUNCTION_SYMBOLS = /-?>|[→•·&]|(?<!\d)\. /g
const WORD_SEPARATOR = /\s+|(?<=\S)-(?=\S)/
/** "La Rueda de la Fortuna al revés" */
const MAX_CARD_WORD_COUNT = 8
/** Bounds the recursion. The longest valid line has fewer words. */
const MAX_WORD_COUNT = 1000
/** Two short names without a conjunction are more likely one name, such as "Moon Priestess". */
const MIN_UNSEPARATED_CARD_COUNT = 3

/**
 * Splits `text` at conjunctions and spaces, but only if every part is a card that `parser` knows:
 * "Sun and Moon" is two tarot cards, and "Death and Rebirth" is one free-text card.
 */
export function splitJoinedCards(text: string, parser: CardParser): string[] {
  const words = text.replace(CONJUNCTION_SYMBOLS, " & ").split(WORD_SEPARATOR).filter(Boolean)
  const parts = words.length > 1 && words.length <= MAX_WORD_COUNT && segmentWords(words, parser)
  if (!parts || parts.length === 0) return [text]

  const conjunctionCount = words.filter(word => CONJUNCTION.test(word)).length
  const isList = conjunctionCount >= parts.length - 1 || isUnseparatedList(parts, parser)
  return isList ? parts : [text]
}

/** Completes the bare ranks in "2, 5, 9 of cups" and in "cups 2, 5, 9". */
export function applySharedSuits(texts: string[], parser: CardParser): string[] {
  const backwardTexts = propagateSuit([...texts].reverse(), 0, parser)
  return propagateSuit(backwardTexts.reverse(), -1, parser)
}

/** Takes the longest card first, and backtracks. Returns null if some words belong to no card. */
function segmentWords(words: string[], parser: CardParser): string[] | null {
  const segmentFrom = memoize((start: number): string[] | null => {
    if (start === words.length) return []
    if (CONJUNCTION.test(words[start] ?? "")) return segmentFrom(start + 1)

    for (let end = Math.min(start + MAX_CARD_WORD_COUNT, words.length); end > start; end--) {
      if (CONJUNCTION.test(words[end - 1] ?? "")) continue
      const part = words.slice(start, end).join(" ")
      const { matchType, bareRank } = parser.parseCard(part)
      const rest = matchType || bareRank ? segmentFrom(end) : null
      if (!rest) continue
      const [nextPart = ""] = rest
      const hasSuit = parser.parseCard(nextPart).bareRank || findSuit(nextPart, parser)
      if (matchType || hasSuit) return [part, ...rest]
    }
    return null
  })
  return segmentFrom(0)
}

function isUnseparatedList(parts: string[], parser: CardParser): boolean {
  const numbers = applySharedSuits(parts, parser).filter(part => /^\d+$/.test(part))
  // Among names, a number is more likely a card's own number or its index in the list.
  if (numbers.length > 0) return numbers.length === parts.length
  return (
    parts.length >= MIN_UNSEPARATED_CARD_COUNT ||
    parts.every(part => /\d/.test(part) || parser.parseCard(part).matchType === "fullName")
  )
}

/** Gives each bare rank the suit of the preceding card, if that has its rank at `rankWordIndex`. */
function propagateSuit(texts: string[], rankWordIndex: 0 | -1, parser: CardParser): string[] {
  let source = ""
  return texts.map(text => {
    const { bareRank: rank } = parser.parseCard(text)
    const suit = rank && findSuit(source, parser)
    if (!rank || !suit) {
      source = text
      return text
    }
    const sourceWords = splitFoldedWords(splitOrientation(source).name)
    const sourceRank = sourceWords.at(rankWordIndex) ?? ""
    // In "IV, 8 of wands", the different notation marks a major card.
    if (!isRankWord(sourceRank) || isRomanNumeral(rank) !== isRomanNumeral(sourceRank)) return text
    return `${rank}_${suit}${splitOrientation(text).isReversed ? " rx" : ""}`
  })
}

function findSuit(text: string, parser: CardParser): MinorSuit | null {
  const card = findCatalogCard(parser.parseCard(text).card.cardKey)
  return card && "rank" in card ? card.suit : null
}

function isRomanNumeral(word: string): boolean {
  return !/\d/.test(word) && parseNumeral(word) !== null
}
