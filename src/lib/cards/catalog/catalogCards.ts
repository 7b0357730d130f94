import {
  LENORMAND_KEYS,
  MAJOR_KEYS,
  MINOR_SUITS,
  RANKS,
  type CardKey,
  type CardSystem,
  type LenormandKey,
  type MajorKey,
  type MinorKey,
  type MinorSuit,
  type Rank,
} from "./cardKeys"
import { formatRomanNumeral } from "./romanNumerals"

type MajorCard = { key: MajorKey; suit: "major"; number: number }
/** `number` runs from 1 (ace) to 14 (king). */
export type MinorCard = { key: MinorKey; suit: MinorSuit; rank: Rank; number: number }
type LenormandCard = { key: LenormandKey; suit: "lenormand"; number: number }
export type CatalogCard = MajorCard | MinorCard | LenormandCard
export type Suit = CatalogCard["suit"]

export const MAJOR_CARD_COUNT = MAJOR_KEYS.length
export const MAX_PIP_NUMBER = 10

/** Waite swapped these two cards. Marseille and Thoth decks have the earlier order. */
const EARLIER_NUMBERS: Partial<Record<CardKey, number>> = { justice: 8, strength: 11 }

export const MAJOR_CARDS = MAJOR_KEYS.map((key, index): MajorCard => ({
  key,
  suit: "major",
  number: index,
}))
export const MINOR_CARDS = MINOR_SUITS.flatMap(suit =>
  RANKS.map((rank, index): MinorCard => ({
    key: `${rank}_of_${suit}`,
    suit,
    rank,
    number: index + 1,
  })),
)
const LENORMAND_CARDS = LENORMAND_KEYS.map((key, index): LenormandCard => ({
  key,
  suit: "lenormand",
  number: index + 1,
}))

export const CATALOG_CARDS: readonly CatalogCard[] = [
  ...MAJOR_CARDS,
  ...MINOR_CARDS,
  ...LENORMAND_CARDS,
]

const CARDS_BY_KEY = new Map<string | null, CatalogCard>(
  CATALOG_CARDS.map(card => [card.key, card]),
)

/** Returns null for a free-text card, and for a key that this version of the app does not know. */
export function findCatalogCard(cardKey: string | null): CatalogCard | null {
  return CARDS_BY_KEY.get(cardKey) ?? null
}

export function getCatalogCard(cardKey: CardKey): CatalogCard {
  const card = findCatalogCard(cardKey)
  if (!card) throw new Error(`cardKey "${cardKey}" is not in the catalog`)
  return card
}

/** A deck's cards in its own order. A tarot deck with a `cardCount` of 22 has the majors only. */
export function listCatalogCards(
  cardSystem: CardSystem,
  cardCount: number | null = null,
): CatalogCard[] {
  if (cardSystem === "custom") return []
  if (cardSystem === "lenormand") return [...LENORMAND_CARDS]

  const majorCards = [...MAJOR_CARDS].sort(
    (first, second) => getCardNumber(first, cardSystem) - getCardNumber(second, cardSystem),
  )
  return cardCount === MAJOR_CARD_COUNT ? majorCards : [...majorCards, ...MINOR_CARDS]
}

export function getCardNumber(card: CatalogCard, cardSystem: CardSystem | null): number {
  const hasEarlierOrder = cardSystem === "marseille" || cardSystem === "thoth"
  return hasEarlierOrder ? (EARLIER_NUMBERS[card.key] ?? card.number) : card.number
}

/** The numeral printed on the card. Aces and court cards have none. */
export function getCardNumeral(card: CatalogCard, cardSystem: CardSystem | null): string | null {
  if (card.suit === "lenormand") return String(card.number)
  if (card.suit !== "major" && (card.rank === "ace" || card.number > MAX_PIP_NUMBER)) return null
  return formatRomanNumeral(getCardNumber(card, cardSystem))
}
