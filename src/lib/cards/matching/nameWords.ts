import { foldText } from "@/lib/utils/text"

const LETTER_OR_DIGIT_RUNS = /\p{L}+|\p{N}+/gu

/** Articles and forms of "of" in the four languages. */
const STOP_WORDS = new Set(
  "the of o der die das des von el la los las de del le les l d du".split(" "),
)

/** Folds case and accents, and separates digits from letters: "10Pents" is ["10", "pents"]. */
export function splitNameWords(name: string): string[] {
  return foldText(name).match(LETTER_OR_DIGIT_RUNS) ?? []
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word)
}

/** Keeps the last word, which may be a suit's initial ("5 d") or incomplete ("de" for Death). */
export function removeStopWords(words: string[]): string[] {
  return words.filter((word, index) => index === words.length - 1 || !STOP_WORDS.has(word))
}
