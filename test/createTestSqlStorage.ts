import type { SqlConnection } from "@/lib/database/createDatabase"

import { openNodeSqliteConnection } from "./nodeSqliteConnection"

export type TestSqlStorage = {
  openConnection(): Promise<SqlConnection>
  setOpenFailing(isFailing: boolean): void
  /** Rejects every statement that matches `pattern`, as a full disk would. */
  setFailingStatementPattern(pattern: RegExp | null): void
}

/** One in-memory database whose data outlives its connections, as a file's would. */
export function createTestSqlStorage(): TestSqlStorage {
  let sharedConnection: Promise<SqlConnection> | undefined
  let isOpenFailing = false
  let failingPattern: RegExp | null = null

  return {
    async openConnection() {
      if (isOpenFailing) throw new Error("unable to open database file")
      sharedConnection ??= openNodeSqliteConnection()
      const connection = await sharedConnection
      return {
        async executeQuery(statement, parameters) {
          if (failingPattern?.test(statement)) throw new Error("database or disk is full")
          return connection.executeQuery(statement, parameters)
        },
        close: async () => {},
      }
    },
    setOpenFailing(isFailing) {
      isOpenFailing = isFailing
    },
    setFailingStatementPattern(pattern) {
      failingPattern = pattern
    },
  }
}
