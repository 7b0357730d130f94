import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"

import { useJournalMutation, useJournalQuery } from "../queries"
import type { LiveRecord } from "../types"
import {
  chooseVersion,
  findConflictingRecord,
  keepConflictCopy,
  type ConflictKey,
  type VersionChoice,
} from "./storage"

export function useConflictingRecord(record: ConflictKey): UseQueryResult<LiveRecord | null> {
  return useJournalQuery(
    ["conflictingRecord", record.id, record.conflictSourceId],
    (database, scope) => findConflictingRecord(database, record, scope),
  )
}

export function useKeepConflictCopy(): UseMutationResult<void, Error, LiveRecord> {
  return useJournalMutation(keepConflictCopy)
}

export function useChooseVersion(): UseMutationResult<string, Error, VersionChoice> {
  return useJournalMutation(chooseVersion)
}
