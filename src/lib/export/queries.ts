import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { useServices } from "@/lib/services"

import type { ExportedFile } from "./schema"

export function useShareFile(): UseMutationResult<void, Error, ExportedFile> {
  const { documents } = useServices()
  return useMutation({ mutationFn: ({ uri, mimeType }) => documents.shareFile(uri, mimeType) })
}
