import { useTranslation } from "react-i18next"

import { parseReminderTime, serializeReminderTime } from "@/lib/reminders/schedule"
import { useServices } from "@/lib/services"

type ReminderTimePickerProps = {
  isOpen: boolean
  /** "HH:mm". */
  value: string
  onChange: (reminderTime: string) => void
  onClose: () => void
}

export function ReminderTimePicker({ isOpen, value, onChange, onClose }: ReminderTimePickerProps) {
  const { t } = useTranslation()
  const { DateTimePicker } = useServices()

  if (!isOpen) return null

  return (
    <DateTimePicker
      mode="time"
      title={t("reminders.timeTitle")}
      value={parseReminderTime(value)}
      onConfirm={time => {
        onClose()
        onChange(serializeReminderTime(time))
      }}
      onCancel={onClose}
    />
  )
}
