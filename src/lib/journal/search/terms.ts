import { uniqBy } from "es-toolkit/array/uniqBy"

import { splitOrientation } from "@/lib/cards/orientation"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import { CHARACTER_TOKEN, tokenizeText } from "@/lib/records/searchText"
import { countCodePoints, getLabelKey, removeUnstorableCharacters } from "@/lib/utils/text"

/** In UTF-16 code units. The rest of a search text is ignored. */
const MAX_SEARCH_LENGTH = 300
const MIN_INFIX_LENGTH = 5
/** Includes the words of a reversal mark. */
const MAX_CARD_WORD_COUNT = 8
/** Shorthand this short, such as "as" or "vi", is more likely a word of a longer search. */
const SHORT_WORD = /^\p{L}{1,2}$/u

const TYPOGRAPHIC_QUOTES = /[“”„«»]/g
const SEARCH_PARTS = /#?"[^"]+"|\S+/g
const QUOTED_TEXT = /^"([^"]+)"$/
const TOKEN_RUNS = new RegExp(`(?: ${CHARACTER_TOKEN}(?= ))+| \\S+`, "gu")
/** Card name matching skips symbols, but a symbol beside a name is a term of its own. */
const OUTER_SYMBOL = /^\p{S}|\p{S}\p{M}*$/u

/** A `pattern` matches a text if it is a substring of `buildSearchText(text)`. */
export type SearchTerm =
  | { kind: "text"; pattern: string }
  | { kind: "tag"; tagKey: string }
  /** With `isReversed`, only a reversed draw of one of `cards` matches, and `pattern` does not. */
  | { kind: "card"; pattern: string; cards: IdentifiedCard[]; isReversed: boolean }

type FindCards = (name: string) => Promise<IdentifiedCard[]>

/** Where several runs of words name a card, the longest run is the term. */
export async function parseSearchTerms(
  searchText: string,
  findCards: FindCards,
): Promise<SearchTerm[]> {
  const text = removeUnstorableCharacters(searchText.slice(0, MAX_SEARCH_LENGTH))
  const parts = text.replace(TYPOGRAPHIC_QUOTES, '"').match(SEARCH_PARTS) ?? []
  const terms: SearchTerm[] = []
  let startIndex = 0
  while (startIndex < parts.length) {
    const words = parts.slice(startIndex, startIndex + MAX_CARD_WORD_COUNT)
    const [part = ""] = words
    const isOrdinaryWord = SHORT_WORD.test(part) && (parts.length > 1 || part.length === 1)
    const card = await findLeadingCard(words, isOrdinaryWord ? 2 : 1, findCards)
    terms.push(...(card ? [card.term] : parsePart(part)))
    startIndex += card?.wordCount ?? 1
  }
  return terms
}

/** The search text that matches exactly `tag`. */
export function formatTagSearch(tag: string): string {
  const name = tag.replace(TYPOGRAPHIC_QUOTES, "").replaceAll('"', "")
  return /\s/.test(name) ? `#"${name}"` : `#${name}`
}

export function listRecognizedCards(terms: SearchTerm[]): IdentifiedCard[] {
  const cards = terms.flatMap(term => (term.kind === "card" ? term.cards : []))
  return uniqBy(cards, card => card.identity)
}

async function findLeadingCard(
  words: string[],
  minWordCount: number,
  findCards: FindCards,
): Promise<{ term: SearchTerm; wordCount: number } | null> {
  for (let wordCount = words.length; wordCount >= minWordCount; wordCount--) {
    const nameWords = words.slice(0, wordCount)
    if (nameWords.some(word => isTagPart(word) || QUOTED_TEXT.test(word))) continue

    const text = nameWords.join(" ")
    // A deck's own name can end like a reversal mark, as "Upside Down" does.
    for (const { name, isReversed } of uniqBy(
      [splitOrientation(text), { name: text, isReversed: false }],
      spelling => spelling.name,
    )) {
      const phrase = tokenizeText(name)
      const cards = phrase === "" || OUTER_SYMBOL.test(name) ? [] : await findCards(name)
      if (cards.length === 0) continue
      const pattern = phrase.trim().includes(" ") ? phrase : buildWordPattern(phrase.trim())
      return { term: { kind: "card", pattern, cards, isReversed }, wordCount }
    }
  }
  return null
}

function parsePart(part: string): SearchTerm[] {
  if (isTagPart(part)) return [{ kind: "tag", tagKey: getLabelKey(part) }]
  const phrase = tokenizeText(part)
  if (phrase !== "" && QUOTED_TEXT.test(part)) return [{ kind: "text", pattern: phrase }]
  const runs = phrase.match(TOKEN_RUNS) ?? []
  return runs.map(run => ({ kind: "text", pattern: buildWordPattern(run.trim()) }))
}

function isTagPart(part: string): boolean {
  return part.length > 1 && part.startsWith("#")
}

/** `word` has spaces only if it is a run of single-character tokens. */
function buildWordPattern(word: string): string {
  return countCodePoints(word) >= MIN_INFIX_LENGTH && !word.includes(" ") ? word : ` ${word}`
}
