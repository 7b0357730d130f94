import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { isInOwnerScope, type OwnerScope } from "@/lib/records/scope"

/** Each list is most recently used first, in the latest spelling. */
export type UsedLabels = { tags: string[]; querents: string[]; spreadNames: string[] }

/** Includes the labels of dormant readings, so that a suggestion does not expire. */
export async function listUsedLabels(database: Database, scope: OwnerScope): Promise<UsedLabels> {
  const isOwned = isInOwnerScope("readings", scope)
  // With max(), SQLite takes the label from the latest reading. The cross join makes `readingTags`,
  // the smaller table, the outer loop.
  const { rows } = await sql<{ kind: keyof UsedLabels; label: string }>`
    select 'tags' as kind, name as label, max(occurredAt) as lastUsedAt
      from readingTags cross join readings using (recordRowId) where ${isOwned} group by tagKey
    union all select 'querents', querent, max(occurredAt)
      from readings where ${isOwned} and querentKey is not null group by querentKey
    union all select 'spreadNames', customTypeLabel, max(occurredAt)
      from readings where ${isOwned} and spreadKey is not null group by spreadKey
    order by lastUsedAt desc`.execute(database)

  const labels: UsedLabels = { tags: [], querents: [], spreadNames: [] }
  for (const { kind, label } of rows) labels[kind].push(label)
  return labels
}
