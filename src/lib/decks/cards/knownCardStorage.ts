import { partition } from "es-toolkit/array/partition"
import { sortBy } from "es-toolkit/array/sortBy"
import { uniqBy } from "es-toolkit/array/uniqBy"

import { listCatalogCards } from "@/lib/cards/catalog/catalogCards"
import type { Database } from "@/lib/database/createDatabase"
import type { Language } from "@/lib/i18n/languages"
import { identifyCard, identifyDeckCard, type IdentifiedCard } from "@/lib/records/cardIdentity"
import { getDisplayName, type Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { resolveDeck, type DeckReference, type ResolvedDeck } from "@/lib/records/deckIdentity"
import { CARD_REFERENCE_COLUMNS, resolveCardRow } from "@/lib/records/drawnCardRows"
import { isInOwnerScope, type JournalScope, type OwnerScope } from "@/lib/records/scope"
import { scanCountedCards } from "@/lib/records/visibility"

import { listCardEntries } from "./entryStorage"

/** `lastDrawnAt` is in milliseconds since the Unix epoch, and null if `drawCount` is 0. */
export type DrawStatistics = { drawCount: number; lastDrawnAt: number | null }

const NO_DRAWS: DrawStatistics = { drawCount: 0, lastDrawnAt: null }

/**
 * The cards of a deck's system in their own order, then its other cards by name: those that have an
 * entry, and those in any of the owner's readings, dormant ones included. Each `name` is the
 * display name. The draw statistics cover visible readings only.
 */
export async function listKnownCards(
  database: Database,
  request: { deck: DeckReference; language: Language },
  scope: JournalScope,
): Promise<(IdentifiedCard & DrawStatistics)[]> {
  const collection = await loadCollection(database, scope)
  const deck = resolveDeck(collection, request.deck)
  const entries = await listCardEntries(database, { deckKey: deck.deckKey }, scope)
  const drawnCards = await listDrawnCards(database, deck.deckKey, collection, scope)
  const statisticsByIdentity = await loadDrawStatistics(database, deck.deckKey, scope)

  const cards = uniqBy(
    [
      ...listSystemCards(collection, deck),
      ...entries.map(entry => identifyDeckCard(collection, entry.content)),
      ...drawnCards,
    ],
    card => card.identity,
  )
  const [catalogCards, otherCards] = partition(cards, card => card.cardKey !== null)
  return [...catalogCards, ...sortBy(otherCards, ["identity"])].map(card => ({
    ...card,
    name: getDisplayName(card, request.language),
    ...(statisticsByIdentity.get(card.identity) ?? NO_DRAWS),
  }))
}

function listSystemCards(collection: Collection, deck: ResolvedDeck): IdentifiedCard[] {
  if (deck.cardSystem === null) return []
  return listCatalogCards(deck.cardSystem, deck.cardCount).map(({ key }) =>
    identifyCard(collection, { ...deck, name: key, cardKey: key, isFreeText: false }),
  )
}

async function listDrawnCards(
  database: Database,
  deckKey: string,
  collection: Collection,
  scope: OwnerScope,
): Promise<IdentifiedCard[]> {
  const otherOwnerRowIds = database
    .selectFrom("readings")
    .select("recordRowId")
    .where(({ not }) => not(isInOwnerScope("readings", scope)))
  // With max(), SQLite takes the other columns from the latest draw, and so its latest spelling.
  const rows = await database
    .selectFrom("drawnCards")
    .select(CARD_REFERENCE_COLUMNS)
    .select(({ fn }) => fn.max("drawnAt").as("lastDrawnAt"))
    .where("deckKey", "=", deckKey)
    .where("recordRowId", "not in", otherOwnerRowIds)
    .groupBy("identity")
    .execute()
  return rows.map(row => resolveCardRow(collection, row))
}

async function loadDrawStatistics(
  database: Database,
  deckKey: string,
  scope: JournalScope,
): Promise<Map<string, DrawStatistics>> {
  const rows = await scanCountedCards(database, scope)
    .select(({ fn }) => [
      "identity",
      fn.countAll<number>().as("drawCount"),
      fn.max("drawnAt").as("lastDrawnAt"),
    ])
    .where("deckKey", "=", deckKey)
    .groupBy("identity")
    .execute()
  return new Map(rows.map(({ identity, ...statistics }) => [identity, statistics]))
}
