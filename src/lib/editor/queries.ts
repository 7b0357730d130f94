import type { UseQueryResult } from "@tanstack/react-query"

import { useJournalQuery } from "@/lib/journal/queries"

import { listCustomSpreads, type CustomSpread } from "./storage"

export function useCustomSpreads(): UseQueryResult<CustomSpread[]> {
  return useJournalQuery(["customSpreads"], listCustomSpreads)
}
