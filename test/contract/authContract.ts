import {
  refreshTokens,
  requestAccountDeletion,
  requestCode,
  revokeTokens,
  verifyCode,
  verifyIdToken,
} from "@/lib/api/authRoutes"
import { createHttpClient } from "@/lib/api/httpClient"
import { pullRecords } from "@/lib/api/syncRoutes"
import type { SendRequest } from "@/lib/api/types"
import { createUniqueEmail } from "@test/sync/SyncDevice"

import { createAccountClient, type ContractServer } from "./support"

export function describeAuthContract(server: ContractServer): void {
  let client: SendRequest
  let email: string

  beforeEach(() => {
    client = createHttpClient(server.url)
    email = createUniqueEmail()
  })

  async function obtainCode() {
    await requestCode(client, { email })
    return server.readSignInCode(email)
  }

  const signIn = async () => verifyCode(client, { email, code: await obtainCode() })
  const getWrongCode = (code: string) => (code === "111111" ? "222222" : "111111")

  it("identifies the same user whatever the address's case", async () => {
    const { userId } = await signIn()

    const tokens = await verifyCode(client, {
      email: email.toUpperCase(),
      code: await obtainCode(),
    })

    expect(tokens.userId).toBe(userId)
  })

  it("rejects a wrong code", async () => {
    const code = getWrongCode(await obtainCode())

    await expect(verifyCode(client, { email, code })).rejects.toMatchObject({
      code: "code_invalid",
      details: { status: 400 },
    })
  })

  it("rejects a used code", async () => {
    const code = await obtainCode()
    await verifyCode(client, { email, code })

    await expect(verifyCode(client, { email, code })).rejects.toThrow("code_used")
  })

  it("rejects the right code after five wrong ones", async () => {
    const code = await obtainCode()
    const wrongRequest = { email, code: getWrongCode(code) }
    await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(client, wrongRequest)))

    await expect(verifyCode(client, { email, code })).rejects.toThrow("code_attempts_exceeded")
  })

  it("rejects an invalid ID token", async () => {
    const request = { provider: "apple", idToken: "invalid", nonce: "test-nonce" } as const

    await expect(verifyIdToken(client, request)).rejects.toThrow("id_token_invalid")
  })

  it("returns the account's address for an ID token", async () => {
    const request = { provider: "apple", idToken: `test:${email}`, nonce: "test-nonce" } as const

    expect(await verifyIdToken(client, request)).toMatchObject({ email })
  })

  it("answers 401 without an access token", async () => {
    await expect(pullRecords(client, { since: 0 })).rejects.toMatchObject({
      code: "unauthorized",
      details: { status: 401 },
    })
  })

  it("accepts a refresh token again while its successor is unused", async () => {
    const { refreshToken, userId } = await signIn()
    await refreshTokens(client, { refreshToken })

    expect(await refreshTokens(client, { refreshToken })).toMatchObject({ userId })
  })

  it("rejects a refresh token once its successor is used", async () => {
    const { refreshToken } = await signIn()
    const successor = await refreshTokens(client, { refreshToken })
    await refreshTokens(client, { refreshToken: successor.refreshToken })

    await expect(refreshTokens(client, { refreshToken })).rejects.toThrow("unauthorized")
  })

  it("rejects a refresh token after logout", async () => {
    const { refreshToken } = await signIn()
    await revokeTokens(client, { refreshToken })

    await expect(refreshTokens(client, { refreshToken })).rejects.toThrow("unauthorized")
  })

  it("ends the session when a replaced refresh token is reused", async () => {
    const first = await signIn()
    const second = await refreshTokens(client, first)
    const third = await refreshTokens(client, second)
    await Promise.allSettled([refreshTokens(client, first)])

    await expect(refreshTokens(client, third)).rejects.toThrow("unauthorized")
  })

  it("rejects an access token after logout", async () => {
    const { accessToken, refreshToken } = await signIn()
    const headers = { Authorization: `Bearer ${accessToken}` }
    await revokeTokens(client, { refreshToken })

    const deletion = requestAccountDeletion(request => client({ ...request, headers }))

    await expect(deletion).rejects.toThrow("unauthorized")
  })

  it("accepts a repeated account deletion", async () => {
    const accountClient = await createAccountClient(server)
    await requestAccountDeletion(accountClient)

    await expect(requestAccountDeletion(accountClient)).resolves.toBe("")
  })

  it("reports a deleted account on refresh", async () => {
    const { accessToken, refreshToken } = await signIn()
    const headers = { Authorization: `Bearer ${accessToken}` }
    await requestAccountDeletion(request => client({ ...request, headers }))

    await expect(refreshTokens(client, { accessToken, refreshToken })).rejects.toThrow(
      "account_deleted",
    )
  })

  it("rejects both tokens of a deleted account", async () => {
    const accountClient = await createAccountClient(server)
    await requestAccountDeletion(accountClient)

    await expect(pullRecords(accountClient, { since: 0 })).rejects.toThrow("session_ended")
  })
}
