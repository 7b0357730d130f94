import { normalizeName } from "@/lib/utils/text"

import type { CardSystem } from "./catalog/cardKeys"

/** The first match wins: a "Lenormand Oracle" is a Lenormand deck. */
const CARD_SYSTEM_PATTERNS: [RegExp, CardSystem | null][] = [
  [/lenormand/, "lenormand"],
  [/thoth|crowley/, "thoth"],
  [/marseille|marsella/, "marseille"],
  [/\b(?:waite|rws)\b/, "rider_waite"],
  [/tarot/, null],
  [/oracle|orakel|oraculo|kipper|sibilla|belline|\brun(?:e|as\b)/, "custom"],
]

/** The card system that a deck name or a column header mentions, if any. */
export function inferCardSystem(name: string): CardSystem | null {
  const normalizedName = normalizeName(name)
  return CARD_SYSTEM_PATTERNS.find(([pattern]) => pattern.test(normalizedName))?.[1] ?? null
}
