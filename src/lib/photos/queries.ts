import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { useJournalQuery } from "@/lib/records/queries"
import { useServices, type ImageSize } from "@/lib/services"

/** Null while the file is absent. It is a journal query, so a download by sync refreshes it. */
export function usePhotoUri(photoId: string): UseQueryResult<string | null> {
  const { photoFiles } = useServices()
  return useJournalQuery(["photoUri", photoId], () => photoFiles.getUri(photoId))
}

export function useImageSize(uri: string): UseQueryResult<ImageSize> {
  const { imageEncoder } = useServices()
  return useQuery({ queryKey: ["imageSize", uri], queryFn: () => imageEncoder.measureImage(uri) })
}
