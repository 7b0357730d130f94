import { compactDatabase } from "@/lib/database/compactDatabase"
import type { Services } from "@/lib/services"

import { deleteUnreferencedPhotos, type JournalStorage } from "./photoCleanup"

/** Deletes what remains of erased rows: the files of `photoIds`, exports and indexed text. */
export async function deleteResidualData(
  services: JournalStorage & Pick<Services, "documents">,
  photoIds: string[],
): Promise<void> {
  await deleteUnreferencedPhotos(services, photoIds)
  await services.documents.deleteTemporaryFiles()
  await compactDatabase(services.database)
}
