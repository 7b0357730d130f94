import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useId } from "react"

import { useDatabase } from "../context"
import { useJournalAccess } from "../queries"
import type { JournalRecord } from "../types"
import { loadDraftSessions, type DraftRequest, type DraftSessions } from "./sessions"
import { deleteDraft } from "./storage"
import type { DraftKey } from "./types"

/** Not a journal query: a pull, a purchase or a sign-out must not reload an open editor. */
export function useDraftSessions<EditedRecord extends JournalRecord, Values>(
  request: DraftRequest<EditedRecord, Values>,
): UseQueryResult<DraftSessions<Values>> {
  const { database, getScope } = useJournalAccess()
  const editorId = useId()
  return useQuery({
    queryKey: ["draftSessions", editorId],
    queryFn: () => loadDraftSessions(database, request, getScope()),
  })
}

export function useDeleteDraft(): UseMutationResult<void, Error, DraftKey> {
  const database = useDatabase()
  return useMutation({ mutationFn: key => deleteDraft(database, key) })
}
