import type { Database } from "@/lib/database/createDatabase"

export type RecordCounts = { readingCount: number; deckCount: number }

/** Counts the records of `ownerId` ("=") or of all other owners ("!="). Returns null for none. */
export async function countLiveRecords(
  database: Database,
  ownerOperator: "=" | "!=",
  ownerId: string,
): Promise<RecordCounts | null> {
  const counts = await database
    .selectFrom("records")
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere("recordType", "=", "reading").as("readingCount"),
      fn.countAll<number>().filterWhere("recordType", "=", "deck").as("deckCount"),
    ])
    .where("ownerId", ownerOperator, ownerId)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow()
  return counts.readingCount + counts.deckCount > 0 ? counts : null
}
