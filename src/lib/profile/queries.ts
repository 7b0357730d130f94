import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { JOURNAL_KEY } from "@/lib/records/queries"
import type { ProfileContent } from "@/lib/records/schemas/profile"
import { useServices } from "@/lib/services"

import { updateProfile, updateProfileLocale } from "./store"

export function useUpdateProfile(): UseMutationResult<void, Error, Partial<ProfileContent>> {
  const services = useServices()
  return useMutation({
    mutationKey: JOURNAL_KEY,
    mutationFn: changes => updateProfile(services, changes),
  })
}

export function useUpdateProfileLocale(): UseMutationResult<void, Error, string> {
  const services = useServices()
  return useMutation({
    mutationKey: JOURNAL_KEY,
    mutationFn: locale => updateProfileLocale(services, locale),
  })
}
