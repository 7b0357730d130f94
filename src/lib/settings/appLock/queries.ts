import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query"

import { useServices } from "@/lib/services"
import { useOnForeground } from "@/lib/utils/useOnForeground"

/** False only once the device is known to have neither biometrics nor a passcode. */
export function useIsAppLockAvailable(): boolean {
  const { deviceAuthentication } = useServices()
  const { data: isAvailable = true, refetch } = useQuery({
    queryKey: ["isAppLockAvailable"],
    queryFn: () => deviceAuthentication.isAvailable(),
  })
  useOnForeground(() => void refetch())
  return isAvailable
}

/** Takes the prompt's message, and calls `onAuthenticated` unless the user fails or cancels. */
export function useAuthenticateOwner(
  onAuthenticated: () => void,
): UseMutationResult<boolean, Error, string> {
  const { deviceAuthentication } = useServices()
  return useMutation({
    async mutationFn(promptMessage) {
      // Only the owner can remove the device's passcode, so a device without one is unlocked.
      if (!(await deviceAuthentication.isAvailable())) return true
      return deviceAuthentication.authenticateUser(promptMessage)
    },
    onSuccess(isAuthenticated) {
      if (isAuthenticated) onAuthenticated()
    },
  })
}
