import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useSaveProfile } from "@/components/profile/useSaveProfile"
import { showSaveError } from "@/components/ui/showToast"
import { useProfile } from "@/lib/profile/store"
import { useSetRemindersOn } from "@/lib/reminders/queries"
import { useUpdateSettings } from "@/lib/settings/store"

import { ReminderPreview } from "./ReminderPreview"
import { ReminderTimePresets } from "./ReminderTimePresets"
import { StepLayout } from "./StepLayout"

export function ReminderTimeStep() {
  const { t } = useTranslation()
  const profile = useProfile()
  const saveProfile = useSaveProfile()
  const { mutate: setRemindersOn } = useSetRemindersOn()
  const { mutate: updateSettings } = useUpdateSettings()
  const [reminderTime, setReminderTime] = useState(profile.reminderTime)

  function completeOnboarding() {
    updateSettings({ hasCompletedOnboarding: true }, { onError: showSaveError })
  }

  function enableReminders() {
    setRemindersOn(true, { onSuccess: completeOnboarding, onError: showSaveError })
  }

  return (
    <StepLayout
      step="ReminderTime"
      continueLabel={t("onboarding.ReminderTime.confirm")}
      onContinue={() => saveProfile({ reminderTime }, enableReminders)}
      onSkip={completeOnboarding}
    >
      <ReminderPreview pace={profile.pace} time={reminderTime} onChangeTime={setReminderTime} />
      <ReminderTimePresets value={reminderTime} onChange={setReminderTime} />
    </StepLayout>
  )
}
