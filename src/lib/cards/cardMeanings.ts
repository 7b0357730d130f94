import type { Language } from "@/lib/i18n/languages"

import { findCatalogCard } from "./catalog/catalogCards"
import { de } from "./meanings/de"
import { en } from "./meanings/en"
import { es } from "./meanings/es"
import { fr } from "./meanings/fr"
import type { MeaningTable } from "./meanings/types"

const MEANING_TABLES: Record<Language, MeaningTable> = { en, de, es, fr }

/**
 * Returns null if `cardKey` is not in the catalog. Ignores `reversed` for a Lenormand card, which
 * has one meaning.
 */
export function findCardMeaning(
  card: { cardKey: string | null; reversed: boolean },
  language: Language,
): { meaning: string; question: string } | null {
  const catalogCard = findCatalogCard(card.cardKey)
  if (!catalogCard) return null

  const { tarot, lenormand } = MEANING_TABLES[language]
  if (catalogCard.suit === "lenormand") {
    const { upright, question } = lenormand[catalogCard.key]
    return { meaning: upright, question }
  }
  const { upright, reversed, question } = tarot[catalogCard.key]
  return { meaning: card.reversed ? reversed : upright, question }
}
