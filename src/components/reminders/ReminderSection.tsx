import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useSaveProfile } from "@/components/profile/useSaveProfile"
import { SelectRow } from "@/components/settings/SelectRow"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { showSaveError } from "@/components/ui/showToast"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { useProfile } from "@/lib/profile/store"
import { PACES } from "@/lib/records/schemas/profile"
import { useSetRemindersOn } from "@/lib/reminders/queries"
import { parseReminderTime } from "@/lib/reminders/schedule"
import { useSettingsStore } from "@/lib/settings/store"
import { Bell, Clock, Repeat } from "@/lib/theme/icons"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { NotificationPermissionNotice } from "./NotificationPermissionNotice"
import { ReminderTimePicker } from "./ReminderTimePicker"

export function ReminderSection() {
  const { t } = useTranslation()
  const { formatTime } = useDateFormatter()
  const profile = useProfile()
  const saveProfile = useSaveProfile()
  const remindersOn = useSettingsStore(settings => settings.remindersOn)
  const { mutate: setRemindersOn } = useSetRemindersOn()
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false)

  return (
    <ListSection title={t("settings.sections.practice")}>
      <SwitchRow
        icon={Bell}
        label={t("reminders.label")}
        isChecked={remindersOn}
        onChange={isChecked => setRemindersOn(isChecked, { onError: showSaveError })}
      />
      <NotificationPermissionNotice className="mx-2 mb-2 rounded-control pl-2" />
      <SelectRow
        icon={Repeat}
        label={t("profile.pace")}
        options={PACES.map(value => ({
          value,
          label: t(`profile.paces.${value}`),
          description: t(`profile.paceDays.${value}`),
        }))}
        value={profile.pace}
        onChange={pace => saveProfile({ pace })}
      />
      <ListRow
        icon={Clock}
        label={t("reminders.time")}
        value={formatTime(parseReminderTime(profile.reminderTime))}
        onPress={() => setIsTimePickerOpen(true)}
      />
      <ReminderTimePicker
        isOpen={isTimePickerOpen}
        value={profile.reminderTime}
        onChange={reminderTime => saveProfile({ reminderTime })}
        onClose={() => setIsTimePickerOpen(false)}
      />
    </ListSection>
  )
}
