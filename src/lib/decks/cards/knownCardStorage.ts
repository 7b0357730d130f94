import { differenceBy } from "es-toolkit/array/differenceBy"
import { partition } from "es-toolkit/array/partition"
import { sortBy } from "es-toolkit/array/sortBy"
import { uniqBy } from "es-toolkit/array/uniqBy"

import { listCatalogCards } from "@/lib/cards/catalog/catalogCards"
import { getCardName } from "@/lib/cards/vocabulary/cardNames"
import type { Database } from "@/lib/database/createDatabase"
import type { Language } from "@/lib/i18n/languages"
import { identifyCard, identifyDeckCard, type CardReference } from "@/lib/records/cardIdentity"
import {
  attachPhotoId,
  getDisplayName,
  type Collection,
  type ResolvedCard,
} from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"
import { CARD_REFERENCE_COLUMNS, isReadingOfDeck } from "@/lib/records/drawnCardRows"
import { getOwnerId, type JournalScope } from "@/lib/records/scope"
import type { DeckCard } from "@/lib/records/types"
import { isCountedForUser } from "@/lib/records/visibility"

import { listCardEntries } from "./entryStorage"

/** `lastDrawnAt` is in milliseconds since the Unix epoch, and null if `drawCount` is 0. */
type DrawStatistics = { drawCount: number; lastDrawnAt: number | null }
export type KnownCard = ResolvedCard & DrawStatistics

/** What is stored about a deck's cards, before their names are resolved. */
type StoredCards = {
  entries: DeckCard[]
  drawnCards: (CardReference & DrawStatistics & { identity: string })[]
}

type KnownCardsRequest = { deck: DeckReference; language: Language }

/** See `buildKnownCards`. Each `photoId` is null. */
export async function listKnownCards(
  database: Database,
  request: KnownCardsRequest,
  scope: JournalScope,
): Promise<KnownCard[]> {
  const collection = await loadCollection(database, scope)
  const { deckKey } = resolveDeck(collection, request.deck)
  return buildKnownCards(collection, request, await loadStoredCards(database, deckKey, scope))
}

export async function loadStoredCards(
  database: Database,
  deckKey: string,
  scope: JournalScope,
): Promise<StoredCards> {
  const rows = await database
    // Testing each of the deck's readings once is faster than joining one to each draw.
    .with(
      table => table("uncountedReadings").materialized(),
      query =>
        query
          .selectFrom("readings")
          .select(["recordRowId", "ownerId"])
          .where(isReadingOfDeck(deckKey))
          .where(({ not }) => not(isCountedForUser(scope))),
    )
    .with("latestDraws", query => {
      const uncountedRowIds = query.selectFrom("uncountedReadings").select("recordRowId")
      // With max(), SQLite takes `recordRowId` and `cardIndex` from the latest draw.
      return query
        .selectFrom("drawnCards")
        .select(({ fn }) => [
          "recordRowId",
          "cardIndex",
          fn.max("drawnAt").as("lastDrawnAt"),
          fn
            .countAll<number>()
            .filterWhere("recordRowId", "not in", uncountedRowIds)
            .as("drawCount"),
        ])
        .where("deckKey", "=", deckKey)
        .where("recordRowId", "not in", uncountedRowIds.where("ownerId", "!=", getOwnerId(scope)))
        .groupBy("identity")
    })
    // The aggregate reads only the index, so the names are read once for each card.
    .selectFrom("latestDraws")
    .innerJoin("drawnCards", "drawnCards.recordRowId", "latestDraws.recordRowId")
    .whereRef("drawnCards.cardIndex", "=", "latestDraws.cardIndex")
    .select([...CARD_REFERENCE_COLUMNS, "identity", "drawCount", "lastDrawnAt"])
    .execute()

  return {
    entries: await listCardEntries(database, { deckKey }, scope),
    drawnCards: rows.map(row => ({
      ...row,
      isFreeText: row.isFreeText === 1,
      lastDrawnAt: row.drawCount > 0 ? row.lastDrawnAt : null,
    })),
  }
}

/**
 * The cards of a deck's system in their own order, then its other cards by name: those that have an
 * entry, and those in any of the owner's readings, dormant ones included. Each `name` is the
 * display name. `drawCount` covers the visible readings that have no querent.
 */
export function buildKnownCards(
  collection: Collection,
  { deck, language }: KnownCardsRequest,
  stored: StoredCards,
): KnownCard[] {
  const drawsByIdentity = new Map(stored.drawnCards.map(card => [card.identity, card]))
  const resolvedDeck = resolveDeck(collection, deck)
  const { cardSystem, cardCount } = resolvedDeck
  const systemCards = (cardSystem ? listCatalogCards(cardSystem, cardCount) : []).map(({ key }) => {
    const name = drawsByIdentity.get(key)?.name ?? getCardName(key, cardSystem, language)
    return identifyCard(collection, { ...resolvedDeck, name, cardKey: key, isFreeText: false })
  })
  const listedCards = [
    ...systemCards,
    ...stored.entries.map(entry => identifyDeckCard(collection, entry.content)),
  ]
  const learnedCards = differenceBy(stored.drawnCards, listedCards, card => card.identity).map(
    card => identifyCard(collection, card),
  )
  const cards = uniqBy([...listedCards, ...learnedCards], card => card.identity)
  const [catalogCards, otherCards] = partition(cards, card => card.cardKey !== null)

  return [...catalogCards, ...sortBy(otherCards, ["identity"])].map(card => {
    const { drawCount = 0, lastDrawnAt = null } = drawsByIdentity.get(card.identity) ?? {}
    const name = getDisplayName(card, language)
    return { ...attachPhotoId(collection, card), name, drawCount, lastDrawnAt }
  })
}
