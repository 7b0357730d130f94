import { createDatabase, type Database, type SqlConnection } from "@/lib/database/createDatabase"
import { migrateDatabase, MIGRATIONS } from "@/lib/database/migrate"
import { upgradeReadingDrafts } from "@/lib/editor/draftUpgradeStorage"
import { rebuildAllDerivedRows } from "@/lib/records/derivedStorage"
import { createSpreadsFromReadings } from "@/lib/spreads/upgradeStorage"

/** Holds the tables that a search of 20,000 readings scans. SQLite allocates only what it reads. */
const PAGE_CACHE_KIB = 32_000
/** Commits of many records are a quarter faster than with the default of 4,096. */
const PAGE_SIZE_BYTES = 16_384

export async function openDatabase(
  openSqlConnection: () => Promise<SqlConnection>,
): Promise<Database> {
  const sqlConnection = await openSqlConnection()
  const database = createDatabase(sqlConnection)
  try {
    await sqlConnection.executeQuery(`pragma page_size = ${PAGE_SIZE_BYTES}`, [])
    await sqlConnection.executeQuery("pragma journal_mode = wal", [])
    // By default, deleted text stays readable in the file's free pages.
    await sqlConnection.executeQuery("pragma secure_delete = on", [])
    await sqlConnection.executeQuery(`pragma cache_size = -${PAGE_CACHE_KIB}`, [])
    // Keeps the statement journal of a multi-row insert off the disk.
    await sqlConnection.executeQuery("pragma temp_store = memory", [])
    await migrateDatabase(database, MIGRATIONS, upgradeData)
  } catch (error) {
    await sqlConnection.close()
    throw error
  }
  return database
}

async function upgradeData(transaction: Database, previousVersion: number): Promise<void> {
  if (previousVersion < 4) {
    await upgradeReadingDrafts(transaction)
    await createSpreadsFromReadings(transaction)
  }
  await rebuildAllDerivedRows(transaction)
}
