import { useTranslation } from "react-i18next"

import { ChoiceRow } from "./ChoiceRow"
import type { DateOrderProps } from "./DateOrderQuestion"
import { useDateOrderOptions } from "./useDateOrderOptions"

export function DateOrderRow({ date, value, onChange }: DateOrderProps) {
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
