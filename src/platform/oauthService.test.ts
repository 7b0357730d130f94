import { createHash } from "node:crypto"

import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser"

import { createOAuthService } from "./oauthService"

jest.mock("expo-web-browser")

const service = createOAuthService("https://api.example.com", {
  apple: "apple-id",
  google: "google-id",
})

/** Answers like the server's callback route, and returns the parameters that the provider got. */
function mockCallback(responseParameters: Record<string, string>) {
  const requestParameters: Record<string, string> = {}
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    Object.assign(requestParameters, Object.fromEntries(new URL(url).searchParams))
    const query = new URLSearchParams({ state: requestParameters.state!, ...responseParameters })
    return { type: "success", url: `${returnUrl}?${query}` }
  })
  return requestParameters
}

it.each([
  ["https://api.example.com", { apple: "", google: "google-id" }, ["google"]],
  [null, { apple: "apple-id", google: "google-id" }, []],
])("offers only the usable providers for %s and %j", (apiUrl, clientIds, expectedProviders) => {
  expect(createOAuthService(apiUrl, clientIds).providers).toEqual(expectedProviders)
})

it.each([
  ["apple", { client_id: "apple-id", response_type: "code id_token", scope: "email" }],
  ["google", { client_id: "google-id", response_type: "id_token", scope: "openid email" }],
] as const)("asks %s to post an ID token to the server", async (provider, expectedParameters) => {
  const requestParameters = mockCallback({ id_token: "token" })

  await service.requestCredential(provider)

  expect(requestParameters).toMatchObject({
    ...expectedParameters,
    redirect_uri: "https://api.example.com/auth/oauth/callback",
    response_mode: "form_post",
  })
})

it("returns the ID token", async () => {
  mockCallback({ id_token: "token" })

  expect(await service.requestCredential("google")).toMatchObject({ idToken: "token" })
})

it("sends the provider the SHA-256 of the nonce that it returns", async () => {
  const requestParameters = mockCallback({ id_token: "token" })

  const credential = await service.requestCredential("apple")

  expect(requestParameters.nonce).toBe(createHash("sha256").update(credential!.nonce).digest("hex"))
})

it.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
  "returns null when the browser closes with %s",
  async type => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type })

    expect(await service.requestCredential("google")).toBeNull()
  },
)

it.each([
  ["apple", "user_cancelled_authorize"],
  ["google", "access_denied"],
] as const)("returns null when %s answers %s", async (provider, error) => {
  mockCallback({ error })

  expect(await service.requestCredential(provider)).toBeNull()
})

it("rejects a response to another request", async () => {
  mockCallback({ id_token: "token", state: "other" })

  await expect(service.requestCredential("google")).rejects.toMatchObject({
    code: "state_mismatch",
  })
})

it("rejects a response without an ID token", async () => {
  mockCallback({})

  await expect(service.requestCredential("google")).rejects.toThrow("returnUrl has no id_token")
})
