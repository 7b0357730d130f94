import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"

import { useJournalAccess } from "../queries"
import { getOwnerId } from "../scope"
import { getEditorRoute } from "./editorRoutes"
import { findLatestDraft } from "./storage"

/** On mount, reopens the editor that had unsaved changes when the process ended. */
export function useDraftRestoration(): void {
  const navigation = useNavigation()
  const { database, getScope } = useJournalAccess()

  const reopenEditor = useEffectEvent(async () => {
    // After a failed read the draft stays stored, and Home lists it.
    const latest = await findLatestDraft(database, getOwnerId(getScope())).catch(() => null)
    if (latest) navigation.navigate(...getEditorRoute(latest))
  })

  useEffect(() => {
    void reopenEditor()
  }, [])
}
