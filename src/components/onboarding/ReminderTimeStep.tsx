import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useSaveProfile } from "@/components/profile/useSaveProfile"
import { NotificationPermissionNotice } from "@/components/reminders/NotificationPermissionNotice"
import { showSaveError } from "@/components/ui/showToast"
import { useProfile } from "@/lib/profile/store"
import { useIsNotificationPermissionDenied, useSetRemindersOn } from "@/lib/reminders/queries"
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
  const { data: isPermissionDenied = false } = useIsNotificationPermissionDenied()
  const [reminderTime, setReminderTime] = useState(profile.reminderTime)

  function completeOnboarding() {
    updateSettings({ hasCompletedOnboarding: true }, { onError: showSaveError })
  }

  function enableReminders() {
    if (isPermissionDenied) {
      // Without a second prompt. The reminders start if the user grants the permission later.
      updateSettings(
        { remindersOn: true, hasCompletedOnboarding: true },
        { onError: showSaveError },
      )
      return
    }
    setRemindersOn(true, {
      onSuccess({ isDenied }) {
        if (!isDenied) completeOnboarding()
      },
      onError: showSaveError,
    })
  }

  return (
    <StepLayout
      step="ReminderTime"
      continueLabel={t(isPermissionDenied ? "common.continue" : "onboarding.ReminderTime.confirm")}
      footerNote={<NotificationPermissionNotice />}
      onContinue={() => saveProfile({ reminderTime }, enableReminders)}
      onSkip={completeOnboarding}
    >
      <ReminderPreview
        pace={profile.pace}
        time={reminderTime}
        isPermissionDenied={isPermissionDenied}
        onChangeTime={setReminderTime}
      />
      <ReminderTimePresets value={reminderTime} onChange={setReminderTime} />
    </StepLayout>
  )
}
