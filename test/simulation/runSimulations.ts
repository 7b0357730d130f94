import { partition } from "es-toolkit/array/partition"

import { DAY_MS } from "@/lib/time/durations"
import type { RealServer } from "@test/server/startRealServer"
import { downloadAccount, runCycles } from "@test/sync/scenarios"

import { checkMinorChanges, findViolations } from "./invariants"
import * as sessionActions from "./sessionActions"
import { createSimulation, type Actor, type Simulation } from "./state"
import * as systemActions from "./systemActions"
import * as userActions from "./userActions"

const STEP_COUNT_PER_PHASE = 200

const ACTION_WEIGHTS: [(simulation: Simulation, actor: Actor) => Promise<void>, number][] = [
  [userActions.createRecord, 4],
  [userActions.openRecord, 14],
  [userActions.saveOpenRecord, 11],
  [userActions.deleteOpenRecord, 4],
  [userActions.restoreDeletedRecord, 2],
  [userActions.changeMinorField, 10],
  [userActions.editProfile, 1],
  [sessionActions.signIn, 8],
  [sessionActions.signOut, 1],
  [sessionActions.expireSession, 1],
  [systemActions.updateApp, 1],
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

/** Returns the violations. The seeds run in parallel, so that they share one purge and one restore. */
export async function runSimulations(server: RealServer, seeds: number[]): Promise<string[]> {
  const simulations = await Promise.all(seeds.map(seed => createSimulation(server.url, seed)))
  const [withRestore, withoutRestore] = partition(
    simulations,
    simulation => simulation.hasServerRestore,
  )
  const checkSimulation = (simulation: Simulation) => finishSimulation(server, simulation)

  await runPhase(simulations, runRandomSteps)
  await server.runCommand("purge", new Date(Date.now() + 31 * DAY_MS))
  const restoreBackup = server.createBackup()
  await runPhase(simulations, runRandomSteps)
  const violations = await runPhase(withoutRestore, checkSimulation)

  await runPhase(withRestore, systemActions.prepareServerRestore)
  restoreBackup()
  await runPhase(withRestore, runRandomSteps)
  return [...violations, ...(await runPhase(withRestore, checkSimulation))].flat()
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
    const actor = random.pickUniform(actors)
    await runAction(simulation, actor)
    if (simulation.hasPermanentReadings) await checkMinorChanges(actor)
  }
}

async function finishSimulation(server: RealServer, simulation: Simulation): Promise<string[]> {
  const { seed, actors, emails } = simulation
  const violations: string[] = []
  for (const email of emails) {
    const hasTexts = [...simulation.textStates.values()].some(state => state.ownerName === email)
    if (hasTexts || email === emails[0])
      violations.push(...(await checkAccount(server, simulation, email)))
  }
  for (const { device } of actors) await device.database.destroy()
  return violations.map(violation => `seed ${seed}: ${violation}`)
}

async function checkAccount(
  server: RealServer,
  simulation: Simulation,
  email: string,
): Promise<string[]> {
  const devices = simulation.actors.map(actor => actor.device)
  for (const actor of simulation.actors) {
    await systemActions.updateApp(simulation, actor)
    await sessionActions.signInAs(simulation, actor, email, true)
  }
  // The first round pushes every change, and only its last device has pulled them all.
  await runCycles(...devices, ...devices.slice(0, -1))
  if (simulation.hasPermanentReadings) await Promise.all(simulation.actors.map(checkMinorChanges))
  const freshDevice = await downloadAccount(server.url, email)
  return findViolations(simulation, email, freshDevice).finally(() =>
    freshDevice.database.destroy(),
  )
}
