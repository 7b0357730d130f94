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
const SEPARATORS = new RegExp(`[^\\p{L}\\p{N}\\p{M}${UNSPACED_LETTERS}${SYMBOLS}]`, "gu")
const PUNCTUATION = '.,?!:;()"\\-'
/** Only these runs are tested against property classes, which are five times slower. */
const UNCOMMON_RUNS = new RegExp(`[^a-z0-9\\n ${PUNCTUATION}]+`, "g")
/** Matches each gap between two tokens that is not already a single space. */
const IRREGULAR_GAPS = new RegExp(`[ ${PUNCTUATION}]{2,}|[${PUNCTUATION}]`, "g")

const CHAR_CODES = { space: 0x20, A: 0x41, a: 0x61, z: 0x7a }
/** Bounds the argument count of `String.fromCharCode`. */
const MAX_CHUNK_LENGTH = 4096

/** The folded tokens of `text`, each between two spaces: "Don’t go!" is " dont go ". */
export function tokenizeText(text: string): string {
  return tokenizeLines(text.replaceAll("\n", " "))
}

/** The concatenated `tokenizeText` of each line of `text`. */
function tokenizeLines(text: string): string {
  const tokens = foldText(text.replace(APOSTROPHES, ""))
    .replace(UNCOMMON_RUNS, run => run.replace(CHARACTER_TOKENS, " $& ").replace(SEPARATORS, " "))
    .replace(IRREGULAR_GAPS, " ")
    .trim()
    .replace(/ ?\n\s*/g, "  ")
  return tokens && ` ${tokens} `
}

/**
 * The text in which search patterns are substrings. Two spaces separate its lines, so that no
 * phrase spans them. A line with an apostrophe is repeated with a word boundary in its position,
 * so that "lame" and "ame" both match "l’âme".
 */
export function buildSearchText(text: string): string {
  const splitLines = text
    .split("\n")
    .filter(line => line.search(APOSTROPHES) !== -1)
    .map(line => line.replace(APOSTROPHES, " "))
  return tokenizeLines([text, ...splitLines].join("\n"))
}

/**
 * The stored form of a search text. SQLite stops at each occurrence of a pattern's first
 * character, so a scan for "Star" is about five times faster than a scan for " star".
 */
export function capitalizeInitials(searchText: string): string {
  const { space, A, a, z } = CHAR_CODES
  let storedText = ""
  let previousCode = 0
  // This loop is four times faster than `replace` with a callback for each word.
  for (let start = 0; start < searchText.length; start += MAX_CHUNK_LENGTH) {
    const codes = new Array<number>(Math.min(MAX_CHUNK_LENGTH, searchText.length - start))
    for (let index = 0; index < codes.length; index++) {
      const code = searchText.charCodeAt(start + index)
      codes[index] = previousCode === space && code >= a && code <= z ? code - a + A : code
      previousCode = code
    }
    storedText += String.fromCharCode.apply(null, codes)
  }
  return storedText
}
