import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"

import { useJournalMutation, useJournalQuery } from "@/lib/records/queries"
import type { LiveRecord } from "@/lib/records/types"
import { useServices } from "@/lib/services"

import type { Deletion } from "./deletions"
import { deleteRecords, eraseRecords, listDeletions, restoreRecords } from "./storage"

export function useDeletions(): UseQueryResult<Deletion[]> {
  return useJournalQuery(["deletions"], listDeletions)
}

export function useDeleteRecords(): UseMutationResult<string[], Error, LiveRecord[]> {
  return useJournalMutation(deleteRecords)
}

export function useRestoreRecords(): UseMutationResult<void, Error, string[]> {
  return useJournalMutation(restoreRecords)
}

export function useEraseRecords(): UseMutationResult<void, Error, string[]> {
  const { photoFiles } = useServices()
  return useJournalMutation((database, ids, scope) =>
    eraseRecords({ database, photoFiles }, ids, scope),
  )
}
