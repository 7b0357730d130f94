import { splitOrientation } from "@/lib/cards/orientation"
import { parseCardEntry, type CardChoice } from "@/lib/cards/parseCardEntry"
import { suggestCards } from "@/lib/cards/suggestCards"
import { normalizeName } from "@/lib/utils/text"

import type { CardUsage, LearnedCard, SuggestionContext } from "./types"

export type CardSuggestions = {
  /** The one card that the text names, as a full name or as shorthand. */
  exactCard: CardChoice | null
  /** Best first. It includes `exactCard`. */
  candidates: CardChoice[]
  freeTextCard: CardChoice
}

export function findSuggestions(text: string, context: SuggestionContext): CardSuggestions {
  const { cardSystem, cardCount, language } = context
  const freeTextCard = createFreeTextCard(text)
  const { card: parsedCard } = parseCardEntry(text, cardSystem, language)
  const learnedCard = findLearnedCard(freeTextCard.name, context)
  const learnedChoice = learnedCard ? { ...freeTextCard, name: learnedCard.name } : null
  const exactCard = parsedCard.cardKey ? parsedCard : learnedChoice

  const catalogCandidates = suggestCards(text, cardSystem, language, cardCount).map(card =>
    card.cardKey === parsedCard.cardKey ? parsedCard : card,
  )
  // A majors-only deck suggests no minor card, but one that is named exactly is still offered.
  if (parsedCard.cardKey && !catalogCandidates.includes(parsedCard))
    catalogCandidates.push(parsedCard)
  const learnedCandidates = searchLearnedCards(freeTextCard.name, context).map(({ name }) => ({
    ...freeTextCard,
    name,
  }))
  // An unknown deck may be an oracle deck, for which its own names are the better evidence.
  const candidates = cardSystem
    ? [...catalogCandidates, ...learnedCandidates]
    : [...learnedCandidates, ...catalogCandidates]
  return { exactCard, candidates, freeTextCard }
}

/** The card that the text stands for without a choice. Null when several catalog cards fit. */
export function getDefaultCard({
  exactCard,
  candidates,
  freeTextCard,
}: CardSuggestions): CardChoice | null {
  if (exactCard) return exactCard
  const [catalogCard = freeTextCard, ...otherCards] = candidates.filter(card => card.cardKey)
  return otherCards.length === 0 ? catalogCard : null
}

export function createFreeTextCard(text: string): CardChoice {
  const { name, isReversed } = splitOrientation(text)
  return { name: isReversed ? name : text.trim(), cardKey: null, reversed: isReversed }
}

export function getDrawCount(card: CardChoice, usage: CardUsage): number {
  if (card.cardKey) return usage.drawCounts[card.cardKey] ?? 0
  return findLearnedCard(card.name, usage)?.drawCount ?? 0
}

export function findLearnedCard(name: string, usage: CardUsage): LearnedCard | undefined {
  const normalizedName = normalizeName(name)
  return usage.learnedCards.find(card => card.normalizedName === normalizedName)
}

function searchLearnedCards(name: string, usage: CardUsage): LearnedCard[] {
  const queryWords = normalizeName(name).split(" ")
  return usage.learnedCards.filter(({ normalizedName }) =>
    queryWords.every(
      word => normalizedName.startsWith(word) || normalizedName.includes(` ${word}`),
    ),
  )
}
