import { createCardParser, type CardParser, type OrientedCard } from "@/lib/cards/cardParser"
import { listCatalogCards } from "@/lib/cards/catalog/catalogCards"
import { getCardName } from "@/lib/cards/vocabulary/cardNames"
import type { KnownCard } from "@/lib/decks/cards/queries"
import type { Language } from "@/lib/i18n/languages"
import { resolveCard, type Collection } from "@/lib/records/collection"
import { resolveDeck, type DeckReference, type ResolvedDeck } from "@/lib/records/deckIdentity"
import { normalizeName } from "@/lib/utils/text"

import type { FormCard } from "../schema"

/** A card as the picker shows it: with the user's name and photo, and its draws in this deck. */
export type PickerCard = KnownCard & Pick<FormCard, "reversed" | "shorthand">

type CardSource = {
  collection: Collection
  deck: ResolvedDeck
  knownCardsByIdentity: Map<string, KnownCard>
}

/** Built once for a deck, so that a keystroke runs no query. */
export type SuggestionContext = CardSource & {
  language: Language
  parser: CardParser
  /** In the deck's order. A deck of unknown system has the Rider-Waite cards. */
  catalogCardsByKey: Map<string | null, PickerCard>
  /** The cards whose names the catalog lacks, most drawn first. */
  ownCards: { card: PickerCard; normalizedName: string }[]
}

export function createSuggestionContext(
  collection: Collection,
  reference: DeckReference,
  knownCards: KnownCard[],
  language: Language,
): SuggestionContext {
  const deck = resolveDeck(collection, reference)
  const { cardSystem, cardCount, suitNames } = deck
  const knownCardsByIdentity = new Map(knownCards.map(card => [card.identity, card]))
  const source = { collection, deck, knownCardsByIdentity }
  const catalogCards = listCatalogCards(cardSystem ?? "rider_waite", cardCount).map(({ key }) => {
    const name = getCardName(key, cardSystem, language, suitNames)
    return createPickerCard({ name, cardKey: key, isFreeText: false, reversed: false }, source)
  })
  const ownCards = knownCards
    .filter(card => card.cardKey === null || card.isRenamed)
    .sort((first, second) => second.drawCount - first.drawCount)
  return {
    ...source,
    language,
    parser: createCardParser({ cardSystem, suitNames, ownCards }, language),
    catalogCardsByKey: new Map(catalogCards.map(card => [card.cardKey, card])),
    ownCards: ownCards.map(card => ({
      card: { ...card, reversed: false },
      normalizedName: normalizeName(card.name),
    })),
  }
}

export function createPickerCard(card: OrientedCard, source: CardSource): PickerCard {
  const resolvedCard = resolveCard(source.collection, { ...source.deck, ...card })
  const { drawCount = 0, lastDrawnAt = null } =
    source.knownCardsByIdentity.get(resolvedCard.identity) ?? {}
  return { ...resolvedCard, drawCount, lastDrawnAt, reversed: card.reversed }
}
