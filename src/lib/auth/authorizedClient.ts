import { ApiError, hasStatus } from "@/lib/api/ApiError"
import { refreshTokens } from "@/lib/api/authRoutes"
import type { HttpRequest, SendRequest } from "@/lib/api/httpClient"

import type { Device } from "./device"
import type { Session } from "./schema"
import { findTokens, updateTokens, type SessionTokens } from "./tokenStorage"

/**
 * Adds the session's access token to each request, and repeats a request once after a 401.
 * Rejects with "session_ended" if the tokens are gone or the server refuses to refresh them.
 */
export function createAuthorizedClient(
  { sendRequest, secureStorage }: Pick<Device, "sendRequest" | "secureStorage">,
  session: Session,
): SendRequest {
  // Requests that were sent with the same tokens share one refresh.
  const refreshesByToken = new Map<string, Promise<SessionTokens>>()

  async function rotateTokens(refreshToken: string): Promise<SessionTokens> {
    try {
      const response = await refreshTokens(sendRequest, { refreshToken })
      const tokens = { ...response, sessionId: session.id }
      await updateTokens(secureStorage, tokens)
      return tokens
    } catch (error) {
      refreshesByToken.delete(refreshToken)
      if (!(error instanceof ApiError)) throw error
      // A captive portal can answer 401 too, but not with the API's error code.
      if (error.code === "unauthorized") throw new ApiError("session_ended")
      // The status is omitted, or the caller would take it for a refusal of its own request.
      throw new ApiError(error.code)
    }
  }

  return async request => {
    const tokens = await findTokens(secureStorage, session.id)
    if (!tokens) throw new ApiError("session_ended")
    try {
      return await sendRequest(addAccessToken(request, tokens))
    } catch (error) {
      if (!hasStatus(error, 401)) throw error
      const refresh = refreshesByToken.get(tokens.refreshToken) ?? rotateTokens(tokens.refreshToken)
      refreshesByToken.set(tokens.refreshToken, refresh)
      return sendRequest(addAccessToken(request, await refresh))
    }
  }
}

function addAccessToken(request: HttpRequest, { accessToken }: SessionTokens): HttpRequest {
  return { ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } }
}
