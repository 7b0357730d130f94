import { showSaveError } from "@/components/ui/showToast"
import { useUpdateProfile } from "@/lib/profile/queries"
import type { ProfileContent } from "@/lib/records/schemas/profile"

type SaveProfile = (changes: Partial<ProfileContent>, onSuccess?: () => void) => void

/** Shows a toast if the write fails. */
export function useSaveProfile(): SaveProfile {
  const { mutate: updateProfile } = useUpdateProfile()
  return (changes, onSuccess) => updateProfile(changes, { onSuccess, onError: showSaveError })
}
