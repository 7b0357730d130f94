import { createAuthorizedClient } from "@/lib/account/authorizedClient"
import { invalidateSession } from "@/lib/account/session"
import { pushRecords, SCHEMA_VERSION } from "@/lib/api/syncRoutes"

import { checkShownOwner } from "./invariants"
import { listShownRecords } from "./records"
import type { Actor, Simulation } from "./state"

const SECOND_ACCOUNT_PROBABILITY = 0.2
const GUEST_MERGE_PROBABILITY = 0.7

export async function signIn(simulation: Simulation, actor: Actor): Promise<void> {
  if (actor.isSignedIn) return
  const { random, emails } = simulation
  await signInAs(simulation, actor, emails[random.getBoolean(SECOND_ACCOUNT_PROBABILITY) ? 1 : 0])
}

/** Always accepts the journal of an account that a server restore has lost. */
export async function signInAs(
  simulation: Simulation,
  actor: Actor,
  email: string,
  isGuestMergeAccepted = simulation.random.getBoolean(GUEST_MERGE_PROBABILITY),
): Promise<void> {
  const { device } = actor
  const isFirstSignIn = device.session === undefined
  await device.signIn(
    email,
    isGuestMergeAccepted ? ["previousAccount", "guest"] : ["previousAccount"],
  )
  if (isFirstSignIn || isGuestMergeAccepted) {
    for (const state of simulation.textStates.values()) {
      if (state.ownerName === actor.guestName) state.ownerName = email
    }
  }
  actor.isSignedIn = true
  await changeOwner(simulation, actor, email)
  if (device.schemaVersion < SCHEMA_VERSION) await raiseAccountVersion(actor)
}

export async function signOut(simulation: Simulation, actor: Actor): Promise<void> {
  if (actor.ownerName === actor.guestName) return
  await actor.device.signOut()
  actor.isSignedIn = false
  await changeOwner(simulation, actor, actor.guestName)
}

export async function expireSession(_simulation: Simulation, actor: Actor): Promise<void> {
  if (actor.isSignedIn) await invalidateSession(actor.device, actor.device.session, "expired")
  actor.isSignedIn = false
}

/** As in the app, another owner closes the open editor. */
async function changeOwner(simulation: Simulation, actor: Actor, ownerName: string): Promise<void> {
  if (actor.ownerName !== ownerName) actor.openRecord = null
  actor.ownerName = ownerName
  checkShownOwner(simulation, actor, await listShownRecords(actor.device))
}

/** Sends the push by which a newer app makes this device outdated. */
async function raiseAccountVersion({ device }: Actor): Promise<void> {
  const { schemaVersion } = device
  device.schemaVersion = SCHEMA_VERSION
  await pushRecords(createAuthorizedClient(device, device.session), { records: [] })
  device.schemaVersion = schemaVersion
}
