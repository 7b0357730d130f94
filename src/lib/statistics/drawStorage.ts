import { sql, type RawBuilder } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { DrawnCardsTable } from "@/lib/database/schema"
import type { DeckReference } from "@/lib/decks/deckName"
import { listDecks } from "@/lib/decks/storage"
import type { CardsQuery } from "@/lib/readings/visibility"
import type { OwnerScope } from "@/lib/records/ownership"

import { convertToSourceDeck, identifyCard } from "./identity"
import type { CardTally, IdentifiedCard, SourceDeck } from "./schema"

type CardLookup = Pick<DrawnCardsTable, "cardKey" | "normalizedName">

export type Draw = IdentifiedCard &
  CardLookup & { id: string; recordRowId: number; occurredAt: number }

/** The expression of the index drawnCardsByCard. */
const LOOKUP_KEY = sql`coalesce(drawnCards.cardKey, drawnCards.normalizedName)`
const DECK_ID = sql<string | null>`coalesce(drawnCards.deckId, readings.deckId)`
// A reading does not store the name of a second deck.
const DECK_NAME = sql<
  string | null
>`iif(${DECK_ID} is readings.deckId, readings.deckNameText, null)`
const DECK_KEY = sql`concat(${DECK_ID}, '/', ${DECK_NAME})`

const CARD_COLUMNS = [
  "name",
  "normalizedName",
  "cardKey",
  DECK_ID.as("deckId"),
  DECK_NAME.as("deckNameText"),
] as const

export async function listSourceDecks(
  database: Database,
  scope: OwnerScope,
): Promise<SourceDeck[]> {
  return (await listDecks(database, scope)).map(convertToSourceDeck)
}

/** Also matches the same name in other decks, so the caller must compare identities. */
export function matchesAnyCard(cards: CardLookup[]): RawBuilder<boolean> {
  return sql`${LOOKUP_KEY} in (${sql.join(cards.map(card => card.cardKey ?? card.normalizedName))})`
}

export function matchesDeckReference({ deckId, deckNameText }: DeckReference): RawBuilder<boolean> {
  return sql`(${DECK_ID}, ${DECK_NAME}) is (${deckId}, ${deckNameText})`
}

export async function listDraws(query: CardsQuery, decks: SourceDeck[]): Promise<Draw[]> {
  const rows = await query
    .select([...CARD_COLUMNS, "id", "readings.recordRowId", "occurredAt"])
    .execute()
  return rows.map(row => identifyCard(row, decks))
}

/** One tally for each catalog card, and one for each free-text card and deck reference. */
export function listTallies(query: CardsQuery, decks: SourceDeck[]): Promise<CardTally[]> {
  return aggregateDraws(query, sql`coalesce(cardKey, normalizedName || '/' || ${DECK_KEY})`, decks)
}

/** One tally for each card and deck reference. */
export function listTalliesByDeck(query: CardsQuery, decks: SourceDeck[]): Promise<CardTally[]> {
  return aggregateDraws(query, sql`coalesce(cardKey, normalizedName || '/') || ${DECK_KEY}`, decks)
}

/** `groupKey` is one string, which SQLite sorts faster than several columns. */
async function aggregateDraws(
  query: CardsQuery,
  groupKey: RawBuilder<unknown>,
  decks: SourceDeck[],
): Promise<CardTally[]> {
  // With max(), SQLite takes the other columns from the latest draw.
  const rows = await query
    .select(CARD_COLUMNS)
    .select(({ fn }) => [
      fn.countAll<number>().as("drawCount"),
      fn.sum<number>("reversed").as("reversedCount"),
      fn.max("occurredAt").as("lastDrawnAt"),
    ])
    .groupBy(groupKey)
    .execute()
  return rows.map(row => identifyCard(row, decks))
}
