import { runMaintenance } from "@/lib/account/maintenance"
import { findSession } from "@/lib/account/storage"
import { ApiError, hasErrorCode } from "@/lib/api/ApiError"
import { SCHEMA_VERSION } from "@/lib/api/syncRoutes"
import { parseRecordRow } from "@/lib/records/rows"
import { DAY_MS, HOUR_MS } from "@/lib/time/durations"

import { getText } from "./records"
import type { Actor, Simulation } from "./state"
import { ignoreInjectedError, SteppedCycle } from "./SteppedCycle"

export async function advanceCycle(_simulation: Simulation, actor: Actor): Promise<void> {
  if (actor.cycle.exchange) return actor.cycle.deliverMessage()
  // A server restore can end the session.
  actor.isSignedIn &&= (await findSession(actor.device.database))?.status === "active"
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
  await actor.device.sendRequest(random.pickUniform(delayedRequests)).catch(error => {
    if (!hasErrorCode(error, "epoch_mismatch")) ignoreInjectedError(error)
  })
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

export async function updateApp(_simulation: Simulation, { device }: Actor): Promise<void> {
  device.schemaVersion = SCHEMA_VERSION
}

/**
 * The server stops for a restore, which ends every request. Afterwards, a current text must survive
 * if a device holds it. Any other text may be lost, or may return from the backup.
 */
export async function prepareServerRestore(simulation: Simulation): Promise<void> {
  const heldTexts = new Set<string>()
  for (const actor of simulation.actors) {
    actor.cycle = new SteppedCycle(actor.device)
    actor.openRecord = null
    actor.shownChangeTimes.clear()
    const rows = await actor.device.database
      .selectFrom("records")
      .selectAll()
      .where("deletedAt", "is", null)
      .execute()
    for (const row of rows) heldTexts.add(getText(parseRecordRow(row)))
  }
  simulation.delayedRequests = []
  for (const [text, state] of simulation.textStates) {
    state.isRestored = true
    if (state.status !== "current" || !heldTexts.has(text)) state.status = "undetermined"
  }
}
