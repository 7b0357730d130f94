import { loadStoredState } from "@/lib/startup/loadStoredState"
import { createTestServices } from "@test/createTestServices"

import { findTokens, putTokens } from "./tokenStorage"

const TOKENS = { sessionId: "old", userId: "user", accessToken: "access", refreshToken: "refresh" }

it("clears tokens that survived a reinstall", async () => {
  const services = createTestServices()
  await putTokens(services.secureStorage, TOKENS)

  await loadStoredState(services)

  expect(await findTokens(services.secureStorage, "old")).toBeNull()
})

it("clears them on the second start if the first only created the database", async () => {
  const services = createTestServices()
  await putTokens(services.secureStorage, TOKENS)
  jest.spyOn(services.secureStorage, "removeItem").mockRejectedValueOnce(new Error("locked"))
  await loadStoredState(services)

  await loadStoredState(services)

  expect(await findTokens(services.secureStorage, "old")).toBeNull()
})
