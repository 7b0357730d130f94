import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { ignoreProgress, type ProgressReporter } from "@/lib/export/progress"
import type { ExportedFile } from "@/lib/export/schema"
import { useCancellableTask, type Task, type TaskRequest } from "@/lib/export/useCancellableTask"
import { useLanguage } from "@/lib/i18n/useLanguage"
import { useJournalAccess, useJournalQuery } from "@/lib/journal/queries"
import { useProfile } from "@/lib/profile/store"
import type { ReadingContent } from "@/lib/readings/schema"
import { useServices } from "@/lib/services"
import { getColorToken } from "@/lib/theme/getColorToken"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { createReadingPdf, createVolumePdf, type PdfRequest } from "./createPdf"
import type { Volume } from "./schema"
import { listVolumes } from "./storage"

export function useVolumes(): UseQueryResult<Volume[]> {
  return useJournalQuery(["pdfVolumes"], listVolumes)
}

export function useCreateVolumePdf(): Task<Volume, ExportedFile> {
  const buildRequest = usePdfRequestBuilder()
  const mutation = useMutation({
    mutationFn: ({ input, reportProgress }: TaskRequest<Volume>) =>
      createVolumePdf(input, buildRequest(reportProgress)),
  })
  return useCancellableTask(mutation)
}

/** One reading prints quickly enough to need no progress. */
export function useCreateReadingPdf(): UseMutationResult<ExportedFile, Error, ReadingContent> {
  const buildRequest = usePdfRequestBuilder()
  return useMutation({
    mutationFn: content => createReadingPdf(content, buildRequest(ignoreProgress)),
  })
}

function usePdfRequestBuilder(): (reportProgress: ProgressReporter) => PdfRequest {
  const { t } = useTranslation()
  const language = useLanguage()
  const dateFormatter = useDateFormatter()
  const { penName } = useProfile()
  const services = useServices()
  const { database, getScope } = useJournalAccess()
  const options = { t, language, dateFormatter, penName, getColor: getColorToken }
  return reportProgress => ({ services, database, scope: getScope(), options, reportProgress })
}
