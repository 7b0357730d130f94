import dayjs from "dayjs"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Dialog } from "@/components/ui/Dialog"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { useDormancyDate } from "@/lib/readings/queries"
import { useServices } from "@/lib/services"
import { CalendarDays } from "@/lib/theme/icons"
import { formatIsoDate } from "@/lib/time/localTime"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { joinLabels } from "@/lib/utils/text"

const PRESETS = [
  { labelKey: "followUp.postpone.tomorrow", dayCount: 1 },
  { labelKey: "editor.followUp.inOneWeek", dayCount: 7 },
  { labelKey: "editor.followUp.inFourWeeks", dayCount: 28 },
] as const

type FollowUpSheetProps = {
  /** The reading's time, which decides when it goes dormant. */
  occurredAt: string
  value: string | null
  onChange: (followUpDate: string | null) => void
  onClose: () => void
}

/** Warns of a date on which the reading will be dormant, and so will not prompt. */
export function FollowUpSheet({ occurredAt, value, onChange, onClose }: FollowUpSheetProps) {
  const { t } = useTranslation()
  const { DateTimePicker } = useServices()
  const { formatDate } = useDateFormatter()
  const today = dayjs(useCurrentDate())
  const dormancyDate = useDormancyDate(occurredAt)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [unconfirmedDate, setUnconfirmedDate] = useState<string | null>(null)

  function isDormantOn(date: string): boolean {
    return dormancyDate !== null && date >= dormancyDate
  }

  function submitDate(date: string) {
    onClose()
    onChange(date)
  }

  function pickDate(date: string) {
    if (isDormantOn(date)) setUnconfirmedDate(date)
    else submitDate(date)
  }

  if (unconfirmedDate && dormancyDate) {
    return (
      <Dialog
        isOpen
        title={t("followUp.dormant.title")}
        body={t("followUp.dormant.body", { date: formatDate(dormancyDate, "weekdayDayMonth") })}
        onClose={onClose}
      >
        <View className="gap-1">
          <Button
            label={t("followUp.dormant.pickAgain")}
            onPress={() => setUnconfirmedDate(null)}
          />
          <Button
            variant="ghost"
            label={t("followUp.dormant.keep")}
            onPress={() => submitDate(unconfirmedDate)}
          />
        </View>
      </Dialog>
    )
  }

  if (isPickerOpen) {
    const minimumDate = today.add(1, "day").toDate()
    return (
      <DateTimePicker
        mode="date"
        title={t("editor.followUp.pickDate")}
        value={value && today.isBefore(value) ? dayjs(value).toDate() : minimumDate}
        minimumDate={minimumDate}
        onConfirm={date => pickDate(formatIsoDate(date))}
        onCancel={onClose}
      />
    )
  }

  const options = PRESETS.map(({ labelKey, dayCount }) => {
    const date = formatIsoDate(today.add(dayCount, "day"))
    const warning = isDormantOn(date) && t("followUp.postpone.dormant")
    const description = joinLabels([formatDate(date, "weekdayDayMonth"), warning])
    return { value: date, label: t(labelKey), description }
  })

  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t("editor.followUp.title")}
      options={value ? [...options, { value: null, label: t("editor.followUp.remove") }] : options}
      value={value}
      onChange={onChange}
    >
      <Button
        variant="secondary"
        icon={CalendarDays}
        label={t("editor.followUp.pickDate")}
        onPress={() => setIsPickerOpen(true)}
      />
    </OptionSheet>
  )
}
