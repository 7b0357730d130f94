import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query"
import { useId } from "react"

import { useJournalAccess, useJournalQuery } from "../queries"
import { getOwnerId } from "../scope"
import { loadDraftSession, type DraftRequest } from "./sessions"
import { listDrafts } from "./storage"
import type { DraftSession, EditableRecord, StoredDraft } from "./types"

const DRAFTS_KEY = ["drafts"]

/** Not a journal query: a pull, a purchase or a sign-out must not reload an open editor. */
export function useDraftSession<EditedRecord extends EditableRecord, Values>(
  request: DraftRequest<EditedRecord, Values>,
): UseQueryResult<DraftSession<Values> | null> {
  const { database, getScope } = useJournalAccess()
  const editorId = useId()
  return useQuery({
    queryKey: ["draftSession", editorId],
    queryFn: () => loadDraftSession(database, request, getScope()),
  })
}

export function useDrafts(): UseQueryResult<StoredDraft[]> {
  return useJournalQuery(DRAFTS_KEY, (database, scope) => listDrafts(database, getOwnerId(scope)))
}

export function useRefreshDrafts(): () => void {
  const queryClient = useQueryClient()
  const { buildQueryKey } = useJournalAccess()
  return () => void queryClient.invalidateQueries({ queryKey: buildQueryKey(DRAFTS_KEY) })
}
