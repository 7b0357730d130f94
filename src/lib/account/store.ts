import { create } from "zustand"
import { shallow } from "zustand/shallow"

import { loadProfile } from "@/lib/profile/store"
import { GUEST_OWNER_ID } from "@/lib/records/scope"

import type { Device } from "./device"
import { getJournalUserId, type Session } from "./schema"
import { findSession } from "./storage"

type SessionState = { session: Session | null }

const useSessionStore = create<SessionState>(() => ({ session: null }))

/** The latest session on this device, which may have ended. */
export function useLatestSession(): Session | null {
  return useSessionStore(state => state.session)
}

export function useActiveSession(): Session | null {
  return useSessionStore(({ session }) => (session?.status === "active" ? session : null))
}

/** Null unless a session is active. `useJournal().userId` identifies the journal that is shown. */
export function useUserId(): string | null {
  return useActiveSession()?.userId ?? null
}

/** Also loads the profile of the owner whose journal is shown. */
export async function loadSession(
  device: Pick<Device, "database" | "keyValueStorage" | "clock">,
): Promise<void> {
  const session = await findSession(device.database)
  await loadProfile(device, getJournalUserId(session) ?? GUEST_OWNER_ID)
  // A new object would restart the sync engine.
  if (!shallow(session, useSessionStore.getState().session)) useSessionStore.setState({ session })
}
