import type { HttpRequest } from "@/lib/api/types"
import { createDefaultProfile } from "@/lib/profile/defaults"
import { putProfile } from "@/lib/profile/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import type { Reading } from "@/lib/records/types"
import { HOUR_MS } from "@/lib/time/durations"
import { createSeededRandom, type SeededRandom } from "@dev/sample/seededRandom"
import { createSyncDevice, createUniqueEmail, type SyncDevice } from "@test/sync/SyncDevice"

import { SteppedCycle } from "./SteppedCycle"

const DEVICE_COUNT = 3
const SINGLE_WRITER_PROBABILITY = 0.3
const CLOCK_SKEWS_HOURS = [-1000, -3, 1, 1, 1, 3, 1000]

export type Actor = {
  device: SyncDevice
  isWriter: boolean
  isSignedIn: boolean
  cycle: SteppedCycle
  /** The version that the open editor or delete confirmation shows. */
  openReading: Reading | null
}

export type Simulation = {
  seed: number
  random: SeededRandom
  email: string
  actors: Actor[]
  /** Pushes that the network can still deliver, any number of times. */
  delayedRequests: HttpRequest[]
  /** Each save writes a unique text. A text is "current" until a user who saw it changes it. */
  textStates: Map<string, "current" | "replaced" | "deleted">
}

export async function createSimulation(apiUrl: string, seed: number): Promise<Simulation> {
  const random = createSeededRandom(seed)
  const hasSingleWriter = random.getBoolean(SINGLE_WRITER_PROBABILITY)
  // The server's clock is the real one, so the skews are relative to it.
  const startTime = Date.now()
  const actors: Actor[] = []

  for (let index = 0; index < DEVICE_COUNT; index++) {
    const device = await createSyncDevice(apiUrl)
    const now = new Date(startTime + random.pickUniform(CLOCK_SKEWS_HOURS) * HOUR_MS)
    device.clock.setTime(now)
    await putProfile(device.keyValueStorage, createDefaultProfile(GUEST_OWNER_ID, now))
    actors.push({
      device,
      isWriter: index === 0 || !hasSingleWriter,
      isSignedIn: false,
      cycle: new SteppedCycle(device),
      openReading: null,
    })
  }
  const email = createUniqueEmail()
  return { seed, random, email, actors, delayedRequests: [], textStates: new Map() }
}
