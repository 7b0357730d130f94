import { SCHEMA_VERSION } from "@/lib/api/syncRoutes"
import type { HttpRequest } from "@/lib/api/types"
import { createDefaultProfile } from "@/lib/profile/defaults"
import { putProfile } from "@/lib/profile/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { HOUR_MS } from "@/lib/time/durations"
import { createSeededRandom, type SeededRandom } from "@dev/sample/seededRandom"
import {
  createSyncDevice,
  createUniqueEmail,
  dropRequest,
  type SyncDevice,
} from "@test/sync/SyncDevice"

import type { SimulatedRecord } from "./records"
import { SteppedCycle } from "./SteppedCycle"

const DEVICE_COUNT = 3
const SINGLE_WRITER_PROBABILITY = 0.3
const SERVER_RESTORE_PROBABILITY = 0.3
const OUTDATED_APP_PROBABILITY = 0.2
const PERMANENT_READINGS_SEED_INTERVAL = 3
const CLOCK_SKEWS_HOURS = [-1000, -3, 1, 1, 1, 3, 1000]

export type Actor = {
  device: SyncDevice
  isWriter: boolean
  isSignedIn: boolean
  /** The owner name of this device's guest. An account's owner name is its address. */
  guestName: string
  /** The name of the owner whose journal the device must show. */
  ownerName: string
  cycle: SteppedCycle
  /** The version that the open editor or delete confirmation shows. */
  openRecord: SimulatedRecord | null
  /** The time of the latest minor change that the device has shown, by "<record id> <field>". */
  shownChangeTimes: Map<string, string>
}

export type TextState = {
  ownerName: string
  /**
   * A text is "current" until a user who saw it changes it. It is "undetermined" if either result
   * is correct, as when one device deletes a record while another restores it.
   */
  status: "current" | "replaced" | "deleted" | "undetermined"
  deletionCount: number
  /** Set once a tombstone or a server backup may have brought back another version of the text. */
  isRestored?: true
}

export type Simulation = {
  seed: number
  random: SeededRandom
  /** Two accounts that share the devices. The first is used most. */
  emails: [string, string]
  actors: Actor[]
  hasServerRestore: boolean
  /** If true, every record is a reading and none is deleted, so minor changes often race edits. */
  hasPermanentReadings: boolean
  /** Pushes that the network can still deliver, any number of times. */
  delayedRequests: HttpRequest[]
  /** Each save writes a unique text. */
  textStates: Map<string, TextState>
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
    if (random.getBoolean(OUTDATED_APP_PROBABILITY)) device.schemaVersion = SCHEMA_VERSION - 1
    // Sign-out does not await this request, so its timing would not follow from the seed.
    device.interceptRequests("/auth/logout", dropRequest)
    await putProfile(device.keyValueStorage, createDefaultProfile(GUEST_OWNER_ID, now))
    actors.push({
      device,
      isWriter: index === 0 || !hasSingleWriter,
      isSignedIn: false,
      cycle: new SteppedCycle(device),
      guestName: `guest ${index}`,
      ownerName: `guest ${index}`,
      openRecord: null,
      shownChangeTimes: new Map(),
    })
  }
  return {
    seed,
    random,
    emails: [createUniqueEmail(), createUniqueEmail()],
    actors,
    hasServerRestore: random.getBoolean(SERVER_RESTORE_PROBABILITY),
    hasPermanentReadings: seed % PERMANENT_READINGS_SEED_INTERVAL === 0,
    delayedRequests: [],
    textStates: new Map(),
  }
}
