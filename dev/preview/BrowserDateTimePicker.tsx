import dayjs from "dayjs"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useUniwind } from "uniwind"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import type { DateTimePickerProps } from "@/lib/services"
import { formatIsoDate } from "@/lib/time/localTime"
import { clampDate } from "@/platform/clampDate"

import { DayGrid } from "./DayGrid"

const INPUT_CLASSES =
  "min-h-11 rounded-control border border-border bg-background px-2 font-body-medium text-[14px] text-foreground"

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props
  const { t } = useTranslation()
  const { theme } = useUniwind()
  const [date, setDate] = useState(formatIsoDate(value))
  const [time, setTime] = useState(dayjs(value).format("HH:mm"))
  const min = minimumDate && formatIsoDate(minimumDate)
  const max = maximumDate && formatIsoDate(maximumDate)
  const inputProps = {
    "aria-label": title,
    className: INPUT_CLASSES,
    style: { colorScheme: theme, flex: 1, minWidth: 0 },
  }

  return (
    <ConfirmDialog
      isOpen
      title={title}
      confirmLabel={t("common.done")}
      isConfirmDisabled={!date || !time}
      onConfirm={() => onConfirm(clampDate(new Date(`${date}T${time}`), minimumDate, maximumDate))}
      onClose={onCancel}
    >
      <View className="flex-row gap-2">
        {mode !== "time" && (
          <input
            {...inputProps}
            type="date"
            value={date}
            min={min}
            max={max ?? "9999-12-31"}
            onChange={event => setDate(event.target.value)}
          />
        )}
        {mode !== "date" && (
          <input
            {...inputProps}
            type="time"
            value={time}
            onChange={event => setTime(event.target.value)}
          />
        )}
      </View>
      {mode !== "time" && (
        <DayGrid date={date || formatIsoDate(value)} min={min} max={max} onChange={setDate} />
      )}
    </ConfirmDialog>
  )
}
