import { randomInt, randomUUID } from "node:crypto"

import type { ApiSchemas, TokenResponse } from "@/lib/api/types"

import { createAccount, type Account } from "./account"
import { HttpError } from "./HttpError"
import {
  isAccountDeleted,
  parseBody,
  authenticateRequest,
  requireSession,
  type AuthSession,
  type Routes,
  type ServerState,
} from "./state"

const CODE_LIFETIME_MS = 10 * 60_000
const MAX_ATTEMPT_COUNT = 5

export const AUTH_ROUTES: Routes = {
  "POST /auth/code/request"(state, request) {
    if (state.switches.isRejecting)
      throw new HttpError(429, "rate_limited", { "Retry-After": "720" })
    const email = normalizeEmail(parseBody<ApiSchemas["CodeRequest"]>(request).email)
    const code = String(randomInt(100_000, 1_000_000))
    state.codesByEmail.set(email, {
      code,
      expiresAt: Date.now() + CODE_LIFETIME_MS,
      attemptCount: 0,
    })
    state.onCodeSent?.(email, code)
  },

  "POST /auth/code/verify"(state, request) {
    const body = parseBody<ApiSchemas["CodeVerificationRequest"]>(request)
    const email = normalizeEmail(body.email)
    const sentCode = state.codesByEmail.get(email)
    if (!sentCode) throw new HttpError(400, "code_invalid")
    if (Date.now() >= sentCode.expiresAt) throw new HttpError(400, "code_expired")
    sentCode.attemptCount += 1
    if (sentCode.attemptCount > MAX_ATTEMPT_COUNT)
      throw new HttpError(400, "code_attempts_exceeded")
    if (body.code !== sentCode.code) throw new HttpError(400, "code_invalid")
    if (sentCode.isUsed) throw new HttpError(400, "code_used")
    sentCode.isUsed = true
    return issueTokens(state, { account: findOrCreateAccount(state, email) })
  },

  "POST /auth/oauth"(state, request) {
    const email = /^test:(.+)$/.exec(parseBody<ApiSchemas["OAuthRequest"]>(request).idToken)?.[1]
    if (!email) throw new HttpError(401, "id_token_invalid")
    const account = findOrCreateAccount(state, normalizeEmail(email))
    return { ...issueTokens(state, { account }), email: account.email }
  },

  "POST /auth/refresh"(state, request) {
    const { accessToken, refreshToken } = parseBody<ApiSchemas["RefreshRequest"]>(request)
    const account = state.sessionsByAccessToken.get(accessToken ?? "")?.account
    if (account && isAccountDeleted(state, account)) throw new HttpError(401, "account_deleted")
    const session = requireSession(state, state.sessionsByRefreshToken.get(refreshToken))
    const validTokens = state.validRefreshTokens.get(session) ?? []
    if (!validTokens.includes(refreshToken)) {
      state.validRefreshTokens.delete(session)
      throw new HttpError(401, "unauthorized")
    }
    const isReplay = validTokens[0] === refreshToken
    return issueTokens(state, session, isReplay ? validTokens : [refreshToken])
  },

  "POST /auth/logout"(state, request) {
    const { refreshToken } = parseBody<ApiSchemas["RefreshTokenRequest"]>(request)
    const session = state.sessionsByRefreshToken.get(refreshToken)
    if (session) state.validRefreshTokens.delete(session)
  },

  "GET /account/status"(state, { url }): ApiSchemas["AccountStatus"] {
    const userId = url.searchParams.get("userId") ?? ""
    const exists = [...state.accountsByEmail.values()].some(account => account.userId === userId)
    return { exists, isDeleted: state.deletedUserIds.has(userId) }
  },

  "DELETE /account"(state, request) {
    const account = state.sessionsByAccessToken.get(request.accessToken)?.account
    if (account && isAccountDeleted(state, account)) return
    const { email, userId } = authenticateRequest(state, request)
    state.accountsByEmail.delete(email)
    state.deletedUserIds.add(userId)
  },
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase()
}

function findOrCreateAccount(state: ServerState, email: string): Account {
  const account = state.accountsByEmail.get(email) ?? createAccount(email)
  state.accountsByEmail.set(email, account)
  return account
}

function issueTokens(
  state: ServerState,
  session: AuthSession,
  keptTokens: string[] = [],
): TokenResponse {
  const [accessToken, refreshToken] = [randomUUID(), randomUUID()]
  state.sessionsByAccessToken.set(accessToken, session)
  state.sessionsByRefreshToken.set(refreshToken, session)
  state.validRefreshTokens.set(session, [...keptTokens, refreshToken])
  return { userId: session.account.userId, accessToken, refreshToken }
}
