import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import { useJournalQuery } from "@/lib/records/queries"
import { useServices, type FollowUpReminder } from "@/lib/services"
import { updateSettings, useSettingsStore } from "@/lib/settings/store"

import { listFollowUpReminders } from "./storage"

const PERMISSION_KEY = ["isNotificationPermissionDenied"]

export function useIsNotificationPermissionDenied(): UseQueryResult<boolean> {
  const { systemSettings } = useServices()
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => {
      // `remindersOn` is set only after a permission request, and outlasts a restart.
      const wasRequested = useSettingsStore.getState().remindersOn
      return systemSettings.isNotificationPermissionDenied({ wasRequested })
    },
  })
}

export function useFollowUpReminders(
  reminderTime: string,
  isEnabled: boolean,
): UseQueryResult<FollowUpReminder[]> {
  return useJournalQuery(
    ["followUpReminders", reminderTime],
    (database, scope) => listFollowUpReminders(database, reminderTime, scope),
    { enabled: isEnabled },
  )
}

/** `remindersOn` stays set after a denial, so that granting the permission later is sufficient. */
export function useSetRemindersOn(): UseMutationResult<{ isDenied: boolean }, Error, boolean> {
  const { reminders, keyValueStorage } = useServices()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: async remindersOn => {
      const isDenied = remindersOn && !(await reminders.requestPermission())
      if (remindersOn) queryClient.setQueryData(PERMISSION_KEY, isDenied)
      await updateSettings(keyValueStorage, { remindersOn })
      return { isDenied }
    },
  })
}
