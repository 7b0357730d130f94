import { useTranslation } from "react-i18next"

import type { AmbiguousDate } from "@/lib/import/dates/schema"
import type { DateOrder } from "@/lib/import/schema"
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
