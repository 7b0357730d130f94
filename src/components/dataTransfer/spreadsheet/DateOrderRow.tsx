import { useTranslation } from "react-i18next"

import type { AmbiguousDate } from "@/lib/dataTransfer/spreadsheet/dates/types"
import type { DateOrder } from "@/lib/dataTransfer/spreadsheet/format/types"

import { ChoiceRow } from "./ChoiceRow"
import { useDateOrderOptions } from "./useDateOrderOptions"

type DateOrderRowProps = {
  date: AmbiguousDate
  value: DateOrder | undefined
  onChange: (dateOrder: DateOrder) => void
}

export function DateOrderRow({ date, value, onChange }: DateOrderRowProps) {
  const { t } = useTranslation()
  const options = useDateOrderOptions(date)
  return (
    <ChoiceRow
      label={t("importing.dateOrder.label", { date: date.text })}
      sheetTitle={t("importing.dateOrder.question", { date: date.text })}
      options={options}
      value={value}
      onChange={onChange}
    />
  )
}
