import { listSearchableTexts } from "@/lib/records/derivedRows"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { splitFoldedWords } from "@/lib/utils/text"

// The capture group keeps the words in the result of `split`, between their separators.
const WORD_PATTERN = /([\p{L}\p{N}][\p{L}\p{N}\p{M}]*)/u
/** A token is a word or the separator between two words. */
const LEADING_TOKEN_COUNT = 6
const EXCERPT_TOKEN_COUNT = 80
/** In characters: about what a row shows of its title before truncating it. */
const VISIBLE_TITLE_LENGTH = 36

type TextSegment = { text: string; isMatch: boolean }

/**
 * The text around the first match of a search term that `title` does not already show.
 * Returns null if there is none.
 */
export function findSearchExcerpt(
  content: ReadingContent,
  title: string,
  searchText: string,
): string | null {
  const visibleTitle = title.slice(0, VISIBLE_TITLE_LENGTH)
  const terms = splitFoldedWords(searchText).filter(term => !matchesAnyTerm(visibleTitle, [term]))
  if (terms.length === 0) return null

  const lines = listSearchableTexts(content).flatMap(text => text.split("\n"))
  const line = lines.find(text => matchesAnyTerm(text, terms))
  return line === undefined ? null : trimToFirstMatch(line, terms)
}

/** Splits `text` so that each word that starts with a word of `searchText` is its own segment. */
export function splitBySearchMatches(text: string, searchText: string): TextSegment[] {
  const terms = splitFoldedWords(searchText)
  if (terms.length === 0) return [{ text, isMatch: false }]

  const segments: TextSegment[] = []
  for (const token of text.split(WORD_PATTERN).filter(Boolean)) {
    const isMatch = matchesAnyTerm(token, terms)
    const lastSegment = segments.at(-1)
    if (lastSegment?.isMatch === isMatch) lastSegment.text += token
    else segments.push({ text: token, isMatch })
  }
  return segments
}

function trimToFirstMatch(line: string, terms: string[]): string {
  const tokens = line.split(WORD_PATTERN)
  const startIndex = tokens.findIndex(token => matchesAnyTerm(token, terms)) - LEADING_TOKEN_COUNT
  // The first word is at index 1.
  if (startIndex <= 1) return tokens.slice(0, EXCERPT_TOKEN_COUNT).join("")
  return `…${tokens.slice(startIndex, startIndex + EXCERPT_TOKEN_COUNT).join("")}`
}

function matchesAnyTerm(text: string, terms: string[]): boolean {
  return splitFoldedWords(text).some(word => terms.some(term => word.startsWith(term)))
}
