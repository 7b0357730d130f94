import { memoize } from "es-toolkit/function/memoize"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { parseCardEntry, type CardChoice } from "@/lib/cards/parseCardEntry"
import type { Language } from "@/lib/i18n/languages"

export type CardParser = (text: string) => CardChoice

/** A long log repeats the same few hundred spellings, so each is parsed once. */
export function createCardParsers(
  language: Language,
): (cardSystem: CardSystem | null) => CardParser {
  return memoize(cardSystem => memoize(text => parseCardEntry(text, cardSystem, language).card))
}
