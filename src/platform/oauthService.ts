import { AuthRequest, Prompt } from "expo-auth-session"
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto"
import { openAuthSessionAsync } from "expo-web-browser"

import type { OAuthProvider, OAuthService } from "@/lib/services"

export type OAuthClientIds = Partial<Record<OAuthProvider, string>>

const PROVIDERS: OAuthProvider[] = ["apple", "google"]

// Both providers require an HTTPS redirect, so the server's callback route forwards to the app.
const CALLBACK_PATH = "/auth/oauth/callback"
// On Android, the server opens this URL through an intent that names the package in app.json.
const APP_RETURN_URL = "duskleaf://oauth"

const CANCELLATION_ERRORS = ["user_cancelled_authorize", "access_denied"]

const PROVIDER_CONFIGS = {
  apple: {
    authorizationEndpoint: "https://appleid.apple.com/auth/authorize",
    // Apple issues an ID token only together with a code.
    responseType: "code id_token",
    scopes: ["email"],
  },
  google: {
    authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
    responseType: "id_token",
    scopes: ["openid", "email"],
    prompt: Prompt.SelectAccount,
  },
}

export function createOAuthService(apiUrl: string | null, clientIds: OAuthClientIds): OAuthService {
  return {
    providers: PROVIDERS.filter(provider => apiUrl && clientIds[provider]),
    async requestCredential(provider) {
      const clientId = clientIds[provider]
      if (!apiUrl || !clientId) throw new Error(`OAuth provider "${provider}" is not configured`)

      const { authorizationEndpoint, ...requestConfig } = PROVIDER_CONFIGS[provider]
      const nonce = randomUUID()
      const request = new AuthRequest({
        ...requestConfig,
        clientId,
        redirectUri: apiUrl + CALLBACK_PATH,
        state: randomUUID(),
        usePKCE: false,
        extraParams: {
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
          response_mode: "form_post",
        },
      })
      const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint })
      const session = await openAuthSessionAsync(authorizationUrl, APP_RETURN_URL)
      if (session.type !== "success") return null

      const idToken = parseIdToken(request, session.url)
      return idToken === null ? null : { idToken, nonce }
    },
  }
}

/** Returns null when the user declined on the provider's page. */
function parseIdToken(request: AuthRequest, returnUrl: string): string | null {
  const result = request.parseReturnUrl(returnUrl)
  if (result.type === "success" && result.params.id_token) return result.params.id_token
  if (result.type !== "error" || !result.error) throw new Error("returnUrl has no id_token")
  if (CANCELLATION_ERRORS.includes(result.error.code)) return null
  throw result.error
}
