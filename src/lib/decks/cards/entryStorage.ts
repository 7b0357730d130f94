import type { Database } from "@/lib/database/createDatabase"
import { parseRecordRow } from "@/lib/records/rows"
import { isInOwnerScope, type OwnerScope } from "@/lib/records/scope"
import type { DeckCard } from "@/lib/records/types"

/** The live entries of one deck, or of one card in every deck, newest first. */
export async function listCardEntries(
  database: Database,
  filter: { deckKey: string } | { identity: string },
  scope: OwnerScope,
): Promise<DeckCard[]> {
  const rows = await database
    .selectFrom("deckCards")
    .where(({ and }) => and(filter))
    .where(isInOwnerScope("deckCards", scope))
    .innerJoin("records", "records.rowId", "deckCards.recordRowId")
    .selectAll("records")
    .orderBy("records.updatedAt", "desc")
    .orderBy("records.rowId", "desc")
    .execute()
  return rows.map(parseRecordRow<DeckCard>)
}
