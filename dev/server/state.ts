import { randomUUID } from "node:crypto"
import type { URL } from "node:url"

import type { Account } from "./account"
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

export type ServerState = {
  epoch: string
  switches: ServerSwitches
  accountsByEmail: Map<string, Account>
  codesByEmail: Map<string, { code: string; expiresAt: number; attemptCount: number; isUsed?: true }>
  accountsByAccessToken: Map<string, Account>
  sessionsByRefreshToken: Map<string, { account: Account; previousToken?: string }>
  onCodeSent?: (email: string, code: string) => void
}

export type RouteRequest = { url: URL; accessToken: string; body: Buffer }

/** Handlers by method and path. Each returns a JSON value, the bytes of a JPEG, or nothing. */
export type Routes = Record<string, (state: ServerState, request: RouteRequest) => object | void>

export function createServerState(): ServerState {
  return {
    epoch: randomUUID(),
    switches: { delayMs: 0, isOffline: false, isDroppingResponses: false, isRejecting: false },
    accountsByEmail: new Map(),
    codesByEmail: new Map(),
    accountsByAccessToken: new Map(),
    sessionsByRefreshToken: new Map(),
  }
}

export function parseBody<Body>(request: RouteRequest): Body {
  return JSON.parse(request.body.toString())
}

export function authenticateRequest(state: ServerState, request: RouteRequest): Account {
  return requireAccount(state, state.accountsByAccessToken.get(request.accessToken))
}

/** Throws a 401 if `account` is undefined or has been deleted. */
export function requireAccount(state: ServerState, account: Account | undefined): Account {
  if (account && !isAccountDeleted(state, account)) return account
  throw new HttpError(401, "unauthorized")
}

export function isAccountDeleted(state: ServerState, account: Account): boolean {
  return state.accountsByEmail.get(account.email) !== account
}
