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
import { useServices, type InputFile } from "@/lib/services"
import { createProgressReporter } from "@/lib/utils/progress"
import { useCancellableTask, type Task, type TaskRequest } from "@/lib/utils/useCancellableTask"

import type { ImportChoices, ImportedVersion, ImportRequest, Table } from "./format/types"
import { buildImportPreview, type ImportPreview } from "./preview"
import { writeSpreadsheet, type SpreadsheetFile } from "./readingsCsv"
import { importReadings, undoImport } from "./storage"
import { readSpreadsheetText, readTable } from "./table/readTable"

/** `id` identifies one pick of a file. */
export type Spreadsheet = { id: string; name: string; table: Table }

/** The result is null when the user cancels, and when `interceptFile` takes the file. */
export function usePickSpreadsheet(
  interceptFile: (file: InputFile) => Promise<boolean>,
): UseMutationResult<Spreadsheet | null, Error, void> {
  const { documents } = useServices()
  return useMutation({
    mutationFn: async () => {
      const file = await documents.pickFile()
      if (!file || (await interceptFile(file))) return null
      const table = readTable(await readSpreadsheetText(file))
      return { id: createUuid(), name: file.name, table }
    },
  })
}

export function useWriteSpreadsheet(): Task<void, SpreadsheetFile> {
  const { documents } = useServices()
  const { database, getScope } = useJournalAccess()
  const language = useLanguage()
  const mutation = useMutation({
    mutationFn: ({ reportProgress }: TaskRequest<void>) =>
      writeSpreadsheet(documents, { database, scope: getScope(), language }, reportProgress),
  })
  return useCancellableTask(mutation)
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
      const options = { ...choices, language }
      return buildImportPreview(database, table, options, getScope(), reportProgress)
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
