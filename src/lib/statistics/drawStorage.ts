import type { Database } from "@/lib/database/createDatabase"
import { CARD_REFERENCE_COLUMNS } from "@/lib/records/drawnCardRows"
import type { CardScanQuery, ReadingsQuery } from "@/lib/records/visibility"

import type { DrawCountsRow } from "./types"

/** Reads by primary key, which is faster than `scanCountedCards` for a part of the journal. */
export function selectCardsOfReadings(database: Database, readings: ReadingsQuery): CardScanQuery {
  const rowIds = readings.select("readings.recordRowId")
  return database.selectFrom("drawnCards").where("recordRowId", "in", rowIds)
}

/** One row for each distinct value of `groupColumns`. */
export function listDrawCounts(
  database: Database,
  query: CardScanQuery,
  groupColumns: ("identity" | "deckKey")[],
): Promise<DrawCountsRow[]> {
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
  return database
    .selectFrom(counts.as("counts"))
    .innerJoin("drawnCards", join =>
      join
        .onRef("drawnCards.recordRowId", "=", "counts.recordRowId")
        .onRef("drawnCards.cardIndex", "=", "counts.cardIndex"),
    )
    .select([...CARD_REFERENCE_COLUMNS, "drawCount", "reversedCount", "lastDrawnAt"])
    .execute()
}
