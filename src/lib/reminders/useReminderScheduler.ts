import { useMutation } from "@tanstack/react-query"
import { useEffect } from "react"

import { useLanguage } from "@/lib/i18n/i18n"
import { useProfile } from "@/lib/profile/store"
import { useServices, type ReminderService } from "@/lib/services"
import { useSettingsStore } from "@/lib/settings/store"
import { useOnForeground } from "@/lib/utils/useOnForeground"

import { useFollowUpReminders, useIsNotificationPermissionDenied } from "./queries"

type ReminderSchedule = Parameters<ReminderService["schedule"]>

/** Derives the scheduled reminders from the profile, the journal, the settings and the permission. */
export function useReminderScheduler(onError: () => void): void {
  const { reminders } = useServices()
  const { pace, reminderTime } = useProfile()
  const remindersOn = useSettingsStore(settings => settings.remindersOn)
  const language = useLanguage()
  const { data: isPermissionDenied, refetch: checkPermission } = useIsNotificationPermissionDenied()
  useOnForeground(checkPermission)
  const isEnabled = remindersOn && !isPermissionDenied
  const { data: followUps, isPending } = useFollowUpReminders(reminderTime, isEnabled)
  const isLoading = isPermissionDenied === undefined || (isEnabled && isPending)

  const { mutate: applySchedule } = useMutation({
    // Mutations of one scope run in sequence, so the latest schedule is applied last.
    scope: { id: "reminders" },
    mutationFn: (schedule: ReminderSchedule | null) =>
      schedule ? reminders.schedule(...schedule) : reminders.cancelAll(),
    onError,
  })

  // `language` is a dependency because a scheduled notification holds its translated text.
  useEffect(() => {
    if (isLoading) return
    applySchedule(isEnabled ? [pace, reminderTime, followUps] : null)
  }, [applySchedule, isLoading, isEnabled, pace, reminderTime, followUps, language])
}
