import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { useServices } from "@/lib/services"

import { updateSettings, type Settings } from "./store"

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const { keyValueStorage } = useServices()
  return useMutation({ mutationFn: changes => updateSettings(keyValueStorage, changes) })
}
