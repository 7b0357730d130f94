import { compact } from "es-toolkit/array/compact"
import type { TFunction } from "i18next"

import { parseOutcomeNotes } from "@/lib/records/outcomeNotes"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { DateFormatter } from "@/lib/time/dateFormatter"
import { joinLabels } from "@/lib/utils/text"

export type TextOptions = { t: TFunction; dateFormatter: DateFormatter }

/** The plain-text fields that follow the interpretation, in a PDF and in shared text. */
export function listTextSections(
  { notes, followUpDate, outcome }: ReadingContent,
  { t, dateFormatter }: TextOptions,
): { label: string; text: string }[] {
  const formatDate = (date: string): string => dateFormatter.formatDate(date, "dayMonthYear")
  const outcomeText = parseOutcomeNotes(outcome)
    .map(({ date, text }) => joinLabels([date && formatDate(date), text]))
    .join("\n")

  return compact([
    notes && { label: t("reading.notes"), text: notes },
    followUpDate && { label: t("followUp.title"), text: formatDate(followUpDate) },
    outcomeText && { label: t("editor.outcome"), text: outcomeText },
  ])
}
