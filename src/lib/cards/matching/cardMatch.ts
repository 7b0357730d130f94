import type { CardKey } from "../catalog/cardKeys"

export type CardMatch = {
  /** Several keys mean that the input is ambiguous. */
  cardKeys: CardKey[]
  /** False for shorthand. */
  isFullName: boolean
  /** True if a word matched only as a prefix or as a typo. */
  isApproximate?: boolean
}

/** Returns null for no keys, so that the next matching rule can be chained with `??`. */
export function createMatch(cardKeys: CardKey[], isFullName = false): CardMatch | null {
  return cardKeys.length > 0 ? { cardKeys, isFullName } : null
}

export function createApproximateMatch(cardKeys: CardKey[]): CardMatch | null {
  return cardKeys.length > 0 ? { cardKeys, isFullName: false, isApproximate: true } : null
}
