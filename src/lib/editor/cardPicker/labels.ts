import type { TFunction } from "i18next"

import { getCardKeywords } from "@/lib/cards/cardKeywords"
import { findCatalogCard } from "@/lib/cards/catalog/catalogCards"
import type { Language } from "@/lib/i18n/languages"
import type { DrawnCard } from "@/lib/records/schemas/reading"

const NO_BREAK_SPACE = "\u00a0"

type LabelledCard = Pick<DrawnCard, "name" | "cardKey" | "reversed">

export function formatCardLabel({ name, reversed }: LabelledCard, t: TFunction): string {
  return reversed ? t("common.reversedCard", { name }) : name
}

/** The keywords for the card's orientation, or "" for a free-text card. */
export function formatKeywords(card: LabelledCard, language: Language, maxCount?: number): string {
  const catalogCard = findCatalogCard(card.cardKey)
  if (!catalogCard) return ""
  const { upright, reversed } = getCardKeywords(catalogCard.key, language)
  const keywords = card.reversed && reversed.length > 0 ? reversed : upright
  return keywords.slice(0, maxCount).join(", ")
}

export function formatDrawCount(count: number, t: TFunction): string {
  if (count === 0) return ""
  const text = count === 2 ? t("cardPicker.drawnTwice") : t("cardPicker.drawCount", { count })
  return text.replaceAll(" ", NO_BREAK_SPACE)
}
