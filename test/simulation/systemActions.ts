import { runMaintenance } from "@/lib/account/maintenance"
import { ApiError, hasStatus } from "@/lib/api/ApiError"
import { DAY_MS, HOUR_MS } from "@/lib/time/durations"

import type { Actor, Simulation } from "./state"
import { SteppedCycle } from "./SteppedCycle"

export async function advanceCycle(_simulation: Simulation, actor: Actor): Promise<void> {
  if (actor.cycle.exchange) return actor.cycle.deliverMessage()
  if (!actor.isSignedIn) return
  actor.cycle = new SteppedCycle(actor.device)
  await actor.cycle.start()
}

/** Loses the request or its response, whichever is in transit. */
export async function dropMessage(simulation: Simulation, actor: Actor): Promise<void> {
  await duplicateRequest(simulation, actor)
  await actor.cycle.failRequest(new ApiError("network_error"))
}

export async function duplicateRequest(simulation: Simulation, { cycle }: Actor): Promise<void> {
  const request = cycle.exchange?.request
  if (request?.url === "/sync/push") simulation.delayedRequests.push(request)
}

export async function deliverDelayedRequest(simulation: Simulation, actor: Actor): Promise<void> {
  const { delayedRequests, random } = simulation
  if (delayedRequests.length === 0) return
  try {
    await actor.device.sendRequest(random.pickUniform(delayedRequests))
  } catch (error) {
    // A sign-out has revoked the request's access token.
    if (!hasStatus(error, 401)) throw error
  }
}

export async function expireAccessToken(_simulation: Simulation, { cycle }: Actor): Promise<void> {
  if (cycle.exchange?.request.url === "/auth/refresh") return
  await cycle.failRequest(new ApiError("unauthorized", { status: 401 }))
}

/** The suspended cycle never resumes. The open editor survives, as its stored draft does. */
export async function restartDevice(simulation: Simulation, actor: Actor): Promise<void> {
  await duplicateRequest(simulation, actor)
  actor.cycle = new SteppedCycle(actor.device)
}

export async function purgeDevice(_simulation: Simulation, { device }: Actor): Promise<void> {
  device.clock.advanceTime(31 * DAY_MS)
  await runMaintenance(device)
}

export async function shiftClock({ random }: Simulation, { device }: Actor): Promise<void> {
  device.clock.advanceTime(random.pickUniform([1, 1000, 5 * HOUR_MS, -5 * HOUR_MS]))
}
