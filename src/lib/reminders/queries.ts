import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import { useServices } from "@/lib/services"
import { updateSettings } from "@/lib/settings/store"

const PERMISSION_KEY = ["isNotificationPermissionDenied"]

export function useIsNotificationPermissionDenied(): UseQueryResult<boolean> {
  const { systemSettings } = useServices()
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => systemSettings.isNotificationPermissionDenied(),
  })
}

/** `remindersOn` stays set after a denial, so that granting the permission later is sufficient. */
export function useSetRemindersOn(): UseMutationResult<void, Error, boolean> {
  const { reminders, keyValueStorage } = useServices()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: async remindersOn => {
      if (remindersOn) {
        const isGranted = await reminders.requestPermission()
        queryClient.setQueryData(PERMISSION_KEY, !isGranted)
      }
      await updateSettings(keyValueStorage, { remindersOn })
    },
  })
}
