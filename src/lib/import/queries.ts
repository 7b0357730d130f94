import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { v4 as createUuid } from "uuid"

import { useUserId } from "@/lib/auth/store"
import { useLanguage } from "@/lib/i18n/useLanguage"
import { useJournalAccess, useJournalMutation } from "@/lib/journal/queries"
import { useServices } from "@/lib/services"

import { buildImportPreview, type ImportChoices, type ImportPreview } from "./preview"
import { readSpreadsheetText } from "./readSpreadsheetText"
import type { ImportedVersion } from "./schema"
import { importReadings, undoImport, type ImportRequest } from "./storage"

/** `id` identifies one pick of a file. */
export type Spreadsheet = { id: string; name: string; text: string }

/** The result is null when the user cancels. */
export function usePickSpreadsheet(): UseMutationResult<Spreadsheet | null, Error, void> {
  const { documents } = useServices()
  return useMutation({
    mutationFn: async () => {
      const file = await documents.pickFile()
      return file && { id: createUuid(), name: file.name, text: await readSpreadsheetText(file) }
    },
  })
}

export function useImportPreview(
  { id, text }: Spreadsheet,
  choices: ImportChoices,
): UseQueryResult<ImportPreview> {
  const { database, getScope } = useJournalAccess()
  const userId = useUserId()
  const language = useLanguage()
  return useQuery({
    // Not under JOURNAL_KEY: each sync would parse the file again. The import itself checks for duplicates.
    queryKey: ["importPreview", id, userId, language, choices],
    queryFn: () => buildImportPreview(database, text, { ...choices, language }, getScope()),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  })
}

export function useImportReadings(): UseMutationResult<ImportedVersion[], Error, ImportRequest> {
  return useJournalMutation(importReadings)
}

export function useUndoImport(): UseMutationResult<void, Error, ImportedVersion[]> {
  return useJournalMutation(undoImport)
}
