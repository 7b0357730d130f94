import type { Database } from "@/lib/database/createDatabase"
import type { Collection } from "@/lib/records/collection"
import { CARD_REFERENCE_COLUMNS, identifyCardRow } from "@/lib/records/drawnCardRows"
import type { CardScanQuery, ReadingsQuery } from "@/lib/records/visibility"

import type { CardDrawCounts } from "./types"

/** Reads by primary key, which is faster than `scanCountedCards` for a part of the journal. */
export function selectCardsOfReadings(database: Database, readings: ReadingsQuery): CardScanQuery {
  const rowIds = readings.select("readings.recordRowId")
  return database.selectFrom("drawnCards").where("recordRowId", "in", rowIds)
}

/** One entry for each distinct value of `groupColumns`. */
export async function listDrawCounts(
  database: Database,
  query: CardScanQuery,
  groupColumns: ("identity" | "deckKey")[],
  collection: Collection,
): Promise<CardDrawCounts[]> {
  // With max(), SQLite takes the primary key from the latest draw. Joining that one draw afterwards
  // lets the aggregate read only an index.
  const counts = query
    .select(["recordRowId", "cardIndex"])
    .select(({ fn }) => [
      fn.countAll<number>().as("drawCount"),
      fn.sum<number>("reversed").as("reversedCount"),
      fn.max("drawnAt").as("lastDrawnAt"),
    ])
    .groupBy(groupColumns)
  const rows = await database
    .selectFrom(counts.as("counts"))
    .innerJoin("drawnCards", join =>
      join
        .onRef("drawnCards.recordRowId", "=", "counts.recordRowId")
        .onRef("drawnCards.cardIndex", "=", "counts.cardIndex"),
    )
    .select([...CARD_REFERENCE_COLUMNS, "drawCount", "reversedCount", "lastDrawnAt"])
    .execute()
  return rows.map(row => {
    const { drawCount, reversedCount, lastDrawnAt } = row
    return Object.assign(identifyCardRow(collection, row), {
      drawCount,
      reversedCount,
      lastDrawnAt,
    })
  })
}
