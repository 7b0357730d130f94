import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { loadReadings } from "@/lib/readings/loadReadings"
import type { ReadingContent } from "@/lib/readings/schema"
import { selectOwnedReadings, type ReadingsQuery } from "@/lib/readings/visibility"
import type { OwnerScope } from "@/lib/records/ownership"

import type { Volume } from "./schema"
import { planVolumes } from "./volumes"

export async function listVolumes(database: Database, scope: OwnerScope): Promise<Volume[]> {
  const sizes = await selectReadingsInPrintOrder(database, scope)
    .select([
      "recordRowId",
      sql<string>`substr(localDate, 1, 4)`.as("year"),
      sql<number>`(select count(*) from drawnCards where recordRowId = readings.recordRowId)`.as(
        "cardCount",
      ),
      sql<number>`(select count(*) from photos where recordRowId = readings.recordRowId)`.as(
        "photoCount",
      ),
    ])
    .execute()
  return planVolumes(sizes)
}

export async function loadVolumeContents(
  database: Database,
  volume: Volume,
  scope: OwnerScope,
): Promise<ReadingContent[]> {
  const query = selectReadingsInPrintOrder(database, scope)
  const readings = await loadReadings(query.where("recordRowId", "in", volume.recordRowIds))
  return readings.map(reading => reading.content)
}

/** By local date first, so that travel across time zones cannot interleave two months. */
function selectReadingsInPrintOrder(database: Database, scope: OwnerScope): ReadingsQuery {
  return selectOwnedReadings(database, scope)
    .orderBy("localDate")
    .orderBy("occurredAt")
    .orderBy("recordRowId")
}
