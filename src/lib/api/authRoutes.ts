import type { ApiSchemas, SendRequest, TokenResponse } from "./types"

const TOKEN_REQUEST = { method: "POST", responseMediaType: "application/json" } as const

export function requestCode(
  sendRequest: SendRequest,
  data: ApiSchemas["CodeRequest"],
): Promise<void> {
  return sendRequest({ method: "POST", url: "/auth/code/request", data })
}

export function verifyCode(
  sendRequest: SendRequest,
  data: ApiSchemas["CodeVerificationRequest"],
): Promise<TokenResponse> {
  return sendRequest({ ...TOKEN_REQUEST, url: "/auth/code/verify", data })
}

export function verifyIdToken(
  sendRequest: SendRequest,
  data: ApiSchemas["OAuthRequest"],
): Promise<ApiSchemas["OAuthResponse"]> {
  return sendRequest({ ...TOKEN_REQUEST, url: "/auth/oauth", data })
}

export function refreshTokens(
  sendRequest: SendRequest,
  data: ApiSchemas["RefreshRequest"],
): Promise<TokenResponse> {
  return sendRequest({ ...TOKEN_REQUEST, url: "/auth/refresh", data })
}

export function revokeTokens(
  sendRequest: SendRequest,
  data: ApiSchemas["RefreshTokenRequest"],
): Promise<void> {
  return sendRequest({ method: "POST", url: "/auth/logout", data })
}

export function requestAccountDeletion(sendRequest: SendRequest): Promise<void> {
  return sendRequest({ method: "DELETE", url: "/account" })
}

export function fetchAccountStatus(
  sendRequest: SendRequest,
  userId: string,
): Promise<ApiSchemas["AccountStatus"]> {
  return sendRequest({
    method: "GET",
    url: "/account/status",
    params: { userId },
    responseMediaType: "application/json",
  })
}
