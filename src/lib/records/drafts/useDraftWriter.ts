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

  function writeDraft(options?: { isForced: boolean }): Promise<void> {
    const { key, id, baseVersion, isRestored } = session
    const values = getValues()
    const isChanged = isRestored || JSON.stringify(values) !== JSON.stringify(session.values)
    setHasChanges(isChanged)

    return enqueueWrite(async () => {
      if (isPausedRef.current) return
      const write =
        isChanged || options?.isForced
          ? putDraft(database, key, { id, baseVersion, values })
          : deleteDraft(database, key)
      await write.then(
        () => setHasWriteFailed(false),
        () => setHasWriteFailed(true),
      )
    })
  }

  const handleChange = useEffectEvent(() => void writeDraft())

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [subscribe],
  )

  function setPaused(isPaused: boolean): void {
    isPausedRef.current = isPaused
  }

  return { hasChanges, hasWriteFailed, writeDraft, setPaused }
}
