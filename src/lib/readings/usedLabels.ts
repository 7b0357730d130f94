import type { NotNull } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { isInOwnerScope, type OwnerScope } from "@/lib/records/scope"
import { selectOwnedReadings } from "@/lib/records/visibility"

/** Each list is most recently used first, in the latest spelling. */
export type UsedLabels = { tags: string[]; querents: string[]; spreadNames: string[] }

/** Includes the labels of dormant readings, so that a suggestion does not expire. */
export async function listUsedLabels(database: Database, scope: OwnerScope): Promise<UsedLabels> {
  // With max(), SQLite takes the other columns from the latest reading.
  const readings = selectOwnedReadings(database, scope)
    .select(({ fn }) => fn.max("occurredAt").as("lastUsedAt"))
    .orderBy("lastUsedAt", "desc")
  // A cross join makes `readingTags`, the smaller table, the outer loop.
  const tagRows = await database
    .selectFrom("readingTags")
    .crossJoin("readings")
    .whereRef("readings.recordRowId", "=", "readingTags.recordRowId")
    .where(isInOwnerScope("readings", scope))
    .select(({ fn }) => ["name", fn.max("occurredAt").as("lastUsedAt")])
    .groupBy("tagKey")
    .orderBy("lastUsedAt", "desc")
    .execute()
  const querentRows = await readings
    .select("querent")
    .where("querentKey", "is not", null)
    .groupBy("querentKey")
    .$narrowType<{ querent: NotNull }>()
    .execute()
  const spreadRows = await readings
    .select("customTypeLabel")
    .where("spreadKey", "is not", null)
    .groupBy("spreadKey")
    .$narrowType<{ customTypeLabel: NotNull }>()
    .execute()

  return {
    tags: tagRows.map(row => row.name),
    querents: querentRows.map(row => row.querent),
    spreadNames: spreadRows.map(row => row.customTypeLabel),
  }
}
