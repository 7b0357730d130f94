import { useMutation } from "@tanstack/react-query"
import { useEffect } from "react"

import { useLanguage } from "@/lib/i18n/i18n"
import { useProfile } from "@/lib/profile/store"
import type { ProfileContent } from "@/lib/records/schemas/profile"
import { useServices } from "@/lib/services"
import { useSettingsStore } from "@/lib/settings/store"
import { useOnForeground } from "@/lib/utils/useOnForeground"

import { useIsNotificationPermissionDenied } from "./queries"

type ReminderSchedule = Pick<ProfileContent, "pace" | "reminderTime">

/** Derives the scheduled reminders from the profile, the settings and the permission. */
export function useReminderScheduler(onError: () => void): void {
  const { reminders } = useServices()
  const { pace, reminderTime } = useProfile()
  const remindersOn = useSettingsStore(settings => settings.remindersOn)
  const language = useLanguage()
  const { data: isPermissionDenied, refetch: checkPermission } = useIsNotificationPermissionDenied()
  useOnForeground(checkPermission)

  const { mutate: applySchedule } = useMutation({
    // Mutations of one scope run in sequence, so the latest schedule is applied last.
    scope: { id: "reminders" },
    mutationFn: (schedule: ReminderSchedule | null) =>
      schedule ? reminders.schedule(schedule.pace, schedule.reminderTime) : reminders.cancelAll(),
    onError,
  })

  // `language` is a dependency because a scheduled notification holds its translated text.
  useEffect(() => {
    if (isPermissionDenied === undefined) return
    applySchedule(remindersOn && !isPermissionDenied ? { pace, reminderTime } : null)
  }, [applySchedule, isPermissionDenied, remindersOn, pace, reminderTime, language])
}
