import { NavigationContext } from "@react-navigation/native"
import {
  type QueryFilters,
  partialMatchKey,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type QueryState,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query"
import { use } from "react"

import type { Database } from "@/lib/database/createDatabase"
import { useServices } from "@/lib/services"

import type { CollectionRecords } from "./collection"
import { loadCollectionRecords } from "./collectionStorage"
import { useJournal } from "./context"
import type { JournalScope } from "./scope"

/** The prefix of every query that reads the journal, and the key of every mutation that writes it. */
export const JOURNAL_KEY = ["journal"] as const
const COLLECTION_KEY = "collectionRecords"

type JournalAccess = {
  database: Database
  getScope: () => JournalScope
  buildQueryKey: (key: QueryKey) => QueryKey
  /** A `placeholderData` option that keeps a result only within one user and tier. */
  keepPreviousResult: <Result>(
    result?: Result,
    query?: { queryKey: QueryKey },
  ) => Result | undefined
}

export function useJournalAccess(): JournalAccess {
  const { database, userId, isPremium } = useJournal()
  const { clock } = useServices()
  // A cached result is never shown to another user or on another tier.
  const scopeKey = [...JOURNAL_KEY, { userId, isPremium }]
  return {
    database,
    getScope: () => ({ userId, isPremium, now: clock.getNow() }),
    buildQueryKey: key => [...scopeKey, ...key],
    keepPreviousResult: (result, query) =>
      query && partialMatchKey(query.queryKey, scopeKey) ? result : undefined,
  }
}

/**
 * An `enabled` option that defers a screen's refetches while it has no focus. Unlike
 * `useIsFocused`, it does not render the screen when its focus changes.
 */
export function useFocusCondition(): (query: { state: QueryState }) => boolean {
  // Undefined outside a screen, where a query is always enabled.
  const navigation = use(NavigationContext)
  // A running fetch may have read before the write, so an invalidation must restart it.
  return ({ state }) =>
    state.data === undefined ||
    state.fetchStatus === "fetching" ||
    (navigation?.isFocused() ?? true)
}

/** Call after each navigation. Runs the refetches that `useFocusCondition` has deferred. */
export function refetchDeferredQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    { queryKey: JOURNAL_KEY, type: "active", predicate: query => query.state.isInvalidated },
    { cancelRefetch: false },
  )
}

export function useJournalQuery<Result, Data = Result>(
  key: QueryKey,
  readResult: (database: Database, scope: JournalScope) => Promise<Result>,
  options?: Pick<UseQueryOptions<Result, Error, Data>, "placeholderData" | "select"> & {
    enabled?: boolean
  },
): UseQueryResult<Data> {
  const { database, getScope, buildQueryKey } = useJournalAccess()
  const isQueryEnabled = useFocusCondition()
  return useQuery({
    queryKey: buildQueryKey(key),
    queryFn: () => readResult(database, getScope()),
    placeholderData: options?.placeholderData,
    select: options?.select,
    enabled: options?.enabled !== false && isQueryEnabled,
  })
}

/** Set `isCollectionUnchanged` if `writeInput` stores no deck or card, to skip reloading them. */
export function useJournalMutation<Input, Result>(
  writeInput: (database: Database, input: Input, scope: JournalScope) => Promise<Result>,
  { isCollectionUnchanged = false } = {},
): UseMutationResult<Result, Error, Input> {
  const { database, getScope } = useJournalAccess()
  const queryClient = useQueryClient()
  return useMutation({
    mutationKey: JOURNAL_KEY,
    mutationFn: input => writeInput(database, input, getScope()),
    onSettled: () =>
      refreshJournalQueries(
        queryClient,
        query => !isCollectionUnchanged || query.queryKey.at(-1) !== COLLECTION_KEY,
      ),
  })
}

export function refreshJournalQueries(
  queryClient: QueryClient,
  predicate?: QueryFilters["predicate"],
): void {
  void queryClient.invalidateQueries({ queryKey: JOURNAL_KEY, predicate })
}

export function useCollectionRecords(): UseQueryResult<CollectionRecords> {
  return useJournalQuery([COLLECTION_KEY], loadCollectionRecords)
}
