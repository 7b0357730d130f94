import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { useServices } from "@/lib/services"

export type ExportedFile = {
  uri: string
  name: string
  mimeType: string
  /** The photos that were left out, because this device has no readable file for them. */
  missingPhotoCount: number
}

export function useShareFile(): UseMutationResult<void, Error, ExportedFile> {
  const { documents } = useServices()
  return useMutation({ mutationFn: ({ uri, mimeType }) => documents.shareFile(uri, mimeType) })
}

/** The result is false if the user cancels. */
export function useSaveFiles(): UseMutationResult<boolean, Error, ExportedFile[]> {
  const { documents } = useServices()
  return useMutation({ mutationFn: files => documents.saveFiles(files.map(file => file.uri)) })
}
