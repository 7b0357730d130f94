import type { UseMutationResult } from "@tanstack/react-query"

import { loadSession } from "@/lib/auth/store"
import { useJournalMutation, useJournalQuery } from "@/lib/journal/queries"
import { useServices } from "@/lib/services"

import { eraseJournal, listAccountIds } from "./eraseJournal"

export function useHasAccountRecords(): boolean {
  const { data: accountIds = [] } = useJournalQuery(["accountIds"], listAccountIds)
  return accountIds.length > 0
}

export function useEraseJournal(): UseMutationResult<void, Error, void> {
  const services = useServices()
  return useJournalMutation<void, void>(async (database, _input, scope) => {
    const device = { ...services, database }
    await eraseJournal(device, scope.now)
    // The profile on screen may have been that of an erased account.
    await loadSession(device)
  })
}
