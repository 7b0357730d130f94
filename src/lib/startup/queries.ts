import {
  MutationCache,
  notifyManager,
  QueryCache,
  QueryClient,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"

import type { Database } from "@/lib/database/createDatabase"
import { useServices, type Logger } from "@/lib/services"

import { loadStoredState } from "./loadStoredState"

// TanStack Query also polls at this interval while a mutation outlasts its screen, so 0 would spin.
const MUTATION_GC_TIME_MS = 100

// The default is `setTimeout`, which on a phone delays each result until the next frame.
notifyManager.setScheduler(queueMicrotask)

export function useStoredState(): UseQueryResult<Database> {
  const services = useServices()
  return useQuery({ queryKey: ["storedState"], queryFn: () => loadStoredState(services) })
}

export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => logger.logError("query", error) }),
    mutationCache: new MutationCache({
      onError(error) {
        // A task that the user cancels rejects with an AbortError.
        if (error?.name !== "AbortError") logger.logError("mutation", error)
      },
    }),
    // The data is local: it is readable offline, and it changes only when the app invalidates it.
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        // A query that can change in the background refetches itself with `useOnForeground`.
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always", gcTime: MUTATION_GC_TIME_MS },
    },
  })
}
