import { foldText } from "@/lib/utils/text"

import { createApproximateMatch, createMatch, type CardMatch } from "./cardMatch"
import { removeStopWords, splitNameWords } from "./nameWords"
import { createTermIndex, type TermIndex } from "./termIndex"
import {
  MINOR_SUITS,
  RANKS,
  type CardSystem,
  type MinorKey,
  type MinorSuit,
  type Rank,
} from "../catalog/cardKeys"
import { MAX_PIP_NUMBER } from "../catalog/catalogCards"
import { parseNumeral } from "../catalog/romanNumerals"
import type { SuitNames } from "../vocabulary/cardNames"
import { ORDINARY_WORDS } from "../vocabulary/shorthand"

const MIN_PREFIX_LENGTH = 2
const MIN_TYPO_LENGTH = 4
/** A rank and a suit with no space between them: "qs", "3oc", "knofw", "queenofcups". */
const COMPACT_FORMS = [
  /^(\d+|a|pg?|n|kn?t?|qn?|kg)(?:of?)?([wcspd])$/,
  /^(\d+)of?([a-z]{2,})$/,
  /^([a-z]+)of([a-z]{3,})$/,
]
/** German joins the stem of the suit to the rank: "Schwertkönigin". */
const GERMAN_COMPOUND = /^(stab|kelch|schwert|mue?nz|scheiben)([a-z]{3,})$/
const GERMAN_SUIT_STEM = /^(?:stab|kelch|schwert|mue?nz)$/
const PRINCE_NAMES = new Set(["prince", "prinz", "principe"])

const rankIndex = createTermIndex(RANKS)
const suitIndex = createTermIndex(MINOR_SUITS)

/** Matches a rank and a suit, in either order. */
export function matchMinorCard(words: string[], cardSystem: CardSystem | null): CardMatch | null {
  const [first, second, ...otherWords] = removeStopWords(words)
  if (!first || otherWords.length > 0) return null
  if (!second) return matchCompactForm(first, cardSystem)
  return (
    matchRankAndSuit(first, second, cardSystem) ??
    matchRankAndSuit(second, first, cardSystem) ??
    matchCompactForm(first + second, cardSystem)
  )
}

/** Matches a rank and one of the deck's own `suitNames`, which may be abbreviated. */
export function matchOwnSuit(
  words: string[],
  cardSystem: CardSystem | null,
  suitNames: SuitNames,
): CardMatch | null {
  const nameWords = removeStopWords(words)

  function getSpelling(suit: MinorSuit): string {
    return removeStopWords(splitNameWords(suitNames[suit] ?? "")).join("")
  }

  function matchParts(rankWord = "", suitWords: string[]): CardMatch | null {
    const spelling = suitWords.join("")
    const suits = MINOR_SUITS.filter(
      suit => spelling.length >= MIN_PREFIX_LENGTH && getSpelling(suit).startsWith(spelling),
    )
    const cardKeys = listMinorKeys(rankWord, suits, cardSystem)
    return isExactRank(rankWord) && suits.some(suit => getSpelling(suit) === spelling)
      ? createMatch(cardKeys, rankIndex.isFullName(rankWord))
      : createApproximateMatch(cardKeys)
  }

  return (
    matchParts(nameWords[0], nameWords.slice(1)) ??
    matchParts(nameWords.at(-1), nameWords.slice(0, -1))
  )
}

/** True for a rank's name or initial, and for a numeral from 1 to 10. */
export function isRankWord(word: string): boolean {
  const number = parseNumeral(word)
  if (number !== null) return number >= 1 && number <= MAX_PIP_NUMBER
  return rankIndex.findExact(foldText(word)) !== null
}

function matchCompactForm(spelling: string, cardSystem: CardSystem | null): CardMatch | null {
  if (ORDINARY_WORDS.has(spelling)) return null

  const [, suitStem, rankName] = GERMAN_COMPOUND.exec(spelling) ?? []
  if (suitStem && rankName) return matchRankAndSuit(rankName, suitStem, cardSystem)

  const [, rankWord, suitWord] =
    COMPACT_FORMS.find(form => form.test(spelling))?.exec(spelling) ?? []
  if (!rankWord || !suitWord) return null
  return createMatch(matchRankAndSuit(rankWord, suitWord, cardSystem)?.cardKeys ?? [])
}

function matchRankAndSuit(
  rankWord: string,
  suitWord: string,
  cardSystem: CardSystem | null,
): CardMatch | null {
  const cardKeys = listMinorKeys(rankWord, findTerms(suitWord, suitIndex), cardSystem)
  if (!isExactRank(rankWord) || !isExactSuit(suitWord)) return createApproximateMatch(cardKeys)
  return createMatch(cardKeys, rankIndex.isFullName(rankWord) && isFullSuitName(suitWord))
}

function listMinorKeys(
  rankWord: string,
  suits: MinorSuit[],
  cardSystem: CardSystem | null,
): MinorKey[] {
  return suits.flatMap(suit =>
    findRanks(rankWord, cardSystem).map((rank): MinorKey => `${rank}_of_${suit}`),
  )
}

function findRanks(word: string, cardSystem: CardSystem | null): Rank[] {
  const number = parseNumeral(word)
  if (number !== null) return RANKS.filter((_rank, index) => index + 1 === number)
  // A Thoth prince stands in for the king. Other decks use the title for the knight as well.
  if (PRINCE_NAMES.has(word) && cardSystem !== "thoth") return ["knight", "king"]
  // In a Thoth deck, the princess and the prince share their initial.
  if (word === "p" && cardSystem === "thoth") return ["page", "king"]
  return findTerms(word, rankIndex)
}

function findTerms<T extends Rank | MinorSuit>(word: string, termIndex: TermIndex<T>): T[] {
  const term = termIndex.findExact(word)
  if (term) return [term]
  if (word.length < MIN_PREFIX_LENGTH) return []

  const terms = termIndex.findByPrefix(word)
  return terms.length > 0 || word.length < MIN_TYPO_LENGTH ? terms : termIndex.findByTypo(word)
}

function isExactRank(word: string): boolean {
  return parseNumeral(word) !== null || rankIndex.findExact(word) !== null
}

function isExactSuit(word: string): boolean {
  return suitIndex.findExact(word) !== null || isFullSuitName(word) || GERMAN_SUIT_STEM.test(word)
}

/** Marseille decks print the suit in the singular: "Reyne de Coupe". */
function isFullSuitName(word: string): boolean {
  return suitIndex.isFullName(word) || suitIndex.isFullName(`${word}s`)
}
