import { sql, type RawBuilder } from "kysely"

export const GUEST_OWNER_ID = "guest"

/** `userId` is the account whose journal is shown, or null for the guest's. */
export type OwnerScope = { userId: string | null }

export type WriteScope = OwnerScope & { now: Date }

/** Who is using the journal, on which tier, and when. */
export type JournalScope = OwnerScope & { isPremium: boolean; now: Date }

/** The owner of the records and drafts that are shown and created in `scope`. */
export function getOwnerId(scope: OwnerScope): string {
  return scope.userId ?? GUEST_OWNER_ID
}

export function isInOwnerScope(
  table: "records" | "readings" | "deckCards" | "deckReferences",
  scope: OwnerScope,
): RawBuilder<boolean> {
  return sql`${sql.table(table)}.ownerId = ${getOwnerId(scope)}`
}
