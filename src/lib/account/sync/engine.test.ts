import { ApiError } from "@/lib/api/ApiError"
import type { HttpRequest, SendRequest } from "@/lib/api/types"
import { createSyncDevice, dropRequest } from "@test/sync/SyncDevice"

import { startSession } from "../session"
import { createSyncEngine } from "./engine"
import type { SyncActivity } from "./types"

const TOKENS = { userId: "user", accessToken: "access", refreshToken: "refresh" }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function createEngine(handleRequest: (request: HttpRequest) => Promise<unknown>) {
  const requestedUrls: string[] = []
  const failures: SyncActivity["failure"][] = []
  const sendRequest = (request: HttpRequest) => {
    requestedUrls.push(request.url)
    return handleRequest(request)
  }
  const device = { ...(await createSyncDevice("")), sendRequest: sendRequest as SendRequest }
  const engine = createSyncEngine({
    device,
    session: await startSession(device, {
      tokens: TOKENS,
      method: "apple",
      email: null,
    }),
    connectivity: { isOnline: async () => true, subscribe: () => () => {} },
    onActivityChange: ({ failure }) => failure !== undefined && failures.push(failure),
    onDataChange() {},
  })
  return { engine, requestedUrls, failures, logger: device.logger }
}

it("sends only health checks while the server stays unreachable", async () => {
  const { engine, requestedUrls } = await createEngine(dropRequest)

  for (let attempt = 0; attempt < 3; attempt++) await engine.requestSync()

  expect(requestedUrls).toEqual(["/sync/pull", "/health", "/health"])
})

it("reports a failure after a passed health check as an interruption", async () => {
  const { engine, failures } = await createEngine(async ({ url }) =>
    url === "/health" ? { status: "ok" } : dropRequest(),
  )

  await engine.requestSync()
  await engine.requestSync()

  expect(failures).toEqual(["unreachable", null, "interrupted"])
})

it.each([
  ["update_required", "updateRequired"],
  ["server_outdated", "serverOutdated"],
] as const)("reports the error code %s as %s on every retry", async (errorCode, expected) => {
  const { engine, failures } = await createEngine(async ({ url }) =>
    url === "/health" ? { status: "ok" } : Promise.reject(new ApiError(errorCode)),
  )

  await engine.requestSync()
  await engine.requestSync()

  expect(failures).toEqual([expected, expected])
})

it.each([
  ["Error code 13: database or disk is full", "storageFull"],
  ["java.io.IOException: write failed: ENOSPC (No space left on device)", "storageFull"],
  ["Error code 5: database is locked", "unexpectedError"],
  ["Cannot read property 'id' of undefined", "unexpectedError"],
])("reports the exception %j as %s", async (message, expected) => {
  const { engine, failures } = await createEngine(() => Promise.reject(new Error(message)))

  await engine.requestSync()

  expect(failures).toEqual([expected])
})

it("logs the error of a failed cycle", async () => {
  const { engine, logger } = await createEngine(dropRequest)

  await engine.requestSync()

  expect(logger.readLog()).toContain("x1 sync ApiError network_error")
})

it("resolves a request after 15 seconds while its cycle is still running", async () => {
  const { engine } = await createEngine(() => new Promise(() => {}))
  const onResolved = jest.fn()

  void engine.requestSync().then(onResolved)
  await jest.advanceTimersByTimeAsync(15_000)

  expect(onResolved).toHaveBeenCalledTimes(1)
})

it("leaves no timer when it is stopped during a cycle", async () => {
  const { engine } = await createEngine(() => new Promise(() => {}))
  void engine.requestSync()
  await jest.advanceTimersByTimeAsync(0)

  engine.stop()

  expect(jest.getTimerCount()).toBe(0)
})
