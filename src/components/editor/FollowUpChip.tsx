import dayjs from "dayjs"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import History from "lucide-react-native/icons/history"
import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { useReadingForm } from "@/lib/editor/context"
import { useServices } from "@/lib/services"
import { formatIsoDate } from "@/lib/time/localTime"
import { useNow } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

const PRESETS = [
  { name: "inOneWeek", weekCount: 1 },
  { name: "inFourWeeks", weekCount: 4 },
] as const

export function FollowUpChip() {
  const { t } = useTranslation()
  const form = useReadingForm()
  const { DateTimePicker } = useServices()
  const { formatDate, formatRelativeDate } = useDateFormatter()
  const today = dayjs(useNow()).startOf("day")
  const followUpDate = useWatch({ control: form.control, name: "followUpDate" })
  const [overlay, setOverlay] = useState<"presets" | "calendar" | null>(null)
  const minimumDate = today.add(1, "day").toDate()

  const options = PRESETS.map(({ name, weekCount }) => {
    const value = formatIsoDate(today.add(weekCount, "week"))
    return {
      value,
      label: t(`editor.followUp.${name}`),
      description: formatDate(value, "weekdayDayMonth"),
    }
  })

  function selectDate(date: string | null) {
    setOverlay(null)
    form.setValue("followUpDate", date)
  }

  return (
    <>
      <Chip
        icon={History}
        label={
          followUpDate
            ? t("editor.followUp.scheduled", { date: formatRelativeDate(followUpDate) })
            : t("editor.followUp.add")
        }
        onPress={() => setOverlay("presets")}
      />
      <OptionSheet
        isOpen={overlay === "presets"}
        onClose={() => setOverlay(null)}
        title={t("editor.followUp.title")}
        options={
          followUpDate ? [...options, { value: null, label: t("editor.followUp.remove") }] : options
        }
        value={followUpDate}
        onChange={selectDate}
      >
        <Button
          variant="secondary"
          icon={CalendarDays}
          label={t("editor.followUp.pickDate")}
          onPress={() => setOverlay("calendar")}
        />
      </OptionSheet>
      {overlay === "calendar" && (
        <DateTimePicker
          mode="date"
          title={t("editor.followUp.pickDate")}
          value={
            followUpDate && today.isBefore(followUpDate)
              ? dayjs(followUpDate).toDate()
              : minimumDate
          }
          minimumDate={minimumDate}
          onConfirm={date => selectDate(formatIsoDate(date))}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  )
}
