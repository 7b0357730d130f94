import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"

import { useJournalMutation, useJournalQuery } from "@/lib/records/queries"

import type { FollowUpPrompt } from "./schema"
import { findFollowUpPrompt, updateFollowUpDate, type FollowUpChange } from "./storage"

export function useFollowUpPrompt(): UseQueryResult<FollowUpPrompt | null> {
  return useJournalQuery(["followUpPrompt"], findFollowUpPrompt)
}

export function useUpdateFollowUpDate(): UseMutationResult<void, Error, FollowUpChange> {
  return useJournalMutation(updateFollowUpDate)
}
