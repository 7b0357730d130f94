import { openDatabaseAsync } from "expo-sqlite"

import type { SqlConnection } from "@/lib/database/createDatabase"

export const DATABASE_NAME = "journal.db"

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME)
  return {
    executeQuery: (statement, parameters) => database.getAllAsync(statement, parameters),
    close: () => database.closeAsync(),
  }
}
