import { sortBy } from "es-toolkit/array/sortBy"

import {
  buildSearchText,
  CHARACTER_TOKEN,
  tokenizeText,
  WORD_TOKEN,
} from "@/lib/records/searchText"

/** Includes the modifiers and joined parts of an emoji, which a segment boundary would break. */
const GRAPHEME = `${CHARACTER_TOKEN}(?:[\\p{M}\\u{1f3fb}-\\u{1f3ff}]|\\u200d${CHARACTER_TOKEN})*`
/** An apostrophe is read both as part of a word and as a boundary, as in `buildSearchText`. */
const TOKENIZERS = [`${WORD_TOKEN}(?:['’]${WORD_TOKEN})*`, WORD_TOKEN].map(
  word => new RegExp(`${GRAPHEME}|#?${word}`, "gu"),
)

/** `end` is exclusive. */
type TextRange = { start: number; end: number }
type TextSegment = { text: string; isMatch: boolean }

/** The whole words of `text` that a pattern covers, by ascending `start`. Ranges may overlap. */
export function findMatchRanges(text: string, patterns: string[]): TextRange[] {
  const matchingPatterns = patterns.filter(pattern => buildSearchText(text).includes(pattern))
  if (matchingPatterns.length === 0) return []
  const ranges = TOKENIZERS.flatMap(tokenizer => findTokenRanges(text, tokenizer, matchingPatterns))
  return sortBy(ranges, ["start"])
}

export function splitByMatches(text: string, patterns: string[]): TextSegment[] {
  const segments: TextSegment[] = []
  let index = 0
  for (const { start, end } of findMatchRanges(text, patterns)) {
    if (end <= index) continue
    if (start > index) segments.push({ text: text.slice(index, start), isMatch: false })
    segments.push({ text: text.slice(Math.max(start, index), end), isMatch: true })
    index = end
  }
  if (index < text.length) segments.push({ text: text.slice(index), isMatch: false })
  return segments
}

function findTokenRanges(text: string, tokenizer: RegExp, patterns: string[]): TextRange[] {
  let foldedText = " "
  const tokens = Array.from(text.matchAll(tokenizer), ({ 0: token, index }) => {
    foldedText += tokenizeText(token).trimStart()
    // `foldedEnd` is the index of the space that follows the token in `foldedText`.
    return { start: index, end: index + token.length, foldedEnd: foldedText.length - 1 }
  })

  const ranges: TextRange[] = []
  for (const pattern of patterns) {
    let index = foldedText.indexOf(pattern)
    while (index !== -1) {
      const endIndex = index + pattern.trimEnd().length
      const firstToken = tokens.find(token => token.foldedEnd > index)
      const lastToken = tokens.find(token => token.foldedEnd >= endIndex)
      if (firstToken && lastToken) ranges.push({ start: firstToken.start, end: lastToken.end })
      index = foldedText.indexOf(pattern, endIndex)
    }
  }
  return ranges
}
