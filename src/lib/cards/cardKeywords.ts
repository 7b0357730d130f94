import type { Language } from "@/lib/i18n/languages"

import type { CardKey } from "./catalog/cardKeys"
import { getCatalogCard } from "./catalog/catalogCards"
import { de } from "./keywords/de"
import { en } from "./keywords/en"
import { es } from "./keywords/es"
import { fr } from "./keywords/fr"
import type { KeywordTable } from "./keywords/types"

const KEYWORD_TABLES: Record<Language, KeywordTable> = { en, de, es, fr }

/** `reversed` is empty for a Lenormand card: that tradition reads no reversals. */
export function getCardKeywords(
  cardKey: CardKey,
  language: Language,
): { upright: string[]; reversed: string[] } {
  const { upright, reversed } = KEYWORD_TABLES[language]
  const card = getCatalogCard(cardKey)
  return {
    upright: upright[card.key],
    reversed: card.suit === "lenormand" ? [] : reversed[card.key],
  }
}
