import { QueryClient } from "@tanstack/react-query"

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The data is local: it is readable offline, and it changes only when the app invalidates it.
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  })
}
