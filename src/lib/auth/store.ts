import { create } from "zustand"

type Session = { userId: string | null }

export const useSessionStore = create<Session>(() => ({ userId: null }))

export function useUserId(): string | null {
  return useSessionStore(session => session.userId)
}
