import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { JOURNAL_KEY } from "@/lib/records/queries"
import type { ProfileContent } from "@/lib/records/schemas/profile"
import { useServices } from "@/lib/services"

import { updateProfile, skipProfileChoice } from "./store"
import type { ChoiceField } from "./types"

export function useUpdateProfile(): UseMutationResult<void, Error, Partial<ProfileContent>> {
  const services = useServices()
  return useMutation({
    mutationKey: JOURNAL_KEY,
    mutationFn: changes => updateProfile(services, changes),
  })
}

export function useSkipProfileChoice(): UseMutationResult<void, Error, ChoiceField> {
  const services = useServices()
  return useMutation({ mutationFn: field => skipProfileChoice(services, field) })
}
