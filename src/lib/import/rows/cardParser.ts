import { parseCardEntry, type CardChoice } from "@/lib/cards/parseCardEntry"
import type { CardSystem } from "@/lib/cards/schema"
import type { Language } from "@/lib/i18n/languages"

export type CardParser = (text: string) => CardChoice

/** A long log repeats the same few hundred spellings, so each is parsed once. */
export function createCachedCardParser(
  language: Language,
): (text: string, cardSystem: CardSystem | null) => CardChoice {
  const cache = new Map<string, CardChoice>()
  return (text, cardSystem) => {
    const cacheKey = `${cardSystem}:${text}`
    const card = cache.get(cacheKey) ?? parseCardEntry(text, cardSystem, language).card
    cache.set(cacheKey, card)
    return card
  }
}
