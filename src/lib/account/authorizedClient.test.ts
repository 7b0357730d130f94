import { ApiError } from "@/lib/api/ApiError"
import { pullRecords } from "@/lib/api/syncRoutes"
import { startInMemoryServer } from "@dev/server/startInMemoryServer"
import { setUpServer } from "@test/server/setUpServer"
import {
  createSignedInDevice,
  dropRequest,
  dropResponse,
  rejectAsProxy,
} from "@test/sync/SyncDevice"

import { createAuthorizedClient } from "./authorizedClient"
import { findSession } from "./storage"
import { findTokens } from "./tokenStorage"

const server = setUpServer(startInMemoryServer, "test")

async function createDeviceWithExpiredToken() {
  const device = await createSignedInDevice(server.url, "wren@example.com")
  server.expireAccessTokens()
  return device
}

it("refreshes once for six concurrent 401 responses", async () => {
  const device = await createDeviceWithExpiredToken()
  const interceptRefresh = jest.fn(forwardRequest => forwardRequest())
  device.interceptRequests("/auth/refresh", interceptRefresh)
  const client = createAuthorizedClient(device, device.session)

  await Promise.all(Array.from({ length: 6 }, () => pullRecords(client, { since: 0 })))

  expect(interceptRefresh).toHaveBeenCalledTimes(1)
})

it.each([
  ["a lost request", dropRequest],
  ["a lost response", dropResponse],
  ["a proxy's 401", () => rejectAsProxy(401)],
  ["a proxy's 403", () => rejectAsProxy(403)],
  ["a 503", () => Promise.reject(new ApiError("database_unavailable", { status: 503 }))],
])("syncs in the next cycle after %s on the refresh route", async (_fault, intercept) => {
  const device = await createDeviceWithExpiredToken()
  const { id } = await device.insertReading()
  device.interceptNextRequest("/auth/refresh", intercept)
  await expect(device.runCycle()).rejects.toThrow(ApiError)

  await device.runCycle()

  expect((await device.getReading(id)).syncState).toBe("synced")
})

it("ends the session and discards its tokens and address when the refresh is rejected", async () => {
  const device = await createDeviceWithExpiredToken()
  server.expireSessions()

  await expect(device.runCycle()).rejects.toThrow("session_ended")

  expect(await findSession(device.database)).toMatchObject({ status: "expired", email: null })
  expect(await findTokens(device.secureStorage, device.session.id)).toBeNull()
})

it("keeps the next account's tokens when a refresh completes late", async () => {
  const device = await createDeviceWithExpiredToken()
  device.interceptNextRequest("/auth/refresh", forwardRequest =>
    forwardRequest().finally(() => device.signOut().then(() => device.signIn("next@example.com"))),
  )

  await expect(device.runCycle()).rejects.toThrow("unauthorized")

  const { id, userId } = device.session
  expect(await findTokens(device.secureStorage, id)).toMatchObject({ userId })
})
