const CONTEXT_TOKEN_COUNT = 16
/** Splits into words and the white space between them. */
const TOKEN_PATTERN = /\s+|\S+/g

type TextSegments = { prefix: string; changedText: string; suffix: string }

/** Separates the words that `text` shares with `otherText` at each end, and shortens them. */
export function splitChangedText(text: string, otherText: string): TextSegments {
  const tokens = text.match(TOKEN_PATTERN) ?? []
  const otherTokens = otherText.match(TOKEN_PATTERN) ?? []
  const startIndex = countCommonPrefix(tokens, otherTokens)
  const endIndex =
    tokens.length -
    countCommonPrefix(tokens.slice(startIndex).reverse(), otherTokens.slice(startIndex).reverse())
  const prefixIndex = Math.max(0, startIndex - CONTEXT_TOKEN_COUNT)
  const suffixEndIndex = endIndex + CONTEXT_TOKEN_COUNT
  return {
    prefix: (prefixIndex > 0 ? "…" : "") + tokens.slice(prefixIndex, startIndex).join(""),
    changedText: tokens.slice(startIndex, endIndex).join(""),
    suffix:
      tokens.slice(endIndex, suffixEndIndex).join("") + (suffixEndIndex < tokens.length ? "…" : ""),
  }
}

function countCommonPrefix(tokens: string[], otherTokens: string[]): number {
  const index = tokens.findIndex((token, index) => token !== otherTokens[index])
  return index === -1 ? tokens.length : index
}
