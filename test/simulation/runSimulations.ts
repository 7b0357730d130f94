import { DAY_MS } from "@/lib/time/durations"
import type { RealServer } from "@test/server/startRealServer"
import { createSignedInDevice } from "@test/sync/SyncDevice"

import { findViolations } from "./invariants"
import { createSimulation, type Actor, type Simulation } from "./state"
import * as systemActions from "./systemActions"
import * as userActions from "./userActions"

const STEP_COUNT_PER_PHASE = 250
// One round pushes every change, and the next one pulls the results.
const FINAL_ROUND_COUNT = 2

const ACTION_WEIGHTS: [(simulation: Simulation, actor: Actor) => Promise<void>, number][] = [
  [userActions.createReading, 4],
  [userActions.openReading, 14],
  [userActions.saveOpenReading, 11],
  [userActions.deleteOpenReading, 4],
  [userActions.editProfile, 1],
  [userActions.signIn, 8],
  [userActions.signOut, 1],
  [systemActions.advanceCycle, 40],
  [systemActions.dropMessage, 5],
  [systemActions.duplicateRequest, 2],
  [systemActions.deliverDelayedRequest, 3],
  [systemActions.expireAccessToken, 1],
  [systemActions.restartDevice, 2],
  [systemActions.purgeDevice, 1],
  [systemActions.shiftClock, 3],
]
const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array.from({ length: weight }, () => action),
)

/** Returns the violations. The seeds run in parallel, because one server purge covers them all. */
export async function runSimulations(server: RealServer, seeds: number[]): Promise<string[]> {
  const simulations = await Promise.all(seeds.map(seed => createSimulation(server.url, seed)))
  await runPhase(simulations, runRandomSteps)
  await server.runCommand("purge", new Date(Date.now() + 31 * DAY_MS))
  await runPhase(simulations, runRandomSteps)
  const violations = await runPhase(simulations, simulation => finishSimulation(server, simulation))
  return violations.flat()
}

function runPhase<Result>(
  simulations: Simulation[],
  runSimulation: (simulation: Simulation) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(
    simulations.map(simulation =>
      runSimulation(simulation).catch(cause => {
        throw new Error(`seed ${simulation.seed}: ${cause}`, { cause })
      }),
    ),
  )
}

async function runRandomSteps(simulation: Simulation): Promise<void> {
  const { random, actors } = simulation
  for (let step = 0; step < STEP_COUNT_PER_PHASE; step++) {
    const runAction = random.pickUniform(WEIGHTED_ACTIONS)
    await runAction(simulation, random.pickUniform(actors))
  }
}

async function finishSimulation(server: RealServer, simulation: Simulation): Promise<string[]> {
  const { seed, actors, email } = simulation
  for (const actor of actors) await userActions.signIn(simulation, actor)
  const devices = actors.map(actor => actor.device)
  for (let round = 0; round < FINAL_ROUND_COUNT; round++) {
    for (const device of devices) await device.runCycle()
  }
  const freshDevice = await createSignedInDevice(server.url, email)
  await freshDevice.runCycle()

  const violations = await findViolations(simulation, freshDevice)
  for (const device of [...devices, freshDevice]) await device.database.destroy()
  return violations.map(violation => `seed ${seed}: ${violation}`)
}
