import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { OwnerScope } from "@/lib/records/scope"
import { loadReadings, selectOwnedReadings, type ReadingsQuery } from "@/lib/records/visibility"

import { planPdfParts } from "./parts"
import type { PdfPart } from "./templates/types"

export async function listPdfParts(database: Database, scope: OwnerScope): Promise<PdfPart[]> {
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
  return planPdfParts(sizes)
}

export async function loadPartContents(
  database: Database,
  part: PdfPart,
  scope: OwnerScope,
): Promise<ReadingContent[]> {
  const query = selectReadingsInPrintOrder(database, scope)
  const readings = await loadReadings(query.where("recordRowId", "in", part.recordRowIds))
  return readings.map(reading => reading.content)
}

/** By local date first, so that travel across time zones cannot interleave two months. */
function selectReadingsInPrintOrder(database: Database, scope: OwnerScope): ReadingsQuery {
  return selectOwnedReadings(database, scope)
    .orderBy("localDate")
    .orderBy("occurredAt")
    .orderBy("recordRowId")
}
