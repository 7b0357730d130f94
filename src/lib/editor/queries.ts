import type { UseQueryResult } from "@tanstack/react-query"

import { useJournalQuery } from "@/lib/records/queries"

import type { CustomSpread } from "./schema"
import { listCustomSpreads } from "./storage"

export function useCustomSpreads(): UseQueryResult<CustomSpread[]> {
  return useJournalQuery(["customSpreads"], listCustomSpreads)
}
