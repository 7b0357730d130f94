import { useTranslation } from "react-i18next"

import type { AmbiguousDate } from "@/lib/import/dates/readDateColumn"
import type { DateOrder } from "@/lib/import/schema"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

type DateOrderOption = { value: DateOrder; label: string; description: string }

/** The two days that `date` can mean. */
export function useDateOrderOptions({
  year,
  firstNumber,
  secondNumber,
}: AmbiguousDate): DateOrderOption[] {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()

  function buildOption(value: DateOrder, day: number, month: number): DateOrderOption {
    const label = formatDate(
      new Date(year ?? 0, month - 1, day),
      year ? "dayMonthYear" : "shortDayMonth",
    )
    return { value, label, description: t(`importing.dateOrder.${value}`) }
  }

  return [
    buildOption("dayFirst", firstNumber, secondNumber),
    buildOption("monthFirst", secondNumber, firstNumber),
  ]
}
