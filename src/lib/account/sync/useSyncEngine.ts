import { matchMutation, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import { AppState } from "react-native"

import { useDatabase } from "@/lib/records/context"
import { JOURNAL_KEY, refreshJournalQueries } from "@/lib/records/queries"
import { useServices } from "@/lib/services"

import { createDevice } from "../device"
import { loadSession, useActiveSession } from "../store"
import { createSyncEngine } from "./engine"
import { refreshSyncSummary } from "./queries"
import { useSyncStore } from "./store"

/** Syncs while signed in: on start, after a write, on foreground and on a connectivity change. */
export function useSyncEngine(): void {
  const services = useServices()
  const database = useDatabase()
  const queryClient = useQueryClient()
  const session = useActiveSession()

  useEffect(() => {
    if (!session) return
    const device = createDevice(services, database)
    const engine = createSyncEngine({
      device,
      session,
      connectivity: services.connectivity,
      onActivityChange(changes) {
        useSyncStore.setState(changes)
        if (changes.progress === null) refreshSyncSummary(queryClient)
      },
      onDataChange() {
        refreshJournalQueries(queryClient)
        void loadSession(device)
      },
    })
    useSyncStore.setState({ requestSync: engine.requestSync })

    const unsubscribeFromWrites = queryClient.getMutationCache().subscribe(event => {
      const isSettled = event.type === "updated" && event.mutation.state.status !== "pending"
      if (isSettled && matchMutation({ mutationKey: JOURNAL_KEY }, event.mutation)) {
        void engine.requestSync()
      }
    })
    const unsubscribeFromConnectivity = services.connectivity.subscribe(engine.requestSync)
    const appStateSubscription = AppState.addEventListener("change", state =>
      engine.setPaused(state !== "active"),
    )
    void engine.requestSync()

    return () => {
      unsubscribeFromWrites()
      unsubscribeFromConnectivity()
      appStateSubscription.remove()
      engine.stop()
      useSyncStore.setState(useSyncStore.getInitialState())
    }
  }, [services, database, queryClient, session])
}
