import { QueryClient } from "@tanstack/react-query"

// TanStack Query also polls at this interval while a mutation outlasts its screen, so 0 would spin.
const MUTATION_GC_TIME_MS = 100

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The data is local: it is readable offline, and it changes only when the app invalidates it.
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: MUTATION_GC_TIME_MS },
    },
  })
}
