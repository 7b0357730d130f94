import type { OAuthService } from "@/lib/services"

export interface FakeOAuthService extends OAuthService {
  /** Sets the address of the test login. Null cancels every sign-in. */
  setEmail(email: string | null): void
}

/** Issues test tokens that only the server's dev entry accepts. */
export function createFakeOAuthService(): FakeOAuthService {
  let currentEmail: string | null = "reader@example.com"

  return {
    providers: ["apple", "google"],
    requestCredential: async () =>
      currentEmail === null ? null : { idToken: `test:${currentEmail}`, nonce: "test-nonce" },
    setEmail(email) {
      currentEmail = email
    },
  }
}
