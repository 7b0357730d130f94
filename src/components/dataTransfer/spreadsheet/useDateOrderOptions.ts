import { useTranslation } from "react-i18next"

import type { AmbiguousDate } from "@/lib/dataTransfer/spreadsheet/dates/types"
import type { DateOrder } from "@/lib/dataTransfer/spreadsheet/format/types"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

type DateOrderOption = { value: DateOrder; label: string; description: string }

export function useDateOrderOptions({ options }: AmbiguousDate): DateOrderOption[] {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  return options.map(({ dateOrder, date: { year, month, day } }) => ({
    value: dateOrder,
    label: formatDate(new Date(year ?? 0, month - 1, day), year ? "dayMonthYear" : "shortDayMonth"),
    description: t(`importing.dateOrder.${dateOrder}`),
  }))
}
