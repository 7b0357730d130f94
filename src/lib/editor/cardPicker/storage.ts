import { uniqBy } from "es-toolkit/array/uniqBy"

import { CATALOG_CARDS } from "@/lib/cards/catalog/catalogCards"
import type { Database } from "@/lib/database/createDatabase"
import { loadCollection } from "@/lib/records/collectionStorage"
import { resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"
import { CARD_REFERENCE_COLUMNS, resolveCardRow } from "@/lib/records/drawnCardRows"
import type { DrawnCard } from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"
import { scanCountedCards, selectCountedCards } from "@/lib/records/visibility"
import { normalizeName } from "@/lib/utils/text"

import type { CardUsage, LearnedCard } from "./types"

const RECENT_DRAW_COUNT = 30

export type RecentCard = Pick<DrawnCard, "name" | "cardKey">

export async function countCatalogDraws(
  database: Database,
  scope: JournalScope,
): Promise<CardUsage["drawCounts"]> {
  const rows = await scanCountedCards(database, scope)
    .select(({ fn }) => ["identity", fn.countAll<number>().as("drawCount")])
    .where(
      "identity",
      "in",
      CATALOG_CARDS.map(card => card.key),
    )
    .groupBy("identity")
    .execute()
  return Object.fromEntries(rows.map(row => [row.identity, row.drawCount]))
}

export async function listLearnedCards(
  database: Database,
  deck: DeckReference,
  scope: JournalScope,
): Promise<LearnedCard[]> {
  const collection = await loadCollection(database, scope)
  // With max(), SQLite takes `name` from the latest draw, and so its latest spelling.
  const rows = await selectCountedCards(database, scope)
    .select(CARD_REFERENCE_COLUMNS)
    .select(({ fn }) => [
      fn.countAll<number>().as("drawCount"),
      fn.max("occurredAt").as("lastDrawnAt"),
    ])
    .where("deckKey", "=", resolveDeck(collection, deck).deckKey)
    .groupBy("identity")
    .orderBy("drawCount", "desc")
    .orderBy("lastDrawnAt", "desc")
    .execute()
  return rows
    .map(row => resolveCardRow(collection, row))
    .filter(card => card.cardKey === null)
    .map(({ name, drawCount }) => ({ name, normalizedName: normalizeName(name), drawCount }))
}

/** The distinct cards among the deck's latest draws, newest first. */
export async function listRecentCards(
  database: Database,
  deck: DeckReference,
  scope: JournalScope,
): Promise<RecentCard[]> {
  const collection = await loadCollection(database, scope)
  const rows = await selectCountedCards(database, scope)
    .select(CARD_REFERENCE_COLUMNS)
    .where("deckKey", "=", resolveDeck(collection, deck).deckKey)
    .orderBy("occurredAt", "desc")
    .limit(RECENT_DRAW_COUNT)
    .execute()
  const cards = rows.map(row => resolveCardRow(collection, row))
  return uniqBy(cards, card => card.identity).map(({ name, cardKey }) => ({ name, cardKey }))
}
