import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { JOURNAL_KEY } from "@/lib/journal/queries"
import { useServices } from "@/lib/services"

import type { ProfileContent } from "./schema"
import { updateProfile } from "./store"

export function useUpdateProfile(): UseMutationResult<void, Error, Partial<ProfileContent>> {
  const services = useServices()
  return useMutation({
    mutationKey: JOURNAL_KEY,
    mutationFn: changes => updateProfile(services, changes),
  })
}
