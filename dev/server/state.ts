import { randomUUID } from "node:crypto"
import type { URL } from "node:url"

import { copyAccount, type Account } from "./account"
import { HttpError } from "./HttpError"

export type ServerSwitches = {
  delayMs: number
  /** Closes each connection without a response. */
  isOffline: boolean
  /** Handles each request, and then closes its connection without a response. */
  isDroppingResponses: boolean
  /** Rejects every reading, deck and photo, and rate-limits sign-in codes. */
  isRejecting: boolean
}

/** One sign-in. It has ended once `ServerState.validRefreshTokens` has no entry for it. */
export type AuthSession = { account: Account }

export type ServerState = {
  epoch: string
  switches: ServerSwitches
  accountsByEmail: Map<string, Account>
  /** The deletion markers, which a restore keeps. */
  deletedUserIds: Set<string>
  codesByEmail: Map<
    string,
    { code: string; expiresAt: number; attemptCount: number; isUsed?: true }
  >
  sessionsByAccessToken: Map<string, AuthSession>
  sessionsByRefreshToken: Map<string, AuthSession>
  /** For each active session, the token that was used last, followed by its successors. */
  validRefreshTokens: Map<AuthSession, string[]>
  onCodeSent?: (email: string, code: string) => void
}

type RouteRequest = { url: URL; accessToken: string; body: Buffer }

/** Handlers by method and path. Each returns a JSON value, the bytes of a JPEG, or nothing. */
export type Routes = Record<string, (state: ServerState, request: RouteRequest) => object | void>

export function createServerState(): ServerState {
  return {
    epoch: randomUUID(),
    switches: { delayMs: 0, isOffline: false, isDroppingResponses: false, isRejecting: false },
    accountsByEmail: new Map(),
    deletedUserIds: new Set(),
    codesByEmail: new Map(),
    sessionsByAccessToken: new Map(),
    sessionsByRefreshToken: new Map(),
    validRefreshTokens: new Map(),
  }
}

export function parseBody<Body>(request: RouteRequest): Body {
  return JSON.parse(request.body.toString())
}

export function authenticateRequest(state: ServerState, request: RouteRequest): Account {
  return requireSession(state, state.sessionsByAccessToken.get(request.accessToken)).account
}

/** Throws a 401 if `session` is undefined or has ended. */
export function requireSession(state: ServerState, session: AuthSession | undefined): AuthSession {
  const isActive = session && state.validRefreshTokens.has(session)
  if (isActive && !isAccountDeleted(state, session.account)) return session
  throw new HttpError(401, "unauthorized")
}

export function isAccountDeleted(state: ServerState, account: Account): boolean {
  return state.deletedUserIds.has(account.userId)
}

/** Copies what the real server keeps in its database, and returns a function that restores it. */
export function createBackup(state: ServerState): () => void {
  const sessions = [...state.validRefreshTokens]
  const backups = [...state.accountsByEmail.values()].map(account => ({
    account,
    copy: copyAccount(account),
  }))
  return () => {
    state.epoch = randomUUID()
    state.validRefreshTokens = new Map(sessions)
    state.accountsByEmail.clear()
    for (const { account, copy } of backups) {
      if (isAccountDeleted(state, account)) continue
      // Sessions reference the account object, so it is restored in place.
      state.accountsByEmail.set(account.email, Object.assign(account, copyAccount(copy)))
    }
  }
}
