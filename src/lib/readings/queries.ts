import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"

import { useJournalMutation, useJournalQuery } from "@/lib/journal/queries"
import { deleteRecord } from "@/lib/records/deletion"
import type { RecordEdit } from "@/lib/records/metadata"

import type { Reading, ReadingContent } from "./schema"
import { findReading, listReadings, saveReading } from "./storage"
import { countDormantReadings } from "./visibility"

export function useReading(id: string): UseQueryResult<Reading | null> {
  return useJournalQuery(["reading", id], (database, scope) => findReading(database, id, scope))
}

export function useLatestReadings(count: number): UseQueryResult<Reading[]> {
  return useJournalQuery(["latestReadings", count], async (database, scope) => {
    const page = await listReadings(database, { pageSize: count }, scope)
    return page.readings
  })
}

export function useDormantCount(): UseQueryResult<number> {
  return useJournalQuery(["dormantCount"], countDormantReadings)
}

export function useSaveReading(): UseMutationResult<Reading, Error, RecordEdit<ReadingContent>> {
  return useJournalMutation(saveReading)
}

export function useDeleteReading(): UseMutationResult<void, Error, Reading> {
  return useJournalMutation<Reading, void>(deleteRecord)
}
