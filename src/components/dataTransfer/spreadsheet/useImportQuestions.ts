import type { LucideIconData } from "@lucide/icons"
import { range } from "es-toolkit/math/range"
import { useTranslation } from "react-i18next"

import type { ParseResult } from "@/lib/dataTransfer/spreadsheet/format/types"
import { CalendarDays, Rows3 } from "@/lib/theme/icons"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

const YEAR_OPTION_COUNT = 24
const ROW_LAYOUTS = ["rowPerCard", "rowPerReading"] as const

type ImportQuestion = {
  /** The key in `ImportChoices` that takes an option's `value`. */
  choice: NonNullable<ParseResult["missingChoice"]>
  icon: LucideIconData
  title: string
  body: string
  /** Names the setting once the question is answered. */
  label: string
  options: { value: string | number; label: string; description?: string }[]
}

/** One question for each ambiguity of the file, answered or not. */
export function useImportQuestions(preview: ParseResult): ImportQuestion[] {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { ambiguousDate, yearlessDate, ambiguousRow } = preview
  const questions: ImportQuestion[] = []

  if (ambiguousDate) {
    questions.push({
      choice: "dateOrder",
      icon: CalendarDays,
      title: t("importing.dateOrder.question", { date: ambiguousDate.text }),
      body: t("importing.dateOrder.body"),
      label: t("importing.dateOrder.label", { date: ambiguousDate.text }),
      options: ambiguousDate.options.map(({ dateOrder, date: { year, month, day } }) => ({
        value: dateOrder,
        label: formatDate(
          new Date(year ?? 0, month - 1, day),
          year ? "dayMonthYear" : "shortDayMonth",
        ),
        description: t(`importing.dateOrder.${dateOrder}`),
      })),
    })
  }
  if (yearlessDate) {
    const { text: date, maxYear } = yearlessDate
    questions.push({
      choice: "firstYear",
      icon: CalendarDays,
      title: t("importing.firstYear.question", { date }),
      body: t("importing.firstYear.body"),
      label: t("importing.firstYear.label", { date }),
      options: range(maxYear, maxYear - YEAR_OPTION_COUNT, -1).map(year => ({
        value: year,
        label: String(year),
      })),
    })
  }
  if (ambiguousRow) {
    questions.push({
      choice: "rowLayout",
      icon: Rows3,
      title: t("importing.rowLayout.question", ambiguousRow),
      body: t("importing.rowLayout.body", ambiguousRow),
      label: t("importing.rowLayout.label"),
      options: ROW_LAYOUTS.map(value => ({
        value,
        label: t(`importing.rowLayout.${value}.label`),
        description: t(`importing.rowLayout.${value}.description`),
      })),
    })
  }
  return questions
}
