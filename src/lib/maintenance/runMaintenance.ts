import type { Clock } from "@/lib/services"

import { deleteOrphanedPhotos, type JournalStorage } from "./photoCleanup"
import { purgeDeletedRecords } from "./purge"

export async function runMaintenance(services: JournalStorage & { clock: Clock }): Promise<void> {
  const now = services.clock.getNow()
  await purgeDeletedRecords(services.database, now)
  await deleteOrphanedPhotos(services, now)
}
