import { isEqual } from "es-toolkit/predicate/isEqual"
import { useEffect, useEffectEvent, useRef, useState } from "react"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"

import { useDatabase } from "../context"
import { useJournalMutation } from "../queries"
import type { JournalScope } from "../scope"
import type { RecordEdit } from "../types"
import { useRefreshDrafts } from "./queries"
import { rebaseDraft } from "./rebaseDraft"
import { findEditedRecord } from "./sessions"
import { deleteDraft } from "./storage"
import type { DraftSession, DraftValues } from "./types"
import { useDiscardGuard, type DiscardGuard } from "./useDiscardGuard"
import { useDraftWriter, type DraftForm } from "./useDraftWriter"

type DraftOptions<Values extends DraftValues, Content, SavedRecord> = {
  session: DraftSession<Values>
  form: DraftForm<Values>
  saveRecord: (
    database: Database,
    edit: RecordEdit<Content>,
    scope: JournalScope,
  ) => Promise<SavedRecord>
  /** Called once the discard guard is off. It must leave the editor. */
  onSaved: (record: SavedRecord) => void
}

export type DraftStatus = {
  /** True while `runWithStoredDraft` runs, when a save would miss the task's result. */
  isTaskRunning: boolean
  hasSaveFailed: boolean
  hasWriteFailed: boolean
  discardGuard: DiscardGuard
  /** Answers `discardGuard` by leaving with the draft stored. Resolves to false if that failed. */
  keepForLater: () => Promise<boolean>
}

export type DraftControls<Content> = DraftStatus & {
  saveContent: (content: Content) => void
  /** Deletes the draft and calls `navigate` without a confirmation. Rejects if the deletion fails. */
  discardDraft: (navigate: () => void) => Promise<void>
  runWithStoredDraft: (task: () => Promise<void>) => Promise<void>
}

/** Keeps `form` in storage until it is saved or discarded. */
export function useDraft<Values extends DraftValues, Content, SavedRecord>(
  options: DraftOptions<Values, Content, SavedRecord>,
): DraftControls<Content> {
  const { session, form, saveRecord, onSaved } = options
  const rowKey = { ownerId: session.key.ownerId, recordId: session.id }
  const database = useDatabase()
  const refreshDrafts = useRefreshDrafts()
  const { hasChanges, hasWriteFailed, writeDraft, keepDraft, setPaused } = useDraftWriter(
    session,
    form,
  )
  const [isTaskRunning, setIsTaskRunning] = useState(false)
  // A second tap can arrive before the mutation's state has rendered.
  const hasSaveStartedRef = useRef(false)

  function storeContent(
    database: Database,
    content: Content,
    scope: JournalScope,
  ): Promise<SavedRecord> {
    return runInTransaction(database, async transaction => {
      await deleteDraft(transaction, rowKey)
      const stored = await findEditedRecord(transaction, { ...session.key, id: session.id }, scope)
      // A version without a change would turn another device's concurrent edit into a conflict copy.
      if (stored && isEqual(stored.content, content)) return stored as SavedRecord
      return saveRecord(transaction, await rebaseDraft(transaction, session, content, scope), scope)
    })
  }

  const { mutate, isError } = useJournalMutation(storeContent, {
    isCollectionUnchanged: session.key.recordType === "reading",
  })

  const handleUnmount = useEffectEvent(refreshDrafts)
  useEffect(() => () => handleUnmount(), [])

  function deleteStoredDraft(): Promise<void> {
    setPaused(true)
    return deleteDraft(database, rowKey).finally(refreshDrafts)
  }

  const { discardGuard, leaveScreen, resumeNavigation } = useDiscardGuard(
    hasChanges || isTaskRunning,
    deleteStoredDraft,
  )

  function discardDraft(navigate: () => void): Promise<void> {
    leaveScreen(navigate)
    return deleteStoredDraft()
  }

  async function keepForLater(): Promise<boolean> {
    discardGuard.onClose()
    const isStored = await keepDraft()
    if (!isStored) return false
    refreshDrafts()
    resumeNavigation()
    return true
  }

  function saveContent(content: Content): void {
    if (hasSaveStartedRef.current) return
    hasSaveStartedRef.current = true
    setPaused(true)
    mutate(content, {
      onSuccess: record => leaveScreen(() => onSaved(record)),
      onError: () => {
        hasSaveStartedRef.current = false
        setPaused(false)
        void writeDraft()
      },
    })
  }

  async function runWithStoredDraft(task: () => Promise<void>): Promise<void> {
    setIsTaskRunning(true)
    await writeDraft({ isForced: true })
    await task().finally(() => setIsTaskRunning(false))
    await writeDraft()
  }

  return {
    isTaskRunning,
    hasSaveFailed: isError,
    hasWriteFailed,
    discardGuard,
    keepForLater,
    saveContent,
    discardDraft,
    runWithStoredDraft,
  }
}
