import { sql } from "kysely"

import type { Database } from "./createDatabase"
import { initialSchema } from "./migrations/001-initialSchema"
import { secondDeckNames } from "./migrations/002-secondDeckNames"
import { searchMergeThreshold } from "./migrations/003-searchMergeThreshold"
import { draftsByRecord } from "./migrations/004-draftsByRecord"
import { ownDecksAndSpreads } from "./migrations/004-ownDecksAndSpreads"
import { ownership } from "./migrations/004-ownership"

/** The SQL statements that raise the schema version by one. */
type Migration = string[]

// Append only: a migration's index is stored in every released database.
export const MIGRATIONS: Migration[] = [
  initialSchema,
  secondDeckNames,
  searchMergeThreshold,
  [...ownDecksAndSpreads, ...draftsByRecord, ...ownership],
]

/** `upgradeData` runs after the last statement, in the same transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: Migration[],
  upgradeData?: (transaction: Database, previousVersion: number) => Promise<void>,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const version = await getSchemaVersion(transaction)
    if (version === migrations.length) return
    if (version > migrations.length) {
      throw new Error(`Schema version ${version} is newer than the supported ${migrations.length}`)
    }
    for (const statement of migrations.slice(version).flat()) {
      await sql.raw(statement).execute(transaction)
    }
    await upgradeData?.(transaction, version)
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction)
  })
}

async function getSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database)
  return rows[0]?.user_version ?? 0
}
