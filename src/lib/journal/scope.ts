import type { OwnerScope } from "@/lib/records/ownership"

/** Who is using the journal, on which tier, and when. */
export type JournalScope = OwnerScope & { isPremium: boolean; now: Date }
