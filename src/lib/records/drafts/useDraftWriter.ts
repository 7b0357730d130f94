import { useEffect, useEffectEvent, useRef, useState } from "react"
import type { UseFormReturn } from "react-hook-form"

import { createCoalescingQueue } from "@/lib/utils/concurrency"

import { useDatabase } from "../context"
import { deleteDraft, putDraft } from "./storage"
import type { DraftSession, DraftValues } from "./types"

export type DraftForm<Values extends DraftValues> = Pick<
  UseFormReturn<Values>,
  "getValues" | "subscribe"
>

type DraftWriter = {
  hasChanges: boolean
  hasWriteFailed: boolean
  /** Stores a changed form and deletes the draft of an unchanged one, unless `isForced` is true. */
  writeDraft: (options?: { isForced: boolean }) => Promise<void>
  /** Stores the draft as kept and stops writing. Resolves to false if the write failed. */
  keepDraft: () => Promise<boolean>
  /** Pause before deleting the draft: an input can still report a change as it loses focus. */
  setPaused: (isPaused: boolean) => void
}

/** Writes the draft on every change. It has no debounce, because a killed process flushes nothing. */
export function useDraftWriter<Values extends DraftValues>(
  session: DraftSession<Values>,
  { getValues, subscribe }: DraftForm<Values>,
): DraftWriter {
  const database = useDatabase()
  const [hasChanges, setHasChanges] = useState(session.isRestored)
  const [hasWriteFailed, setHasWriteFailed] = useState(false)
  const [enqueueWrite] = useState(createCoalescingQueue)
  const isPausedRef = useRef(false)
  const { key, id, baseVersion, baseContent, isRestored } = session

  function setPaused(isPaused: boolean): void {
    isPausedRef.current = isPaused
  }

  async function trackWrite(write: Promise<void>): Promise<boolean> {
    const isStored = await write.then(
      () => true,
      () => false,
    )
    setHasWriteFailed(!isStored)
    return isStored
  }

  function writeDraft(options?: { isForced: boolean }): Promise<void> {
    const values = getValues()
    const isChanged = isRestored || JSON.stringify(values) !== JSON.stringify(session.values)
    setHasChanges(isChanged)

    return enqueueWrite(async () => {
      if (isPausedRef.current) return
      await trackWrite(
        isChanged || options?.isForced
          ? putDraft(database, key, { id, baseVersion, baseContent, values })
          : deleteDraft(database, { ownerId: key.ownerId, recordId: id }),
      )
    })
  }

  async function keepDraft(): Promise<boolean> {
    setPaused(true)
    const draft = { id, baseVersion, baseContent, values: getValues(), isKept: true }
    const isStored = await trackWrite(putDraft(database, key, draft))
    setPaused(isStored)
    return isStored
  }

  const handleChange = useEffectEvent(() => void writeDraft())

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [subscribe],
  )

  return { hasChanges, hasWriteFailed, writeDraft, keepDraft, setPaused }
}
