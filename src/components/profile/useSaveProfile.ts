import { showSaveError } from "@/components/ui/showToast"
import { useSkipProfileChoice, useUpdateProfile } from "@/lib/profile/queries"
import type { ChoiceField } from "@/lib/profile/types"
import type { ProfileContent } from "@/lib/records/schemas/profile"

type SaveProfile = (changes: Partial<ProfileContent>, onSuccess?: () => void) => void

/** Shows a toast if the write fails. */
export function useSaveProfile(): SaveProfile {
  const { mutate: updateProfile } = useUpdateProfile()
  return (changes, onSuccess) => updateProfile(changes, { onSuccess, onError: showSaveError })
}

/** Shows a toast if the write fails. */
export function useSkipChoice(field: ChoiceField, onSuccess: () => void): () => void {
  const { mutate: skipChoice } = useSkipProfileChoice()
  return () => skipChoice(field, { onSuccess, onError: showSaveError })
}
