import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query"
import { useLocales } from "expo-localization"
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
import { createBookPdfs, createReadingPdf } from "./createPdf"
import type { BookPeriod } from "./parts"
import type { PdfRequest } from "./printJob"
import { listBookPeriods } from "./storage"
import type { PdfOptions } from "./templates/types"

const LETTER_REGIONS = new Set<string | null>(
  "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" "),
)

export function useBookPeriods(): UseQueryResult<BookPeriod[]> {
  return useJournalQuery(["bookPeriods"], listBookPeriods)
}

export function useCreateBookPdfs(): Task<BookPeriod, ExportedFile[]> {
  const buildRequest = usePdfRequestBuilder()
  const mutation = useMutation({
    mutationFn: ({ input, reportProgress }: TaskRequest<BookPeriod>) =>
      createBookPdfs(input.year, buildRequest(reportProgress)),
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
  const [{ regionCode }] = useLocales()
  const paperSize = LETTER_REGIONS.has(regionCode) ? "letter" : "a4"
  const options: PdfOptions = {
    t,
    language,
    dateFormatter,
    penName,
    paperSize,
    getColor: getColorToken,
  }
  return reportProgress => ({ services, database, scope: getScope(), options, reportProgress })
}
