import { URL, URLSearchParams } from "node:url"

import { range } from "es-toolkit/math/range"

import { addAdaptiveTimeout } from "@/lib/api/adaptiveTimeout"
import type { HttpRequest, SendRequest } from "@/lib/api/types"
import { AUTH_ROUTES } from "@dev/server/authRoutes"
import { createServerState, type ServerState } from "@dev/server/state"
import { SYNC_ROUTES } from "@dev/server/syncRoutes"
import { storePhoto } from "@test/photos"
import { createSyncDevice, dropRequest, startTestSession } from "@test/sync/SyncDevice"

import { createSyncEngine } from "./engine"

const ROUTES = { ...AUTH_ROUTES, ...SYNC_ROUTES }
const ROUND_TRIP_MS = 1_000
const STEP_MS = 500
const MAX_WAIT_MS = 120_000

type Scenario = { outageSeconds: number; pollOffsetSeconds: number; hasStalledPhoto?: boolean }

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] })
  // The jitter's maximum.
  jest.spyOn(Math, "random").mockReturnValue(1)
})
afterEach(() => jest.useRealTimers().restoreAllMocks())

function waitForTimeout(durationMs = 0): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs))
}

function runRoute(state: ServerState, { method, url, params, headers, data }: HttpRequest) {
  return ROUTES[`${method} ${url}`]!(state, {
    url: new URL(`http://localhost${url}?${new URLSearchParams({ ...params, epoch: "" })}`),
    accessToken: String(headers?.Authorization).replace("Bearer ", ""),
    body: Buffer.from(JSON.stringify(data ?? {})),
  })
}

/** An open app that always reports being online. Its photo transfers never get a response. */
async function startPhone(state: ServerState, hasStalledPhoto = false) {
  const network = { isDead: false }
  async function sendRequest(request: HttpRequest) {
    if (request.url === "/auth/oauth") return runRoute(state, request)
    if (network.isDead || request.url.startsWith("/media/")) {
      return waitForTimeout(request.timeout).then(dropRequest)
    }
    await waitForTimeout(ROUND_TRIP_MS / 2)
    const body = runRoute(state, request)
    return waitForTimeout(ROUND_TRIP_MS / 2).then(() => body)
  }

  const storage = await createSyncDevice("")
  const device = { ...storage, sendRequest: addAdaptiveTimeout(sendRequest as SendRequest) }
  const engine = createSyncEngine({
    device,
    session: await startTestSession(device, "wren@example.com"),
    connectivity: { isOnline: async () => true, subscribe: () => () => {} },
    onActivityChange() {},
    onDataChange() {},
  })
  if (hasStalledPhoto) await storage.insertReading({ photos: [await storePhoto(storage)] })
  void engine.requestSync()
  return { storage, engine, network }
}

/** The seconds from the end of one phone's outage until its change is on a second phone. */
async function measureRecoverySeconds(scenario: Scenario): Promise<number> {
  const state = createServerState()
  const reader = await startPhone(state, scenario.hasStalledPhoto)
  await jest.advanceTimersByTimeAsync(scenario.pollOffsetSeconds * 1000)
  const writer = await startPhone(state, scenario.hasStalledPhoto)
  await jest.advanceTimersByTimeAsync(5 * ROUND_TRIP_MS)

  writer.network.isDead = true
  const { id } = await writer.storage.insertReading()
  void writer.engine.requestSync()
  await jest.advanceTimersByTimeAsync(scenario.outageSeconds * 1000)
  writer.network.isDead = false

  let elapsedMs = 0
  while (elapsedMs < MAX_WAIT_MS && !(await reader.storage.getReading(id))) {
    await jest.advanceTimersByTimeAsync(STEP_MS)
    elapsedMs += STEP_MS
  }
  jest.clearAllTimers()
  return elapsedMs / 1000
}

it.each([
  ["a push", { outageSeconds: 0.1 }],
  ["the first health check", { outageSeconds: 10.1 }],
  ["a health check at the longest timeout and backoff", { outageSeconds: 160.1 }],
  ["a push while photo uploads stall", { outageSeconds: 13.1, hasStalledPhoto: true }],
])(
  "reaches a second phone within 53 s of an outage that ends just after the start of %s",
  async (_title, outage) => {
    const recoverySeconds: number[] = []

    for (const pollOffsetSeconds of range(0, 30, 3)) {
      recoverySeconds.push(await measureRecoverySeconds({ ...outage, pollOffsetSeconds }))
    }

    expect(Math.max(...recoverySeconds)).toBeLessThanOrEqual(53)
  },
)
