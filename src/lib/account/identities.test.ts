import { intersection } from "es-toolkit/array/intersection"

import { hashIdentities } from "./identities"

function buildIdToken(sub: string, nonce = ""): string {
  return `header.${Buffer.from(JSON.stringify({ sub, nonce })).toString("base64url")}.signature`
}

it.each([
  ["the same address by another method", { method: "email", email: "Wren@example.com" }, 1],
  [
    "the same subject without an address",
    { method: "apple", email: null, idToken: buildIdToken("001", "???~~~") },
    1,
  ],
  ["another subject", { method: "apple", email: null, idToken: buildIdToken("002") }, 0],
  [
    "another provider's subject",
    { method: "google", email: null, idToken: buildIdToken("001") },
    0,
  ],
  ["a token that is not a JWT", { method: "apple", email: null, idToken: "test" }, 0],
] as const)("compares a sign-in with %s", (_title, identity, expectedMatchCount) => {
  const hashes = hashIdentities({
    method: "apple",
    email: "wren@example.com",
    idToken: buildIdToken("001"),
  })

  expect(intersection(hashes, hashIdentities(identity))).toHaveLength(expectedMatchCount)
})
