import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"

import { useJournalAccess } from "../queries"
import { getOwnerId } from "../scope"
import { getEditorRoute } from "./editorRoutes"
import { findLatestDraft } from "./storage"

/** On mount, reopens the editor that had unsaved changes when the process ended. True once done. */
export function useDraftRestoration(): boolean {
  const navigation = useNavigation()
  const { database, getScope } = useJournalAccess()
  const [isDone, setIsDone] = useState(false)

  const reopenEditor = useEffectEvent(async () => {
    // After a failed read the draft stays stored, and Home lists it.
    const latest = await findLatestDraft(database, getOwnerId(getScope())).catch(() => null)
    if (latest) navigation.navigate(...getEditorRoute(latest))
  })

  useEffect(() => {
    void reopenEditor().finally(() => setIsDone(true))
  }, [])

  return isDone
}
