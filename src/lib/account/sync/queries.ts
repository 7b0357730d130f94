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

export function useRejection(record: LiveRecord): UseQueryResult<Rejection | null> {
  const key = ["rejection", record.id, record.mutationId, record.syncState]
  return useJournalQuery(key, database => findRejection(database, record))
}

export function useRejectedRecords(): UseQueryResult<RejectedRecord[]> {
  return useJournalQuery(["rejectedRecords"], listRejectedRecords)
}

/** The mutation's input is an owner id. */
export function useRetryRejections(): UseMutationResult<void, Error, string> {
  const { keyValueStorage } = useServices()
  return useJournalMutation((database, ownerId) =>
    retryRejections({ database, keyValueStorage }, ownerId),
  )
}
