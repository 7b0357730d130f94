import { findProfile, saveProfileChanges } from "@/lib/profile/storage"
import { ARCHETYPES } from "@/lib/records/schemas/profile"

import type { Actor, Simulation } from "./state"

// A small journal makes concurrent edits of one reading likely.
const MAX_CREATED_READING_COUNT = 2

export async function createReading(simulation: Simulation, actor: Actor): Promise<void> {
  const readings = await actor.device.listReadings()
  if (!actor.isWriter || readings.length >= MAX_CREATED_READING_COUNT) return
  await actor.device.insertReading({ notes: createText(simulation) })
}

export async function openReading({ random }: Simulation, actor: Actor): Promise<void> {
  const readings = await actor.device.listReadings()
  if (actor.isWriter && readings.length > 0) actor.openReading ??= random.pickUniform(readings)
}

export async function saveOpenReading(simulation: Simulation, actor: Actor): Promise<void> {
  if (!actor.openReading) return
  simulation.textStates.set(actor.openReading.content.notes!, "replaced")
  await actor.device.editReading(actor.openReading, { notes: createText(simulation) })
  actor.openReading = null
}

export async function deleteOpenReading(simulation: Simulation, actor: Actor): Promise<void> {
  if (!actor.openReading) return
  simulation.textStates.set(actor.openReading.content.notes!, "deleted")
  await actor.device.deleteReading(actor.openReading)
  actor.openReading = null
}

export async function editProfile({ random }: Simulation, actor: Actor): Promise<void> {
  const { keyValueStorage, session } = actor.device
  const profile = actor.isSignedIn && (await findProfile(keyValueStorage, session.userId))
  if (!profile) return
  const changes = { archetype: random.pickUniform(ARCHETYPES) }
  await saveProfileChanges(keyValueStorage, profile, changes)
}

export async function signIn({ email }: Simulation, actor: Actor): Promise<void> {
  if (!actor.isSignedIn) await actor.device.signIn(email, { isGuestMergeConfirmed: true })
  actor.isSignedIn = true
}

export async function signOut(_simulation: Simulation, actor: Actor): Promise<void> {
  if (actor.isSignedIn) await actor.device.signOut()
  actor.isSignedIn = false
}

function createText({ textStates }: Simulation): string {
  const text = `text ${textStates.size}`
  textStates.set(text, "current")
  return text
}
