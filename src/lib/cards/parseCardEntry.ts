import type { Language } from "@/lib/i18n/languages"

import type { CardKey, CardSystem } from "./catalog/cardKeys"
import { matchCardName } from "./matching/matchCardName"
import { splitOrientation } from "./orientation"
import { getCardName } from "./vocabulary/cardNames"

export type CardChoice = { name: string; cardKey: CardKey | null; reversed: boolean }

type ParsedCardEntry = {
  /** Free text while the entry is ambiguous. */
  card: CardChoice
  /** Empty unless the entry is ambiguous. */
  candidates: CardChoice[]
}

/** Keeps a full name and free text as written, and expands shorthand to the deck's name. */
export function parseCardEntry(
  input: string,
  cardSystem: CardSystem | null,
  language: Language,
): ParsedCardEntry {
  const { name, isReversed: reversed } = splitOrientation(input)
  const { cardKeys, isFullName, remark } = matchCardName(name, cardSystem)
  const candidates = cardKeys.map(cardKey => ({
    name: `${getCardName(cardKey, cardSystem, language)} ${remark}`.trim(),
    cardKey,
    reversed,
  }))

  const [card] = candidates
  if (card && candidates.length === 1) {
    // A key such as "the_tower" has every word of the name, but nobody reads it as one.
    const isKept = isFullName && !name.includes("_")
    return { card: isKept ? { ...card, name } : card, candidates: [] }
  }
  // "Upright" is part of a free-text name such as "Stand Upright".
  const freeText = reversed ? name : input.replace(/\s+/g, " ").trim()
  return { card: { name: freeText, cardKey: null, reversed }, candidates }
}
