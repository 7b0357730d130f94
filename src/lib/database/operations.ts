import { chunk } from "es-toolkit/array/chunk"
import { difference } from "es-toolkit/array/difference"
import { type RawBuilder, sql, CompiledQuery, type Insertable } from "kysely"

import type { Database } from "./createDatabase"
import type { Tables } from "./types"

// Keeps a multi-row statement far below SQLite's limit of 32,766 parameters.
const BATCH_SIZE = 500
/** Small enough that most inserts of a long write reuse one prepared statement. */
const INSERT_ROW_COUNT = 100

/** Joins the caller's transaction if `database` is one, and starts a transaction otherwise. */
export function runInTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? callback(database) : database.transaction().execute(callback)
}

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return chunk(items, BATCH_SIZE)
}

/**
 * Removes deleted text from the write-ahead log, which `secure_delete` does not cover. `database`
 * must not be a transaction.
 */
export async function compactDatabase(database: Database): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(database)
}

/**
 * Every row must have the columns of the first. With `keyColumns`, a row that violates a unique
 * constraint updates the stored row's other columns.
 */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  keyColumns?: (keyof Tables[Table] & string)[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {})
  const placeholders = `(${columns.map(() => "?").join()})`
  // OR FAIL avoids a statement journal. A failure rolls back the whole transaction anyway.
  const prefix = `insert or fail into "${table}" ("${columns.join('","')}") values `
  const assignments = difference(columns, keyColumns ?? columns).map(
    name => `"${name}" = excluded."${name}"`,
  )
  const suffix = keyColumns ? ` on conflict do update set ${assignments.join()}` : ""
  for (const batch of chunk<Record<string, unknown>>(rows, INSERT_ROW_COUNT)) {
    // Kysely's insert builder allocates for each value, which takes as long as the insert itself.
    const parameters: unknown[] = []
    for (const row of batch) for (const column of columns) parameters.push(row[column])
    await database.executeQuery(
      CompiledQuery.raw(prefix + batch.map(() => placeholders).join() + suffix, parameters),
    )
  }
}

/** A subquery for the right side of `in`. It takes one parameter, however long `values` is. */
export function selectJsonValues<Value extends string | number>(
  values: Value[],
): RawBuilder<Value> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`
}
