const COMBINING_MARKS = /\p{M}/gu
const WORDS = /[\p{L}\p{N}]+/gu
// With the u flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu

/** Folds case and accents, so that "L'Étoile" and "l'etoile" compare as equal. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replaceAll("ß", "ss")
    .replaceAll("œ", "oe")
    .replaceAll("ς", "σ")
}

export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(WORDS) ?? []
}

/** The identity of a free-text name. A name without letters or digits, such as an emoji, is kept. */
export function normalizeName(name: string): string {
  return splitFoldedWords(name).join(" ") || name.trim()
}

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "")
}
