import { z } from "zod"

import type { TokenResponse } from "@/lib/api/types"
import type { SessionTable } from "@/lib/database/types"

export const CODE_LENGTH = 6

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail })),
})

export type Session = SessionTable

/** An identity that the server has verified, and for which no session has started yet. */
export type VerifiedIdentity = Pick<Session, "method" | "email"> & {
  tokens: TokenResponse
  /** The provider's ID token. */
  idToken?: string
}

/** The account whose journal is shown, or null for the guest's. An expiry does not hide a journal. */
export function getJournalUserId(session: Session | null): string | null {
  return session?.status === "active" || session?.status === "expired" ? session.userId : null
}

export function isAccountDeleted({ status }: Session): boolean {
  return status === "deletionDetected" || status === "accountDeleted"
}
