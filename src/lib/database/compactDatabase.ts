import { sql } from "kysely"

import type { Database } from "./createDatabase"

/**
 * Removes deleted text from the search index and the write-ahead log, which `secure_delete` does
 * not cover. `database` must not be a transaction.
 */
export async function compactDatabase(database: Database): Promise<void> {
  await sql`insert into readingSearch (readingSearch) values ('optimize')`.execute(database)
  await sql`pragma wal_checkpoint(truncate)`.execute(database)
}
