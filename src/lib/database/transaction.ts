import type { Database } from "./createDatabase"

/** Joins the caller's transaction if `database` is one, and starts a transaction otherwise. */
export function runInTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? callback(database) : database.transaction().execute(callback)
}
