import { ApiError, hasStatus } from "@/lib/api/ApiError"
import { refreshTokens } from "@/lib/api/authRoutes"
import type { HttpRequest, SendRequest } from "@/lib/api/types"

import type { Device } from "./device"
import type { Session } from "./schema"
import { invalidateSession, type InvalidSessionStatus } from "./session"
import { findTokens, updateTokens, type SessionTokens } from "./tokenStorage"

/**
 * Adds the session's access token to each request, and repeats a request once after a 401. If the
 * tokens are gone or the server rejects them, it ends the session and rejects with "session_ended".
 */
export function createAuthorizedClient(device: Device, session: Session): SendRequest {
  const { sendRequest, secureStorage } = device
  // Requests that were sent with the same tokens share one refresh.
  const refreshesByToken = new Map<string, Promise<SessionTokens>>()

  async function rejectAsEnded(status: InvalidSessionStatus): Promise<never> {
    await invalidateSession(device, session, status)
    throw new ApiError("session_ended")
  }

  async function rotateTokens({
    accessToken,
    refreshToken,
  }: SessionTokens): Promise<SessionTokens> {
    try {
      const response = await refreshTokens(sendRequest, { accessToken, refreshToken })
      const tokens = { ...response, sessionId: session.id }
      await updateTokens(secureStorage, tokens)
      return tokens
    } catch (error) {
      refreshesByToken.delete(refreshToken)
      if (!(error instanceof ApiError)) throw error
      // A captive portal can answer 401 too, but not with the API's error codes.
      if (error.code === "unauthorized") return rejectAsEnded("expired")
      if (error.code === "account_deleted") return rejectAsEnded("deletionDetected")
      // Omits the status, which the caller would interpret as a rejection of its own request.
      throw new ApiError(error.code)
    }
  }

  return async request => {
    const tokens = await findTokens(secureStorage, session.id)
    if (!tokens) return rejectAsEnded("expired")
    try {
      return await sendRequest(addAccessToken(request, tokens))
    } catch (error) {
      if (!hasStatus(error, 401)) throw error
      const refresh = refreshesByToken.get(tokens.refreshToken) ?? rotateTokens(tokens)
      refreshesByToken.set(tokens.refreshToken, refresh)
      return sendRequest(addAccessToken(request, await refresh))
    }
  }
}

function addAccessToken(request: HttpRequest, { accessToken }: SessionTokens): HttpRequest {
  return { ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } }
}
