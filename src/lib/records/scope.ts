import { sql, type RawBuilder } from "kysely"

export const GUEST_OWNER_ID = "guest"

/** `userId` is null while signed out. */
export type OwnerScope = { userId: string | null }

export type WriteScope = OwnerScope & { now: Date }

/** Who is using the journal, on which tier, and when. */
export type JournalScope = OwnerScope & { isPremium: boolean; now: Date }

/** The owner of the records and the draft that are created in `scope`. */
export function getOwnerId(scope: OwnerScope): string {
  return scope.userId ?? GUEST_OWNER_ID
}

/** A signed-in user sees only their own rows. While signed out, every row is visible. */
export function isInOwnerScope(
  table: "records" | "readings" | "deckCards",
  scope: OwnerScope,
): RawBuilder<boolean> {
  return scope.userId === null ? sql`true` : sql`${sql.table(table)}.ownerId = ${scope.userId}`
}
