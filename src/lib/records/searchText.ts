import { foldText } from "@/lib/utils/text"

const APOSTROPHES = /['’‘ʼ`´]/g
/** Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han. */
const UNSPACED_LETTERS =
  "\\u0e01-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{3ffff}"
const SYMBOLS = "\\p{S}%&@§"

/** Matches a character that is a token by itself, and so is found anywhere in a text. */
export const CHARACTER_TOKEN = `[${UNSPACED_LETTERS}${SYMBOLS}]`
export const WORD_TOKEN = `(?:[a-z]+|(?![${UNSPACED_LETTERS}])[\\p{L}\\p{N}\\p{M}])+`

const CHARACTER_TOKENS = new RegExp(CHARACTER_TOKEN, "gu")
const SEPARATORS = new RegExp(`[^ \\p{L}\\p{N}\\p{M}${UNSPACED_LETTERS}${SYMBOLS}]`, "gu")

/** The folded tokens of `text`, each between two spaces: "Don’t go!" is " dont go ". */
export function tokenizeText(text: string): string {
  const tokens = foldText(text.replace(APOSTROPHES, ""))
    .replace(CHARACTER_TOKENS, " $& ")
    .replace(SEPARATORS, " ")
    .replace(/ {2,}/g, " ")
    .trim()
  return tokens && ` ${tokens} `
}

/**
 * The text in which search patterns are substrings. Two spaces separate its lines, so that no
 * phrase spans them. A line with an apostrophe is repeated with a word boundary in its position,
 * so that "lame" and "ame" both match "l’âme".
 */
export function buildSearchText(text: string): string {
  return text
    .split("\n")
    .map(line => {
      const splitLine = line.replace(APOSTROPHES, " ")
      return splitLine === line ? tokenizeText(line) : tokenizeText(line) + tokenizeText(splitLine)
    })
    .join("")
}

/**
 * The stored form of a search text. SQLite stops at each occurrence of a pattern's first
 * character, so a scan for "Star" is about five times faster than a scan for " star".
 */
export function capitalizeInitials(searchText: string): string {
  return searchText.replace(/ [a-z]/g, initial => initial.toUpperCase())
}
