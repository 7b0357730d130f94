import { QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query"

import type { Database } from "@/lib/database/createDatabase"
import { useServices } from "@/lib/services"

import { loadStoredState } from "./loadStoredState"

// TanStack Query also polls at this interval while a mutation outlasts its screen, so 0 would spin.
const MUTATION_GC_TIME_MS = 100

export function useStoredState(): UseQueryResult<Database> {
  const services = useServices()
  return useQuery({ queryKey: ["storedState"], queryFn: () => loadStoredState(services) })
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The data is local: it is readable offline, and it changes only when the app invalidates it.
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: MUTATION_GC_TIME_MS },
    },
  })
}
