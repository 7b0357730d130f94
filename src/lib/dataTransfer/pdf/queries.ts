import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { useLanguage } from "@/lib/i18n/i18n"
import { useProfile } from "@/lib/profile/store"
import { useJournalAccess, useJournalQuery } from "@/lib/records/queries"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { useServices } from "@/lib/services"
import { getColorToken } from "@/lib/theme/colorTokens"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { ignoreProgress, type ProgressReporter } from "@/lib/utils/progress"
import { useCancellableTask, type Task, type TaskRequest } from "@/lib/utils/useCancellableTask"

import type { ExportedFile } from "../exportedFile"
import { createReadingPdf, createPartPdf, type PdfRequest } from "./createPdf"
import { listPdfParts } from "./storage"
import type { PdfPart } from "./templates/types"

export function usePdfParts(): UseQueryResult<PdfPart[]> {
  return useJournalQuery(["pdfParts"], listPdfParts)
}

export function useCreatePartPdf(): Task<PdfPart, ExportedFile> {
  const buildRequest = usePdfRequestBuilder()
  const mutation = useMutation({
    mutationFn: ({ input, reportProgress }: TaskRequest<PdfPart>) =>
      createPartPdf(input, buildRequest(reportProgress)),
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
