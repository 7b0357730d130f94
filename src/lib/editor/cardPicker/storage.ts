import { sql, type NotNull, type RawBuilder } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { DeckReference } from "@/lib/records/deckIdentity"
import type { DrawnCard } from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"
import { scanCountedCards, selectCountedCards } from "@/lib/records/visibility"

import type { CardUsage, LearnedCard } from "./types"

const RECENT_DRAW_COUNT = 30

export type RecentCard = Pick<DrawnCard, "name" | "cardKey">

export async function countCatalogDraws(
  database: Database,
  scope: JournalScope,
): Promise<CardUsage["drawCounts"]> {
  const rows = await scanCountedCards(database, scope)
    .select(({ fn }) => ["cardKey", fn.countAll<number>().as("drawCount")])
    .where("cardKey", "is not", null)
    .$narrowType<{ cardKey: NotNull }>()
    .groupBy("cardKey")
    .execute()
  return Object.fromEntries(rows.map(row => [row.cardKey, row.drawCount]))
}

export function listLearnedCards(
  database: Database,
  deck: DeckReference,
  scope: JournalScope,
): Promise<LearnedCard[]> {
  // With max(), SQLite takes `name` from the latest draw, and so its latest spelling.
  return selectCountedCards(database, scope)
    .select(["name", "normalizedName"])
    .select(({ fn }) => [
      fn.countAll<number>().as("drawCount"),
      fn.max("occurredAt").as("lastDrawnAt"),
    ])
    .where("cardKey", "is", null)
    .where(isDrawnFromDeck(deck))
    .groupBy("normalizedName")
    .orderBy("drawCount", "desc")
    .orderBy("lastDrawnAt", "desc")
    .execute()
}

/** The distinct cards among the deck's latest draws, newest first. */
export async function listRecentCards(
  database: Database,
  deck: DeckReference,
  scope: JournalScope,
): Promise<RecentCard[]> {
  const rows = await selectCountedCards(database, scope)
    .select(["name", "normalizedName", "cardKey"])
    .where(isDrawnFromDeck(deck))
    .orderBy("occurredAt", "desc")
    .limit(RECENT_DRAW_COUNT)
    .execute()
  const cardsByIdentity = new Map(
    rows.map(({ name, normalizedName, cardKey }) => [cardKey ?? normalizedName, { name, cardKey }]),
  )
  return [...cardsByIdentity.values()]
}

/** A deck also has the cards that were drawn under its name before it was added. */
function isDrawnFromDeck({ deckId, deckNameText }: DeckReference): RawBuilder<boolean> {
  return deckId
    ? sql`coalesce(drawnCards.deckId = ${deckId}, drawnCards.deckNameText = ${deckNameText})`
    : sql`drawnCards.deckId is null and drawnCards.deckNameText is ${deckNameText}`
}
