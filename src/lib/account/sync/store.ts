import { create } from "zustand"

import type { SyncActivity } from "./types"

type SyncStoreState = SyncActivity & { requestSync: () => Promise<void> }

/** Mirrors the running sync engine. It has its initial state while signed out. */
export const useSyncStore = create<SyncStoreState>(() => ({
  progress: null,
  failure: null,
  requestSync: async () => {},
}))
