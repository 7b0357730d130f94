import { sql, type RawBuilder } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { DrawnCardsTable } from "@/lib/database/types"
import { listDecks } from "@/lib/decks/storage"
import type { DeckReference } from "@/lib/records/deckIdentity"
import type { OwnerScope } from "@/lib/records/scope"
import type { CardScanQuery, CardsQuery, ReadingsQuery } from "@/lib/records/visibility"

import { convertToSourceDeck, identifyCard } from "./identity"
import type { CardDrawCounts, IdentifiedCard, SourceDeck } from "./types"

type CardLookup = Pick<DrawnCardsTable, "cardKey" | "normalizedName">

export type Draw = IdentifiedCard &
  CardLookup & { id: string; recordRowId: number; occurredAt: number }

const CARD_COLUMNS = [
  "name",
  "normalizedName",
  "cardKey",
  "drawnCards.deckId",
  "drawnCards.deckNameText",
] as const

export async function listSourceDecks(
  database: Database,
  scope: OwnerScope,
): Promise<SourceDeck[]> {
  return (await listDecks(database, scope)).map(convertToSourceDeck)
}

/** Reads by primary key, which beats `scanCountedCards` for a part of the journal. */
export function selectCardsOfReadings(database: Database, readings: ReadingsQuery): CardScanQuery {
  const rowIds = readings.select("readings.recordRowId")
  return database.selectFrom("drawnCards").where("recordRowId", "in", rowIds)
}

/** Also matches the same name in other decks, so the caller must compare identities. */
export function matchesCard({ cardKey, normalizedName }: CardLookup): RawBuilder<boolean> {
  return cardKey === null
    ? sql`(cardKey is null and normalizedName = ${normalizedName})`
    : sql`cardKey = ${cardKey}`
}

export function matchesDeckReference({ deckId, deckNameText }: DeckReference): RawBuilder<boolean> {
  return sql`(drawnCards.deckId, drawnCards.deckNameText) is (${deckId}, ${deckNameText})`
}

export async function listDraws(query: CardsQuery, decks: SourceDeck[]): Promise<Draw[]> {
  const rows = await query
    .select([...CARD_COLUMNS, "id", "readings.recordRowId", "occurredAt"])
    .execute()
  return rows.map(row => identifyCard(row, decks))
}

/** One entry for each catalog card, and one for each free-text card and deck reference. */
export function listDrawCounts(
  query: CardScanQuery,
  decks: SourceDeck[],
): Promise<CardDrawCounts[]> {
  const freeTextKey = sql`json_array(normalizedName, drawnCards.deckId, drawnCards.deckNameText)`
  return aggregateDraws(query.groupBy(sql`coalesce(cardKey, ${freeTextKey})`), decks)
}

/** One entry for each card, spelling and deck reference. */
export function listDrawCountsByDeck(
  query: CardScanQuery,
  decks: SourceDeck[],
): Promise<CardDrawCounts[]> {
  // In the order of the index drawnCardsByCard, so that the whole journal needs no sort.
  const columns = [
    "cardKey",
    "normalizedName",
    "drawnCards.deckId",
    "drawnCards.deckNameText",
  ] as const
  return aggregateDraws(query.groupBy(columns), decks)
}

async function aggregateDraws(
  groupedQuery: CardScanQuery,
  decks: SourceDeck[],
): Promise<CardDrawCounts[]> {
  // With max(), SQLite takes the other columns from the latest draw.
  const rows = await groupedQuery
    .select(CARD_COLUMNS)
    .select(({ fn }) => [
      fn.countAll<number>().as("drawCount"),
      fn.sum<number>("reversed").as("reversedCount"),
      fn.max("drawnAt").as("lastDrawnAt"),
    ])
    .execute()
  return rows.map(row => identifyCard(row, decks))
}
