const NON_ASCII_RUN_PATTERN = /[\u0080-\uffff]+/g
const COMBINING_MARK_PATTERN = /\p{M}/gu
const WORD_PATTERN = /[\p{L}\p{N}]+/gu
// With the u flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/gu

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g

/** The letters that NFKD does not decompose into a base letter and a mark. */
const LETTER_FOLDS: Record<string, string> = {
  ß: "ss",
  œ: "oe",
  æ: "ae",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
}
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join("")}]`, "g")

/** Folds case and accents, so that "L'Étoile" and "l'etoile" compare as equal. */
export function foldText(text: string): string {
  // Normalization and property classes are slow, and ASCII needs neither.
  return text.replace(NON_ASCII_RUN_PATTERN, foldNonAsciiText).toLowerCase()
}

function foldNonAsciiText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(UNDECOMPOSED_LETTERS, letter => LETTER_FOLDS[letter] ?? letter)
}

/** Equal for two tags, querents or spread names that differ in case, accents, spacing or quotes. */
export function getLabelKey(label: string): string {
  return foldText(label)
    .replace(/^#+|["“”„«»]/g, "")
    .replace(/\s+/g, " ")
    .trim()
}

export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? []
}

/** The identity of a free-text name. A name without letters or digits, such as an emoji, is kept. */
export function normalizeName(name: string): string {
  return splitFoldedWords(name).join(" ") || name.trim()
}

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, "")
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Counts Unicode code points, as the server does. `text.length` counts UTF-16 code units. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0)
}

/** True if `text` has more than `maxLength` code points. */
export function exceedsLength(text: string | null, maxLength: number): boolean {
  return text !== null && text.length > maxLength && countCodePoints(text) > maxLength
}

/** Joins the parts that have text with a middle dot. */
export function joinLabels(labels: (string | null | false)[]): string {
  return labels.filter(Boolean).join(" · ")
}

/** Truncates `text` to `maxLength` code units, and collapses its whitespace. */
export function createExcerpt(text: string, maxLength: number): string {
  // `slice` may split a surrogate pair.
  const excerpt = removeUnstorableCharacters(text.slice(0, maxLength)).replace(/\s+/g, " ")
  return text.length > maxLength ? `${excerpt.trimEnd()}…` : excerpt
}
