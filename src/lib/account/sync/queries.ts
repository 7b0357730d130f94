import {
  useMutation,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import { JOURNAL_KEY, useJournalMutation, useJournalQuery } from "@/lib/records/queries"
import { getOwnerId } from "@/lib/records/scope"
import type { LiveRecord } from "@/lib/records/types"
import { useServices } from "@/lib/services"

import { useUserId } from "../store"
import { getSyncOverview, type SyncOverview } from "./overview"
import {
  findRejection,
  listRejectedRecords,
  retryRejections,
  type Rejection,
  type RejectedRecord,
} from "./rejections"
import { useSyncStore } from "./store"
import { loadSyncSummary, type SyncSummary } from "./summary"

const SUMMARY_KEY = "syncSummary"

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  const { keyValueStorage } = useServices()
  return useJournalQuery([SUMMARY_KEY], (database, scope) =>
    loadSyncSummary({ database, keyValueStorage }, getOwnerId(scope)),
  )
}

/** True until the signed-in account has completed one cycle on this device. */
export function useIsFirstSyncPending(): boolean {
  const userId = useUserId()
  const { data: summary } = useSyncSummary()
  return userId !== null && summary?.completedAt === null
}

export function refreshSyncSummary(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    queryKey: JOURNAL_KEY,
    predicate: query => query.queryKey.includes(SUMMARY_KEY),
  })
}

/** Null until the summary has loaded. */
export function useSyncOverview(): SyncOverview | null {
  const { data: summary } = useSyncSummary()
  const activity = useSyncStore()
  return summary ? getSyncOverview(summary, activity) : null
}

export function useRequestSync(): UseMutationResult<void, Error, void> {
  const requestSync = useSyncStore(state => state.requestSync)
  return useMutation({ mutationFn: requestSync })
}

/** The first rejection among `records`. */
export function useRejection(records: LiveRecord[]): UseQueryResult<Rejection | null> {
  const versions = records.map(({ id, mutationId, syncState }) => [id, mutationId, syncState])
  return useJournalQuery(
    ["rejection", versions],
    async database => {
      const rejections = await Promise.all(records.map(record => findRejection(database, record)))
      return rejections.find(Boolean) ?? null
    },
    { enabled: records.some(record => record.syncState !== "local") },
  )
}

export function useRejectedRecords(): UseQueryResult<RejectedRecord[]> {
  return useJournalQuery(["rejectedRecords"], listRejectedRecords)
}

export function useRetryRejections(): UseMutationResult<void, Error, void> {
  const { keyValueStorage } = useServices()
  return useJournalMutation<void, void>((database, _input, scope) =>
    retryRejections({ database, keyValueStorage }, getOwnerId(scope)),
  )
}
