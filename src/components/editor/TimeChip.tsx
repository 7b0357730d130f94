import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { useReadingForm } from "@/lib/editor/context"
import {
  convertFromPickerDate,
  convertToPickerDate,
  getMaximumPickerDate,
} from "@/lib/editor/readingTime"
import { useServices } from "@/lib/services"
import { Clock } from "@/lib/theme/icons"
import { getRecordedTime } from "@/lib/time/localTime"
import { useNow } from "@/lib/time/useClockValue"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

export function TimeChip() {
  const { t } = useTranslation()
  const form = useReadingForm()
  const { DateTimePicker } = useServices()
  const { formatRelativeDateTime } = useDateFormatter()
  const now = useNow()
  const time = useWatch({ control: form.control, name: "time" })
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const label = formatRelativeDateTime(getRecordedTime(time))

  function confirmDate(pickerDate: Date) {
    setIsPickerOpen(false)
    form.setValue("time", convertFromPickerDate(pickerDate, time), { shouldValidate: true })
  }

  return (
    <>
      <Chip
        icon={Clock}
        label={label}
        aria-label={`${t("editor.time")}, ${label}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="datetime"
          title={t("editor.time")}
          value={convertToPickerDate(time)}
          maximumDate={getMaximumPickerDate(time, now)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
