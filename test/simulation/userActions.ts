import { randomUUID } from "node:crypto"

import { pick } from "es-toolkit/object/pick"

import { RETENTION_MS } from "@/lib/journal/recentlyDeleted/deletions"
import { restoreRecords } from "@/lib/journal/recentlyDeleted/storage"
import { findProfile, saveProfileChanges } from "@/lib/profile/storage"
import { deleteRecord, saveRecord } from "@/lib/records/localWrite"
import { MINOR_FIELDS } from "@/lib/records/minorFields"
import { ARCHETYPES, PACES } from "@/lib/records/schemas/profile"
import { findRecord } from "@/lib/records/storage"
import type { RecordEdit } from "@/lib/records/types"

import { checkShownOwner } from "./invariants"
import {
  CONTENT_BUILDERS,
  getText,
  isLive,
  listShownRecords,
  SIMULATED_TYPES,
  type SimulatedRecord,
} from "./records"
import type { Actor, Simulation } from "./state"

// A small journal makes concurrent edits of one record likely.
const MAX_CREATED_RECORD_COUNT = 2
const MINOR_CHANGES = [
  { isFavorite: true },
  { isFavorite: false },
  { followUpDate: "2027-02-01" },
  { followUpDate: "2027-03-01" },
]

export async function createRecord(simulation: Simulation, actor: Actor): Promise<void> {
  if (!actor.isWriter) return
  const records = (await listShownRecords(actor.device)).filter(isLive)
  if (records.length >= MAX_CREATED_RECORD_COUNT) return
  const recordType = simulation.hasPermanentReadings
    ? "reading"
    : simulation.random.pickUniform(SIMULATED_TYPES)
  await saveNewText(simulation, actor, recordType, { id: randomUUID(), baseVersion: null })
}

export async function openRecord(simulation: Simulation, actor: Actor): Promise<void> {
  if (!actor.isWriter || actor.openRecord) return
  const records = await listShownRecords(actor.device)
  checkShownOwner(simulation, actor, records)
  if (records.some(isLive)) actor.openRecord = simulation.random.pickUniform(records.filter(isLive))
}

export async function saveOpenRecord(simulation: Simulation, actor: Actor): Promise<void> {
  const record = closeOpenRecord(simulation, actor, "replaced")
  if (record)
    await saveNewText(simulation, actor, record.recordType, { id: record.id, baseVersion: record })
}

export async function deleteOpenRecord(simulation: Simulation, actor: Actor): Promise<void> {
  if (simulation.hasPermanentReadings) return
  const record = closeOpenRecord(simulation, actor, "deleted")
  if (record) await deleteRecord(actor.device.database, record, await actor.device.getScope())
}

export async function restoreDeletedRecord(
  { random, textStates }: Simulation,
  actor: Actor,
): Promise<void> {
  if (!actor.isWriter || actor.openRecord) return
  const scope = await actor.device.getScope()
  const records = (await listShownRecords(actor.device)).filter(
    ({ deletedAt }) => deletedAt && Date.parse(deletedAt) > scope.now.getTime() - RETENTION_MS,
  )
  if (records.length === 0) return
  const record = random.pickUniform(records)
  await restoreRecords(actor.device.database, [record.id], scope)
  const state = textStates.get(getText(record))!
  // A restore does not override a second, concurrent deletion of the same text.
  state.status =
    state.status === "deleted" && state.deletionCount === 1 ? "current" : "undetermined"
  state.isRestored = true
}

/** Any actor can do this, because it must neither change a text's status nor make a conflict copy. */
export async function changeMinorField(
  { random, actors }: Simulation,
  { device }: Actor,
): Promise<void> {
  // Only readings that an editor has open, so that the change is likely to race an edit.
  const openIds = actors.map(actor => actor.openRecord?.id)
  const readings = (await device.listReadings()).filter(({ id }) => openIds.includes(id))
  if (readings.length === 0) return
  await device.saveMinorChange(random.pickUniform(readings), random.pickUniform(MINOR_CHANGES))
}

export async function editProfile({ random }: Simulation, actor: Actor): Promise<void> {
  const { keyValueStorage, session } = actor.device
  const profile = actor.isSignedIn && (await findProfile(keyValueStorage, session.userId))
  if (!profile) return
  const changes = [
    { archetype: random.pickUniform(ARCHETYPES) },
    { pace: random.pickUniform(PACES) },
  ]
  await saveProfileChanges(keyValueStorage, profile, random.pickUniform(changes))
}

function closeOpenRecord(
  { textStates }: Simulation,
  actor: Actor,
  status: "replaced" | "deleted",
): SimulatedRecord | null {
  const record = actor.openRecord
  if (!record) return null
  const state = textStates.get(getText(record))!
  // A restored text has several versions, and this change may not descend from all of them.
  state.status = state.isRestored || state.status === "undetermined" ? "undetermined" : status
  if (status === "deleted") state.deletionCount += 1
  actor.openRecord = null
  return record
}

async function saveNewText(
  { textStates }: Simulation,
  { device, ownerName }: Actor,
  recordType: SimulatedRecord["recordType"],
  edit: Omit<RecordEdit<unknown>, "content">,
): Promise<void> {
  const text = `text ${textStates.size}`
  textStates.set(text, { ownerName, status: "current", deletionCount: 0 })
  // As in `rebaseDraft`, the edit keeps the stored MINOR_FIELDS.
  const stored = await findRecord(device.database, edit.id)
  const content = {
    ...CONTENT_BUILDERS[recordType](text),
    ...pick<Record<string, unknown>, string>(stored?.content ?? {}, MINOR_FIELDS),
  }
  await saveRecord(device.database, recordType, { ...edit, content }, await device.getScope())
}
