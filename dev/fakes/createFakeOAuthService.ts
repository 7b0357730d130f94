import type { OAuthService } from "@/lib/services"

/** Both providers sign in the same test user, with a token that only a dev server accepts. */
export function createFakeOAuthService(): OAuthService {
  return {
    providers: ["apple", "google"],
    requestCredential: async () => ({ idToken: "test:reader@example.com", nonce: "test-nonce" }),
  }
}
