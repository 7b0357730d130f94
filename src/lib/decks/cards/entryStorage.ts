import type { Database } from "@/lib/database/createDatabase"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import { parseRecordRow } from "@/lib/records/rows"
import { isInOwnerScope, type OwnerScope } from "@/lib/records/scope"
import type { DeckCard } from "@/lib/records/types"
import { selectOwnedReadings } from "@/lib/records/visibility"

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

/** A catalog card is part of its deck, and so is a card of any reading, dormant ones included. */
export async function isCardRemovable(
  database: Database,
  card: Pick<IdentifiedCard, "cardKey" | "identity">,
  scope: OwnerScope,
): Promise<boolean> {
  if (card.cardKey !== null) return false
  const draw = await selectOwnedReadings(database, scope)
    .innerJoin("drawnCards", "drawnCards.recordRowId", "readings.recordRowId")
    .select("drawnCards.id")
    .where("identity", "=", card.identity)
    .limit(1)
    .executeTakeFirst()
  return draw === undefined
}
