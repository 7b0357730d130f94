import type { SqlConnection, SqlValue } from "./createDatabase"

/** Holds the statements of a Save and of the queries that it invalidates. */
export const MAX_CACHED_STATEMENT_COUNT = 64

type PreparedStatement = {
  /** Steps to the end, so that the statement holds no lock afterwards. */
  execute(parameters: SqlValue[]): Promise<unknown[]>
  finalize(): Promise<void>
}

export type SqlDriver = {
  prepareStatement(source: string): Promise<PreparedStatement>
  close(): Promise<void>
}

/**
 * Reuses the most recently executed statements, which saves their compilation and two native calls
 * each. The caller must not run two queries at once.
 */
export function createCachingConnection(driver: SqlDriver): SqlConnection {
  // Least recently used first.
  const statements = new Map<string, PreparedStatement>()

  async function evictStatements(maxCount: number): Promise<void> {
    for (const [source, statement] of statements) {
      if (statements.size <= maxCount) return
      statements.delete(source)
      // sqlite3_finalize always frees the statement, and repeats the error of its last execution.
      await statement.finalize().catch(() => {})
    }
  }

  return {
    async executeQuery(source, parameters) {
      const statement = statements.get(source) ?? (await driver.prepareStatement(source))
      statements.delete(source)
      statements.set(source, statement)
      await evictStatements(MAX_CACHED_STATEMENT_COUNT)
      try {
        return await statement.execute(parameters)
      } catch (error) {
        // A statement that stopped early may hold a lock.
        await evictStatements(0)
        throw error
      }
    },
    async close() {
      await evictStatements(0)
      await driver.close()
    },
  }
}
