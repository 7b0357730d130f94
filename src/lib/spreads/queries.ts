import type { UseQueryResult } from "@tanstack/react-query"

import { useJournalQuery } from "@/lib/records/queries"
import type { Spread } from "@/lib/records/types"

import { listRecordsOfSpread, listSpreads } from "./storage"

export function useSpreads(): UseQueryResult<Spread[]> {
  return useJournalQuery(["spreads"], listSpreads)
}

export function useRecordsOfSpread(id: string): UseQueryResult<Spread[]> {
  return useJournalQuery(["spreads", id], (database, scope) =>
    listRecordsOfSpread(database, id, scope),
  )
}
