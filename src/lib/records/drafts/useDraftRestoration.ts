import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"

import type { RootRoute } from "@/navigation/routes"

import { useJournalAccess } from "../queries"
import { getOwnerId } from "../scope"
import { findLatestDraft } from "./storage"
import { type DraftKey, getEditedRecordId } from "./types"

const EDITOR_ROUTES: Record<DraftKey["recordType"], (recordId?: string) => RootRoute> = {
  reading: readingId => ["ReadingEditor", { readingId }],
  deck: deckId => ["DeckEditor", { deckId }],
}

/** On mount, reopens the editor that had unsaved changes when the process ended. */
export function useDraftRestoration(): void {
  const navigation = useNavigation()
  const { database, getScope } = useJournalAccess()

  const reopenEditor = useEffectEvent(async () => {
    // After a failed read the draft stays stored, and its editor offers it when next opened.
    const latest = await findLatestDraft(database, getOwnerId(getScope())).catch(() => null)
    if (!latest) return
    navigation.navigate(...EDITOR_ROUTES[latest.recordType](getEditedRecordId(latest.draft)))
  })

  useEffect(() => {
    void reopenEditor()
  }, [])
}
