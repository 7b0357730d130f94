import type { Database } from "@/lib/database/createDatabase"
import { compactDatabase, runInTransaction } from "@/lib/database/operations"
import { RETENTION_MS } from "@/lib/journal/recentlyDeleted/deletions"
import { deleteOrphanedPhotos, type JournalStorage } from "@/lib/photos/photoCleanup"
import { parseRecordRow } from "@/lib/records/rows"
import { putRecords } from "@/lib/records/storage"
import type { Clock } from "@/lib/services"

export async function runMaintenance(services: JournalStorage & { clock: Clock }): Promise<void> {
  const now = services.clock.getNow()
  await purgeDeletedRecords(services.database, now)
  await deleteOrphanedPhotos(services, now)
}

/** Erases the content of each expired tombstone. Its version and its quota event remain. */
export async function purgeDeletedRecords(database: Database, now: Date): Promise<void> {
  const purgedCount = await runInTransaction(database, async transaction => {
    const rows = await transaction
      .selectFrom("records")
      .selectAll()
      .where("deletedAt", "<=", now.getTime() - RETENTION_MS)
      .where("contentJson", "is not", null)
      .execute()
    const tombstones = rows.map(row => parseRecordRow({ ...row, contentJson: null }))
    await putRecords(transaction, tombstones)
    return tombstones.length
  })
  if (purgedCount > 0) await compactDatabase(database)
}
