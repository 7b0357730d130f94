import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"

import { useJournalAccess } from "../queries"
import { getOwnerId } from "../scope"
import { findLatestDraft } from "./storage"
import { getEditedRecordId } from "./types"

/** On mount, reopens the editor that had unsaved changes when the process ended. */
export function useDraftRestoration(): void {
  const navigation = useNavigation()
  const { database, getScope } = useJournalAccess()

  const reopenEditor = useEffectEvent(async () => {
    // After a failed read the draft stays stored, and its editor offers it when next opened.
    const latest = await findLatestDraft(database, getOwnerId(getScope())).catch(() => null)
    if (!latest) return
    const recordId = getEditedRecordId(latest.draft)
    if (latest.recordType === "deck") navigation.navigate("DeckEditor", { deckId: recordId })
    else navigation.navigate("ReadingEditor", { readingId: recordId })
  })

  useEffect(() => {
    void reopenEditor()
  }, [])
}
