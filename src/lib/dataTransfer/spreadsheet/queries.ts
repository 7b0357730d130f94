import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { v4 as createUuid } from "uuid"

import { useLanguage } from "@/lib/i18n/i18n"
import { useJournal } from "@/lib/records/context"
import { useJournalAccess, useJournalMutation } from "@/lib/records/queries"
import { useServices } from "@/lib/services"
import { createProgressReporter } from "@/lib/utils/progress"

import type { ImportedVersion, Table } from "./format/types"
import { buildImportPreview, type ImportChoices, type ImportPreview } from "./preview"
import { readSpreadsheetText } from "./readSpreadsheetText"
import { importReadings, undoImport, type ImportRequest } from "./storage"
import { readTable } from "./table/readTable"

/** `id` identifies one pick of a file. */
export type Spreadsheet = { id: string; name: string; table: Table }

/** The result is null when the user cancels. */
export function usePickSpreadsheet(): UseMutationResult<Spreadsheet | null, Error, void> {
  const { documents } = useServices()
  return useMutation({
    mutationFn: async () => {
      const file = await documents.pickFile()
      if (!file) return null
      return {
        id: createUuid(),
        name: file.name,
        table: readTable(await readSpreadsheetText(file)),
      }
    },
  })
}

/** A change of `choices`, or leaving the screen, cancels a running parse. */
export function useImportPreview(
  { id, table }: Spreadsheet,
  choices: ImportChoices,
  onProgress: (progress: number) => void,
): UseQueryResult<ImportPreview> {
  const { database, getScope } = useJournalAccess()
  const { userId } = useJournal()
  const language = useLanguage()
  return useQuery({
    // Not under JOURNAL_KEY: each sync would parse the file again. The import itself checks for duplicates.
    queryKey: ["importPreview", id, userId, language, choices],
    queryFn: ({ signal }) => {
      const reportProgress = createProgressReporter(signal, onProgress)
      return buildImportPreview(
        database,
        table,
        { ...choices, language },
        getScope(),
        reportProgress,
      )
    },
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
