import type { UseQueryResult } from "@tanstack/react-query"

import { useJournalQuery } from "@/lib/records/queries"
import { useServices } from "@/lib/services"

/** Null while the file is absent. It is a journal query, so a download by sync refreshes it. */
export function usePhotoUri(photoId: string): UseQueryResult<string | null> {
  const { photoFiles } = useServices()
  return useJournalQuery(["photoUri", photoId], () => photoFiles.getUri(photoId))
}
