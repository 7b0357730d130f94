import { createApproximateMatch, createMatch, type CardMatch } from "./cardMatch"
import { removeStopWords } from "./nameWords"
import type { TermIndex } from "./termIndex"
import type { CardKey, LenormandKey, MajorKey } from "../catalog/cardKeys"
import { parseNumeral } from "../catalog/romanNumerals"
import { ORDINARY_WORDS } from "../vocabulary/shorthand"

const MIN_PREFIX_LENGTH = 3
const MIN_TYPO_LENGTH = 7

type NameIndex = TermIndex<MajorKey | LenormandKey>

/** Matches a card that has its own name and number: by either, or by both where they agree. */
export function matchNamedCard(
  words: string[],
  nameIndex: NameIndex,
  findByNumber: (number: number) => CardKey[],
): CardMatch | null {
  const leadingNumber = parseNumeral(words[0] ?? "")
  const number = leadingNumber ?? parseNumeral(words.at(-1) ?? "")
  if (number === null) return matchName(words, nameIndex)

  const numberedKeys = findByNumber(number)
  if (words.length === 1) return createMatch(numberedKeys)

  const nameMatch = matchName(
    leadingNumber === null ? words.slice(0, -1) : words.slice(1),
    nameIndex,
  )
  if (!nameMatch) return null
  return createMatch(
    nameMatch.cardKeys.filter(cardKey => numberedKeys.includes(cardKey)),
    nameMatch.isFullName,
  )
}

function matchName(words: string[], nameIndex: NameIndex): CardMatch | null {
  const spelling = removeStopWords(words).join("")
  const cardKey = nameIndex.findExact(spelling)
  if (cardKey) {
    // Any article makes a name complete: "The Wheel of Fortune", "La Roue de la fortune".
    const hasStopWord = spelling !== words.join("")
    return createMatch([cardKey], hasStopWord || nameIndex.isFullName(spelling))
  }
  if (spelling.length < MIN_PREFIX_LENGTH || ORDINARY_WORDS.has(spelling)) return null

  const prefixMatch = createApproximateMatch(nameIndex.findByPrefix(spelling))
  if (prefixMatch || spelling.length < MIN_TYPO_LENGTH) return prefixMatch
  return createApproximateMatch(nameIndex.findByTypo(spelling))
}
