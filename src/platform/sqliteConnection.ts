import { openDatabaseAsync } from "expo-sqlite"

import type { SqlConnection } from "@/lib/database/createDatabase"
import { createCachingConnection } from "@/lib/database/statementCache"

export const DATABASE_NAME = "journal.db"

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME)
  return createCachingConnection({
    async prepareStatement(source) {
      const statement = await database.prepareAsync(source)
      return {
        execute: async parameters => (await statement.executeAsync(parameters)).getAllAsync(),
        finalize: () => statement.finalizeAsync(),
      }
    },
    close: () => database.closeAsync(),
  })
}
